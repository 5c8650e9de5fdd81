import { SOFT_GAP, SOFT_HYPHEN } from './readers';
import type { Snippet } from './searchIndex';
import { endOf, startOf } from '../text/excerpt';
import type { Span } from '../text/fold';

const SNIPPET_LENGTH = 120;
/** Short enough that the match starts on the card's first line or its second. */
const LEAD = 36;
const WIDE_LEAD = 14;
const WIDE_CHARACTER = /[\u3000-\ud7a3]/;
/** How much source is looked at on each side, since whitespace shrinks. */
const REACH = 2048;

const BLANK = new RegExp(`\\s+|${SOFT_GAP}(?=[\\u0600-\\u06ff])`, 'g');

const tidy = (text: string): string =>
  text.replace(BLANK, ' ').replaceAll(SOFT_HYPHEN, '').replaceAll(SOFT_GAP, '');

export function snippetAround(
  text: string,
  { from, to }: Span,
  query: string,
): Omit<Snippet, 'page'> {
  // Inside the match, the query tells what a break stands for.
  const spelt = text
    .slice(from, to)
    .replaceAll(SOFT_HYPHEN, query.includes('-') ? '-' : '')
    .replaceAll(SOFT_GAP, query.includes(' ') ? ' ' : '');
  const match = startOf(tidy(spelt), SNIPPET_LENGTH);
  const room = SNIPPET_LENGTH - match.length;
  const earlier = tidy(text.slice(Math.max(0, from - REACH), from)).trimStart();
  const lead = WIDE_CHARACTER.test(earlier.slice(-WIDE_LEAD)) ? WIDE_LEAD : LEAD;
  const before = endOf(earlier, Math.min(lead, room >> 1));
  const after = startOf(tidy(text.slice(to, to + REACH)).trimEnd(), room - before.length);
  return { before, match, after };
}
