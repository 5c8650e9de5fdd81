import { Text } from '@codemirror/state';

import { countWords } from '@foxleaf/core/text/words';

import { createRandom } from '../../../bench/inputs/random';
import { countCharacters } from '../../../packages/pages/src/document/counts/characters';
import { tallyAfter, tallyOf } from '../../../packages/pages/src/document/counts/tally';
import { bytesOver } from '../../../packages/pages/src/document/size';

const JOINERS = [
  '👍',
  '🏽',
  '🇫',
  '🇷',
  '\u200d',
  '❤',
  '\ufe0f',
  '\u0301',
  'क',
  '्',
  'षि',
  'ᄒ',
  'ᅡ',
  '한',
  'ᆫ',
  'ำ',
  'ﾞ',
  '\u0600',
];
const PIECES = [
  ...['oak', 'elm ', ' ', ' ', ' a b ', '山', 'の', '𠮷', '。', ','],
  ...[
    '# ',
    '- ',
    '1. ',
    '[x] ',
    '> ',
    '**',
    '_',
    '`',
    '```',
    '|',
    '---',
    '[',
    '](',
    ')',
    '<b ',
    '>',
  ],
  ...['\\', '\\emph{', '\\label{', '}', '$', '&', '~', '\\item ', '\\begin{document}'],
  ...JOINERS,
];

const textOf = (text) => Text.of(text.split('\n'));
const mix = (random, pieces, count) =>
  Array.from({ length: count }, () => random.pick(pieces)).join('');
const countAll = (doc, language) => tallyOf(doc, language, async () => {});

test.each([
  ['a👍🏽', 2],
  ['a b\n', 4],
  ['e\u0301', 1],
  ['🇫🇷🇩🇪', 2],
  ['👨‍👩‍👧', 1],
])('%j is %i characters', (text, count) => expect(countCharacters(text)).toBe(count));

test('the quick character count agrees with the segmenter', () => {
  const random = createRandom(1);
  const segmenter = new Intl.Segmenter();
  for (let run = 0; run < 1000; run++) {
    const text = mix(random, [...JOINERS, 'a', ' ', '\n'], 12);
    expect([text, countCharacters(text)]).toEqual([text, [...segmenter.segment(text)].length]);
  }
});

describe.each(['markdown', 'latex', 'text'])('counts of %s', (language) => {
  const whole = (doc) => ({
    words: countWords(doc.toString(), language),
    chars: countCharacters(doc.toString()),
  });

  test.each([
    ['short lines', [...PIECES, '%', '\n', '\n', '\n\n'], 100, 500],
    ['one long line', PIECES.filter((piece) => !piece.includes('document')), 7000, 25],
  ])('kept through edits to %s equal a count of the whole', async (_name, pieces, size, edits) => {
    const random = createRandom(size);
    let tally = await countAll(textOf(mix(random, pieces, size)), language);
    for (let step = 0; step < edits; step++) {
      const from = random.between(0, tally.doc.length);
      const oldTo = Math.min(tally.doc.length, from + random.between(0, 8));
      const insert = textOf(mix(random, [...pieces, '%'], random.between(0, 4)));
      const doc = tally.doc.replace(from, oldTo, insert);
      const span = { from, oldTo, newTo: from + insert.length };
      tally = tallyAfter(tally, doc, span, language) ?? (await countAll(doc, language));
      expect({ words: tally.words, chars: tally.chars }).toEqual(whole(doc));
    }
  });

  test('made in slices equal a count of the whole', async () => {
    const line = '[a b](c "d e") \\label{f g} <i class="h"> 👍🏽 山。'.repeat(4000);
    const doc = textOf(`${line}\n\\begin{document}${line} % ${line}`);
    const { words, chars } = await countAll(doc, language);
    expect({ words, chars }).toEqual(whole(doc));
  });

  test('read only near an edit in a 2 MB line', () => {
    const before = textOf('word '.repeat(400_000));
    const doc = before.replace(1e6, 1e6, textOf('a '));
    const read = jest.spyOn(doc, 'sliceString');
    const tally = { doc: before, body: 0, words: 400_000, chars: 2e6 };
    const span = { from: 1e6, oldTo: 1e6, newTo: 1e6 + 2 };
    expect(tallyAfter(tally, doc, span, language).words).toBe(400_001);
    expect(read.mock.results.map(({ value }) => value).join('').length).toBeLessThan(10_000);
  });
});

test('a size is that of the saved file', () => {
  const text = 'é山👍\n'.repeat(500);
  expect(bytesOver(5000, textOf(text))).toBe(0);
  expect(bytesOver(4999, textOf(text))).toBe(1);
  expect(bytesOver(5000, textOf(text), true)).toBe(500);
});
