import { CONTAINER, type EpubArchive, locate } from './epubArchive';
import type { Heading } from '../passages/passage';

export interface EpubPackage {
  /** Paths, in reading order. */
  readonly chapters: readonly string[];
  readonly contents: readonly (Heading & { href: string; base: string })[];
}

const attribute = (element: Element | null | undefined, name: string): string =>
  element?.getAttribute(name) ?? '';

function depthOf(entry: Element): number {
  const parent = entry.parentElement?.closest(entry.localName);
  return parent ? depthOf(parent) + 1 : 1;
}

/** Reads both EPUB 3's list of links and EPUB 2's NCX. */
async function contentsAt(archive: EpubArchive, base: string): Promise<EpubPackage['contents']> {
  const root = await archive.markup(base);
  const list = root.querySelector('navmap, nav[epub\\:type~=toc]') ?? root.querySelector('nav');
  return Array.from(list?.querySelectorAll('navpoint, li') ?? [], (entry) => {
    const link = entry.querySelector('content, a[href]');
    const label = entry.querySelector('navlabel, a, span')?.textContent ?? '';
    const href = attribute(link, 'href') || attribute(link, 'src');
    return { level: depthOf(entry), title: label.replace(/\s+/g, ' ').trim(), href, base };
  });
}

/** Books without DRM also list files here: their fonts, which are only scrambled. */
async function encryptedPaths(archive: EpubArchive): Promise<Set<string>> {
  const list = await archive.markup('meta-inf/encryption.xml');
  const references = [...list.querySelectorAll('cipherreference')];
  return new Set(references.map((reference) => locate(attribute(reference, 'uri')).path));
}

export async function readPackage(archive: EpubArchive): Promise<EpubPackage | 'protected'> {
  const container = await archive.markup(CONTAINER);
  const { path } = locate(attribute(container.querySelector('rootfile'), 'full-path'));
  const root = await archive.markup(path);
  const pathOf = (item?: Element | null): string =>
    item ? locate(attribute(item, 'href'), path).path : '';

  const items = new Map(Array.from(root.querySelectorAll('item'), (item) => [item.id, item]));
  const spine = Array.from(root.querySelectorAll('itemref'), (reference) =>
    pathOf(items.get(attribute(reference, 'idref'))),
  );
  const chapters = [...new Set(spine)].filter(Boolean);
  const encrypted = await encryptedPaths(archive);
  if (chapters.some((chapter) => encrypted.has(chapter))) return 'protected';

  const listedIn = (selector: string) => contentsAt(archive, pathOf(root.querySelector(selector)));
  const links = await listedIn('item[properties~=nav]');
  const contents = links.length > 0 ? links : await listedIn('[media-type*=ncx], [href$=".ncx"]');
  return { chapters, contents };
}
