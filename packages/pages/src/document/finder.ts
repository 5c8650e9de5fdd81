import type { EditorView } from '@codemirror/view';

import type { Spread } from './spread';
import { runEdit } from '../editor/keys';
import { findStatus, replaceMatches, selectMatch, setQuery } from '../editor/matches';
import { cursorPlace } from '../editor/place';
import type { DocumentPage, FindStatus } from '../protocol/document';

interface Finder extends Pick<DocumentPage, 'find' | 'stepFind' | 'replace'> {
  /** Moves a find that is under way to the pane that now shows. */
  resume(): void;
  /** The text or the selection changed. */
  recount(): void;
}

/** Far enough down the pane to show what leads up to a match. */
export const MATCH_DEPTH = 0.35;

/** Finds in the source, or in the preview when that alone is shown. */
export function createFinder(
  view: EditorView,
  spread: Spread,
  report: (status: FindStatus) => void,
): Finder {
  let query = '';
  let inPreview = spread.mode === 'preview';

  function select(position: number, direction: 1 | -1): void {
    const selection = selectMatch(view.state, position, direction);
    if (!selection) return report(findStatus(view.state));
    view.dispatch(selection);
    if (cursorPlace(view)) view.dispatch({ scrollIntoView: true });
    else spread.show({ position: view.state.selection.main.head, depth: MATCH_DEPTH });
  }

  function find(wanted: string): void {
    if (inPreview && spread.mode !== 'preview') spread.preview()?.find('', 0);
    query = wanted;
    inPreview = spread.mode === 'preview';
    view.dispatch({ effects: setQuery.of(inPreview ? '' : query) });
    if (inPreview) spread.preview()?.find(query, spread.place().position);
    else select(cursorPlace(view) ? view.state.selection.main.from : spread.place().position, 1);
  }

  function stepFind(direction: 1 | -1): void {
    const { from, to } = view.state.selection.main;
    if (inPreview) spread.preview()?.stepFind(direction);
    else select(direction > 0 ? to : from, direction);
  }

  return {
    find,
    stepFind,
    replace(replacement, which) {
      if (inPreview) return;
      runEdit(view, (state) => replaceMatches(state, replacement, which));
      if (which === 'current') stepFind(1);
    },
    resume() {
      if (query && inPreview !== (spread.mode === 'preview')) find(query);
    },
    recount() {
      if (query && !inPreview) report(findStatus(view.state));
    },
  };
}
