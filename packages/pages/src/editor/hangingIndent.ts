import type { Range } from '@codemirror/state';
import { Decoration } from '@codemirror/view';

import { decorateVisible } from './decorations';

const LEAD = /^[ \t>]*(?:(?:[-+*]|\d{1,9}[.)]) (?:\[[ xX]\] )?)?/;

/** A deeper one would leave a phone's row too little room. */
const DEEPEST_COLUMN = 12;

const hangs = Array.from({ length: DEEPEST_COLUMN }, (_, index) =>
  Decoration.line({ attributes: { style: `--hang: ${index + 1}ch` } }),
);

/** The wrapped rows of a list item or an indented line start under its first word. */
export const hangingIndent = decorateVisible((state, from, to) => {
  const found: Range<Decoration>[] = [];
  let lineStart = state.doc.lineAt(from).from;
  for (const text of state.doc.iterLines(state.doc.lineAt(from).number)) {
    const lead = LEAD.exec(text)?.[0] ?? '';
    // Browsers disagree on where a tab stops inside a hanging indent.
    const columns = lead.includes('\t') ? 0 : lead.length;
    const hang = hangs[Math.min(columns, DEEPEST_COLUMN) - 1];
    if (hang && lineStart >= from) found.push(hang.range(lineStart));
    if ((lineStart += text.length + 1) > to) break;
  }
  return found;
});
