import { citedWorks, type Work } from './bibliography';
import type { Passage } from './passages';
import { shareOfPiece } from './shares';
import { idOf, type Mark } from '../engine/marks';
import { isSame, type Target } from '../engine/state';

type Heading = Omit<Extract<Mark, { kind: 'heading' }>, 'at'> & { readonly id: string };

/** All that the blocks of a document can refer to. */
export interface Catalogue {
  readonly labels: ReadonlyMap<string, Target & { readonly title: string }>;
  /** The label of each entry of the bibliography. */
  readonly sources: ReadonlyMap<string, string>;
  readonly works: readonly Work[];
  readonly headings: readonly Heading[];
  /** Where each id is, at the time of cataloguing. */
  readonly positions: ReadonlyMap<string, number>;
}

export function marksOf(passages: readonly Passage[]): Mark[] {
  const all: Mark[] = [];
  for (const { pieces } of passages) {
    for (const { marks } of pieces) for (const mark of marks) all.push(mark);
  }
  return all;
}

/** Whether they differ in nothing but their positions. */
export function areSameMarks(a: readonly Mark[], b: readonly Mark[]): boolean {
  const matches = (mark: Mark, nth: number): boolean =>
    mark === b[nth] || isSame({ ...mark, at: 0 }, { ...b[nth], at: 0 });
  return a.length === b.length && a.every(matches);
}

function placedMarks(passage: Passage): { mark: Mark; position: number }[] {
  return passage.pieces.flatMap(({ marks }, index, { length }) =>
    marks.map((mark) => ({
      mark,
      position: passage.from + (length > 1 ? shareOfPiece(passage, index) : mark.at),
    })),
  );
}

export function catalogueOf(passages: readonly Passage[]): Catalogue {
  const labels = new Map<string, Target & { title: string }>();
  const sources = new Map<string, string>();
  const headings: Heading[] = [];
  const positions = new Map<string, number>();
  const placed = passages.flatMap(placedMarks);
  let bibliographyAt = 0;

  for (const { mark, position } of placed) {
    const heading = headings.at(-1);
    if ('key' in mark) positions.set(idOf(mark.kind, mark.key), position);
    if (mark.kind === 'label') labels.set(mark.key, { ...mark.target, title: heading?.html ?? '' });
    else if (mark.kind === 'source') sources.set(mark.key, mark.label);
    else if (mark.kind === 'database') bibliographyAt = position;
    else if (mark.kind === 'listing' && heading)
      headings.splice(-1, 1, { ...heading, inContents: true });
    else if (mark.kind === 'heading') {
      const id = idOf(mark.kind, String(headings.length));
      headings.push({ ...mark, id });
      positions.set(id, position);
    }
  }

  const works = citedWorks(placed.map(({ mark }) => mark));
  for (const { key, label } of works) {
    sources.set(key, label);
    positions.set(idOf('source', key), bibliographyAt);
  }
  return { labels, sources, works, headings, positions };
}
