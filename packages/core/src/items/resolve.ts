import { fileTypeOf } from './fileTypes';
import type { Item } from './item';
import { foldName, nameKey, splitFileName } from './names';
import { decodePercentEscapes } from '../text/url';

type Wanted = 'any' | 'text' | 'picture';

const SUITS: Record<Wanted, (item: Item) => boolean> = {
  any: () => true,
  text: (item) => item.isTextual,
  picture: (item) => fileTypeOf(item).emblem === 'picture',
};

/** For a reference with no extension: `[[other]]`, `\input{macros}`, `\includegraphics{plot}`. */
const IMPLIED: Record<Wanted, readonly string[]> = {
  any: ['md', 'markdown', 'txt', 'tex'],
  text: ['tex', 'sty', 'md', 'txt'],
  picture: ['png', 'jpg', 'jpeg', 'svg'],
};

const lookups = new WeakMap<readonly Item[], Map<string, Item[]>>();

/** Items by their name, both with and without the extension. */
function lookupFor(items: readonly Item[]): Map<string, Item[]> {
  let lookup = lookups.get(items);
  if (lookup) return lookup;
  lookups.set(items, (lookup = new Map<string, Item[]>()));
  for (const item of items) {
    for (const key of [nameKey(item), foldName(item.name)]) {
      const named = lookup.get(key);
      if (named) named.push(item);
      else lookup.set(key, [item]);
    }
  }
  return lookup;
}

/** As written first, since `C# notes` and `100%25` are names too. The library has no folders. */
function readings(reference: string): string[] {
  const target = reference.trim().replace(/^\[\[|\|.*$|\]\]$/g, '');
  const address = target.replace(/[#?].*$/, '');
  return [target, target.replace(/#[^#]*$/, ''), address, decodePercentEscapes(address)]
    .map((path) => path.split(/[/\\]/).pop()?.trim() ?? '')
    .filter((fileName) => fileName !== '')
    .map((fileName) => nameKey(splitFileName(fileName)));
}

/** The item that a document means by a link, a picture's path or an input's name. */
export function resolveReference(
  items: readonly Item[],
  reference: string,
  wanted: Wanted,
): Item | undefined {
  if (/^\s*(([a-z][a-z\d+.-]*:)?\/\/|(mailto|data|tel):)/i.test(reference)) return undefined;
  for (const key of new Set(readings(reference))) {
    const named = lookupFor(items).get(key)?.filter(SUITS[wanted]) ?? [];
    for (const fileName of [key, ...IMPLIED[wanted].map((extension) => `${key}.${extension}`)]) {
      const exact = named.find((item) => nameKey(item) === fileName);
      if (exact) return exact;
    }
    if (named.length > 0) return named[0];
  }
  return undefined;
}
