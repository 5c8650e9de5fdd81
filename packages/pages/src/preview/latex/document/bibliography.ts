import { authorAndYear, describe, entriesIn, readEntry } from './bibtex';
import { vocabulary } from '../commands/vocabulary';
import { textOf } from '../engine/html';
import { Input } from '../engine/input';
import { Interpreter } from '../engine/interpreter';
import { type Mark, withoutBlanks } from '../engine/marks';
import { initialState } from '../engine/state';

export interface Work {
  readonly key: string;
  readonly label: string;
  readonly html: string;
}

/** An entry is set by itself, without the document's macros. */
function render(source: string): string {
  const surroundings = { vocabulary, isUnclosed: () => false, file: () => null };
  const tex = new Interpreter(new Input('', 0), surroundings, initialState('body'));
  tex.run(source, '');
  tex.close({ depth: 1 });
  return withoutBlanks(tex.out.flush());
}

/** What BibTeX would list: the cited entries of the `.bib` files, in the order of first citation. */
export function citedWorks(marks: readonly Mark[]): Work[] {
  const entries = entriesIn(
    marks.map((mark) => (mark.kind === 'database' ? `${mark.text}\n` : '')).join(''),
  );
  const citations = marks.filter((mark) => mark.kind === 'citation');
  const keys = new Set(citations.flatMap(({ keys }) => keys));
  const isByAuthor = citations.some(({ namesAuthor }) => namesAuthor);
  const listed = new Set([...keys, ...(keys.has('*') ? entries.keys() : [])]);
  return [...listed]
    .filter((key) => entries.has(key))
    .map((key, index) => {
      const entry = readEntry(entries.get(key) ?? '');
      const label = (isByAuthor && textOf(render(authorAndYear(entry)))) || String(index + 1);
      return { key, label, html: render(describe(entry)) };
    });
}
