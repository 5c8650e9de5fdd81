import type { CommandName } from '@foxleaf/pages/protocol/commands';

interface ToolbarButton {
  readonly label: string;
  /** The languages that show it. Without this, all do. */
  readonly languages?: readonly string[];
}

const LATEX = ['latex'];
const MARKUP = ['markdown', 'latex'];
const PROSE = ['markdown', 'latex', 'text'];

/** In toolbar order. Each command's icon has the command's name. */
const BUTTONS: Record<CommandName, ToolbarButton> = {
  undo: { label: 'Undo' },
  redo: { label: 'Redo' },
  backslash: { label: 'Backslash', languages: LATEX },
  braces: { label: 'Braces', languages: LATEX },
  superscript: { label: 'Superscript', languages: LATEX },
  subscript: { label: 'Subscript', languages: LATEX },
  math: { label: 'Math', languages: MARKUP },
  fraction: { label: 'Fraction', languages: LATEX },
  root: { label: 'Root', languages: LATEX },
  heading: { label: 'Heading', languages: MARKUP },
  bold: { label: 'Bold', languages: MARKUP },
  italic: { label: 'Italic', languages: MARKUP },
  bulletList: { label: 'Bullet list', languages: PROSE },
  taskList: { label: 'Checkbox list', languages: ['markdown', 'text'] },
  numberedList: { label: 'Numbered list', languages: PROSE },
  indent: { label: 'Indent' },
  outdent: { label: 'Outdent' },
  link: { label: 'Link', languages: MARKUP },
  image: { label: 'Image', languages: MARKUP },
  table: { label: 'Table', languages: MARKUP },
  code: { label: 'Code', languages: MARKUP },
  quote: { label: 'Quote', languages: MARKUP },
  strike: { label: 'Strikethrough', languages: ['markdown'] },
};

export function toolbarButtons(language: string): { command: CommandName; label: string }[] {
  return Object.entries(BUTTONS)
    .filter(([, { languages }]) => languages?.includes(language) ?? true)
    .map(([command, { label }]) => ({ command: command as CommandName, label }));
}
