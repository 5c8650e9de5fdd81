import { redo, undo } from '@codemirror/commands';

import { indentLines, insertNewline, insertTab, outdentLines } from './codeCommands';
import { type Edit, fromCommand } from './edit';
import { toggleCommand, toggleMark } from './inline';
import * as latex from './latexCommands';
import { toggleEnvironment } from './latexLists';
import { toggleList } from './lists';
import * as markdown from './markdownCommands';
import * as text from './textCommands';

/** `code` is every language without an entry of its own. */
export type SyntaxName = 'markdown' | 'latex' | 'text' | 'code';

/** A command's edit in each syntax. `default` applies to the syntaxes that are not listed. */
type EditsBySyntax = Partial<Record<SyntaxName | 'default', Edit>>;

interface ToolbarCommand extends EditsBySyntax {
  readonly label: string;
  /** A key of the app's `theme/icons.ts`. The app's type check rejects any other. */
  readonly icon: string;
}

/** In toolbar order. A syntax shows the button of each command that has an edit for it. */
const TOOLBAR_COMMANDS = {
  undo: { label: 'Undo', icon: 'undo', default: fromCommand(undo) },
  redo: { label: 'Redo', icon: 'redo', default: fromCommand(redo) },
  backslash: { label: 'Backslash', icon: 'backslash', latex: latex.insertBackslash },
  braces: { label: 'Braces', icon: 'braces', latex: latex.wrapInGroup('') },
  superscript: { label: 'Superscript', icon: 'superscript', latex: latex.wrapInGroup('^') },
  subscript: { label: 'Subscript', icon: 'subscript', latex: latex.wrapInGroup('_') },
  math: {
    label: 'Math',
    icon: 'math',
    markdown: markdown.toggleSpanOrFence('$', '$$'),
    latex: toggleMark('$'),
  },
  fraction: { label: 'Fraction', icon: 'fraction', latex: latex.insertFraction },
  root: { label: 'Root', icon: 'root', latex: latex.wrapInGroup('\\sqrt') },
  heading: {
    label: 'Heading',
    icon: 'heading',
    markdown: markdown.cycleHeading,
    latex: latex.cycleHeading,
  },
  bold: { label: 'Bold', icon: 'bold', markdown: toggleMark('**'), latex: toggleCommand('textbf') },
  italic: {
    label: 'Italic',
    icon: 'italic',
    markdown: toggleMark('*'),
    latex: toggleCommand('textit'),
  },
  bulletList: {
    label: 'Bullet list',
    icon: 'bulletList',
    markdown: toggleList('bullet'),
    text: toggleList('bullet'),
    latex: toggleEnvironment('itemize', '\\item '),
  },
  taskList: {
    label: 'Checkbox list',
    icon: 'taskList',
    markdown: toggleList('task'),
    text: toggleList('task'),
  },
  numberedList: {
    label: 'Numbered list',
    icon: 'numberedList',
    markdown: toggleList('numbered'),
    text: toggleList('numbered'),
    latex: toggleEnvironment('enumerate', '\\item '),
  },
  indent: { label: 'Indent', icon: 'indent', default: indentLines, markdown: markdown.indentItem },
  outdent: {
    label: 'Outdent',
    icon: 'outdent',
    default: outdentLines,
    markdown: markdown.outdentItem,
  },
  link: {
    label: 'Link',
    icon: 'link',
    markdown: text.toggleLink,
    text: text.toggleLink,
    latex: latex.insertLink,
  },
  image: {
    label: 'Image',
    icon: 'image',
    markdown: markdown.insertImage,
    latex: latex.insertImage,
  },
  table: {
    label: 'Table',
    icon: 'table',
    markdown: markdown.insertTable,
    latex: latex.insertTable,
  },
  code: {
    label: 'Code',
    icon: 'code',
    markdown: markdown.toggleSpanOrFence('`', '```'),
    latex: toggleCommand('texttt'),
  },
  quote: {
    label: 'Quote',
    icon: 'quote',
    markdown: markdown.toggleQuote,
    latex: toggleEnvironment('quote'),
  },
  strike: { label: 'Strikethrough', icon: 'strike', markdown: toggleMark('~~') },
} as const satisfies Record<string, ToolbarCommand>;

/** Commands that have a key and no button. */
const KEY_COMMANDS = {
  enter: {
    default: insertNewline,
    markdown: markdown.handleEnter,
    text: text.handleEnter,
    latex: latex.handleEnter,
  },
  tab: { default: insertTab },
} satisfies Record<string, EditsBySyntax>;

export type CommandName = keyof typeof TOOLBAR_COMMANDS;

export type Commands = Readonly<Partial<Record<CommandName | keyof typeof KEY_COMMANDS, Edit>>>;

export interface ToolbarButton {
  readonly command: CommandName;
  readonly label: string;
  readonly icon: (typeof TOOLBAR_COMMANDS)[CommandName]['icon'];
}

export function getCommands(syntax: SyntaxName): Commands {
  const table: Record<string, EditsBySyntax> = { ...TOOLBAR_COMMANDS, ...KEY_COMMANDS };
  const commands: Record<string, Edit> = {};
  for (const [name, edits] of Object.entries(table)) {
    const edit = edits[syntax] ?? edits.default;
    if (edit) commands[name] = edit;
  }
  return commands;
}

function listButtons(syntax: SyntaxName): ToolbarButton[] {
  const commands = getCommands(syntax);
  const names = Object.keys(TOOLBAR_COMMANDS) as CommandName[];
  return names
    .filter((command) => commands[command])
    .map((command) => {
      const { label, icon } = TOOLBAR_COMMANDS[command];
      return { command, label, icon };
    });
}

export type Toolbars = Record<SyntaxName, ToolbarButton[]>;

/** The page build serialises this for the app, whose bundle must not include CodeMirror. */
export function getToolbars(): Toolbars {
  return {
    markdown: listButtons('markdown'),
    latex: listButtons('latex'),
    text: listButtons('text'),
    code: listButtons('code'),
  };
}
