import type { Shape } from './shape';

export interface Column {
  /** In ems. */
  readonly width: number;
  readonly numeric: boolean;
}

const PADDING = 1.9;
/** Just fits a small phone. */
const WIDEST = 23;
/** A header, or one unusually long cell, wraps before it makes its column wider than this. */
const WIDEST_FOR_ONE = 11;
const USUAL_SHARE = 0.9;
const CHARACTERS_READ = 60;
const BOLD = 1.06;
const NUMBER = /^[-+−(\p{Sc} ]*\d[\d.,'\s]*(e[-+]?\d+)?[%)\p{Sc} ]*$/iu;
const MISSING = /^\s*(|-|#?n\/?a|nan|null)\s*$/i;

/** A little generous, since measuring would have to wait for the font. */
function emsOf(cell: string): number {
  let ems = 0;
  for (const character of cell.slice(0, CHARACTERS_READ)) {
    if (character > '\u2e7f' || 'MW@%—'.includes(character)) ems += 1.1;
    else if (character !== character.toLowerCase() || 'mw&'.includes(character)) ems += 0.8;
    else ems += " .,:;'ijlt".includes(character) ? 0.35 : 0.6;
  }
  return ems;
}

/** Every block of rows is a table of its own, so the widths are settled beforehand. */
export function columnsOf({ header, sample }: Shape, longest: readonly string[]): Column[] {
  return longest.map((longestCell, index) => {
    const cells = sample.map((row) => row.cells[index]?.slice(0, CHARACTERS_READ) ?? '');
    const values = cells.filter((cell) => !MISSING.test(cell));
    const widths = values.map(emsOf).sort((a, b) => a - b);
    const usual = widths[Math.floor(USUAL_SHARE * widths.length)] ?? 0;
    const rare = Math.max(BOLD * emsOf(header.cells[index] ?? ''), emsOf(longestCell));
    return {
      width: Math.ceil(PADDING + Math.max(Math.min(WIDEST, usual), Math.min(WIDEST_FOR_ONE, rare))),
      numeric: values.length > 0 && values.every((cell) => NUMBER.test(cell)),
    };
  });
}
