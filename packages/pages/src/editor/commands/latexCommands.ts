import { codeCommands, type Commands } from './codeCommands';
import { blockSnippet, type Edit, insertSnippet, snippet } from './edit';
import { toggleCommand, toggleMark } from './inline';
import { continueItems, toggleEnvironment } from './latexLists';

const SECTION = /^\s*\\((?:sub){0,2}section\*?)\{((?:[^{}]|\{[^{}]*\})*)\}(.*)$/;

/** Steps through three levels, then back to plain text. */
const heading: Edit = (state) => {
  const line = state.doc.lineAt(state.selection.main.from);
  const [, name, title = line.text.trim(), rest = ''] = SECTION.exec(line.text) ?? [];
  if (name?.startsWith('subsub')) return insertSnippet(state, [title, '', rest], line);
  const next = name ? `sub${name}` : 'section';
  return insertSnippet(state, [`\\${next}{${title}`, '', `}${rest}`], line);
};

const group = (opening: string): Edit => snippet((selected) => [`${opening}{`, selected, '}']);

export const latexCommands: Commands = {
  ...codeCommands,
  enter: (state) => continueItems(state) ?? codeCommands.enter(state),
  heading,
  bold: toggleCommand('textbf'),
  italic: toggleCommand('textit'),
  strike: toggleCommand('sout'),
  code: toggleCommand('texttt'),
  math: toggleMark('$'),
  quote: toggleEnvironment('quote'),
  bulletList: toggleEnvironment('itemize', '\\item '),
  numberedList: toggleEnvironment('enumerate', '\\item '),
  link: snippet((label) => ['\\href{', 'url', `}{${label}}`]),
  image: snippet((selected, file) => {
    const command = `${selected}\\includegraphics[width=\\linewidth]{`;
    return file ? [`${command}${file}}`, '', ''] : [command, 'file', '}'];
  }),
  table: blockSnippet([
    '\\begin{tabular}{ll}\n  ',
    'Column',
    ' & Column \\\\\n  \\hline\n   &  \\\\\n\\end{tabular}',
  ]),
  backslash: snippet((selected) => ['\\', selected, '']),
  braces: group(''),
  superscript: group('^'),
  subscript: group('_'),
  root: group('\\sqrt'),
  fraction: snippet((top) => (top ? [`\\frac{${top}}{`, '', '}'] : ['\\frac{', '', '}{}'])),
};
