import fc from 'fast-check';

import { findMatches, fold, Folding } from '@foxleaf/core/text/fold';

const marked = (text, query) =>
  [...findMatches(text, query)].map(({ from, to }) => text.slice(from, to));

test.each([
  ['BANANA', 'A Banana, a banana', ['Banana', 'banana']],
  ['creme', 'la crème brûlée', ['crème']],
  ['crème', 'la cre\u0300me, CREME', ['cre\u0300me', 'CREME']],
  ['cafe', 'cafe\u0301 noir', ['cafe\u0301']],
  ['waffle', 'a wa\uFB04e iron', ['wa\uFB04e']],
  ['f', 'wa\uFB04e', ['\uFB04']],
  ['strasse', 'Die Straße hier', ['Straße']],
  ['istanbul', 'İSTANBUL ıstanbul', ['İSTANBUL', 'ıstanbul']],
  ['οδος', 'ΟΔΌΣ οδόστρωμα', ['ΟΔΌΣ', 'οδόσ']],
  [`"it's"`, 'say “it’s” so', ['“it’s”']],
  ['open set', 'an open \n\t set', ['open \n\t set']],
  ['plan', '\ufeffPlan', ['Plan']],
  ['c++', 'C, C++ and c#', ['C++']],
  ['a.b', 'axb a.b', ['a.b']],
  ['\\frac', 'frac \\frac{1}{2}', ['\\frac']],
  ['雪', '山上有雪。', ['雪']],
  ['ガス', 'カス ｶﾞｽ カ\u3099ス', ['ｶﾞｽ', 'カ\u3099ス']],
  ['かき', 'かぎ', []],
  ['한글', '한글'.normalize('NFD') + '날', ['한글'.normalize('NFD')]],
  ['محمد', 'قال مُحَمَّدٌ لي', ['مُحَمَّدٌ']],
  ['=', 'a ≠ b', []],
  ['x', '👍🏽 𝑥 ｘ', ['𝑥', 'ｘ']],
  ['', 'anything', []],
])('%j in %j marks %j', (query, text, expected) => {
  expect(marked(text, query)).toEqual(expected);
});

const awkward = (maxLength) =>
  fc.string({
    unit: fc.constantFrom(
      ...'ab  \n\tÉé\u0301ßﬃİΣς´\xad\u200bｶﾞか\u3099\u1112\u1161\u11ab한👍雪йำ',
    ),
    maxLength,
    size: 'max',
  });

test('a match folds to something that holds the query, also across pieces', () => {
  const padding = fc.nat(30).map((short) => '.'.repeat(16 * 1024 - short));
  fc.assert(
    fc.property(padding, awkward(40), awkward(2), (start, rest, query) => {
      const text = start + rest;
      const folding = new Folding(text);
      expect(folding.nextPiece() + (folding.nextPiece() ?? '') === fold(text)).toBe(true);

      const found = marked(text, query);
      expect(found.length > 0).toBe(fold(query) !== '' && fold(rest).includes(fold(query)));
      for (const match of found) expect(fold(match)).toContain(fold(query));
    }),
    { seed: 7, numRuns: 400 },
  );
});

test('offsets stay right after every character of the basic plane', () => {
  const every = Array.from({ length: 0xd800 }, (_, code) => `${String.fromCharCode(code)}@Q@`);
  const found = marked(every.join('.'), '@q@.');
  expect(found).toHaveLength(every.length - 1);
  expect(found.filter((match) => !match.startsWith('@Q@.'))).toEqual([]);
});

test('folds only as far as the first match', () => {
  const lowerCase = jest.spyOn(String.prototype, 'toLowerCase');
  const first = findMatches('Rain fell. '.repeat(1_000_000), 'FELL').next().value;
  const calls = lowerCase.mock.calls.length;
  lowerCase.mockRestore();
  expect(first).toEqual({ from: 5, to: 9 });
  expect(calls).toBeLessThan(10);
});
