import {
  type EditorState,
  StateEffect,
  StateField,
  type Text,
  type Transaction,
  type TransactionSpec,
} from '@codemirror/state';

import { editedLines } from './editedSpan';
import type { FindStatus } from '../protocol/document';

interface Matches {
  readonly query: string;
  /** In order. Each match is as long as the query. */
  readonly starts: readonly number[];
}

const NONE: Matches = { query: '', starts: [] };

export const setQuery = StateEffect.define<string>();

/** Only letter case is ignored, since what is found here can be replaced. */
const patternOf = (query: string): RegExp =>
  new RegExp(query.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'), 'giu');

function scan(doc: Text, query: string, from: number, to: number): number[] {
  const pattern = patternOf(query);
  const text = doc.sliceString(from, to);
  const starts: number[] = [];
  while (pattern.test(text)) starts.push(from + pattern.lastIndex - query.length);
  return starts;
}

/** The index of the first match that starts at or after a position. */
export function firstFrom(starts: readonly number[], position: number): number {
  let low = 0;
  for (let high = starts.length; low < high;) {
    const middle = (low + high) >> 1;
    if ((starts[middle] ?? 0) < position) low = middle + 1;
    else high = middle;
  }
  return low;
}

function rescanEdited({ query, starts }: Matches, { changes, newDoc }: Transaction): Matches {
  const shift = changes.newLength - changes.length;
  const { from, to } = query.includes('\n')
    ? { from: 0, to: newDoc.length }
    : editedLines(changes, newDoc);
  const above = starts.slice(0, firstFrom(starts, from));
  const below = starts.slice(firstFrom(starts, to - shift)).map((start) => start + shift);
  return { query, starts: above.concat(scan(newDoc, query, from, to), below) };
}

export const matches = StateField.define<Matches>({
  create: () => NONE,
  update(found, transaction) {
    const { effects, newDoc, docChanged } = transaction;
    for (const effect of effects) {
      if (!effect.is(setQuery)) continue;
      const query = effect.value;
      return query ? { query, starts: scan(newDoc, query, 0, newDoc.length) } : NONE;
    }
    return found.query && docChanged ? rescanEdited(found, transaction) : found;
  },
});

/** The current match is the one that is selected. */
export function findStatus(state: EditorState): FindStatus {
  const { query, starts } = state.field(matches);
  const { from, to } = state.selection.main;
  const index = firstFrom(starts, from);
  const isSelected = starts[index] === from && to - from === query.length;
  return { current: isSelected ? index + 1 : 0, total: starts.length };
}

/** Selects the first match from a position on, or the last one before it, going round the ends. */
export function selectMatch(
  state: EditorState,
  position: number,
  direction: 1 | -1,
): Transaction | null {
  const { query, starts } = state.field(matches);
  const anchor = starts.at((firstFrom(starts, position) - Number(direction < 0)) % starts.length);
  if (anchor === undefined) return null;
  return state.update({ selection: { anchor, head: anchor + query.length } });
}

/** Each separate change copies its whole line, which can be the whole file. */
const MOST_SEPARATE_CHANGES = 200;

function replacingAll(state: EditorState, insert: string): TransactionSpec {
  const { query, starts } = state.field(matches);
  if (starts.length <= MOST_SEPARATE_CHANGES) {
    return { changes: starts.map((from) => ({ from, to: from + query.length, insert })) };
  }
  const { from: cursor } = state.selection.main;
  const before = firstFrom(starts, cursor - query.length + 1);
  const anchor =
    Math.min(cursor, starts[before] ?? cursor) + before * (insert.length - query.length);
  const text = state.sliceDoc().replace(patternOf(query), () => insert);
  const changes = { from: 0, to: state.doc.length, insert: text };
  return { changes, selection: { anchor }, scrollIntoView: true };
}

export function replaceMatches(
  state: EditorState,
  replacement: string,
  which: 'current' | 'all',
): Transaction | null {
  if (which === 'current' && !findStatus(state).current) return null;
  const insert = state.toText(replacement).toString();
  const spec = which === 'current' ? state.replaceSelection(insert) : replacingAll(state, insert);
  return state.update(spec, { userEvent: 'input.replace' });
}
