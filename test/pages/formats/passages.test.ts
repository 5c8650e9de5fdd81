/** @jest-environment jsdom */
import { cutIntoPassages } from '../../../packages/pages/src/preview/passages/cut';
import { makeReadable } from '../../../packages/pages/src/preview/passages/readable';
import { parseInert } from '../../../packages/pages/src/preview/render/inert';

const SENTENCE = 'Rain fell on the hills. ';

const cutHtml = (html) => cutIntoPassages(parseInert(html));
const cleanHtml = (html) => makeReadable(parseInert(html));

test.each([
  ['paragraphs', `<p>${SENTENCE}</p>`.repeat(200)],
  ['one paragraph', `<p><em>${SENTENCE.repeat(2000)}</em></p>`],
  ['a table', `<table>${`<tr><td>${SENTENCE.repeat(10)}</td></tr>`.repeat(100)}</table>`],
])('a long document of %s is split without losing text', (_, html) => {
  const texts = cutHtml(html).map((passage) => parseInert(passage.html).textContent);
  expect(texts.length).toBeGreaterThan(1);
  expect(texts.join('')).toBe(parseInert(html).textContent);
});

test('a split list continues its numbering', () => {
  const passages = cutHtml(`<ol start="5">${`<li>${SENTENCE.repeat(70)}</li>`.repeat(3)}</ol>`);
  expect(passages.map(({ html }) => parseInert(html).firstChild.start)).toEqual([5, 6, 7]);
});

test('an empty anchor before a heading leads to that heading', () => {
  const [, second] = cutHtml('<p>a</p><a id="may"></a><h2>May</h2>');
  expect(second).toMatchObject({ anchors: ['may'], heading: { level: 2, title: 'May' } });
});

test('keeps emphasis, and drops colours and layout', () => {
  const { firstChild } = cleanHtml('<p style="font-style:italic;color:red;width:900px">a</p>');
  expect(firstChild.style.cssText).toBe('font-style: italic;');
});

test('does not double the line breaks of verse', () => {
  const line = '<span style="display:block">a</span>';
  expect(cleanHtml(`<p>${line}<br>${line}</p>`).querySelector('br')).toBeNull();
});

test('keeps the boxes of a task list, and no other input', () => {
  const root = cleanHtml('<input type="checkbox" disabled checked><input type="checkbox"><input>');
  expect(Array.from(root.children, ({ checked }) => checked)).toEqual([true]);
});

test.each([
  ['', '(a,b)'],
  ['open="[" close="" separators=""', '[ab'],
])('writes out the brackets of <mfenced %s>', (attributes, expected) => {
  const html = `<math><mfenced ${attributes}><mi>a</mi><mi>b</mi></mfenced></math>`;
  expect(cleanHtml(html).textContent).toBe(expected);
});
