import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import type { Catalogue } from './catalogue';
import { checksum } from './checksum';
import type { SearchIndexEntry } from './entry';
import { extractedPath } from './extractedText';
import { createIndexPacer } from './pacer';
import { PAGE_BREAK, type PageSource, readerFor } from './readers';
import { awaitWithTimeout } from '../async/timeout';
import type { Item } from '../items/item';
import { LIMITS } from '../limits';
import { joinBytes } from '../zip/chunks';

const MOST_ATTEMPTS = 3;
/** For one step, so that a long book that makes progress is never cut off. */
const STEP_TIMEOUT_MS = 45_000;

type Outcome = Pick<SearchIndexEntry, 'coverage'> & { readonly text?: Uint8Array };

async function readPages(source: PageSource, item: Item): Promise<Outcome> {
  const reader = readerFor(item);
  if (!reader) return { coverage: 'binary' };
  const opening = await awaitWithTimeout(source.open(item, reader), STEP_TIMEOUT_MS);
  if (opening !== 'opened') return { coverage: opening };

  const batches: Uint8Array[] = [];
  let blank = true;
  let size = 0;
  while (size <= LIMITS.indexedBytes) {
    const pages = await awaitWithTimeout(source.nextPages(), STEP_TIMEOUT_MS);
    if (pages.length === 0) break;
    const text = pages.map((page) => page.replaceAll(PAGE_BREAK, ' ') + PAGE_BREAK).join('');
    const bytes = utf8fromStringLoose(text);
    batches.push(bytes);
    blank &&= text.trim() === '';
    size += bytes.length;
  }
  if (blank) return { coverage: 'noText' };
  return {
    coverage: size > LIMITS.indexedBytes ? 'start' : 'whole',
    text: joinBytes(batches).slice(0, LIMITS.indexedBytes),
  };
}

/** Small files first, and a file that has failed after all the others. */
function nextInLine({ library, entries, waiting }: Catalogue): Item | undefined {
  const attemptsOf = ({ id }: Item): number => entries.get(id)?.attempts ?? 0;
  return [...waiting]
    .flatMap((id) => library.item(id) ?? [])
    .sort((a, b) => attemptsOf(a) - attemptsOf(b) || a.sizeBytes - b.sizeBytes)[0];
}

/** False when it could not be written. */
async function record(catalogue: Catalogue, item: Item, learnt: Partial<SearchIndexEntry>) {
  catalogue.learn(item, learnt);
  await catalogue.refresh(item.id, createIndexPacer());
  return catalogue.write();
}

/** `full` means that there is no room on the disk, and `broken` that the source failed. */
async function attempt(catalogue: Catalogue, source: PageSource, item: Item, attempts: number) {
  let outcome: Outcome | null = { coverage: 'unreadable' };
  if (attempts <= MOST_ATTEMPTS) {
    // The attempt is on disk before it starts, because a file may take the whole app down.
    if (!(await record(catalogue, item, { attempts }))) return 'full';
    outcome = await readPages(source, item).catch(() => null);
    if (!outcome) return 'broken';
  }
  const { text, ...facts } = outcome;
  const extracted = text && checksum(text);
  try {
    if (text) await catalogue.library.storage.writeFile(extractedPath(item), text);
  } catch {
    return 'full';
  }
  await record(catalogue, item, { ...facts, extracted });
  return 'done';
}

export async function extractNext(catalogue: Catalogue, source: PageSource): Promise<boolean> {
  await catalogue.load();
  const item = nextInLine(catalogue);
  if (!item) return true;

  const attempts = catalogue.entries.get(item.id)?.attempts ?? 0;
  const ending = await attempt(catalogue, source, item, attempts + 1);
  if (ending === 'full') {
    // That is not the file's fault. It is tried again after the next launch.
    await record(catalogue, item, { attempts });
    catalogue.waiting.delete(item.id);
  }
  catalogue.changes.emit('results');
  return ending !== 'broken';
}
