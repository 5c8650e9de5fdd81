import { Text } from '@codemirror/state';

import { latexFormat } from '../../../packages/pages/src/preview/latex/latexFormat';
import { createTypesetter } from '../../../packages/pages/src/preview/math/typeset';

jest.mock('katex/dist/katex.min.css', () => ({}));

export const tex = String.raw;

export const textOf = (source) => Text.of(source.split('\n'));

export function openLatex(source, files = {}, refresh = () => {}) {
  const linkedText = async (name) => (Object.hasOwn(files, name) ? files[name] : null);
  return latexFormat(textOf(source), { refresh, linkedText });
}

export function blocksOf(latex) {
  const blocks = [];
  for (let position = 0; position < latex.length; position = blocks.at(-1).to) {
    const { from, to, html } = latex.blockAt(position);
    if (from !== position || to <= from) throw new Error(`Blocks do not tile at ${position}`);
    blocks.push({ from, to, html: html() });
  }
  return blocks;
}

export async function finalBlocks(source, files) {
  const latex = openLatex(source, files);
  await latex.finish();
  latex.close();
  return blocksOf(latex);
}

const typeset = createTypesetter();
const tidy = (node) => node.textContent.replace(/\s+/g, ' ').trim();

/** The finished document in a detached element. Formulas show as their TeX. */
export async function render(source, files) {
  const root = document.createElement('div');
  root.innerHTML = (await finalBlocks(source, files)).map(({ html }) => html).join(' ');
  const all = (selector) => [...root.querySelectorAll(selector)];
  const isRed = (span) =>
    typeset(span.textContent, span.dataset.math === 'display').includes('math-error');
  return {
    all,
    text: tidy(root),
    texts: (selector) => all(selector).map(tidy),
    numbers: (selector) => all(selector).map(({ dataset }) => dataset.number),
    formulas: all('[data-math]').map(tidy),
    red: [...all('[data-math]').filter(isRed), ...all('.math-error')].map(tidy),
  };
}
