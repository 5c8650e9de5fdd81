import { Text } from '@codemirror/state';
import fc from 'fast-check';

import { LIMITS } from '@foxleaf/core/limits';

import { rowsOf } from '../../../packages/pages/src/preview/table/rows';
import { shapeOf } from '../../../packages/pages/src/preview/table/shape';
import { tableFormat } from '../../../packages/pages/src/preview/table/tableFormat';

/** The header and the non-empty rows, each with its cells joined by `¦`. */
function readTable(text) {
  const { delimiter, header } = shapeOf(text);
  return [header, ...rowsOf(text, delimiter, header.to)]
    .filter(({ cells }) => cells.length > 0)
    .map(({ cells }) => cells.join('¦'));
}

function renderTable(text) {
  const table = tableFormat(Text.of(text.split('\n')));
  let html = '';
  for (let position = 0; position < table.length; position = table.blockAt(position).to) {
    html += table.blockAt(position).html();
  }
  return html;
}

test.each([
  ['commas', 'tree,age,site\noak,120,north\nelm,45,south\n'],
  ['semicolons', 'tree;age;site\noak;120;north\nelm;45;south\n'],
  ['tabs', 'tree\tage\tsite\noak\t120\tnorth\nelm\t45\tsouth\n'],
  ['bars', 'tree|age|site\noak|120|north\nelm|45|south\n'],
  ['no final line break', 'tree,age,site\noak,120,north\nelm,45,south'],
  ['quoted cells', '"tree","age","site"\n"oak","120","north"\n"elm","45","south"\n'],
  ['a sep= line', 'sep=;\ntree;age;site\noak;120;north\nelm;45;south\n'],
  ['empty rows', '\ntree,age,site\n\noak,120,north\n,,\nelm,45,south\n\n'],
  ['trailing delimiters', 'tree,age,site,,\noak,120,north,,\nelm,45,south,,\n'],
  ['a title', 'Survey\ntree,age,site\noak,120,north\nelm,45,south\n'],
  ['a padded title', 'Survey;;\n;;\ntree;age;site\noak;120;north\nelm;45;south\n'],
  ['a title with a comma', 'Survey, May\n\ntree,age,site\noak,120,north\nelm,45,south\n'],
])('reads the same table with %s', (_, text) => {
  expect(readTable(text)).toEqual(['tree¦age¦site', 'oak¦120¦north', 'elm¦45¦south']);
});

test.each([
  ['decimal commas', 'item;price\ntea;1,50\ncake;2,25', ['item¦price', 'tea¦1,50', 'cake¦2,25']],
  ['one column of decimal commas', 'price\n1,50\n2,25', ['price', '1,50', '2,25']],
  ['a quoted line break', 'a,b\n"one\ntwo",3', ['a¦b', 'one\ntwo¦3']],
  ['an escaped quote', 'a,b\n"say ""hi""",3', ['a¦b', 'say "hi"¦3']],
  ['a quote inside a cell', 'a,b\n5" nail,3', ['a¦b', '5" nail¦3']],
  ['an unclosed quote', 'a,b\n"one,2\nthree,4', ['a¦b', '"one¦2', 'three¦4']],
  [
    'a space before a quote',
    '"a", "b"\n1, "Leeds, UK"\n2, "York"',
    ['a¦b', '1¦Leeds, UK', '2¦York'],
  ],
  ['number-like cells', 'a,b,c,d\n007,1.50,1e3,=A1', ['a¦b¦c¦d', '007¦1.50¦1e3¦=A1']],
  ['an unnamed index column', ',a,b\n0,x,y', ['¦a¦b', '0¦x¦y']],
])('keeps the cells of a table with %s', (_, text, expected) => {
  expect(readTable(text)).toEqual(expected);
});

test('any quoted cells survive a round trip', () => {
  const cell = fc.string({ unit: fc.constantFrom(...'a1 ,;\t"\n') }).map((text) => `${text}z`);
  const table = fc.array(fc.array(cell, { minLength: 1 }), { minLength: 1 });
  const quoteCell = (text) => `"${text.replaceAll('"', '""')}"`;
  const property = fc.property(table, (rows) => {
    const text = rows.map((cells) => cells.map(quoteCell).join(',')).join('\n');
    expect(Array.from(rowsOf(text, ','), ({ cells }) => cells)).toEqual(rows);
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test('renders each row of a long table once, in order', () => {
  const expected = Array.from({ length: 3000 }, (_, index) => `row\n${index}`);
  const html = renderTable(`name,size\n${expected.map((name) => `"${name}",1\n`).join('')}`);
  expect(html.match(/row\n\d+/g)).toEqual(expected);
});

test('renders a title above the table', () => {
  expect(renderTable('Survey\na,b\n1,2\n')).toMatch(/^<p>Survey<\/p><table/);
});

test('escapes markup in a cell', () => {
  expect(renderTable('a,b\n<i>x</i>,&amp;\n')).toContain(
    '<td>&lt;i&gt;x&lt;/i&gt;</td><td>&amp;amp;</td>',
  );
});

test('names the column limit when a table exceeds it', () => {
  expect(renderTable('x,'.repeat(LIMITS.tableColumns + 1))).toContain('first 1,000 columns');
});

test('says that a table without cells is empty', () => {
  expect(renderTable('\n\n')).toContain('This table is empty.');
});
