import Papa from 'papaparse';

export interface Row {
  /** Without the empty cells at its end, so an empty row has none. */
  readonly cells: readonly string[];
  /** Where the next row starts. */
  readonly to: number;
  /** It has a quote that opens a cell and does not close it. */
  readonly stray?: boolean;
}

/** Parsing a stretch at a time keeps the cost of a stray quote near that quote. */
const STRETCH = 16 * 1024;

/** As in `a, "b, c"`. Papa Parse treats a quote after a space as literal text. */
const PADDED_QUOTE = /^ +"/;

function trimmed(cells: string[]): string[] {
  while (cells.at(-1)?.trim() === '') cells.pop();
  return cells;
}

function lineEnd(text: string, from: number): number {
  return text.indexOf('\n', from) + 1 || text.length;
}

/** The rows up to the first faulty one. */
function soundRows(text: string, delimiter: string, from: number, to: number) {
  const rows: Row[] = [];
  let fault: Papa.ParseError['code'] | undefined;
  Papa.parse<string[]>(text.slice(from, to), {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }, parser) {
      fault = errors[0]?.code;
      if (fault) parser.abort();
      else if (from + meta.cursor !== rows.at(-1)?.to) {
        const rowEnd = from + meta.cursor;
        const cells = data.some((cell) => PADDED_QUOTE.test(cell))
          ? cellsAsTyped(text.slice(rows.at(-1)?.to ?? from, rowEnd), delimiter)
          : data;
        rows.push({ cells: trimmed(cells), to: rowEnd });
      }
    },
  });
  return { rows, fault };
}

/** Quotes count only around a whole cell. Any others are shown, and swallow no later row. */
function cellsAsTyped(line: string, delimiter: string): string[] {
  const mark = `\\u${delimiter.charCodeAt(0).toString(16).padStart(4, '0')}`;
  const cell = new RegExp(`(?: *"((?:[^"]|"")*)" *|([^${mark}]*))${mark}`, 'g');
  return Array.from(
    (line.replace(/\n$/, '') + delimiter).matchAll(cell),
    ([, quoted, bare = '']) => quoted?.replaceAll('""', '"') ?? bare,
  );
}

export function* rowsOf(text: string, delimiter: string, from = 0): Generator<Row, void> {
  for (let reach = STRETCH; from < text.length;) {
    const end = lineEnd(text, from + reach);
    const { rows, fault } = soundRows(text, delimiter, from, end);
    const last = rows.at(-1);
    if (last) {
      yield* rows;
      reach = Math.min(STRETCH, 2 * (last.to - from));
      from = last.to;
    } else if (fault === 'MissingQuotes' && end < text.length) {
      reach = 2 * (end - from);
    } else {
      const to = lineEnd(text, from);
      yield { cells: trimmed(cellsAsTyped(text.slice(from, to), delimiter)), to, stray: true };
      reach = 0;
      from = to;
    }
  }
}
