import { countWords, readMinutes, stripSyntax } from '@foxleaf/core/text/words';

const prose = (text, language) => stripSyntax(text, language).replace(/\s+/g, ' ').trim();

test.each([
  ['', 0],
  [' \n\t', 0],
  ["it's a well-known\nfact", 4],
  ['# a - b', 4],
  ['山上有雪 today', 5],
  ['「山上」，有雪。', 4],
  ['これはiPhoneです', 6],
  ['𠮷野家', 3],
  ['안녕 하세요', 2],
  ['مرحبا بالعالم', 2],
])('plain %j is %i words', (text, words) => expect(countWords(text, 'text')).toBe(words));

test.each([
  ['# Plan #\n\nTitle\n===\n\n* * *\n___', 'Plan Title'],
  ['> - [x] **Read** _chapter_ ~~3~~\n12. `run`', 'Read chapter 3 run'],
  ['[the docs](https://a.b/c_(d) "A title") and ![a fox](<a fox.png>)', 'the docs and a fox'],
  ['[one][1] two[^n]\n\n[1]: https://a.b "T"\n[^n]: A note', 'one two A note'],
  ['|a|b|\n|:--|--:|\n| c | d |', 'a b c d'],
  ['```js title\nlet a\n```', 'let a'],
  ['<p align="center">Hi<br>there</p> <!-- a remark -->', 'Hi there'],
  ['> [!NOTE]\n> Mind', 'Mind'],
  ['C# and snake_case cost $3, 2 < 3', 'C# and snake_case cost $3, 2 < 3'],
  ['_été_ and __тут__', 'été and тут'],
  ['\\*a\\*', '*a*'],
  ['$$\nx\n$$', 'x'],
])('Markdown %j reads %j', (text, words) => {
  expect(prose(text, 'markdown')).toBe(words);
  expect(countWords(text, 'markdown')).toBe(words.split(' ').length);
});

test.each([
  ['\\section*{A title} \\textbf{bo}ld', 'A title bold'],
  ['\\title{Not this}\n\\begin{document}\nOnly this\n\\end{document}', 'Only this'],
  ['% \\begin{document}\nx\n\\begin{document} y', 'y'],
  ['50\\% off % a remark\nnow\\\\% another', '50% off now'],
  ['\\begin{itemize}[nosep]\n\\item one\\item two\n\\end{itemize}', 'one two'],
  ['see~\\ref{a b} \\cite[p. 3]{x, y} \\includegraphics[width=2 cm]{a b} it', 'see it'],
  ['\\begin{tabular}{l | p{2cm}} a&b \\\\ \\hline R\\&D \\end{tabular}', 'a b R&D'],
  ["caf\\'e $x^2$ \\[ y \\]", 'cafe x2 y'],
])('LaTeX %j reads %j', (text, words) => {
  expect(prose(text, 'latex')).toBe(words);
  expect(countWords(text, 'latex')).toBe(words.split(' ').length);
});

test('reading time rounds up, and is 0 only with no words', () => {
  expect([0, 1, 200, 201, 400].map((words) => readMinutes(words, 200))).toEqual([0, 1, 1, 2, 2]);
});
