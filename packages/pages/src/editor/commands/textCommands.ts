import { insertNewline } from './codeCommands';
import { type Edit, insertSnippet, selectedText } from './edit';
import { continueList } from './lists';

const LINK = /(?<!!)\[([^[\]]*)\]\([^()]*\)/g;

export const toggleLink: Edit = (state) => {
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

export const handleEnter: Edit = (state) => continueList(state) ?? insertNewline(state);
