import type { Text } from '@codemirror/state';

import type { EditedSpan } from '../../format';
import { VERBATIM_ENVIRONMENTS } from '../commands/verbatim';

const MARKERS = /\\(begin|end) *\{([^{}\\\n]*)\}|\\verb\*?([^a-zA-Z\s]).{0,200}?\3|\\[\\%]|%.*/g;

/** What cannot be told from nearby text. One quick search of the whole source finds it. */
export interface EnvironmentIndex {
  readonly hasPreamble: boolean;
  /** The offset of each `\begin` that has no `\end`. */
  readonly unclosed: ReadonlySet<number>;
}

interface Marker {
  readonly begins: boolean;
  readonly name: string;
  readonly at: number;
}

function markersIn(text: string): Marker[] {
  const markers: Marker[] = [];
  for (let found; (found = MARKERS.exec(text));) {
    if (found[1])
      markers.push({ begins: found[1] === 'begin', name: found[2] ?? '', at: found.index });
  }
  return markers;
}

export function indexEnvironments(source: Text): EnvironmentIndex {
  const markers = markersIn(source.toString());
  const lastEnds = new Map<string, number>();
  for (const { begins, name, at } of markers) if (!begins) lastEnds.set(name, at);

  const open = new Map<string, number[]>();
  let verbatim: string | null = null;
  for (const { begins, name, at } of markers) {
    if (verbatim !== null && name !== verbatim) continue;
    verbatim =
      begins && VERBATIM_ENVIRONMENTS.has(name) && at < (lastEnds.get(name) ?? 0) ? name : null;
    if (!begins) open.get(name)?.pop();
    else if (!open.get(name)?.push(at)) open.set(name, [at]);
  }
  return { hasPreamble: open.has('document'), unclosed: new Set([...open.values()].flat()) };
}

/** The index after an edit. Only a change to a `\begin` or an `\end` repeats the search. */
export function updateIndex(
  index: EnvironmentIndex,
  before: Text,
  after: Text,
  span: EditedSpan,
): EnvironmentIndex {
  const start = before.lineAt(span.from).from;
  const old = markersIn(before.sliceString(start, before.lineAt(span.oldTo).to));
  const fresh = markersIn(after.sliceString(start, after.lineAt(span.newTo).to));
  const isUnchanged =
    old.length === fresh.length &&
    old.every(({ begins, name }, nth) => begins === fresh[nth]?.begins && name === fresh[nth].name);
  if (!isUnchanged) return indexEnvironments(after);

  const onEditedLines = new Map(
    old.map(({ at }, nth) => [start + at, start + (fresh[nth]?.at ?? at)]),
  );
  const moved = (at: number): number => onEditedLines.get(at) ?? shifted(at, span);
  return { ...index, unclosed: new Set([...index.unclosed].map(moved)) };
}

export function shifted(position: number, { from, oldTo, newTo }: EditedSpan): number {
  return position < from ? position : Math.max(from, position + newTo - oldTo);
}
