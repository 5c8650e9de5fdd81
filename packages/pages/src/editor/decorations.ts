import type { EditorState, Extension, Range } from '@codemirror/state';
import { Decoration, type DecorationSet, ViewPlugin, type ViewUpdate } from '@codemirror/view';

import type { Span } from '@foxleaf/core/text/fold';

import { editedLines } from './editedSpan';

export const EVERYTHING: Span = { from: 0, to: Infinity };

/**
 * Decorates only the drawn text, and after an update only its stale part, so that the cost of a
 * key does not grow with the document.
 */
export function decorateVisible(
  decorate: (state: EditorState, from: number, to: number) => Range<Decoration>[],
  staleAfter = ({ docChanged, changes, state }: ViewUpdate): Span | null =>
    docChanged ? editedLines(changes, state.doc) : null,
): Extension {
  return ViewPlugin.define(
    (view) => {
      const redo = (old: DecorationSet, stale: Span): DecorationSet =>
        old.update({
          filter: (from, to) => to < stale.from || from > stale.to,
          add: view.visibleRanges.flatMap((drawn) => {
            const [from, to] = [Math.max(drawn.from, stale.from), Math.min(drawn.to, stale.to)];
            return from < to ? decorate(view.state, from, to) : [];
          }),
          sort: true,
        });
      return {
        decorations: redo(Decoration.none, EVERYTHING),
        update(update: ViewUpdate) {
          const stale = update.viewportMoved ? EVERYTHING : staleAfter(update);
          if (stale) this.decorations = redo(this.decorations.map(update.changes), stale);
        },
      };
    },
    { decorations: ({ decorations }) => decorations },
  );
}
