import mammoth from 'mammoth';

import { LIMITS } from '@foxleaf/core/limits';
import type { ZipEntry } from '@foxleaf/core/zip/directory';
import { openZip } from '@foxleaf/core/zip/openZip';
import { bytesSource } from '@foxleaf/core/zip/source';

import type { BookReader } from './book';
import { cutIntoPassages } from '../passages/cut';
import { parseInert } from '../render/inert';

/** Added to mammoth's own, which covers headings, lists and notes. */
const STYLE_MAP = [
  "p[style-name='Title'] => h1:fresh",
  "p[style-name='Subtitle'] => p.doc-subtitle:fresh",
  "p[style-name='Caption'] => p.doc-caption:fresh",
  ...['Quote', 'Intense Quote', 'Quotations', 'Block Text'].map(
    (name) => `p[style-name='${name}'] => blockquote > p:fresh`,
  ),
  ...['Source Code', 'Preformatted Text', 'HTML Preformatted'].map(
    (name) => `p[style-name='${name}'] => pre:separator('\\n')`,
  ),
  "r[style-name='Emphasis'] => em",
  "r[style-name='Verbatim Char'] => code",
  'u => u',
  'highlight => mark',
];

/** How Office's older container starts. A password puts the whole zip inside one. */
const COMPOUND_FILE = [0xd0, 0xcf, 0x11, 0xe0];

const isLocked = (bytes: Uint8Array): boolean =>
  COMPOUND_FILE.every((byte, index) => bytes[index] === byte) &&
  new TextDecoder('utf-16le').decode(bytes).includes('EncryptedPackage');

const sizeOf = (entries: readonly ZipEntry[]): number =>
  entries.reduce((sum, { size }) => sum + size, 0);

/** Mammoth inflates without a bound, so each stated size is first proved by a reader that has one. */
async function fitsUnpacked(bytes: Uint8Array): Promise<boolean> {
  const { entries, unpack } = await openZip(bytesSource(bytes));
  const texts = entries.filter(({ name }) => /\.(xml|rels)$/i.test(name));
  if (sizeOf(texts) > LIMITS.bookTextBytes || sizeOf(entries) > LIMITS.unpackedBytes) return false;
  for (const entry of entries) await unpack(entry, () => undefined);
  return true;
}

export const readDocx: BookReader = async (file) => {
  const bytes = await file.read({ start: 0, length: file.size });
  if (isLocked(bytes)) return 'locked';
  if (!(await fitsUnpacked(bytes))) return 'unpacksTooLarge';

  const pictures: (() => Promise<string>)[] = [];
  const convertImage = mammoth.images.imgElement((image) => {
    const read = async () => `data:${image.contentType};base64,${await image.readAsBase64String()}`;
    return Promise.resolve({ src: `Picture ${pictures.push(read)}` });
  });
  const { value } = await mammoth.convertToHtml(
    { arrayBuffer: bytes.buffer as ArrayBuffer },
    { styleMap: STYLE_MAP, includeEmbeddedStyleMap: false, convertImage },
  );
  const root = parseInert(value);
  root
    .querySelector('ol:has(> [id^=footnote-], > [id^=endnote-])')
    ?.classList.add('doc-chapter', 'doc-notes');
  return {
    passages: cutIntoPassages(root),
    contents: [],
    picture: async (reference) => pictures[Number(reference.split(' ')[1]) - 1]?.() ?? null,
  };
};
