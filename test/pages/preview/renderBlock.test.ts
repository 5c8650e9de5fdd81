/** @jest-environment jsdom */
import fc from 'fast-check';

import { parseInert } from '../../../packages/pages/src/preview/render/inert';
import { patchText } from '../../../packages/pages/src/preview/render/patchText';
import { renderBlock } from '../../../packages/pages/src/preview/render/renderBlock';

jest.mock('katex/dist/katex.min.css', () => ({}));

const SETTING = { pictures: () => null, tickable: true, themed: false, schedule: async () => {} };

const render = (html, element, mathPrelude) =>
  renderBlock({ html: () => html, mathPrelude }, SETTING, element).element;

test('a change to one run of prose is patched as text', () => {
  const oldHtml = '<p>It&#39;s <em>an</em> oak</p>\n';
  const element = parseInert(oldHtml);
  const newHtml = oldHtml.replace('It', 'It &lt;img&gt;');
  expect(patchText(element, oldHtml, newHtml, new WeakMap())).toBe(true);
  expect(element.textContent).toBe("It <img>'s an oak\n");
});

test('text nodes that only equal the runs in number are not patched', () => {
  const html = '<p><span data-math="inline"></span>x<br>x</b>y</p>';
  const element = render(html.replace('</b>', '!</b>'), render(html));
  expect(element.textContent).toBe('xx!y');
});

test('a formula is typeset again when its macros change along with the prose', () => {
  const html = '<p>Let <span data-math="inline">\\size</span></p>';
  const element = render(html, undefined, '\\def\\size{1}');
  render(html.replace('Let', 'Set'), element, '\\def\\size{2}');
  expect(element.querySelector('.katex-html').textContent).toBe('2');
});

test('rendering an edited block over its old element equals rendering it anew', () => {
  const text = fc.constantFrom(
    ...['', ' ', '\n', 'x', 'oak', 'a > b', 'a < b', '&amp;', '&lt;b&gt;', '&copy', '\r', '\0'],
    'a table cell with more than forty characters in it',
  );
  const template = fc.constantFrom(
    ...['@', '<p>@</p>', '<em>@</em>', '<b>@', '</b>@', '<br>@', '<!--@-->', '<a title="@">x</a>'],
    '<span data-math="inline">@</span>',
    '<ul><li><input type="checkbox" data-task="3">@</li></ul>',
    '<table><tr><td>@</td></tr></table>',
    '<pre><code>@</code></pre>',
    '<a href="x"><img src="y">@</a>',
    '<style>@</style>',
  );
  const parts = fc.array(fc.record({ template, text }), { minLength: 1, maxLength: 4 });
  const toHtml = (list) => list.map((part) => part.template.replace('@', part.text)).join('');

  const property = fc.property(parts, fc.nat(), text, (oldParts, index, newText) => {
    const editedIndex = index % oldParts.length;
    const newHtml = toHtml(oldParts.with(editedIndex, { ...oldParts[editedIndex], text: newText }));
    const element = render(toHtml(oldParts));
    expect(render(newHtml, element)).toEqual(render(newHtml));
  });
  fc.assert(property, { seed: 4, numRuns: 500 });
});
