import './passages.css';

import { fixedDocument } from './fixedDocument';
import type { Passage } from './passage';
import type { BlockDocument } from '../format';

/** Each miss reads the rest of the source, so they have to be few. */
const MOST_MISSES = 50;

function startsByWeight(passages: readonly Passage[]): number[] {
  let total = 0;
  return [0, ...passages.map(({ weight }) => (total += weight))];
}

/** Puts each passage near its words in the source, so that Source and Preview share a place. */
function startsInSource(passages: readonly Passage[], source: string): number[] {
  const starts = [0];
  let searched = 0;
  let misses = 0;
  passages.forEach(({ weight }, index) => {
    const start = starts[index] as number;
    const next = passages[index + 1];
    const clue = misses < MOST_MISSES ? next?.clue : undefined;
    const found = clue ? source.indexOf(clue, searched) : -1;
    if (found >= 0) searched = found + 1;
    else if (clue) misses++;
    const latest = source.length - (passages.length - 1 - index);
    const end = next ? Math.min(latest, Math.max(found, start + weight)) : latest;
    starts.push(Math.max(start + 1, end));
  });
  return starts;
}

/** Without a `source`, positions count the passages' own characters. */
export function passageDocument(passages: readonly Passage[], source?: string): BlockDocument {
  const starts = source === undefined ? startsByWeight(passages) : startsInSource(passages, source);
  const length = starts.pop() as number;
  const anchors = new Map<string, number>();
  passages.forEach((passage, index) => {
    for (const id of passage.anchors)
      if (!anchors.has(id)) anchors.set(id, starts[index] as number);
  });
  return {
    ...fixedDocument(starts, length, (index) => {
      const { html, mathPrelude } = passages[index] as Passage;
      return { html: () => html, mathPrelude };
    }),
    anchor: (id) => anchors.get(id) ?? null,
    outline: () =>
      passages.flatMap(({ heading }, index) =>
        heading ? { ...heading, position: starts[index] as number } : [],
      ),
  };
}
