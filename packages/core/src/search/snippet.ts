import type { Catalogue } from './catalogue';
import { stampOf } from './entry';
import { readExtracted } from './extractedText';
import { PAGE_BREAK, readerFor, WORD_BREAK } from './readers';
import type { Hit, Snippet } from './searchIndex';
import type { Pace } from '../async/pacing';
import { LIMITS } from '../limits';
import { endOf, startOf } from '../text/excerpt';
import { Folding, type Span } from '../text/fold';

const SNIPPET_LENGTH = 120;
/** Short enough that the match starts on the card's first line or its second. */
const LEAD = 36;
const WIDE_LEAD = 14;
const WIDE_CHARACTER = /[\u3000-\ud7a3]/;
/** How much source is looked at on each side, since whitespace shrinks. */
const REACH = 2048;

const tidy = (text: string): string => text.replaceAll(WORD_BREAK, '').replace(/\s+/g, ' ');

function around(text: string, { from, to }: Span): Omit<Snippet, 'page'> {
  const match = startOf(tidy(text.slice(from, to)), SNIPPET_LENGTH);
  const room = SNIPPET_LENGTH - match.length;
  const earlier = tidy(text.slice(Math.max(0, from - REACH), from)).trimStart();
  const lead = WIDE_CHARACTER.test(earlier.slice(-WIDE_LEAD)) ? WIDE_LEAD : LEAD;
  const before = endOf(earlier, Math.min(lead, room >> 1));
  const after = startOf(tidy(text.slice(to, to + REACH)).trimEnd(), room - before.length);
  return { before, match, after };
}

async function unfold(text: string, span: Span, pace: Pace): Promise<Span | null> {
  const folding = new Folding(text);
  for (let folded = 0; folded < span.to; await pace()) {
    const piece = folding.nextPiece();
    if (piece === null) return null;
    folded += piece.length;
  }
  return folding.unfold(span);
}

/** The index holds only folded text, so a snippet comes from the file itself. */
export async function readSnippet(
  { library, entries }: Catalogue,
  { item, first }: Hit,
  pace: Pace,
): Promise<Snippet | null> {
  const entry = entries.get(item.id);
  if (!first || !entry) return null;
  const paged = readerFor(item) !== undefined;
  const text = paged
    ? await readExtracted(library.storage, item, entry)
    : (await library.readText(item.id, LIMITS.indexedBytes)).text;
  const current = library.item(item.id);
  if (text === null || !current || stampOf(current) !== stampOf(item)) return null;

  const span = await unfold(text, first, pace);
  if (!span) return null;
  const page = paged ? text.slice(0, span.from).split(PAGE_BREAK).length - 1 : null;
  return { ...around(text, span), page };
}
