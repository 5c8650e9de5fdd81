/** @jest-environment jsdom */
import fc from 'fast-check';

import { mark, readText, unmark } from '../../../packages/pages/src/preview/find/marks';
import { parseInert } from '../../../packages/pages/src/preview/render/inert';
import { patchChildren } from '../../../packages/pages/src/preview/render/patch';
import { createPictureSource } from '../../../packages/pages/src/preview/render/pictures';
import { RecentCache } from '../../../packages/pages/src/preview/render/recentCache';
import { sanitise } from '../../../packages/pages/src/preview/render/sanitise';
import { joinSpans } from '../../../packages/pages/src/preview/view/edits';
import { Strip } from '../../../packages/pages/src/preview/view/strip';

const SEEDED = { seed: 4, numRuns: 200 };

test('a joined span covers every edit', () => {
  const edit = fc.tuple(fc.nat(40), fc.nat(6), fc.stringMatching(/^[A-Z]{0,5}$/));
  const original = 'abcdefghijklmnopqrstuvwxyz';
  const property = fc.property(fc.array(edit, { minLength: 1 }), (edits) => {
    let text = original;
    const spans = edits.map(([at, length, inserted]) => {
      const from = Math.min(at, text.length);
      const oldTo = Math.min(from + length, text.length);
      text = text.slice(0, from) + inserted + text.slice(oldTo);
      return { from, oldTo, newTo: from + inserted.length };
    });
    const { from, oldTo, newTo } = spans.reduce(joinSpans);
    expect(original.slice(0, from) + text.slice(from, newTo) + original.slice(oldTo)).toBe(text);
  });
  fc.assert(property, SEEDED);
});

test('the strip draws only the blocks that it does not already hold', () => {
  const keys = fc.array(fc.constantFrom('a', 'b', 'c', 'd'));
  const blocksOf = (list) => list.map((key, from) => ({ key, from, to: from + 1 }));
  const property = fc.property(keys, keys, (before, after) => {
    const draw = jest.fn(({ key }, element = document.createElement('div')) =>
      Object.assign(element, { textContent: key }),
    );
    const strip = new Strip(document.createElement('article'), {}, draw);
    strip.replace(blocksOf(before));
    draw.mockClear();
    strip.replace(blocksOf(after));

    const added = before.reduce((left, key) => left.replace(key, ''), after.join(''));
    expect(strip.article.textContent).toBe(after.join(''));
    expect(draw).toHaveBeenCalledTimes(added.length);
  });
  fc.assert(property, SEEDED);
});

test('patching a block gives what drawing it afresh would', () => {
  const parts = ['<p>', '</p>', '<b>', '</b>', '<a href="x">', '<a id="y">', '<br>', 'oak', 'elm'];
  const html = fc.array(fc.constantFrom(...parts)).map((list) => list.join(''));
  const property = fc.property(html, html, (before, after) => {
    const live = parseInert(before);
    patchChildren(live, parseInert(after), new WeakMap(), new Map());
    expect(live.innerHTML).toBe(parseInert(after).innerHTML);
  });
  fc.assert(property, SEEDED);
});

test('marks cover each match across elements, and leave no trace', () => {
  const html = '<p>a<b>bab</b> ab<i>a</i></p><p>b</p>';
  const block = parseInert(html);
  const { text } = readText(block);
  mark(block, 'AB');
  const marks = [...block.querySelectorAll('mark')];
  expect(marks.map((each) => each.dataset.match + each.textContent)).toEqual([
    '0a',
    '0b',
    '1ab',
    '2ab',
  ]);
  expect(readText(block).text).toBe(text);
  unmark(block);
  expect(block.innerHTML).toBe(html);
});

test.each([
  ['<h2 id="images">a</h2>', '<h2 id="user-content-images">a</h2>'],
  ['<p class="cm-line tex-unknown">a</p>', '<p class="tex-unknown">a</p>'],
  ['<p style="position: fixed; width: 50%">a</p>', '<p style="width:50%">a</p>'],
  ['<p>if a&lt;b <!-- note --></p>', '<p>if a&lt;b </p>'],
  ['<li data-number="Q1:">a</li>', '<li data-number="Q1:">a</li>'],
  ['<!-- note --> a&lt;b', ' a&lt;b'],
  ['<a onclick="f()" title="only once=1">a</a>', '<a title="only once=1">a</a>'],
  ['<div align="center"><kbd>a</kbd></div>', '<div align="center"><kbd>a</kbd></div>'],
  ['<video>Watch this</video><style>p {}</style>', 'Watch this'],
])('the sanitiser turns %s into %s', (html, expected) => {
  expect(sanitise(html).innerHTML).toBe(expected);
});

test('a cache drops what was used longest ago', () => {
  const cache = new RecentCache(6, (value) => value.length);
  cache.set('a', 'oak');
  cache.set('b', 'elm');
  cache.get('a');
  cache.set('c', 'ash');
  expect(['a', 'b', 'c'].map((key) => cache.get(key))).toEqual(['oak', undefined, 'ash']);
});

test('a picture is read once, and an absent one is asked for again', async () => {
  const fromLibrary = jest.fn().mockResolvedValueOnce(null).mockResolvedValue('data:image/png,');
  const pictures = createPictureSource(fromLibrary);
  expect(await pictures('plot.png')).toBeNull();
  await Promise.all([pictures('plot.png'), pictures('plot.png')]);
  expect(pictures('plot.png')).toBe('data:image/png,');
  expect(pictures('https://example.com/plot.png')).toBeNull();
  expect(fromLibrary).toHaveBeenCalledTimes(2);
});
