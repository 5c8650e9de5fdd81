import { Input } from '../engine/input';
import { splitAt, unbraced } from '../engine/syntax';

/** The fields of one entry of a `.bib` file, as TeX. */
type Entry = ReadonlyMap<string, string>;

const ENTRY_START = /^[ \t]*@(?!comment|string|preamble)\w+ *\{\s*([^\s,{}]+)\s*,/gim;
const FIELD_NAME = /[\s,]*[\w-]+\s*=\s*/y;

/** The text of each entry, by its key. */
export function entriesIn(bib: string): Map<string, string> {
  const starts = [...bib.matchAll(ENTRY_START)];
  return new Map(
    starts.map(({ 0: head, 1: key = '', index }, nth) => [
      key,
      bib.slice(index + head.length, starts[nth + 1]?.index),
    ]),
  );
}

export function readEntry(text: string): Entry {
  // BibTeX has no comments inside an entry.
  const input = new Input(
    text
      .replace(/^[ \t]*%.*/gm, '')
      .replace(/\\?%/g, '\\%')
      .replace(/\s+/g, ' '),
    0,
  );
  const fields = new Map<string, string>();
  for (let name; (name = input.match(FIELD_NAME));) {
    const value = input.flag('"')
      ? input.delimited('"')
      : input.sees('{')
        ? input.argument()
        : input.match(/[^,}]*/y);
    fields.set(name.replace(/[\s,=]/g, '').toLowerCase(), value.trim());
  }
  return fields;
}

function first(entry: Entry, ...names: string[]): string {
  return names.map((name) => entry.get(name)).find(Boolean) ?? '';
}

function authorsOf(entry: Entry): { full: string; family: string }[] {
  return splitAt(first(entry, 'author', 'editor'), ' and ').map((name) => {
    const [family = '', ...given] = splitAt(name, ',');
    if (name === 'others') return { full: 'et al.', family: 'others' };
    if (given.length > 0) return { full: `${given.at(-1)} ${family}`.trim(), family };
    return { full: name, family: splitAt(name, ' ').at(-1) ?? name };
  });
}

const yearOf = (entry: Entry): string => unbraced(first(entry, 'year', 'date')).slice(0, 4);

/** `Knuth(1984)`, as natbib labels an entry. Empty if either part is missing. */
export function authorAndYear(entry: Entry): string {
  const names = authorsOf(entry).map(({ family }) => family);
  const authors = names.length > 2 ? `${names[0]} et al.` : names.join(' and ');
  return authors && yearOf(entry) && `${authors}(${yearOf(entry)})`;
}

/** The entry as a line of the bibliography, in TeX. */
export function describe(entry: Entry): string {
  const [title, venue, url, doi] = [
    first(entry, 'title'),
    first(entry, 'journal', 'journaltitle', 'booktitle'),
    first(entry, 'url'),
    first(entry, 'doi'),
  ];
  const place = [
    venue && `\\emph{${venue}}`,
    first(entry, 'volume'),
    first(entry, 'pages'),
    first(entry, 'publisher', 'school', 'institution', 'howpublished'),
    yearOf(entry),
  ];
  const sentences = [
    authorsOf(entry)
      .map(({ full }) => full)
      .join(', '),
    venue ? title : title && `\\emph{${title}}`,
    place.filter(Boolean).join(', '),
  ];
  const link = doi ? `\\doi{${doi}}` : url ? `\\url{${url}}` : first(entry, 'note');
  return (
    sentences.map((sentence) => sentence && `${sentence.replace(/\.$/, '')}. `).join('') + link
  );
}
