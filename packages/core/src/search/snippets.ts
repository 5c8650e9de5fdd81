import type { Catalogue } from './catalogue';
import { stampOf } from './entry';
import { readExtracted } from './extractedText';
import { createIndexPacer } from './pacer';
import { PAGE_BREAK, readerFor } from './readers';
import type { Hit, SearchIndex, Snippet } from './searchIndex';
import { snippetAround } from './snippetText';
import type { Pace } from '../async/pacing';
import { createSerial } from '../async/serial';
import { LIMITS } from '../limits';
import { fold, Folding, type Span } from '../text/fold';

const REMEMBERED = 300;
const CONTEXT_BYTES = 8 * 1024;

/** Hits with equal keys have equal snippets. */
export const snippetKey = ({ item, query }: Hit): string => `${stampOf(item)} ${query}`;

async function unfold(text: string, span: Span, pace: Pace): Promise<Span | null> {
  const folding = new Folding(text);
  for (let folded = 0; folded < span.to; await pace()) {
    const piece = folding.nextPiece();
    if (piece === null) return null;
    folded += piece.length;
  }
  return folding.unfold(span);
}

/** The index holds only folded text, so a snippet comes from the file itself, when it is asked for. */
export function createSnippets(catalogue: Catalogue): SearchIndex['snippet'] {
  const { library, entries } = catalogue;
  const remembered = new Map<string, Snippet>();
  const inTurn = createSerial();
  const pace = createIndexPacer();

  async function fromPages({ item, query }: Hit, first: Span): Promise<Snippet | null> {
    const text = await readExtracted(library.storage, item, entries.get(item.id) ?? {});
    if (text === null) {
      // Which puts the file back in line for extraction.
      catalogue.markStale(item.id);
      await catalogue.refresh(item.id, pace);
      return null;
    }
    const span = await unfold(text, first, pace);
    if (!span) return null;
    const page = text.slice(0, span.from).split(PAGE_BREAK).length - 1;
    return { ...snippetAround(text, span, query), page: readerFor(item) === 'pdf' ? page : null };
  }

  async function fromText({ item, query }: Hit, first: Span, bytes: number) {
    const { text } = await library.readText(item.id, bytes, entries.get(item.id)?.encoding);
    const span = await unfold(text, first, pace);
    const holds = span && fold(text.slice(span.from, span.to)).includes(fold(query).trim());
    return holds ? { ...snippetAround(text, span, query), page: null } : null;
  }

  async function read(hit: Hit): Promise<Snippet | null> {
    const { item, first } = hit;
    if (!first) return null;
    if (readerFor(item)) return fromPages(hit, first);
    // Enough to hold the hit, unless the text before it is mostly whitespace.
    const likely = Math.min(4 * first.to + CONTEXT_BYTES, LIMITS.indexedBytes);
    return (await fromText(hit, first, likely)) ?? fromText(hit, first, LIMITS.indexedBytes);
  }

  return async (hit, signal) => {
    const key = snippetKey(hit);
    const readAndRemember = async (): Promise<Snippet | null> => {
      const snippet = signal?.aborted ? null : await read(hit).catch(() => null);
      if (remembered.size >= REMEMBERED) remembered.clear();
      if (snippet) remembered.set(key, snippet);
      return snippet;
    };
    return remembered.get(key) ?? inTurn(async () => remembered.get(key) ?? readAndRemember());
  };
}
