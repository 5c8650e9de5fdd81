import { createPacer } from '@foxleaf/core/async/pacing';

import { answered } from './answers';
import { areSameMarks, type Catalogue, catalogueOf, marksOf } from './catalogue';
import { createLinkedFiles } from './linkedFiles';
import { Passages } from './passages';
import { shareAt } from './shares';
import type { Format } from '../../format';
import { RecentCache } from '../../render/recentCache';
import { textOf } from '../engine/html';
import type { Mark } from '../engine/marks';

const SLICE_MS = 6;
/** How long the rest of the document waits for the first screen, and for a pause in typing. */
const AFTER_OPENING_MS = 120;
const AFTER_KEY_MS = 300;
/** A note this short is read whole at once, so that its references never show as pending. */
const SHORT_NOTE = 4000;
const CACHED_BLOCK_COUNT = 100;

/** Reads as far as the preview asks at once, and the rest in the background. */
export const openDocument: Format = (source, host) => {
  let catalogue: Catalogue | null = null;
  let isCatalogueStale = true;
  /** The marks at the last refresh. Most keys change none, and then nothing else needs redoing. */
  let shownMarks: readonly Mark[] | null = null;
  /** After each edit, `blockAt` is called for every mounted block. */
  let resolvedHtmlCache = new RecentCache<string>(CACHED_BLOCK_COUNT);
  let isClosed = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const files = createLinkedFiles(host, (reference) => {
    passages.forget((passage) => passage.files.includes(reference));
    shownMarks = null;
    settleAfter(0);
  });
  const passages = new Passages(source, files.read);

  function currentCatalogue(): Catalogue {
    if (!catalogue || isCatalogueStale) {
      catalogue = catalogueOf(passages.all());
      resolvedHtmlCache = new RecentCache(CACHED_BLOCK_COUNT);
    }
    isCatalogueStale = false;
    return catalogue;
  }

  function settleAfter(milliseconds: number): void {
    isCatalogueStale = true;
    clearTimeout(timer);
    if (!isClosed) timer = setTimeout(settleSlice, milliseconds);
  }

  function settleSlice(): void {
    const deadline = performance.now() + SLICE_MS;
    while (!passages.isComplete && performance.now() < deadline) passages.advance();
    if (!passages.isComplete) return settleAfter(0);
    const marks = marksOf(passages.all());
    if (shownMarks && areSameMarks(shownMarks, marks)) return;
    shownMarks = marks;
    currentCatalogue();
    host.refresh();
  }

  settleAfter(AFTER_OPENING_MS);

  return {
    get length() {
      return passages.source.length;
    },
    blockAt(position) {
      if (passages.source.length <= SHORT_NOTE) currentCatalogue();
      const { from, to, html } = shareAt(passages.at(position), position);
      const key =
        resolvedHtmlCache.get(html) ?? resolvedHtmlCache.set(html, answered(html, catalogue));
      return { from, to, key, html: () => key };
    },
    edit(edited, span) {
      passages.edit(edited, span);
      settleAfter(AFTER_KEY_MS);
    },
    outline() {
      const { headings, positions } = currentCatalogue();
      const levels = [...new Set(headings.map(({ level }) => level))].sort((a, b) => a - b);
      return headings.map(({ id, level, html }) => ({
        level: levels.indexOf(level) + 1,
        title: textOf(answered(html, catalogue)).replace(/\s+/g, ' '),
        position: positions.get(id) ?? 0,
      }));
    },
    anchor: (id) => currentCatalogue().positions.get(id) ?? null,
    async finish() {
      const pace = createPacer();
      while (!passages.isComplete || files.loading.size > 0) {
        if (passages.isComplete) await Promise.all(files.loading);
        else passages.advance();
        await pace();
      }
      currentCatalogue();
    },
    close() {
      isClosed = true;
      clearTimeout(timer);
    },
  };
};
