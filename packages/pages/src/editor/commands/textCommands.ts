import { codeCommands, type Commands } from './codeCommands';
import { type Edit, insertSnippet, selectedText } from './edit';
import { continueList, toggleList } from './lists';

const LINK = /(?<!!)\[([^[\]]*)\]\([^()]*\)/g;

const toggleLink: Edit = (state) => {
  const selection = state.selection.main;
  const line = state.doc.lineAt(selection.from);
  for (const { 0: link, 1: label = '', index } of line.text.matchAll(LINK)) {
    const from = line.from + index;
    const to = from + link.length;
    const inset = Number(selection.empty);
    if (from + inset <= selection.from && selection.to <= to - inset) {
      return insertSnippet(state, ['', label, ''], { from, to });
    }
  }
  return insertSnippet(state, [`[${selectedText(state)}](`, 'url', ')']);
};

export const textCommands = {
  ...codeCommands,
  enter: (state) => continueList(state) ?? codeCommands.enter(state),
  bulletList: toggleList('bullet'),
  numberedList: toggleList('numbered'),
  taskList: toggleList('task'),
  link: toggleLink,
} satisfies Commands;
