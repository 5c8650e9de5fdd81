import type { Extension, Range } from '@codemirror/state';
import { Decoration, type EditorView, ViewPlugin, type ViewUpdate } from '@codemirror/view';

/** Decorates only the drawn text, so that the cost of a key does not grow with the document. */
export function decorateVisible(
  decorate: (view: EditorView, from: number, to: number) => Range<Decoration>[],
  isStale: (update: ViewUpdate) => boolean = ({ docChanged }) => docChanged,
): Extension {
  const build = (view: EditorView) =>
    Decoration.set(
      view.visibleRanges.flatMap(({ from, to }) => decorate(view, from, to)),
      true,
    );
  return ViewPlugin.define(
    (view) => ({
      decorations: build(view),
      update(update: ViewUpdate) {
        if (update.viewportChanged || isStale(update)) this.decorations = build(view);
      },
    }),
    { decorations: ({ decorations }) => decorations },
  );
}
