import { renderMarkdown } from '../../../packages/pages/src/preview/markdown/renderMarkdown';
import { asOneDocument, htmlOf, openNote } from '../../support/markdown';

const shown = (text) => asOneDocument(htmlOf(text));
const all = (pattern, html) => [...html.matchAll(pattern)].map(([, found]) => found);

describe('tasks', () => {
  const boxOffsets = (text) =>
    openNote(text)
      .blocks()
      .flatMap((block) => all(/data-task="(\d+)"/g, block.html()).map((at) => block.from + +at));

  test.each([
    ['a nested list', 'Intro\n\n- [ ] do\n  1. [x] do\n\t- [X] do\n'],
    ['a quote', '> text\nlazy\n>\n> - [ ] do\n>\n>   > * [x] do\n'],
    [
      'look-alikes',
      '- [ ] do [x] no\n  ```\n  - [ ] no\n  ```\n  [ ] no\n- - [ ] do\n-\n  [x] do\n',
    ],
    ['details', '<details>\n\n- [ ] do\n\n</details>\n'],
    ['a footnote', '[^a]: - [ ] do\n    - [x] do\n'],
    ['a huge nested list', `> 1. top\n${'>    - [ ] do\n'.repeat(600)}`],
  ])('each box knows its place in %s', (_, text) => {
    expect(boxOffsets(text)).toEqual([...text.matchAll(/.\] do/g)].map(({ index }) => index));
  });
});

describe('anchors', () => {
  const text = [
    '# Set-up &amp; `use`',
    '## Notes',
    '> ## Notes',
    '<h2 align="center">Notes</h2>',
    '## :tada: [Été](x)',
    '## Named {#own}',
    'See <a name="Spot"></a> and `<a id="code">`.',
  ].join('\n\n');

  test('headings get GitHub’s ids, with duplicates numbered', () => {
    const ids = ['set-up--use', 'notes', 'notes-1', 'tada-été', 'own'];
    expect(all(/<h\d id="([^"]*)"/g, htmlOf(text))).toEqual(ids);
  });

  test.each([
    ['notes-1', '> ## Notes'],
    ['notes-2', '<h2'],
    ['tada-été', '## :tada:'],
    ['user-content-own', '## Named'],
    ['spot', 'See'],
  ])('#%s leads to its line', (id, line) => {
    expect(openNote(text).content.anchor(id)).toBe(text.indexOf(line));
  });

  test('an id inside code leads nowhere', () => {
    expect(openNote(text).content.anchor('code')).toBeNull();
  });

  test('the outline has the words that the reader sees', () => {
    const titles = openNote(text)
      .content.outline()
      .map(({ title }) => title);
    expect(titles).toEqual(['Set-up & use', 'Notes', 'Notes', 'Notes', '🎉 Été', 'Named']);
  });
});

describe('footnotes', () => {
  const text = 'A![^b] B[^A][^b] C[^none]\n[^a]: One\n\n    More\n[^b]: Two\n[^c]: Spare\n';

  test('are numbered as they are cited, and link both ways', () => {
    const note = openNote(text);
    const html = note.html();
    expect(all(/Footnote (\d)/g, html)).toEqual(['1', '2', '1']);
    const backLinks = all(/"back" href="#([^"]+)"/g, html);
    expect(backLinks).toEqual(['fnref-a', 'fnref-b', 'fnref-b-2']);
    for (const id of backLinks) expect(html).toContain(`id="${id}"`);
    expect(note.content.anchor('fn-b')).toBe(text.indexOf('[^b]:'));
  });

  test('lose no words', () => {
    expect(shown(text)).toMatch(/C\[\^none\].*<li id="fn-a"><p>One<\/p><p>More.*Spare/);
  });
});

test.each([
  ['> [!WARNING]\n> Hot', '"alert warning"><p data-md="alert-title">Warning</p><p>Hot</p>'],
  ['> [!tip] *My* title\n> - a', '"alert-title"><em>My</em> title</p><ul>'],
  ['> [!definition]\n> a', '"alert note"><p data-md="alert-title">Definition</p><p>a</p>'],
  ['> [!bug|wide] Crash\n> a', '"alert caution"><p data-md="alert-title">Crash</p>'],
  ['> [!hint]- Open me\n> a', '<details><summary data-md="alert-title">Open me</summary><p>a</p>'],
  ['A ==*key* point==, 是==重点==。', 'A <mark><em>key</em> point</mark>, 是<mark>重点</mark>。'],
  ['If a==b or c==d, x == y ==> z <== ===w===', 'If a==b or c==d, x == y ==&gt; z &lt;== ===w==='],
  ['![[plot.png|300]]', '<img width="300" src="plot.png" alt="plot.png">'],
  ['![Plot|300x200](a.png)', '<img width="300" src="a.png" alt="Plot">'],
  ['> text\n> [!NOTE]', '<blockquote><p>text [!NOTE]</p>'],
  [
    ':+1::white\\_check_mark: :nope: `:tada:` 10:100:20',
    '👍✅ :nope: <code>:tada:</code> 10:100:20',
  ],
  ['<summary title=":eyes:">:eyes: :constructor:</summary>', '":eyes:">👀 :constructor:'],
  ['[[My note]] [[b#c|see]]', '<a href="My%20note">My note</a> <a href="b#c">see</a>'],
  ['![[plot.png]]', '<img src="plot.png" alt="plot.png">'],
  ['[[1]] [[ -f x ]]\n\n[1]: /a', '[<a href="/a">1</a>] [[ -f x ]]'],
  ['![Plot of $x^2$](a.png)', 'alt="Plot of x^2"'],
  ['Add a <style> tag *here*', '&lt;style&gt; tag <em>here</em>'],
  ['<p markdown="1">\n    [a](b)\n</p>', '<a href="b">a</a>'],
  ['```{r, echo=FALSE}\nx\n```', 'class="language-r"'],
  ['- a\n  ```make\n  all:\n  \tcc\n  ```', 'all:\n\tcc'],
])('reads %j', (text, html) => {
  expect(shown(text)).toContain(html);
});

test('a long folded alert stays in one block', () => {
  const text = `> [!proof]-\n${'> One more step.\n>\n'.repeat(500)}`;
  expect(openNote(text).blocks()).toHaveLength(1);
});

describe('front matter', () => {
  test('is a table of values as they were written', () => {
    const html = shown('---\ntitle: "<b>"\nv: 1.10\ntags:\n  - a\n  - b\n---\n# Hi');
    expect(all(/<td[^>]*>(.*?)<\/td>/g, html)).toEqual(['&lt;b&gt;', '1.10', 'a, b']);
    expect(html).toContain('<h1 id="hi">');
  });

  test('is code while it is not valid, and is read only at the very top', () => {
    expect(shown('---\na: [1\n---\n')).toContain('language-yaml">a: [1');
    expect(shown('x\n\n---\na: 1\n---\n')).toBe('<p>x</p><hr><h2 id="a-1">a: 1</h2>');
  });
});

describe('an HTML element around several blocks', () => {
  test('is one block when it is short, or folds', () => {
    const body = 'Some *text*.\n\n';
    const text = `<center>\n\n${body}</center>\n\n<details>\n\n${body.repeat(900)}- a\n  </details>\n\nEnd`;
    const starts = openNote(text)
      .blocks()
      .map(({ from }) => from);
    expect(starts).toEqual([0, text.indexOf('<details>'), text.indexOf('End')]);
  });

  test.each(['</div>\n\n', ''])('is repeated around each block of a long text, then %j', (end) => {
    const blocks = openNote(`<div dir="rtl">\n\n${'Text.\n\n'.repeat(900)}${end}Last`).blocks();
    expect(blocks[800].html()).toBe('<div dir="rtl"><p>Text.</p>\n</div>');
    expect(blocks.at(-1).html().includes('rtl')).toBe(!end);
  });
});

test('a text rendered whole passes its macros on', () => {
  const first = renderMarkdown('$\\def\\a{1}$\r\n\r\n# Hi');
  expect(first.html).toContain('<h1 id="hi">Hi</h1>');
  expect(renderMarkdown('$\\def\\b{2}$', first.mathPrelude).mathPrelude).toMatch(/\\a\{1\}.*\\b/s);
});
