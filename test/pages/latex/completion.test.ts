import { CompletionContext } from '@codemirror/autocomplete';
import { EditorState } from '@codemirror/state';

import { latexCompletion } from '../../../packages/pages/src/editor/latex/completion';

jest.mock('katex/dist/katex.min.css', () => ({}));

/** `|` marks the cursor. */
function complete(text) {
  const anchor = text.indexOf('|');
  const state = EditorState.create({ doc: text.replace('|', ''), selection: { anchor } });
  return { state, anchor, result: latexCompletion(new CompletionContext(state, anchor, false)) };
}

const offered = (text) => complete(text).result?.options.map(({ label }) => label);

function accept(text, label) {
  const { state, anchor, result } = complete(text);
  const option = result.options.find((candidate) => candidate.label === label);
  let after;
  option.apply(
    { state, dispatch: (change) => (after = change.state) },
    option,
    result.from,
    anchor,
  );
  const { head } = after.selection.main;
  return `${after.sliceDoc(0, head)}|${after.sliceDoc(head)}`;
}

test("offers commands, with the document's own and none of the internal ones", () => {
  const labels = offered('\\newcommand{\\mine}{x} \\m|');
  expect(labels).toEqual(expect.arrayContaining(['\\mine', '\\section', '\\alpha', '\\SI']));
  expect(labels.join()).not.toContain('@');
});

test('offers the math commands that Markdown shares', () => {
  expect(offered('\\can|')).toContain('\\cancelto');
});

test('offers labels, citation keys and the environment to end', () => {
  expect(offered('\\cref{x, e|} \\label{eq:1} \\label{b}')).toEqual(['eq:1', 'b']);
  expect(offered('\\citep[p. 1]{| \\bibitem[A]{key}')).toEqual(['key']);
  expect(offered('\\begin{a}\\begin{b}\\end{b}\\end{|')).toEqual(['a']);
  expect(offered('\\newtheorem{satz}{Satz}\\begin{s|')).toContain('satz');
});

test('stays quiet in prose and after a line break', () => {
  expect([offered('word|'), offered('a\\\\b|')]).toEqual([undefined, undefined]);
});

test('writes braces and the end of an environment', () => {
  expect(accept('\\fr|', '\\frac')).toBe('\\frac{|}{}');
  for (const typed of ['\\begin{it|', '\\begin{it|}']) {
    expect(accept(typed, 'itemize')).toBe('\\begin{itemize}\n  \\item |\n\\end{itemize}');
  }
});
