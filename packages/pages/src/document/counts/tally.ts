import type { Text } from '@codemirror/state';

import { bodyStart, countPassage, SYNTAX_REACH } from '@foxleaf/core/text/words';

import { countCharacters } from './characters';
import type { EditedSpan } from '../../preview/format';
import type { Counts } from '../../protocol/document';

// A passage is counted with some of the text around it, before and after it changes. Whatever
// the cut ends get wrong, they get wrong both times, so the difference is exact.

export interface Tally extends Counts {
  readonly doc: Text;
  /** Where a LaTeX preamble ends. */
  readonly body: number;
}

const MARGIN = 2 * SYNTAX_REACH;
const SLICE = 128 * 1024;

/** A comment reaches to the end of its line, however far that is. */
const marginOn = (line: string, language: string): number =>
  language === 'latex' && line.includes('%') ? Infinity : MARGIN;

function contextStart(doc: Text, from: number, language: string): number {
  const line = doc.lineAt(from);
  return Math.max(line.from, from - marginOn(line.text, language));
}

function contextAfter(doc: Text, to: number, language: string): number {
  const line = doc.lineAt(to);
  return Math.min(line.to - to, marginOn(line.text, language));
}

function replaced(tally: Tally, start: number, old: string, now: string, language: string): Tally {
  const words = (text: string) =>
    countPassage(text.slice(Math.max(0, tally.body - start)), language);
  return {
    ...tally,
    words: tally.words + words(now) - words(old),
    chars: tally.chars + countCharacters(now) - countCharacters(old),
  };
}

/** Counts a whole document, and awaits `pause` between slices. */
export async function tallyOf(
  doc: Text,
  language: string,
  pause: () => Promise<void>,
): Promise<Tally> {
  const body = language === 'latex' ? bodyStart(doc.toString()) : 0;
  let tally: Tally = { doc, body, words: 0, chars: 0 };
  for (let from = 0; from < doc.length; from += SLICE) {
    const start = contextStart(doc, from, language);
    const text = doc.sliceString(start, from + SLICE);
    tally = replaced(tally, start, text.slice(0, from - start), text, language);
    await pause();
  }
  return tally;
}

/** Reads only near the edit. Null when it is large, or may have moved the end of the preamble. */
export function tallyAfter(
  tally: Tally,
  doc: Text,
  { from, oldTo, newTo }: EditedSpan,
  language: string,
): Tally | null {
  if (Math.max(oldTo, newTo) - from > SLICE) return null;
  const start = Math.min(
    contextStart(tally.doc, from, language),
    contextStart(doc, from, language),
  );
  const after = Math.max(
    contextAfter(tally.doc, oldTo, language),
    contextAfter(doc, newTo, language),
  );
  const old = tally.doc.sliceString(start, oldTo + after);
  const now = doc.sliceString(start, newTo + after);
  if (language === 'latex' && (bodyStart(old) || bodyStart(now))) return null;
  if (from >= tally.body) return { ...replaced(tally, start, old, now, language), doc };
  const { chars } = replaced(tally, start, old, now, language);
  return { doc, body: tally.body + newTo - oldTo, words: tally.words, chars };
}
