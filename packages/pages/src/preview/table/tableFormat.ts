import './table.css';

import { LIMITS } from '@foxleaf/core/limits';

import { type Column, columnsOf } from './columns';
import { type Row, rowsOf } from './rows';
import { type Shape, shapeOf } from './shape';
import type { Format } from '../format';
import { escapeHtml } from '../markup';
import { fixedDocument, noticeDocument, noticeHtml } from '../passages/fixedDocument';

const ROWS_PER_BLOCK = 8;

const TOO_WIDE = `Preview shows the first ${LIMITS.tableColumns.toLocaleString('en')} columns. Source has them all.`;

const shownCells = ({ cells }: Row): readonly string[] => cells.slice(0, LIMITS.tableColumns);

/** One pass that keeps only where each block starts, and each column's longest cell. */
function survey(text: string, { delimiter, header }: Shape) {
  const starts = [0];
  const longest = header.cells.map(() => '');
  let count = 0;
  let from = header.to;
  for (const { cells, to } of rowsOf(text, delimiter, from)) {
    if (cells.length > 0 && count++ % ROWS_PER_BLOCK === 0) starts.push(from);
    cells.forEach((cell, index) => {
      if (cell.length > (longest[index]?.length ?? -1)) longest[index] = cell;
    });
    from = to;
  }
  return { starts, longest, count };
}

function cellsHtml(row: Row, columns: readonly Column[], tag: 'th' | 'td'): string {
  const cells = columns.map(({ numeric }, index) => {
    const text = escapeHtml(row.cells[index] ?? '');
    return `<${tag}${numeric ? ' align="right"' : ''}>${text}</${tag}>`;
  });
  return cells.join('');
}

/** The first column holds the rows' numbers. */
function tableStart(columns: readonly Column[], rowCount: number): string {
  const widths = [1.5 + String(rowCount).length / 2, ...columns.map(({ width }) => width)];
  const total = widths.reduce((sum, width) => sum + width);
  const cols = widths.map((width) => `<col style="width:${width}em">`).join('');
  return `<table dir="ltr" style="width:${total}em"><colgroup>${cols}</colgroup>`;
}

export const tableFormat: Format = (source) => {
  const text = source.toString();
  const shape = shapeOf(text);
  if (!shape) return noticeDocument('This table is empty.');

  const { starts, longest, count } = survey(text, shape);
  const columns = columnsOf(shape, longest.slice(0, LIMITS.tableColumns));
  const start = tableStart(columns, count);
  const header = `${start}<thead><tr>${cellsHtml(shape.header, columns, 'th')}</tr></thead></table>`;
  const above =
    shape.titles.map(({ cells }) => `<p>${escapeHtml(cells.join('\t'))}</p>`).join('') +
    (longest.length > columns.length ? noticeHtml(TOO_WIDE) : '');

  const rowsIn = (block: number): Row[] =>
    [...rowsOf(text.slice(starts[block], starts[block + 1]), shape.delimiter)].filter(
      ({ cells }) => cells.length > 0,
    );

  function bodyHtml(block: number): string {
    const first = (block - 1) * ROWS_PER_BLOCK + 1;
    const rows = rowsIn(block).map(
      (row, index) => `<tr data-number="${first + index}">${cellsHtml(row, columns, 'td')}</tr>`,
    );
    return `${start}<tbody>${rows.join('')}</tbody></table>`;
  }

  const contentOf = (block: number) =>
    block === 0
      ? { html: () => above + header }
      : { html: () => bodyHtml(block), text: () => rowsIn(block).flatMap(shownCells).join('\n') };
  return { ...fixedDocument(starts, text.length, contentOf), pinnedHtml: header };
};
