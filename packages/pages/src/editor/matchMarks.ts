import { type Extension, StateField } from '@codemirror/state';
import { Decoration, type DecorationSet, EditorView } from '@codemirror/view';

import { decorateVisible, EVERYTHING } from './decorations';
import { firstFrom, matches, setQuery } from './matches';

const otherMatch = Decoration.mark({ tagName: 'mark' });
const currentMatch = Decoration.mark({ tagName: 'mark', class: 'cm-current-match' });

export const matchMarks: Extension = [
  matches,
  decorateVisible(
    (state, from, to) => {
      const { query, starts } = state.field(matches);
      const selection = state.selection.main;
      return starts.slice(firstFrom(starts, from), firstFrom(starts, to)).map((start) => {
        const end = start + query.length;
        const isCurrent = start === selection.from && end === selection.to;
        return (isCurrent ? currentMatch : otherMatch).range(start, end);
      });
    },
    ({ startState, state }) =>
      startState.field(matches).query || state.field(matches).query ? EVERYTHING : null,
  ),
];

/** Marks the hit of a library search, until the first edit or find. */
export function searchHitMark({ from, to }: { from: number; to: number }): Extension {
  return StateField.define<DecorationSet>({
    create: () => Decoration.set(currentMatch.range(from, to)),
    update: (mark, { docChanged, effects }) =>
      docChanged || effects.some((effect) => effect.is(setQuery)) ? Decoration.none : mark,
    provide: (field) => EditorView.decorations.from(field),
  });
}
