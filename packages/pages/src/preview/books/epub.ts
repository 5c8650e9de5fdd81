import { mapZipErrors } from './archive';
import type { Book } from './book';
import { type EpubArchive, isOutside, locate, openEpubArchive } from './epubArchive';
import { type EpubPackage, readPackage } from './epubPackage';
import { pictureHtml } from '../markup';
import { cutIntoPassages } from '../passages/cut';
import { noticeHtml } from '../passages/fixedDocument';
import type { Passage } from '../passages/passage';
import { makeReadable, rulesOf, type StyleRule } from '../passages/readable';
import { parseInert } from '../render/inert';

/** The chapters become one document, so each anchor starts with its chapter's number: `3/note`. */
type AnchorFor = (href: string, base: string) => string | null;

const BITMAP = /\.(jpe?g|png|gif|webp)$/;

/** Covers and plates are often a drawing that only frames a picture, which it could not load. */
function unwrapPictures(chapter: HTMLElement): void {
  for (const drawing of chapter.querySelectorAll('svg:has(image)')) {
    const title = drawing.querySelector('title')?.textContent ?? '';
    const pictures = Array.from(drawing.querySelectorAll('image'), ({ href }) =>
      pictureHtml(href.baseVal, title),
    );
    drawing.outerHTML = `<center>${pictures.join('')}</center>`;
  }
}

function relink(chapter: HTMLElement, path: string, anchorFor: AnchorFor): void {
  const prefix = anchorFor('', path) ?? '';
  for (const name of ['id', 'name']) {
    for (const target of chapter.querySelectorAll(`[${name}]:not(svg *)`)) {
      target.setAttribute(name, prefix + target.getAttribute(name));
    }
  }
  for (const link of chapter.querySelectorAll('a[href]')) {
    const href = link.getAttribute('href') ?? '';
    if (isOutside(href)) continue;
    const anchor = anchorFor(href, path);
    if (anchor === null) link.removeAttribute('href');
    else link.setAttribute('href', `#${encodeURIComponent(anchor)}`);
    if (link.matches('[epub\\:type~=noteref]')) link.classList.add('doc-citation');
  }
  for (const image of chapter.querySelectorAll('img')) {
    const source = image.getAttribute('src') ?? '';
    if (!isOutside(source)) image.src = encodeURIComponent(locate(source, path).path);
  }
}

/** Gives a chapter's content. Style sheets are shared, so each is read once. */
function chapterReader(archive: EpubArchive): (path: string) => Promise<HTMLElement> {
  const sheets = new Map<string, StyleRule[]>();
  return async (path) => {
    if (!archive.has(path)) return parseInert(noticeHtml('A part of this book is missing here.'));
    if (BITMAP.test(path)) return parseInert(pictureHtml(`/${encodeURIComponent(path)}`, ''));
    const chapter = await archive.markup(path);
    const rules: StyleRule[][] = [];
    for (const link of chapter.querySelectorAll('link[rel=stylesheet]')) {
      const sheet = locate(link.getAttribute('href') ?? '', path).path;
      if (!sheets.has(sheet)) sheets.set(sheet, rulesOf(await archive.text(sheet)));
      rules.push(sheets.get(sheet) ?? []);
    }
    unwrapPictures(chapter);
    // A note may be hidden until it is tapped, and the link has to find it.
    for (const note of chapter.querySelectorAll('aside[hidden]')) note.removeAttribute('hidden');
    return makeReadable(chapter, rules.flat());
  };
}

async function bookOf(archive: EpubArchive, { chapters, contents }: EpubPackage): Promise<Book> {
  const numbers = new Map(chapters.map((path, number) => [path, number]));
  const anchorFor: AnchorFor = (href, base) => {
    const { path, fragment } = locate(href, base);
    return numbers.has(path) ? `${numbers.get(path)}/${fragment}` : null;
  };
  const entries = contents.flatMap(({ level, title, href, base }) => {
    const anchor = href && anchorFor(href, base);
    return anchor ? { level, title, anchor } : [];
  });
  const starts = new Set(entries.map(({ anchor }) => anchor));

  const readChapter = chapterReader(archive);
  const passages: Passage[] = [];
  for (const [path, number] of numbers) {
    const chapter = await readChapter(path);
    relink(chapter, path, anchorFor);
    chapter.id = `${number}/`;
    chapter.classList.toggle('doc-chapter', passages.length > 0);
    const holder = chapter.ownerDocument.createElement('div');
    holder.append(chapter);
    for (const passage of cutIntoPassages(holder, starts)) passages.push(passage);
  }
  return {
    passages,
    contents: entries,
    picture: async (reference) => archive.picture(decodeURIComponent(reference)),
  };
}

export const readEpub = mapZipErrors(async (file) => {
  const archive = await openEpubArchive(file);
  const epubPackage = await readPackage(archive);
  if (epubPackage === 'protected') return epubPackage;
  if (!epubPackage.chapters.some(archive.has)) return 'unreadable';
  archive.assertWithinLimit(epubPackage.chapters);
  return bookOf(archive, epubPackage);
});
