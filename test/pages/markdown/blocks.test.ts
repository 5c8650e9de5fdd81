import { Lexer } from 'marked';

import { hugeList, hugeParagraph, markdownNote } from '../../../bench/inputs/markdown';
import { createRandom } from '../../../bench/inputs/random';
import { blockwiseAndWhole, editAtRandom, htmlOf, openNote } from '../../support/markdown';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['performance'] }));

/** How many characters `task` hands to marked's block lexer, nested blocks included. */
function charactersLexed(task) {
  const spy = jest.spyOn(Lexer.prototype, 'blockTokens');
  task();
  const total = spy.mock.calls.reduce((sum, [source]) => sum + source.length, 0);
  spy.mockRestore();
  return total;
}

const filled = (line, size = 9000) => line.repeat(size / line.length);

describe.each([
  ['list', hugeList(9000)],
  ['numbered list', filled('1. One more thing to do\n')],
  ['list with one blank line', `${filled('- [ ] One more thing to do\n')}\n- Last\n`],
  ['nested list', `- Root\n${filled('  1. One more thing\n     - to do\n')}`],
  ['paragraph', hugeParagraph(9000)],
  ['line', filled('Rain *fell. Hard* it fell. ')],
  ['quote with lazy lines', `> ${hugeParagraph(9000)}`],
  ['line in a list', `- ${filled('Rain fell. ')}\n- Next`],
  ['alert', `> [!NOTE]\n${filled('> Rain fell on the hills.\n>\n')}`],
  ['table', `| a | b |\n|-|-:|\n${filled('| Rain fell on the hills all day | $|x|$ |\n', 18_000)}`],
  ['fence', `\`\`\`js\n${filled('a = 1;\n\n# b\nc\n')}\`\`\`\n\nAfter`],
  ['open fence', `~~~\n${markdownNote(9000)}`],
  ['fence in a list', `1. a\n   ~~~\n${filled('   let a;\n')}   ~~~\n1. b\n`],
])('one huge %s', (_, text) => {
  test('is cut into pieces that add up to the whole', () => {
    const note = openNote(text);
    expect(Math.max(...note.blocks().map(({ from, to }) => to - from))).toBeLessThan(2000);
    const [blockwise, whole] = blockwiseAndWhole(note);
    expect(blockwise).toBe(whole);
  });

  test('has one piece changed by a key', () => {
    const note = openNote(text);
    const before = note.blocks();
    const middle = before[3].from + 500;
    const at = middle + text.slice(middle).search(/[a-z]/);
    note.replace(at, at, 'x');
    expect(note.blocks().filter(({ key }, index) => key !== before[index].key)).toHaveLength(1);
  });
});

test.each(['\n', ''])('a huge HTML table with %j between rows is cut between them', (gap) => {
  const blocks = openNote(`<table>${filled(`<tr><td>a</td></tr>${gap}`, 40_000)}</table>`).blocks();
  expect(blocks[5].html()).toMatch(/^<table><\/col>\n(<tr><td>a<\/td><\/tr>\n?)+<\/table>$/);
});

test('a key does not render the preceding block again', () => {
  const note = openNote('- [ ] One\n- [x] Two\n\nLast');
  jest.runAllTimers();
  note.content.blockAt(0).html();
  note.replace(note.content.length, note.content.length, '!');
  expect(charactersLexed(() => note.content.blockAt(0).html())).toBe(0);
});

test('a long diagram stays whole', () => {
  expect(openNote(`~~~mermaid\ngraph TD\n${filled('a --> b\n')}~~~\n`).blocks()).toHaveLength(1);
});

describe('a long note', () => {
  const text = `[Top][end] and a note[^n]\n\n${markdownNote(200_000)}[end]: /far\n\n[^n]: Last\n`;

  test.each([
    [0, 10_000],
    [180_000, 40_000],
  ])('opens at %d without reading the rest', (position, most) => {
    expect(charactersLexed(() => openNote(text).content.blockAt(position).html())).toBeLessThan(
      most,
    );
  });

  test('is refreshed once the definitions at its end are read', async () => {
    const refresh = jest.fn();
    const { content } = openNote(text, refresh);
    expect(content.blockAt(0).html()).toContain('[Top][end]');
    const finished = content.finish();
    jest.runAllTimers();
    await finished;
    expect(refresh).toHaveBeenCalledTimes(1);
    expect(content.blockAt(0).html()).toMatch(/href="\/far">Top.*Footnote 1/);
  });

  test('reads little for a key, leaves no work behind, and stops when closed', () => {
    const note = openNote(text);
    jest.runAllTimers();
    const at = text.indexOf('\n\n', text.indexOf('\n## ', 100_000)) + 2;
    const type = (typed) => () => {
      note.replace(at, at, typed);
      note.content.blockAt(at).html();
    };
    expect(charactersLexed(type('x'))).toBeLessThan(4000);
    expect(jest.getTimerCount()).toBe(0);

    expect(charactersLexed(type('~~~\n'))).toBeLessThan(30_000);
    expect(note.content.blockAt(at + 3000).html()).toMatch(/^<pre data-continued/);
    note.content.close();
    expect(jest.getTimerCount()).toBe(0);
  });

  test('folds a details element once its end tag is typed far below', () => {
    const note = openNote(text);
    expect(charactersLexed(() => note.replace(0, 0, '<details>\n\n'))).toBeLessThan(20_000);
    const end = note.text().indexOf('\n## ', 20_000);
    expect(note.content.blockAt(end).from).toBeGreaterThan(0);
    note.replace(end, end, '\n</details>\n');
    expect(note.content.blockAt(end).from).toBe(0);
  });

  test('ends up right after jumps and edits in parts that were not read yet', () => {
    const random = createRandom(7);
    const note = openNote(text);
    for (let turn = 0; turn < 40; turn++) {
      const position = random.between(0, note.content.length - 9000);
      const { from, to } = note.content.blockAt(position);
      expect(from <= position && position < to).toBe(true);
      note.replace(
        position,
        position + random.pick([0, 5, 8000]),
        random.pick(['', '\n', '\n```\n']),
      );
    }
    const [blockwise, whole] = blockwiseAndWhole(note);
    expect(blockwise).toBe(whole);
  });
});

test.each([
  ['quotes', '>'.repeat(5000)],
  ['lists', `${'- '.repeat(3000)}x`],
  ['emphasis', `${'*a **b '.repeat(100)}c${' b** a*'.repeat(100)}`],
])('%s nested too deeply spoil only their own block', (_, deep) => {
  expect(htmlOf(`# A\n\n${deep}\n\n# B`)).toMatch(/^<h1.*Nested too deeply.*<h1 id="b">B/s);
});

test('block-wise output equals whole-document output under random edits', () => {
  const extras = 'A[^n] [a]\n$$\nx\n$$\n\n<details>\n\nIn\n\n</details>\n\n[a]: /b\n[^n]: Note\n';
  for (let seed = 1; seed <= 25; seed++) {
    const random = createRandom(seed);
    const note = openNote(`---\na: 1\n---\n${markdownNote(100, seed)}${extras}`);
    for (let turn = 0; turn < 12; turn++) {
      editAtRandom(note, random);
      const [blockwise, whole] = blockwiseAndWhole(note);
      expect({ seed, html: blockwise }).toEqual({ seed, html: whole });
    }
  }
});
