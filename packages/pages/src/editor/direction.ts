import type { Extension } from '@codemirror/state';
import { Decoration, EditorView } from '@codemirror/view';

import { decorateVisible } from './decorations';

const FROM_RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc].*/g;

const ownDirection = Decoration.line({ attributes: { dir: 'auto' } });

/** A line runs the way its first letter does. Lines with no right-to-left letter need no mark. */
export const directionPerLine: Extension = [
  EditorView.perLineTextDirection.of(true),
  decorateVisible((state, from, to) =>
    Array.from(state.sliceDoc(from, to).matchAll(FROM_RIGHT_TO_LEFT_LETTER), ({ index }) =>
      ownDirection.range(state.doc.lineAt(from + index).from),
    ),
  ),
];
