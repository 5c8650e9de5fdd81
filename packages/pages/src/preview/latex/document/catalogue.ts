import type { Passage } from './passages';
import { shareOfPiece } from './shares';
import type { Mark } from '../engine/marks';
import type { Target } from '../engine/state';

type Heading = Omit<Extract<Mark, { kind: 'heading' }>, 'at'> & { readonly id: string };

/** All that the blocks of a document can refer to. */
export interface Catalogue {
  readonly labels: ReadonlyMap<string, Target & { readonly title: string }>;
  /** The label of each entry of the bibliography. */
  readonly sources: ReadonlyMap<string, string>;
  readonly headings: readonly Heading[];
  /** Where each id is, at the time of cataloguing. */
  readonly positions: ReadonlyMap<string, number>;
}

/** An id that is safe in an address and in a formula, whatever the key holds. */
export function idOf(kind: Mark['kind'], key: string): string {
  return `${kind}-${key.replace(/[^a-zA-Z\d:-]/g, (unit) => `.${unit.charCodeAt(0)}.`)}`;
}

export function catalogueOf(passages: readonly Passage[]): Catalogue {
  const labels = new Map<string, Target & { title: string }>();
  const sources = new Map<string, string>();
  const headings: Heading[] = [];
  const positions = new Map<string, number>();

  function add(mark: Mark, position: number): void {
    if (mark.kind === 'listing') {
      const last = headings.pop();
      if (last) headings.push({ ...last, inContents: true });
      return;
    }
    const id = idOf(mark.kind, mark.kind === 'heading' ? String(headings.length) : mark.key);
    positions.set(id, position);
    if (mark.kind === 'heading') headings.push({ ...mark, id });
    else if (mark.kind === 'source') sources.set(mark.key, mark.label);
    else labels.set(mark.key, { ...mark.target, title: headings.at(-1)?.html ?? '' });
  }

  for (const passage of passages) {
    passage.pieces.forEach(({ marks }, index, { length }) => {
      for (const mark of marks)
        add(mark, passage.from + (length > 1 ? shareOfPiece(passage, index) : mark.at));
    });
  }
  return { labels, sources, headings, positions };
}
