import { pdfPageText } from '../../packages/pages/src/extraction/pdfText';
import { addFile } from '../support/library';
import { barredPages, extractAll, firstSnippet, foundIn, launchSearch } from '../support/search';

jest.useFakeTimers();

/** Runs drawn from left to right. `/` separates those of one line. */
const runsOf = (printed) =>
  printed.split('\n').flatMap((line) =>
    line.split('/').map((str, at, all) => ({
      str,
      hasEOL: at === all.length - 1,
      width: 10,
      transform: [1, 0, 0, 1, at * 10, 0],
    })),
  );

async function indexOf(printed) {
  const { library, storage, index } = await launchSearch();
  await addFile(library, 'paper.pdf', pdfPageText(runsOf(printed)));
  await extractAll(index, barredPages(storage));
  return index;
}

test.each([
  ['waffle', 'a wa\uFB04e iron', 'a [wa\uFB04e] iron'],
  ['integral', 'an inte-\ngral here', 'an [integral] here'],
  ['here', 'an inte-\ngral here', 'an integral [here]'],
  ['open set', 'an open\nset', 'an [open set]'],
  ['well-known', 'as well, a well-\nknown fact', 'as well, a [well-known] fact'],
  ['well-known', 'a well-known inte-\ngral', 'a [well-known] integral'],
  ['vor- und', 'Vor-\nund Nachteil', '[Vor-und] Nachteil'],
  ['navier-stokes', 'Navier-\nStokes, COVID-\n19', '[Navier-Stokes], COVID-19'],
  ['unabhängig', 'unabh/¨/angig von', '[unabhängig] von'],
  ['sets', '1.5 Sets . . . . . . . . 11', '1.5 [Sets] … 11'],
  ['ロゴを', '関連のロゴ\nを，独立', '関連の[ロゴを]，独立'],
  ['日本語TeX', '日本語/ /TEX/ /開発', '[日本語TEX]開発'],
  ['日本語 TeX', '日本語/ /TEX/ /開発', '[日本語 TEX]開発'],
  ['خط Open Type جميل', 'جميل جدا/ /Open/ /Type/ /هذا خط', 'هذا [خط Open Type جميل] جدا'],
  ['الطويلة', 'و النصوص الطو يلة', 'و النصوص [الطويلة]'],
])('%s is found in %j', async (query, printed, snippet) => {
  expect((await firstSnippet(await indexOf(printed), query)).text).toBe(snippet);
});

test('a hyphen or space matches only where the page has a break', async () => {
  const index = await indexOf('to resign, re-cover an inte-\ngral');
  for (const query of ['re-sign', 'recover', 'in-tegral', 're sign']) {
    expect(await foundIn(index, query)).toEqual([]);
  }
});
