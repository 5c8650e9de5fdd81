import { history } from '@codemirror/commands';
import { EditorState } from '@codemirror/state';

import {
  codeFences,
  verbatimBlocks,
} from '../../../packages/pages/src/editor/markup/literalBlocks';
import { matches } from '../../../packages/pages/src/editor/matches';

// In these texts ‸ is the cursor, and «this» is selected.

export function stateOf(marked) {
  const anchor = marked.search(/[‸«]/);
  return EditorState.create({
    doc: marked.replace(/[‸«»]/g, ''),
    selection: { anchor, head: Math.max(anchor, marked.indexOf('»') - 1) },
    extensions: [history(), codeFences, verbatimBlocks, matches],
  });
}

export function markedText(state) {
  const { from, to } = state.selection.main;
  const selected = from === to ? '‸' : `«${state.sliceDoc(from, to)}»`;
  return state.sliceDoc(0, from) + selected + state.sliceDoc(to);
}
