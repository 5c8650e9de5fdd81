import { type Row, rowsOf } from './rows';

/** What the start of a file says about its table. */
export interface Shape {
  readonly delimiter: string;
  /** The rows above the header. */
  readonly titles: readonly Row[];
  readonly header: Row;
  /** The first rows below it. */
  readonly sample: readonly Row[];
}

/** Of two that fit equally well the earlier wins, since commas also occur in numbers and prose. */
const DELIMITERS = ['\t', ';', ',', '|'];
/** ASCII's unit separator, which stands for no delimiter at all. */
const ONE_COLUMN = '\x1f';
/** Excel's way to name the delimiter. */
const DECLARATION = /^"?sep=([^"\n])"?[,;\t]*\n/i;
const DECIMAL_COMMA = /^-?[\d.]+,\d+\W*$/;

const SAMPLE_LENGTH = 64 * 1024;
const SAMPLE_ROWS = 200;
const MOST_TITLE_ROWS = 30;

const isFilled = ({ cells }: Row): boolean => cells.length > 0;

function sampleOf(text: string, delimiter: string, from: number): Row[] {
  const rows: Row[] = [];
  let filled = 0;
  for (const row of rowsOf(text, delimiter, from)) {
    if (isFilled(row)) filled++;
    if (filled > 0) rows.push(row);
    if (filled >= (row.to > SAMPLE_LENGTH ? MOST_TITLE_ROWS : SAMPLE_ROWS)) break;
  }
  return rows;
}

/** The most common number of cells among the rows that have several. */
function usualWidth(rows: readonly Row[]): { width: number; count: number } {
  const counts = new Map<number, number>();
  for (const { cells } of rows) {
    if (cells.length > 1) counts.set(cells.length, (counts.get(cells.length) ?? 0) + 1);
  }
  const [width = 1, count = 0] = [...counts].sort((a, b) => b[1] - a[1])[0] ?? [];
  return { width, count };
}

/** Papa Parse's own guess goes wrong on decimal commas, title rows and single columns. */
function fitOf(text: string, delimiter: string): number {
  const rows = sampleOf(text, delimiter, 0).filter(isFilled);
  const split = rows.filter(({ cells }) => cells.length > 1);
  if (split[0] !== rows[0]) {
    const arePrices = split.every(({ cells }) => DECIMAL_COMMA.test(cells.join(delimiter)));
    const below = rows.length - rows.indexOf(split[0] as Row);
    if (arePrices || split.length < 2 || split.length <= below / 2) return 0;
  }
  return split.length + usualWidth(rows).count - rows.filter(({ stray }) => stray).length;
}

function delimiterOf(text: string): string {
  const fits = DELIMITERS.map((delimiter) => fitOf(text, delimiter));
  const best = Math.max(...fits);
  return best > 0 ? (DELIMITERS[fits.indexOf(best)] as string) : ONE_COLUMN;
}

/** A title is far narrower than the table, or else narrower and set off by an empty row. */
function headerIndex(rows: readonly Row[]): number {
  const { width } = usualWidth(rows);
  const firstFull = rows.findIndex(({ cells }) => cells.length >= width);
  if (firstFull > MOST_TITLE_ROWS) return 0;
  const gap = rows.slice(0, firstFull).map(isFilled).lastIndexOf(false);
  return rows.findIndex(({ cells }, index) => index > gap && cells.length > width / 2);
}

/** Null when every cell is empty. */
export function shapeOf(text: string): Shape | null {
  const [declaration = '', declared] = DECLARATION.exec(text) ?? [];
  const delimiter = declared ?? delimiterOf(text);
  const rows = sampleOf(text, delimiter, declaration.length);
  const index = headerIndex(rows);
  const header = rows[index];
  if (!header) return null;
  const titles = rows.slice(0, index).filter(isFilled);
  return { delimiter, titles, header, sample: rows.slice(index + 1).filter(isFilled) };
}
