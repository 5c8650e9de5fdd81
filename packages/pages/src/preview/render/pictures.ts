import { create, type Piece } from './piece';
import { RecentCache } from './recentCache';

/** Gives a data URL, at once if it is at hand. */
export type PictureSource = (reference: string) => string | null | Promise<string | null>;

const CACHED_CHARACTERS = 24_000_000;
const INLINE = /^data:image\/[^,]*?(;base64)?,/i;
const ADDRESS = /^([a-z][a-z\d+.-]+:|\/\/)/i;

function isInline(reference: string): boolean {
  const [head, base64] = INLINE.exec(reference) ?? [];
  try {
    return head !== undefined && (!base64 || atob(reference.slice(head.length)) !== '');
  } catch {
    return false;
  }
}

export function createPictureSource(
  fromLibrary: (reference: string) => Promise<string | null>,
): PictureSource {
  const cache = new RecentCache<string>(CACHED_CHARACTERS, (url) => url.length);
  const arriving = new Map<string, Promise<string | null>>();

  // An absent picture is asked for again, since it may have been imported meanwhile.
  async function load(reference: string): Promise<string | null> {
    const url = await fromLibrary(reference).catch(() => null);
    arriving.delete(reference);
    return url && cache.set(reference, url);
  }

  return (reference) => {
    if (isInline(reference)) return reference;
    if (reference === '' || ADDRESS.test(reference)) return null;
    const known = cache.get(reference) ?? arriving.get(reference);
    if (known !== undefined) return known;
    const loading = load(reference);
    arriving.set(reference, loading);
    return loading;
  };
}

function chipFor(description: string, reference: string): HTMLElement {
  const fileName = reference.startsWith('data:')
    ? ''
    : reference.split(/[?#]/)[0]?.split('/').pop();
  return create('span', 'picture-chip', description.trim() || fileName || 'Picture');
}

export function picturePiece(image: HTMLImageElement, source: PictureSource): Piece {
  const signature = image.outerHTML;
  const reference = image.getAttribute('src')?.trim() ?? '';
  const element = create('span', 'picture');
  image.removeAttribute('src');
  image.replaceWith(element);
  const link = element.closest('a[href]');
  if (link?.textContent.trim() === '') link.classList.add('picture-link');
  return {
    element,
    signature,
    async finish() {
      const showChip = (): void => element.replaceChildren(chipFor(image.alt, reference));
      const found = source(reference);
      if (found instanceof Promise) element.append(create('span', 'picture-awaited'));
      const url = found instanceof Promise ? await found : found;
      if (!url) return showChip();
      element.replaceChildren(Object.assign(image, { alt: image.alt }));
      await new Promise((settled) => {
        image.onload = settled;
        image.onerror = () => settled(showChip());
        image.src = url;
      });
    },
  };
}
