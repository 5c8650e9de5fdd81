import { readTone } from './colors';
import { columnMacro, readColumns } from './columns';
import { readSignature } from './definitions';
import { readArguments } from '../engine/arguments';
import { expanderOf, nextCommand, readName, tryExpanding } from '../engine/expansion';
import {
  type Command,
  each,
  type Expander,
  type Family,
  macro,
  pairs,
  rewrite,
} from '../engine/family';
import type { Interpreter } from '../engine/interpreter';
import { box, findScope, GROUP, type Scope } from '../engine/state';
import { delimiterAt } from '../engine/syntax';

const RULES = pairs(
  'hline=rule midrule=rule hdashline=rule toprule=heavy-rule bottomrule=heavy-rule',
);
/** What else may stand between two rows, with its arguments. */
const BETWEEN_ROWS = pairs(
  'noalign=m addlinespace=o arrayrulecolor=om hhline=m specialrule=mmm Xhline=m endhead= endfoot= endlastfoot= relax= pause=o',
);

const isCell = ({ box }: Scope): boolean => box?.close === '</td>';

/** The cell that `&` or `\\` would end here. */
function currentCell(tex: Interpreter): Scope | null {
  const scope = findScope(
    tex.scope,
    (at) => isCell(at) || (at.name !== '' && !(at.name === GROUP && at.unclosed)),
  );
  return scope && isCell(scope) ? scope : null;
}

/** The next command that is no macro, left unread. */
function nextBuiltIn(tex: Interpreter): string {
  for (;;) {
    const name = nextCommand(tex);
    if (tex.input.peek() === '\n') tex.input.take(1);
    else if (name && expanderOf(tex, name) !== undefined) tryExpanding(tex, tex.input.command());
    else return name;
  }
}

function openCell(tex: Interpreter): void {
  const { input } = tex;
  const { columns, nextColumn, ruledColumns } = tex.scope;
  let [span, column] = [1, columns[nextColumn]];
  if (nextBuiltIn(tex) === 'multicolumn') {
    input.command();
    [span, column] = [Math.max(1, parseInt(readName(tex)) || 1), readColumns(tex)[0]];
  }
  const classes = [
    `tex-${column?.align ?? 'left'}`,
    column?.ruleBefore && 'tex-rule-before',
    column?.ruleAfter && 'tex-rule-after',
    ruledColumns.some(([first, last]) => first <= nextColumn + 1 && nextColumn < last) &&
      'tex-rule',
  ];
  const open = `<td class="${classes.filter(Boolean).join(' ')}"${span > 1 ? ` colspan="${span}"` : ''}>`;
  tex.change({ nextColumn: nextColumn + span });
  tex.open({ box: { open, close: '</td>' }, bare: true, nextColumn });
  if (column && /\$|\\\(/.test(column.prefix)) {
    const ends = (text: string): number[] =>
      ['&', '\\\\', '\\end'].map((end) => delimiterAt(text, end)).filter((at) => at >= 0);
    tex.insert(`\\(${input.take(Math.min(...ends(`${input.ahead(500)}&`), 500))}\\)`);
  } else if (column?.prefix) tex.insert(column.prefix);
}

function openRow(tex: Interpreter): void {
  const { input } = tex;
  const classes = new Set<string>();
  const ruledColumns: [number, number][] = [];
  for (let name; (name = nextBuiltIn(tex));) {
    const skipped = BETWEEN_ROWS[name];
    if (
      !RULES[name] &&
      skipped === undefined &&
      !/^(?:cline|cmidrule|rowcolor|endfirsthead)$/.test(name)
    )
      break;
    input.command();
    if (skipped !== undefined) readArguments(input, skipped);
    else if (name === 'rowcolor') classes.add(`tex-on-${readTone(tex) || 'page'}`);
    else if (name === 'endfirsthead') skipRepeatedHeads(tex);
    else if (RULES[name]) {
      classes.add(`tex-${RULES[name]}`);
      if (name !== 'hline') input.match(/\[[\d.]+ ?[a-z]{2}\]|\(\)/y);
    } else {
      const [first = 0, last = first] = (readArguments(input, 'od()m')[2] ?? '')
        .split('-')
        .map((end) => Number(end) || 0);
      ruledColumns.push([first, last]);
    }
  }
  const next = nextBuiltIn(tex);
  if (next.startsWith('end')) {
    if (classes.size > 0) tex.block(`<tfoot class="${[...classes].join(' ')}"></tfoot>`);
    return;
  }
  if (next === 'caption') tex.insert(`\\multicolumn{${tex.scope.columns.length}}{p{}}{}`);
  tex.open({ box: box('tr', [...classes].join(' ')), ruledColumns, nextColumn: 0 });
  openCell(tex);
}

/** A long table repeats its head and foot on each page, and here there is one page. */
function skipRepeatedHeads({ input }: Interpreter): void {
  const [table = ''] = input.ahead(3000).split('\\end{longtable', 1);
  input.take(Math.max(0, table.indexOf('\\endhead'), table.indexOf('\\endfoot')));
}

/** Starts the next row. False outside a table. */
export function endRow(tex: Interpreter): boolean {
  const cell = currentCell(tex);
  if (!cell) return false;
  tex.close({ depth: cell.depth - 1 });
  const isHalfTyped = findScope(tex.scope, ({ name }) => name !== '')?.unclosed;
  if (!isHalfTyped || !/^[ \t]*(?:\\hline)?\n[ \t]*\n/.test(tex.input.ahead(40))) openRow(tex);
  return true;
}

const table =
  (signature: string, classes = 'tex-table'): Command =>
  (tex) => {
    readArguments(tex.input, signature);
    const columns = readColumns(tex);
    tex.open({
      box: box('table', classes, true),
      columns,
      style: { ...tex.scope.style, align: '' },
    });
    if (!tex.scope.parent?.unclosed || !/^\s*\n[ \t]*\n/.test(tex.input.ahead(40))) openRow(tex);
  };

export const tables: Family = {
  characters: {
    '&'(tex) {
      tex.input.take(1);
      const cell = currentCell(tex);
      if (!cell) return tex.text('&');
      tex.close(cell);
      openCell(tex);
    },
  },
  commands: {
    ...each('hline toprule midrule bottomrule', (tex) => tex.block('<hr>')),
    ...each('cline cmidrule', rewrite('od()m', '')),
    multicolumn: rewrite('mm', ''),
    multirow: rewrite('omomo', ''),
    ...each('diagbox backslashbox', rewrite('omm', '#2 \\textbackslash{} #3')),
    cellcolor: (tex) =>
      tex.inline(`<span class="tex-cell-color tex-on-${readTone(tex) || 'page'}"></span>`),
    rowcolor: readTone,
    arraybackslash: rewrite('', ''),
    tnote: rewrite('', '\\textsuperscript'),
    newcolumntype: (tex) =>
      tex.define(columnMacro(readName(tex)), macro(readSignature(tex), tex.input.argument())),
  },
  environments: {
    ...each('tabular longtable supertabular xtabular NiceTabular', table('o')),
    ...each('tabular* tabularx tabulary xltabular', table('mo', 'tex-table tex-wide')),
    tabbing: rewrite('', '\\par\\def\\={\\quad}\\def\\kill{\\newline}'),
  },
  macros: { arraystretch: '1', baselinestretch: '1' },
  math: {
    ...each<Expander>('toprule midrule bottomrule', '\\hline'),
    ...each<Expander>('cline cmidrule', macro('d()m', '\\hline')),
    multicolumn({ input }) {
      const [span, , content] = readArguments(input, 'mmm');
      return `{${content}}${'&'.repeat(Math.max(0, Math.min(Number(span) - 1 || 0, 50)))}`;
    },
    multirow: macro('omomom', '\\text{#6}'),
  },
};
