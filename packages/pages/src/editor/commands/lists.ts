import type { EditorState, Line, Transaction } from '@codemirror/state';

import { change, type Edit, selectedLines } from './edit';
import {
  itemAbove,
  type ListLine,
  nextMarker,
  readListLine,
  renumberBelow,
  textStart,
} from './listItems';

type ListKind = 'bullet' | 'numbered' | 'task';

function currentItem(state: EditorState): ListLine | null {
  const { from, to } = state.selection.main;
  const item = readListLine(state.doc.lineAt(from));
  return item.marker && to <= item.line.to ? item : null;
}

/** Gives an item other marks, and keeps the cursor in its text. */
function remark(
  state: EditorState,
  item: ListLine,
  insert: string,
  follows?: ListLine,
): Transaction {
  const { from } = item.line;
  const to = textStart(item);
  const anchor = from + insert.length + Math.max(0, state.selection.main.head - to);
  const renumbering = follows ? renumberBelow(state.doc, follows) : [];
  return change(state, [{ from, to, insert }, renumbering], { anchor });
}

/** Enter: starts the next item. On an empty one it ends the list, back into its parent if nested. */
export const continueList: Edit = (state) => {
  const item = currentItem(state);
  const { from, to } = state.selection.main;
  if (!item || from < textStart(item)) return null;
  if (textStart(item) === item.line.to) {
    const parent = itemAbove(state.doc, item.line, item.depth - 1);
    if (!parent) return remark(state, item, /^.*> ?/.exec(item.lead)?.[0] ?? '');
    return remark(state, item, parent.lead + nextMarker(parent), parent);
  }
  const insert = `\n${item.lead}${nextMarker(item)}`;
  const spaces = item.line.text.slice(to - item.line.from).search(/[^ ]|$/);
  const changes = [{ from, to: to + spaces, insert }, renumberBelow(state.doc, item)];
  return change(state, changes, { anchor: from + insert.length });
};

const numberedAfter = ({ marker }: ListLine, previous = '0'): string =>
  marker.replace(/^\d+/, String(Number(previous) + 1));

/** Markdown nests an item only under the text of a numbered one, which two spaces do not reach. */
export const nestUnderNumber: Edit = (state) => {
  const item = currentItem(state);
  const sibling = item && itemAbove(state.doc, item.line, item.depth);
  if (!item || !sibling?.number || sibling.depth !== item.depth) return null;
  const step = sibling.number.length + '. '.length;
  const nested = itemAbove(state.doc, item.line, item.depth + step);
  const previous = nested && nested.depth > item.depth ? nested.number : undefined;
  return remark(state, item, sibling.lead + ' '.repeat(step) + numberedAfter(item, previous));
};

export const liftFromNumber: Edit = (state) => {
  const item = currentItem(state);
  const parent = item && itemAbove(state.doc, item.line, item.depth - 1);
  if (!item || !parent?.number) return null;
  return remark(state, item, parent.lead + numberedAfter(item, parent.number), parent);
};

/** Blank lines among others are passed over. */
export function linesToMark(state: EditorState): Line[] {
  const lines = selectedLines(state);
  return lines.length > 1 ? lines.filter(({ text }) => text.trim()) : lines;
}

function kindOf({ marker, number }: ListLine): ListKind | null {
  if (marker.includes('[')) return 'task';
  if (number) return 'numbered';
  return marker ? 'bullet' : null;
}

export function toggleList(kind: ListKind): Edit {
  return (state) => {
    const items = linesToMark(state).map(readListLine);
    const isOn = items.every((item) => kindOf(item) === kind);
    const changes = items.map((item, index) => ({
      from: item.line.from + item.lead.length,
      to: textStart(item),
      insert: isOn ? '' : { bullet: '- ', numbered: `${index + 1}. `, task: '- [ ] ' }[kind],
    }));
    return change(state, changes);
  };
}
