import type { Shape } from './shape';

export interface Column {
  /** In ems. */
  readonly width: number;
  readonly numeric: boolean;
}

const PADDING = 1.9;
const WIDEST = 20;
/** A header wraps before it makes its column wider than this. */
const WIDEST_HEADER = 11;
const BOLD = 1.06;
const NUMBER = /^[-+−(\p{Sc} ]*\d[\d.,'\s]*(e[-+]?\d+)?[%)\p{Sc} ]*$/iu;
const MISSING = /^\s*(|-|#?n\/?a|nan|null)\s*$/i;

/** A little generous, since measuring would have to wait for the font. */
function emsOf(cell: string): number {
  let ems = 0;
  for (const character of cell.slice(0, 3 * WIDEST)) {
    if (character > '\u2e7f' || 'MW@%—'.includes(character)) ems += 1.1;
    else if (character !== character.toLowerCase() || 'mw&'.includes(character)) ems += 0.8;
    else ems += " .,:;'ijlt".includes(character) ? 0.35 : 0.6;
  }
  return ems;
}

/** Every block of rows is a table of its own, so the widths are settled beforehand. */
export function columnsOf({ header, sample }: Shape, longest: readonly string[]): Column[] {
  return longest.map((longestCell, index) => {
    const cells = [longestCell, ...sample.map((row) => row.cells[index] ?? '')];
    const title = Math.min(WIDEST_HEADER, BOLD * emsOf(header.cells[index] ?? ''));
    const values = cells.slice(1).filter((cell) => !MISSING.test(cell.slice(0, WIDEST)));
    return {
      width: Math.ceil(PADDING + Math.min(WIDEST, Math.max(title, ...cells.map(emsOf)))),
      numeric: values.length > 0 && values.every((cell) => NUMBER.test(cell.slice(0, 3 * WIDEST))),
    };
  });
}
