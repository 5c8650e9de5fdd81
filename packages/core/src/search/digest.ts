import { encodeContent } from './content';
import { hasText, nameLowerOf, type SearchIndexEntry, stampOf } from './entry';
import { readExtracted } from './extractedText';
import { readerFor } from './readers';
import type { Pace } from '../async/pacing';
import { fileTypeOf } from '../items/fileTypes';
import type { Item } from '../items/item';
import type { Library } from '../library/library';
import { LIMITS } from '../limits';
import { excerptOf } from '../text/excerpt';
import { bodyStart, countWords } from '../text/words';

/** Everything that the index derives from one item. */
interface Digest {
  readonly entry: SearchIndexEntry;
  readonly content: Uint8Array | null;
}

const COUNTED_AT_ONCE = 16 * 1024;

/** Markup stays within a line, so stretches end at one. Only a huge line is cut at a space. */
async function countInSlices(text: string, language: string, pace: Pace): Promise<number> {
  const body = language === 'latex' ? bodyStart(text) : 0;
  const opening = body > 0 ? '\\begin{document}' : '';
  let words = 0;
  for (let from = body, to; from < text.length; from = to, await pace()) {
    const beyond = text.slice(from + COUNTED_AT_ONCE, from + 3 * COUNTED_AT_ONCE);
    const cuts = ['\n', ' '].map((gap) => beyond.indexOf(gap) + 1);
    const isLast = beyond.length < 2 * COUNTED_AT_ONCE;
    to = from + COUNTED_AT_ONCE + ((!isLast && cuts.find(Boolean)) || beyond.length);
    words += countWords(opening + text.slice(from, to), language);
  }
  return words;
}

async function digestText(library: Library, item: Item, bare: SearchIndexEntry, pace: Pace) {
  const { language = 'plain', filter } = fileTypeOf(item);
  const whole = item.sizeBytes <= LIMITS.indexedBytes;
  const { text, encoding } = await library.readText(item.id, LIMITS.indexedBytes, bare.encoding);
  await pace();
  const counted =
    item.kind === 'imported' ? '' : whole ? text : (await library.readText(item.id)).text;
  const entry: SearchIndexEntry = {
    ...bare,
    encoding,
    coverage: whole ? 'whole' : 'start',
    words: await countInSlices(counted, language, pace),
    excerpt: filter === 'notes' ? excerptOf(text, language, item.name) : '',
  };
  return { entry, content: await encodeContent(text, false, pace) };
}

/** `known` is what was learnt earlier. Extracting is slow, so its outcome is carried over. */
export async function digest(
  library: Library,
  item: Item,
  known: Partial<SearchIndexEntry>,
  pace: Pace,
): Promise<Digest> {
  const bare: SearchIndexEntry = {
    itemId: item.id,
    nameLower: nameLowerOf(item),
    contentLower: null,
    indexedAt: Date.now(),
    stamp: stampOf(item),
    words: 0,
    excerpt: '',
    coverage: 'binary',
  };
  const byName = (more?: Partial<SearchIndexEntry>): Digest => ({
    entry: { ...bare, ...more },
    content: null,
  });

  const facts = known.stamp === bare.stamp ? known : {};
  const { coverage = 'waiting', attempts, extracted, encoding } = facts;

  if (!readerFor(item)) {
    if (!item.isTextual) return byName();
    // With no stamp, the next launch tries again.
    return digestText(library, item, { ...bare, encoding }, pace).catch(() =>
      byName({ coverage: 'unreadable', stamp: '' }),
    );
  }
  if (item.sizeBytes > LIMITS.extractableBytes) return byName({ coverage: 'tooLarge' });
  if (!hasText({ coverage })) return byName({ coverage, attempts });
  const text = await readExtracted(library.storage, item, known);
  await pace();
  if (text === null) return byName({ coverage: 'waiting' });
  return {
    entry: { ...bare, coverage, extracted },
    content: await encodeContent(text, true, pace),
  };
}
