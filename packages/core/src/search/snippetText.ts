import { SOFT_GAP, SOFT_HYPHEN } from './readers';
import type { Snippet } from './searchIndex';
import { endOf, startOf } from '../text/excerpt';
import type { Span } from '../text/fold';

const LONGEST = 120;
/** What fills two lines of a card, in Latin letters and in Chinese, Japanese or Korean ones. */
const TWO_LINES = 80;
const TWO_WIDE_LINES = 40;
const LEAST_CONTEXT = 24;
const WIDE_CHARACTER = /[\u3000-\ud7a3]/;
/** How much source is looked at on each side, since whitespace shrinks. */
const REACH = 2048;

const FINAL_BREAK = new RegExp(`[${SOFT_HYPHEN}${SOFT_GAP}]$`);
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
    .replace(FINAL_BREAK, '')
    .replaceAll(SOFT_HYPHEN, query.includes('-') ? '-' : '')
    .replaceAll(SOFT_GAP, query.includes(' ') ? ' ' : '');
  const match = startOf(tidy(spelt), LONGEST);
  const earlier = tidy(text.slice(Math.max(0, from - REACH), from)).trimStart();
  const later = tidy(text.slice(to, to + REACH)).trimEnd();

  const wide = WIDE_CHARACTER.test(earlier.slice(-LEAST_CONTEXT) + later.slice(0, LEAST_CONTEXT));
  const wanted = Math.max((wide ? TWO_WIDE_LINES : TWO_LINES) - match.length, LEAST_CONTEXT);
  const room = Math.min(wanted, LONGEST - match.length);
  const before = endOf(earlier, Math.max(Math.floor(room * 0.4), room - later.length));
  return { before, match, after: startOf(later, room - before.length) };
}
