import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import type { Content } from './content';
import { gramsOf, mayHold } from './signature';
import type { Span } from '../text/fold';

/** Counts matches that do not overlap. Null when there is none. */
export type Matcher = (content: Content) => { count: number; first: Span } | null;

function hasBreakAt(breaks: Int32Array, offset: number): boolean {
  let low = 0;
  for (let high = breaks.length; low < high;) {
    const middle = (low + high) >> 1;
    if (breaks[middle]! < offset) low = middle + 1;
    else high = middle;
  }
  return breaks[low] === offset;
}

/** Where the needle ends when a break may stand for any of its hyphens and spaces, or else -1. */
function endAcrossBreaks(text: string, breaks: Int32Array, needle: string, from: number): number {
  let at = from;
  for (let read = 0; read < needle.length; read++) {
    const wanted = needle[read];
    if (text[at] === wanted) at++;
    else if ((wanted !== '-' && wanted !== ' ') || !hasBreakAt(breaks, at)) return -1;
  }
  return at;
}

const probeFor = (text: string) => ({ text, grams: gramsOf(utf8fromStringLoose(text)) });

export function createMatcher(needle: string): Matcher {
  const whole = probeFor(needle);
  const firstGap = needle.slice(1).search(/[- ]/) + 1;
  const firstWord = firstGap > 0 ? probeFor(needle.slice(0, firstGap)) : whole;

  return ({ text, signature, breaks }) => {
    const { text: lead, grams } = breaks ? firstWord : whole;
    if (!mayHold(signature, grams)) return null;
    const crossable = lead === needle ? null : breaks;
    let first: Span | null = null;
    let count = 0;
    for (let from = text.indexOf(lead), to; from >= 0; from = text.indexOf(lead, to)) {
      to = crossable ? endAcrossBreaks(text, crossable, needle, from) : from + lead.length;
      if (to < 0) to = from + 1;
      else if (count++ === 0) first = { from, to };
    }
    return first && { count, first };
  };
}
