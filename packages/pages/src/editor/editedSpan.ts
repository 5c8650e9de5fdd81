import type { ChangeDesc, Text } from '@codemirror/state';

import type { Span } from '@foxleaf/core/text/fold';

import type { EditedSpan } from '../preview/format';

/** The one span that holds every change. */
export function editedSpan(changes: ChangeDesc): EditedSpan {
  let span = { from: changes.length, oldTo: changes.length, newTo: changes.newLength };
  changes.iterChangedRanges((from, oldTo, _newFrom, newTo) => {
    span = { from: Math.min(span.from, from), oldTo, newTo };
  });
  return span;
}

/** The whole lines of the new text that the changes touch. */
export function editedLines(changes: ChangeDesc, doc: Text): Span {
  const { from, newTo } = editedSpan(changes);
  return { from: doc.lineAt(from).from, to: doc.lineAt(newTo).to };
}
