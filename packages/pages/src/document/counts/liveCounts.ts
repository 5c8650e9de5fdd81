import { ChangeSet, type Extension } from '@codemirror/state';
import { ViewPlugin } from '@codemirror/view';

import { createPacer, delay } from '@foxleaf/core/async/pacing';

import { type Tally, tallyAfter, tallyOf } from './tally';
import { editedSpan } from '../../editor/editedSpan';
import type { Counts } from '../../protocol/document';

/** Counting waits this long after a key or the first frame, so that it holds up no paint. */
const LAG_MS = 60;

export function liveCounts(language: string, report: (counts: Counts) => void): Extension {
  return ViewPlugin.define((view) => {
    let tally: Tally | null = null;
    let uncounted: ChangeSet | null = ChangeSet.empty(view.state.doc.length);
    let counting = false;
    let closed = false;

    async function catchUp(): Promise<void> {
      counting = true;
      if (!tally) await new Promise(requestAnimationFrame);
      await delay(LAG_MS);
      while (uncounted && !closed) {
        const { doc } = view.state;
        tally &&= tallyAfter(tally, doc, editedSpan(uncounted), language);
        uncounted = null;
        tally ??= await tallyOf(doc, language, createPacer());
        if (!closed) report({ words: tally.words, chars: tally.chars });
      }
      counting = false;
    }

    void catchUp();
    return {
      update({ docChanged, changes }) {
        if (!docChanged) return;
        uncounted = uncounted?.compose(changes) ?? changes;
        if (!counting) void catchUp();
      },
      destroy: () => void (closed = true),
    };
  });
}
