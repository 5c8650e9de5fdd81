import { insertNewline } from './codeCommands';
import { blockSnippet, type Edit, insertSnippet, snippet } from './edit';
import { continueItems } from './latexLists';

const SECTION = /^\s*\\((?:sub){0,2}section\*?)\{((?:[^{}]|\{[^{}]*\})*)\}(.*)$/;

/** Steps through three levels, then back to plain text. */
export const cycleHeading: Edit = (state) => {
  const line = state.doc.lineAt(state.selection.main.from);
  const [, name, title = line.text.trim(), rest = ''] = SECTION.exec(line.text) ?? [];
  if (name?.startsWith('subsub')) return insertSnippet(state, [title, '', rest], line);
  const next = name ? `sub${name}` : 'section';
  return insertSnippet(state, [`\\${next}{${title}`, '', `}${rest}`], line);
};

export const handleEnter: Edit = (state) => continueItems(state) ?? insertNewline(state);

export const wrapInGroup = (prefix: string): Edit =>
  snippet((selected) => [`${prefix}{`, selected, '}']);

export const insertBackslash = snippet((selected) => ['\\', selected, '']);

export const insertFraction = snippet((numerator) =>
  numerator ? [`\\frac{${numerator}}{`, '', '}'] : ['\\frac{', '', '}{}'],
);

export const insertLink = snippet((label) => ['\\href{', 'url', `}{${label}}`]);

export const insertImage = snippet((selected, file) => {
  const command = `${selected}\\includegraphics[width=\\linewidth]{`;
  return file ? [`${command}${file}}`, '', ''] : [command, 'file', '}'];
});

export const insertTable = blockSnippet([
  '\\begin{tabular}{ll}\n  ',
  'Column',
  ' & Column \\\\\n  \\hline\n   &  \\\\\n\\end{tabular}',
]);
