import { markedText, stateOf } from './markedText';
import { createRandom } from '../../../bench/inputs/random';
import { getCommands, getToolbars } from '../../../packages/pages/src/editor/commands/commandTable';

const codeCommands = getCommands('code');
const latexCommands = getCommands('latex');
const markdownCommands = getCommands('markdown');
const textCommands = getCommands('text');

const after = (edit, marked, argument) => markedText(edit(stateOf(marked), argument).state);

describe.each([
  ['Markdown', markdownCommands],
  ['text', textCommands],
])('typing aids in %s', (_name, commands) => {
  test.each([
    ['- oak‸', '- oak\n- ‸'],
    ['* oak‸', '* oak\n* ‸'],
    ['9. oak‸', '9. oak\n10. ‸'],
    ['01) oak‸', '01) oak\n02) ‸'],
    ['- [ ] a‸', '- [ ] a\n- [ ] ‸'],
    ['- [x] a‸', '- [x] a\n- [ ] ‸'],
    ['- oak‸ elm', '- oak\n- ‸elm'],
    ['- oak «elm»', '- oak \n- ‸'],
    ['- a\n\t- b‸', '- a\n\t- b\n\t- ‸'],
    ['> - a‸', '> - a\n> - ‸'],
    ['1. a‸\n   more\n2. b\n3. c\n\n9. d', '1. a\n2. ‸\n   more\n3. b\n4. c\n\n9. d'],
    ['1. a‸\n1. b', '1. a\n2. ‸\n1. b'],
    ['- oak\n- ‸', '- oak\n‸'],
    ['- [ ] a\n- [ ] ‸', '- [ ] a\n‸'],
    ['1. a\n   - b\n   - ‸', '1. a\n   - b\n2. ‸'],
    ['1. a\n   - b\n   - ‸\n2. c', '1. a\n   - b\n2. ‸\n3. c'],
    ['> - a\n> - ‸', '> - a\n> ‸'],
    ['  - ‸', '‸'],
    ['‸- oak', '\n‸- oak'],
    ['* * *‸', '* * *\n‸'],
    ['-5 degrees‸', '-5 degrees\n‸'],
    ['3.14‸', '3.14\n‸'],
  ])('Enter turns %j into %j', (before, result) => {
    expect(after(commands.enter, before)).toBe(result);
  });

  test.each([
    ['tab', 'a‸b', 'a  ‸b'],
    ['tab', 'a«b\nc\n»d', '  a«b\n  c\n»d'],
    ['outdent', '   a«b\n c\n\td\ne»', ' a«b\nc\nd\ne»'],
    ['indent', '- a\n- b‸', '- a\n  - b‸'],
    ['link', '«word»', '[word](«url»)'],
    ['link', 'a [word](«url») b', 'a «word» b'],
    ['link', '[a](b)‸', '[a](b)[](«url»)'],
    ['taskList', '- a‸', '- [ ] a‸'],
    ['bulletList', '1. ‸', '- ‸'],
  ])('%s turns %j into %j', (name, before, result) => {
    expect(after(commands[name], before)).toBe(result);
  });
});

test('Enter keeps only the indentation in code, fences and verbatim text', () => {
  expect(after(codeCommands.enter, '\t- a‸')).toBe('\t- a\n\t‸');
  expect(after(markdownCommands.enter, '````\n```\n- a‸')).toBe('````\n```\n- a\n‸');
  expect(after(markdownCommands.enter, '~~~\nx\n~~~\n- a‸')).toBe('~~~\nx\n~~~\n- a\n- ‸');
  expect(after(markdownCommands.enter, '```a``` b\n- a‸')).toBe('```a``` b\n- a\n- ‸');
  expect(after(latexCommands.enter, '\\begin{verbatim}\n\\item a‸')).toMatch(/a\n‸$/);
});

test('a fence opened far above is noticed, and so is its removal', () => {
  const state = stateOf(`${'text\n'.repeat(1000)}- a‸`);
  const continues = (at) => markedText(markdownCommands.enter(at).state).endsWith('- ‸');
  expect(continues(state)).toBe(true);
  for (const line of [1, 64, 65, 999]) {
    const { from } = state.doc.line(line);
    const fenced = state.update({ changes: { from, insert: '```' } }).state;
    expect(continues(fenced)).toBe(false);
    expect(continues(markdownCommands.undo(fenced).state)).toBe(true);
  }
});

test('Enter at the top of a huge numbered list changes only that place', () => {
  const rest = Array.from({ length: 5000 }, (_, index) => `\n${index + 2}. item`).join('');
  expect(after(markdownCommands.enter, `1. a‸${rest}`)).toBe(`1. a\n2. ‸${rest}`);
});

describe('Markdown formats', () => {
  test.each([
    ['bold', 'a «b» c', 'a **«b»** c'],
    ['bold', 'a ‸', 'a **‸**'],
    ['bold', 'wo‸rd', '**wo‸rd**'],
    ['bold', '*«a»*', '***«a»***'],
    ['bold', '- «a\n- b»', '- **«a**\n- **b»**'],
    ['italic', '**«a»**', '***«a»***'],
    ['italic', '* 2 * 3 is «six»', '* 2 * 3 is *«six»*'],
    ['italic', '*a* «b» *c*', '*a* *«b»* *c*'],
    ['italic', '2*3 is «six»', '2*3 is *«six»*'],
    ['strike', '«a»', '~~«a»~~'],
    ['code', '«a»', '`«a»`'],
    ['code', '«C:\\»', '`«C:\\»`'],
    ['code', '«a\nb»', '```\n«a\nb»\n```'],
    ['math', '$5 for «x»', '$5 for $«x»$'],
    ['math', '«a\nb»', '$$\n«a\nb»\n$$'],
    ['quote', '«a\nb»', '> «a\n> b»'],
    ['bulletList', '‸', '- ‸'],
    ['numberedList', '«a\n\nb»', '1. «a\n\n2. b»'],
    ['taskList', '  a‸', '  - [ ] a‸'],
  ])('%s toggles between %j and %j', (name, off, on) => {
    expect(after(markdownCommands[name], off)).toBe(on);
    expect(after(markdownCommands[name], on)).toBe(off);
  });

  test.each([
    ['bold', '«word »next', '**«word»** next'],
    ['bold', '«**word**»', '«word»'],
    ['bold', '**word‸**', '**word**‸'],
    ['bold', '**word ‸**', '**word** ‸'],
    ['heading', '‸', '# ‸'],
    ['heading', '# a‸', '## a‸'],
    ['heading', '### a‸', 'a‸'],
    ['table', 'a‸\nb', 'a\n\n| «Column» | Column |\n| ------ | ------ |\n|        |        |\n\nb'],
  ])('%s turns %j into %j', (name, before, result) => {
    expect(after(markdownCommands[name], before)).toBe(result);
  });

  test('image links to a file whatever its name', () => {
    expect(after(markdownCommands.image, '‸', 'fox.png')).toBe('![fox](fox.png)‸');
    expect(after(markdownCommands.image, '«A»', 'fox (copy).png')).toBe('![A](<fox (copy).png>)‸');
  });
});

describe('LaTeX', () => {
  const list = (body, name = 'itemize') => `\\begin{${name}}\n${body}\n\\end{${name}}`;

  test.each([
    ['bold', '«a {b}»', '\\textbf{«a {b}»}'],
    ['italic', '\\textbf{«a»}', '\\textbf{\\textit{«a»}}'],
    ['math', '‸', '$‸$'],
    ['bulletList', 'a‸', list('  \\item a‸')],
    ['numberedList', '«a\nb»', list('«  \\item a\n  \\item b»', 'enumerate')],
  ])('%s toggles between %j and %j', (name, off, on) => {
    expect(after(latexCommands[name], off)).toBe(on);
    expect(after(latexCommands[name], on)).toBe(off);
  });

  test.each([
    ['enter', list('  \\item a‸'), list('  \\item a\n  \\item ‸')],
    ['enter', list('  \\item a\n  \\item ‸'), `${list('  \\item a')}\n‸`],
    ['enter', '\\itemsep 0pt‸', '\\itemsep 0pt\n‸'],
    ['heading', 'A‸', '\\section{A‸}'],
    ['heading', '\\section*{A‸}\\label{a}', '\\subsection*{A‸}\\label{a}'],
    ['heading', '\\subsubsection{A‸}', 'A‸'],
    ['backslash', '‸', '\\‸'],
    ['braces', '«a»', '{«a»}'],
    ['superscript', 'x‸', 'x^{‸}'],
    ['fraction', '‸', '\\frac{‸}{}'],
    ['fraction', '«a»', '\\frac{a}{‸}'],
    ['root', '«2»', '\\sqrt{«2»}'],
    ['link', '«a»', '\\href{«url»}{a}'],
  ])('%s turns %j into %j', (name, before, result) => {
    expect(after(latexCommands[name], before)).toBe(result);
  });
});

test('no format loses a letter or breaks the selection, and one undo takes it back', () => {
  const random = createRandom(3);
  const pieces = [
    ...['é', 'éé ', ' ', '\n', '\n', '\t', '- ', '1. ', '[ ] ', '> ', '# ', '*', '**', '`', '$'],
    ...['```\n', '\\item ', '\\textbf{', '\\section{', '}', '\\', '\\begin{itemize}\n'],
    '\n\\end{itemize}\n',
  ];
  const letters = (state) => state.sliceDoc().replace(/[^é]/g, '');
  for (let run = 0; run < 400; run++) {
    const text = () =>
      Array.from({ length: random.between(0, 5) }, () => random.pick(pieces)).join('');
    const state = stateOf(`${text()}«${text()}»${text()}`);
    for (const [name, edit] of [markdownCommands, latexCommands].flatMap(Object.entries)) {
      const result = edit(state);
      if (!result?.docChanged || (name === 'enter' && !state.selection.main.empty)) continue;
      const label = `${name} on ${markedText(state)}`;
      expect([
        label,
        letters(result.state),
        codeCommands.undo(result.state).state.sliceDoc(),
      ]).toEqual([label, letters(state), state.sliceDoc()]);
    }
  }
});

describe('toolbars', () => {
  const listLabels = (syntax) => getToolbars()[syntax].map(({ label }) => label);

  test('code has only the buttons that need no markup', () => {
    expect(listLabels('code')).toEqual(['Undo', 'Redo', 'Indent', 'Outdent']);
  });

  test('a button shows only in a syntax that has an edit for it', () => {
    expect(listLabels('latex')).toContain('Fraction');
    expect(listLabels('markdown')).not.toContain('Fraction');
  });
});
