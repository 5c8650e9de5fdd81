import type { ChangeSpec, EditorState, Line } from '@codemirror/state';

import type { Span } from '@foxleaf/core/text/fold';

import { change, type Edit, selectedLines } from './edit';

interface Style {
  readonly open: string;
  readonly close: string;
  /** Where the text inside each use of the style begins and ends. */
  insides(line: string): Iterable<readonly [number, number]>;
}

const BLOCK_MARKS = /^(?:\s|>|(?:#{1,6}|[-+*]|\d{1,9}[.)]|\[[ xX]\]|\\item) )*/;

/** The selected part of a line, without its list or heading marks and outer spaces. */
function selectedWords({ selection }: EditorState, line: Line): Span {
  const marks = BLOCK_MARKS.exec(line.text)?.[0].length ?? 0;
  const start = Math.max(marks, selection.main.from - line.from);
  const text = line.text.slice(start, selection.main.to - line.from).trimEnd();
  const to = line.from + start + text.length;
  return { from: to - text.trimStart().length, to };
}

function styledAround(state: EditorState, { from, to }: Span, style: Style): Span | null {
  const line = state.doc.lineAt(from);
  // A stand-in letter at the cursor lets an empty pair be read like any other.
  const filler = from === to ? 'x' : '';
  const cut = to - line.from;
  const place = (at: number): number => line.from + (at > cut ? at - filler.length : at);
  for (const [start, end] of style.insides(
    line.text.slice(0, cut) + filler + line.text.slice(cut),
  )) {
    const holds =
      start - style.open.length <= from - line.from &&
      cut + filler.length <= end + style.close.length;
    if (holds) return { from: place(start), to: place(end) };
  }
  return null;
}

function toggle(style: Style): Edit {
  const { open, close } = style;
  const wrap = ({ from, to }: Span): ChangeSpec => [
    { from, insert: open },
    { from: to, insert: close },
  ];
  const unwrap = ({ from, to }: Span): ChangeSpec => [
    { from: from - open.length, to: from },
    { from: to, to: to + close.length },
  ];

  const atCursor: Edit = (state) => {
    const { head } = state.selection.main;
    const cursor = { from: head, to: head };
    const styled = styledAround(state, cursor, style);
    // Bold, some typing, Bold again: the writer wants to go on in plain text.
    if (styled?.to === head && styled.from < head) {
      const end = styled.from + state.sliceDoc(styled.from, head).trimEnd().length;
      const closeBeforeSpaces = [
        { from: end, insert: close },
        { from: head, to: head + close.length },
      ];
      return change(state, end < head ? closeBeforeSpaces : [], { anchor: head + close.length });
    }
    if (styled) return change(state, unwrap(styled));
    const word = state.wordAt(head);
    const span = word && word.from < head && head < word.to ? word : cursor;
    return change(state, wrap(span), { anchor: head + open.length });
  };

  return (state) => {
    const spans = selectedLines(state)
      .map((line) => selectedWords(state, line))
      .filter(({ from, to }) => from < to);
    const [first, last] = [spans[0], spans.at(-1)];
    if (!first || !last) return atCursor(state);
    const styled = spans.map((span) => styledAround(state, span, style));
    if (styled.every((span) => span !== null)) return change(state, styled.map(unwrap));
    const changes = state.changes(spans.filter((_, index) => !styled[index]).map(wrap));
    const selection = { anchor: changes.mapPos(first.from, 1), head: changes.mapPos(last.to, -1) };
    return change(state, changes, selection);
  };
}

/** Toggles a mark that stands on both sides of its text, such as `**`. */
export function toggleMark(mark: string): Edit {
  // A backslash escapes any mark but the one that ends a code span.
  const runs = mark === '`' ? /(`+)/g : new RegExp(String.raw`\\.|([${mark.charAt(0)}]+)`, 'g');
  // Three stars are both bold and italic, and two are only bold.
  const carries = (run: string): boolean =>
    mark.length === 1 ? run.length % 2 === 1 : run.length >= mark.length;
  function* insides(line: string): Iterable<[number, number]> {
    let start: number | null = null;
    for (const { 1: run, index } of line.matchAll(runs)) {
      if (!run || !carries(run)) continue;
      if (start !== null && line[index - 1]?.trim()) {
        yield [start, index];
        start = null;
      } else if (line[index + run.length]?.trim()) {
        start = index + run.length;
      }
    }
  }
  return toggle({ open: mark, close: mark, insides });
}

/** Toggles a LaTeX command of one argument, such as `\textbf{…}`. */
export function toggleCommand(name: string): Edit {
  const open = `\\${name}{`;
  function* insides(line: string): Iterable<[number, number]> {
    const starts: number[] = [];
    for (const { 0: brace, index } of line.matchAll(/\\.|[{}]/g)) {
      if (brace === '{') starts.push(index + 1);
      const start = brace === '}' && starts.pop();
      if (start && line.endsWith(open, start)) yield [start, index];
    }
  }
  return toggle({ open, close: '}', insides });
}
