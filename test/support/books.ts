import { zipWith } from './zipTool';

const OOXML = 'http://schemas.openxmlformats.org';
const WORD_NAMESPACES = [
  `xmlns:w="${OOXML}/wordprocessingml/2006/main"`,
  `xmlns:m="${OOXML}/officeDocument/2006/math"`,
  `xmlns:r="${OOXML}/officeDocument/2006/relationships"`,
  `xmlns:a="${OOXML}/drawingml/2006/main"`,
  'xmlns:v="urn:schemas-microsoft-com:vml"',
].join(' ');

/** 1 × 1 pixel. */
export const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

const wrapXhtml = (body) =>
  `<?xml version="1.0" encoding="utf-8"?><html xmlns="http://www.w3.org/1999/xhtml"><head><title/>` +
  `<link rel="stylesheet" href="../style.css"/></head><body>${body}</body></html>`;

/** The entries of an EPUB 3. Chapter `index` of `{ title, body }` is `book/text/<index>.xhtml`. */
export function createEpubFiles(chapters) {
  const joinChapters = (format) => chapters.map(format).join('');
  const items = joinChapters((_, index) => `<item id="c${index}" href="text/${index}.xhtml"/>`);
  const spine = joinChapters((_, index) => `<itemref idref="c${index}"/>`);
  const links = joinChapters(
    ({ title }, index) => `<li><a href="text/${index}.xhtml">${title}</a></li>`,
  );
  return {
    mimetype: 'application/epub+zip',
    'META-INF/container.xml': '<container><rootfile full-path="book/package.opf"/></container>',
    'book/package.opf': `<package><manifest><item id="nav" href="nav.xhtml" properties="nav"/>${items}</manifest><spine>${spine}</spine></package>`,
    'book/nav.xhtml': wrapXhtml(`<nav epub:type="toc"><ol>${links}</ol></nav>`),
    ...Object.fromEntries(
      chapters.map(({ title, body }, index) => [
        `book/text/${index}.xhtml`,
        wrapXhtml(`<h1>${title}</h1>${body}`),
      ]),
    ),
  };
}

export const createEpub = (chapters, extraFiles = {}, zipOptions) =>
  zipWith({ ...createEpubFiles(chapters), ...extraFiles }, zipOptions);

export const createEncryptionFile = (path) => ({
  'META-INF/encryption.xml': `<encryption><enc:CipherReference URI="${path}"/></encryption>`,
});

export const createWordPart = (rootName, content) =>
  `<w:${rootName} ${WORD_NAMESPACES}>${content}</w:${rootName}>`;

export const createParagraph = (text, properties = '') =>
  `<w:p><w:pPr>${properties}</w:pPr><w:r><w:t>${text}</w:t></w:r></w:p>`;

/** `body` can show a picture through the relationship id `picture`. */
export function createDocx(body, extraFiles = {}, zipOptions) {
  const relationship = `<Relationship Id="picture" Type="${OOXML}/officeDocument/2006/relationships/image" Target="media/dot.png"/>`;
  const files = {
    'word/document.xml': createWordPart('document', `<w:body>${body}</w:body>`),
    'word/_rels/document.xml.rels': `<Relationships xmlns="${OOXML}/package/2006/relationships">${relationship}</Relationships>`,
    'word/media/dot.png': Buffer.from(PNG_BASE64, 'base64'),
  };
  return zipWith({ ...files, ...extraFiles }, zipOptions);
}
