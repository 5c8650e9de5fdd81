import fc from 'fast-check';

import { blocksOf, finalBlocks, openLatex, textOf } from './render';
import { latexChapter } from '../../../bench/inputs/latex';
import { vocabulary } from '../../../packages/pages/src/preview/latex/commands/vocabulary';

const HOSTILE = '"><x-evil onclick="a">';
const { commands, macros, math, environments } = vocabulary;

const command = fc.constantFrom(...commands.keys(), ...macros.keys(), ...math.keys());
const environment = fc.oneof(
  fc.constantFrom(...environments.keys()),
  fc.constantFrom('itemize', 'proof', 'equation', 'document'),
);
const fragment = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.constantFrom(
      ...'{}{}[]$&%#^\\ \na1',
      '\n\n',
      '\\\\',
      '\\item',
      HOSTILE,
      `{${HOSTILE}}`,
      `[${HOSTILE}]`,
    ),
  },
  fc.constantFrom(
    '\\section{S}',
    '\\label{item:1}',
    '\\def\\Q{q}',
    '\\footnote{n}',
    '\\ref{item:2}',
  ),
  command.map((name) => `\\${name}`),
  environment.map((name) => `\\begin{${name}}`),
  environment.map((name) => `\\end{${name}}`),
);
const soup = (maxLength) =>
  fc.array(fragment, { maxLength, size: 'max' }).map((parts) => parts.join(''));

function expectSafeAndBalanced(blocks) {
  for (const { html } of blocks) {
    expect(html).not.toMatch(/<x-evil|onclick="|[\uFDD0-\uFDD2]/);
    const open = [];
    for (const [, closes, tag] of html.matchAll(/<(\/?)(?!br|hr|img)(\w+)/g)) {
      if (!closes) open.push(tag);
      else if (open.pop() !== tag) throw new Error(`Stray </${tag}> in ${html}`);
    }
    expect(open).toEqual([]);
  }
}

test('any jumble of LaTeX gives balanced HTML with no raw text in it', async () => {
  await fc.assert(
    fc.asyncProperty(soup(60), async (source) => expectSafeAndBalanced(await finalBlocks(source))),
    { seed: 5, numRuns: 400 },
  );
});

test.each([
  '{',
  '\\textbf{',
  '\\fbox{',
  '$\\text{',
  '\\begin{itemize}\\item',
  '\\begin{tabular}{l}',
  '\\csname',
  '\\ifnum',
])('deep nesting of %s ends well', async (opener) =>
  expectSafeAndBalanced(await finalBlocks(opener.repeat(1000) + '}'.repeat(1000))),
);

test('after any edits, the blocks equal those of a fresh reading', async () => {
  const edit = fc.record({ at: fc.nat(9000), cut: fc.nat(30), text: soup(3), looks: fc.boolean() });
  await fc.assert(
    fc.asyncProperty(
      fc.nat(),
      fc.array(edit, { minLength: 1, maxLength: 8 }),
      async (seed, edits) => {
        let source = latexChapter(9000, seed);
        const latex = openLatex(source);
        await latex.finish();
        for (const { at, cut, text, looks } of edits) {
          const [from, oldTo] = [at, at + cut].map((position) => Math.min(position, source.length));
          source = source.slice(0, from) + text + source.slice(oldTo);
          latex.edit(textOf(source), { from, oldTo, newTo: from + text.length });
          if (looks) latex.blockAt(Math.min(from, source.length - 1));
        }
        await latex.finish();
        latex.close();
        expect(blocksOf(latex)).toEqual(await finalBlocks(source));
      },
    ),
    { seed: 5, numRuns: 60 },
  );
});

test('typing \\begin{document} far down turns all above it into the preamble', () => {
  const above = 'Rain fell.\n\n'.repeat(100);
  const source = `${above}\\begin{document}`;
  const latex = openLatex(above);
  blocksOf(latex);
  latex.edit(textOf(source), { from: above.length, oldTo: above.length, newTo: source.length });
  expect(latex.blockAt(0).html()).toBe('');
  latex.close();
});

test('a forward reference settles in the background', async () => {
  const source = `See \\ref{last}.\n\n${'Rain fell.\n\n'.repeat(1000)}\\section{End}\\label{last}`;
  let latex;
  const refreshed = new Promise((resolve) => (latex = openLatex(source, {}, resolve)));
  expect(latex.blockAt(0).html()).toContain('See ….');
  await refreshed;
  expect(latex.blockAt(0).html()).toContain('>1</a>');
  latex.close();
});
