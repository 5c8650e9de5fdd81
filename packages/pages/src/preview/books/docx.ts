import JSZip from 'jszip';
import mammoth from 'mammoth';

import { openZip, type Zip } from '@foxleaf/core/zip/openZip';
import type { ByteSource } from '@foxleaf/core/zip/source';

import { assertTextWithinLimit, createPictureReader, mapZipErrors } from './archive';
import { ParagraphNumberer } from './docxNumbering';
import { PREPROCESS_STYLE_MAP, preprocessPart } from './docxPreprocess';
import { pictureHtml } from '../markup';
import { cutIntoPassages } from '../passages/cut';
import { parseInert } from '../render/inert';

/** Added to mammoth's own, which covers headings, lists and notes. */
const STYLE_MAP = [
  ...PREPROCESS_STYLE_MAP,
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

/** A password wraps the whole zip in an OLE compound file. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

const XML_PART = /\.(xml|rels)$/i;
const CONTENT_PART = /^word\/(document|footnotes|endnotes)\d*\.xml$/;

async function isPasswordProtected(file: ByteSource): Promise<boolean> {
  const length = Math.min(file.size, COMPOUND_FILE_SIGNATURE.length);
  const header = await file.read({ start: 0, length });
  if (COMPOUND_FILE_SIGNATURE.some((byte, index) => header[index] !== byte)) return false;
  const bytes = await file.read({ start: 0, length: file.size });
  return new TextDecoder('utf-16le').decode(bytes).includes('EncryptedPackage');
}

/** Returns undefined for a missing or malformed part, which is left to mammoth's laxer parser. */
function parsePart(bytes?: Uint8Array): Element | undefined {
  const parsed = new DOMParser().parseFromString(new TextDecoder().decode(bytes), 'text/xml');
  return parsed.querySelector('parsererror') ? undefined : parsed.documentElement;
}

/**
 * Builds the archive that mammoth reads. It is uncompressed, because mammoth inflates without a
 * bound. Each binary entry holds only its index in `zip`, so that no picture is read in advance.
 */
async function repackForMammoth(zip: Zip): Promise<ArrayBuffer> {
  const xmlEntries = zip.entries.filter(({ name }) => XML_PART.test(name));
  assertTextWithinLimit(xmlEntries);
  const parts = new Map<string, Uint8Array>();
  for (const entry of xmlEntries) parts.set(entry.name, await zip.bytesOf(entry, entry.size));

  const numberer = new ParagraphNumberer(
    parsePart(parts.get('word/numbering.xml')),
    parsePart(parts.get('word/styles.xml')),
  );
  const output = new JSZip();
  zip.entries.forEach(({ name }, index) => {
    const root = CONTENT_PART.test(name) ? parsePart(parts.get(name)) : undefined;
    if (root) {
      preprocessPart(root, numberer);
      parts.set(name, new TextEncoder().encode(new XMLSerializer().serializeToString(root)));
    }
    output.file(name, parts.get(name) ?? String(index));
  });
  return output.generateAsync({ type: 'arraybuffer' });
}

export const readDocx = mapZipErrors(async (file) => {
  if (await isPasswordProtected(file)) return 'locked';
  const zip = await openZip(file);

  // A reference is also the label of a picture that cannot be drawn.
  const entryIndexes = new Map<string, number>();
  const convertImage = mammoth.images.imgElement(async (image) => {
    const readIndex = async (): Promise<number> => Number(atob(await image.readAsBase64String()));
    // A linked picture has no entry.
    const entryIndex = await readIndex().catch(() => -1);
    const reference = `Picture ${entryIndexes.size + 1}`;
    entryIndexes.set(reference, entryIndex);
    return { src: reference };
  });
  const { value: html } = await mammoth.convertToHtml(
    { arrayBuffer: await repackForMammoth(zip) },
    { styleMap: STYLE_MAP, includeEmbeddedStyleMap: false, convertImage },
  );

  const root = parseInert(html);
  for (const graphic of root.querySelectorAll('.doc-graphic')) {
    graphic.outerHTML = pictureHtml('', graphic.textContent);
  }
  const notes = root.querySelector('li[id^=footnote-], li[id^=endnote-]')?.parentElement;
  notes?.classList.add('doc-chapter', 'doc-notes');
  const readPicture = createPictureReader(zip);
  return {
    passages: cutIntoPassages(root),
    contents: [],
    picture: (reference) => readPicture(zip.entries[entryIndexes.get(reference) ?? -1]),
  };
});
