/** @jest-environment jsdom */
import { EditorView } from '@codemirror/view';

import { createRandom } from '../../../bench/inputs/random';
import { directionPerLine } from '../../../packages/pages/src/editor/direction';
import { hangingIndent } from '../../../packages/pages/src/editor/hangingIndent';
import { markupColouring } from '../../../packages/pages/src/editor/markup/colouring';
import { LATEX_RULES } from '../../../packages/pages/src/editor/markup/latexRules';
import {
  codeFences,
  verbatimBlocks,
} from '../../../packages/pages/src/editor/markup/literalBlocks';
import { MARKDOWN_RULES } from '../../../packages/pages/src/editor/markup/markdownRules';

const COMMON = ['a', ' ', 'ع', '\n', '\n', '\n\n', '$', '$$', '\\[', '\\]'];

function decorationsOf(view) {
  const found = [];
  for (const source of view.state.facet(EditorView.decorations)) {
    source(view).between(0, view.state.doc.length, (from, to, { spec }) => {
      found.push(`${from}-${to} ${JSON.stringify(spec)}`);
    });
  }
  return [view.state.sliceDoc(), ...found.sort()];
}

test.each([
  ['Markdown', MARKDOWN_RULES, codeFences, ['**', '*', '# ', '- ', '`', '\n```', '[', '](', ')']],
  [
    'LaTeX',
    LATEX_RULES,
    verbatimBlocks,
    ['%', '\\emph{', '}', '\n\\begin{verbatim}', '\\end{verbatim}'],
  ],
])('%s coloured edit by edit equals the text coloured anew', (_name, rules, literals, marks) => {
  const random = createRandom(5);
  const extensions = [markupColouring(rules, literals), hangingIndent, directionPerLine];
  const view = new EditorView({ extensions });
  for (let step = 0; step < 150; step++) {
    const { length } = view.state.doc;
    const from = random.between(0, length);
    const to = Math.min(length, from + random.between(0, length >> 4));
    view.dispatch({ changes: { from, to, insert: random.pick([...COMMON, ...marks, '']) } });
    const fresh = new EditorView({ doc: view.state.doc, extensions });
    expect(decorationsOf(view)).toEqual(decorationsOf(fresh));
    fresh.destroy();
  }
  view.destroy();
});
