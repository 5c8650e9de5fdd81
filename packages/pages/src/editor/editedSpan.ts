import type { ChangeDesc } from '@codemirror/state';

import type { EditedSpan } from '../preview/format';

/** The one span that holds every change. */
export function editedSpan(changes: ChangeDesc): EditedSpan {
  let span = { from: changes.length, oldTo: changes.length, newTo: changes.newLength };
  changes.iterChangedRanges((from, oldTo, _newFrom, newTo) => {
    span = { from: Math.min(span.from, from), oldTo, newTo };
  });
  return span;
}
