import type { Shape } from './shape';

export interface Column {
  /** In ems. */
  readonly width: number;
  readonly numeric: boolean;
}

const PADDING = 1.9;
/** Fits the viewport of a small phone. */
const MAX_COLUMN_EMS = 23;
/** A header, or one unusually long cell, wraps before it makes its column wider than this. */
const MAX_OUTLIER_EMS = 11;
const TYPICAL_WIDTH_QUANTILE = 0.9;
const MAX_MEASURED_LENGTH = 60;
const BOLD = 1.06;
const NUMBER = /^[-+−(\p{Sc} ]*\d[\d.,'\s]*(e[-+]?\d+)?[%)\p{Sc} ]*$/iu;
const MISSING = /^\s*(|-|#?n\/?a|nan|null)\s*$/i;

/** A little generous, since measuring would have to wait for the font. */
function emsOf(cell: string): number {
  let ems = 0;
  for (const character of cell.slice(0, MAX_MEASURED_LENGTH)) {
    if (character > '\u2e7f' || 'MW@%—'.includes(character)) ems += 1.1;
    else if (character !== character.toLowerCase() || 'mw&'.includes(character)) ems += 0.8;
    else ems += " .,:;'ijlt".includes(character) ? 0.35 : 0.6;
  }
  return ems;
}

/** Every block of rows is a table of its own, so the widths are settled beforehand. */
export function columnsOf({ header, sample }: Shape, longest: readonly string[]): Column[] {
  return longest.map((longestCell, index) => {
    const cells = sample.map((row) => row.cells[index]?.slice(0, MAX_MEASURED_LENGTH) ?? '');
    const values = cells.filter((cell) => !MISSING.test(cell));
    const widths = values.map(emsOf).sort((a, b) => a - b);
    const typicalEms = widths[Math.floor(TYPICAL_WIDTH_QUANTILE * widths.length)] ?? 0;
    const outlierEms = Math.max(BOLD * emsOf(header.cells[index] ?? ''), emsOf(longestCell));
    const contentEms = Math.max(
      Math.min(MAX_COLUMN_EMS, typicalEms),
      Math.min(MAX_OUTLIER_EMS, outlierEms),
    );
    return {
      width: Math.ceil(PADDING + contentEms),
      numeric: values.length > 0 && values.every((cell) => NUMBER.test(cell)),
    };
  });
}
