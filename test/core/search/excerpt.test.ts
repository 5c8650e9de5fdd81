import { excerptOf } from '@foxleaf/core/text/excerpt';

test.each([
  [
    'markdown',
    'Trip',
    '# Trip\n\nPack *light*.\nBook the [train](x).',
    'Pack light. Book the train.',
  ],
  ['markdown', 'Trip plan (copy 2)', '# Trip: plan?\nPack.', 'Pack.'],
  ['markdown', 'Other', '# Trip\nPack.', 'Trip · Pack.'],
  ['markdown', 'List', '- [x] Oats\n- [ ] Milk\n1. Tea', 'Oats · Milk · Tea'],
  [
    'markdown',
    'Post',
    '---\ntitle: x\n---\n[![b](u)](v)\n<p>A &amp; B</p>\n```js\nx\n```',
    'A & B',
  ],
  [
    'markdown',
    'Sum',
    'Let $x$ be $\\frac12$:\n$$\ny\n$$\nTea is $3 or $4.',
    'Let x be …: Tea is $3 or $4.',
  ],
  [
    'latex',
    'Sets',
    '\\usepackage{x}\n\\begin{document}\n\\section{Sets}\nA \\emph{set}. % no',
    'A set.',
  ],
  ['text', 'Shop', 'Shop\n*eggs* and $x$', '*eggs* and $x$'],
  ['markdown', 'Alone', '# Alone', ''],
])('%s note %j with %j', (language, name, text, excerpt) => {
  expect(excerptOf(text, language, name)).toBe(excerpt);
});

test('a long opening is cut between words', () => {
  expect(excerptOf('Rain fell. '.repeat(999), 'text', 'Rain')).toMatch(
    /^.{120,134}(Rain|fell\.)…$/,
  );
});
