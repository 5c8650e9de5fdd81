import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding-browser.js';

import { LIMITS } from '@foxleaf/core/limits';
import { decodePercentEscapes } from '@foxleaf/core/text/url';
import { openZip } from '@foxleaf/core/zip/openZip';
import type { ByteSource } from '@foxleaf/core/zip/source';
import { ZipError } from '@foxleaf/core/zip/zipError';

import { assertTextWithinLimit, createPictureReader } from './archive';
import { parseXhtml } from '../passages/xhtml';

export interface EpubArchive {
  has(path: string): boolean;
  /** Throws if the declared sizes of `paths` exceed the text limit. Nothing is inflated. */
  assertWithinLimit(paths: readonly string[]): void;
  /** Empty for a file that is missing. All the texts together are held to the limit. */
  text(path: string): Promise<string>;
  markup(path: string): Promise<HTMLElement>;
  picture(path: string): Promise<string | null>;
}

const DECLARED_ENCODING = /<(?:\?xml[^>]*encoding|meta[^>]*charset)\s*=\s*["']?([\w-]+)/i;
const DECLARATION_BYTES = 1024;

export const isOutside = (href: string): boolean => /^([a-z][a-z\d+.-]*:|\/\/)/i.test(href);

/** Books made on Windows and macOS are careless about letter case and Unicode forms. */
const keyOf = (path: string): string => path.normalize().toLowerCase();

/** Where `href` leads from the file at `base`. A path is only ever a key to the zip's entries. */
export function locate(href: string, base = ''): { path: string; fragment: string } {
  const [, file = '', fragment = ''] = /^([^?#]*)[^#]*#?([^]*)/.exec(href.trim()) ?? [];
  const steps = file.startsWith('/') ? [] : base.split('/').slice(0, -1);
  for (const step of decodePercentEscapes(file).split(/[/\\]/)) {
    if (step === '..') steps.pop();
    else if (step && step !== '.') steps.push(step);
  }
  return { path: file ? keyOf(steps.join('/')) : base, fragment: decodePercentEscapes(fragment) };
}

export const CONTAINER = 'meta-inf/container.xml';

export async function openEpubArchive(file: ByteSource): Promise<EpubArchive> {
  const zip = await openZip(file);
  const entries = new Map(zip.entries.map((entry) => [keyOf(entry.name), entry]));
  // Someone who zips a book's folder again puts everything one level down.
  const container = [...entries.keys()].find((key) => key.endsWith(CONTAINER)) ?? CONTAINER;
  const entryAt = (path: string) => entries.get(container.replace(CONTAINER, '') + path);
  const readPicture = createPictureReader(zip);
  let remainingBytes: number = LIMITS.bookTextBytes;

  async function text(path: string): Promise<string> {
    const entry = entryAt(path);
    if (!entry) return '';
    const bytes = await zip.bytesOf(entry, remainingBytes);
    remainingBytes -= bytes.length;
    const start = String.fromCharCode(...bytes.subarray(0, DECLARATION_BYTES));
    // A declaration that could be read as ASCII is not in UTF-16, whatever it says.
    const declared = DECLARED_ENCODING.exec(start)?.[1]?.replace(/^utf-16.*/i, '') ?? '';
    return legacyHookDecode(bytes, normalizeEncoding(declared) ?? 'utf-8');
  }

  if (!entries.has(container)) throw new ZipError('damaged');
  return {
    has: (path) => entryAt(path) !== undefined,
    assertWithinLimit: (paths) =>
      assertTextWithinLimit(paths.flatMap((path) => entryAt(path) ?? [])),
    text,
    markup: async (path) => parseXhtml(await text(path)),
    picture: (path) => readPicture(entryAt(path)),
  };
}
