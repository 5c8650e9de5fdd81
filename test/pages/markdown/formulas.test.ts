import { createTypesetter, isMathCommand } from '../../../packages/pages/src/preview/math/typeset';
import { formulasOf, htmlOf, openNote } from '../../support/markdown';

jest.mock('katex/dist/katex.min.css', () => ({}));

const r = String.raw;

/** Display formulas are shown in square brackets. */
const found = (text) =>
  formulasOf(openNote(text)).map(({ tex, display }) => {
    const tidy = tex.replace(/\s+/g, ' ').trim();
    return display ? `[${tidy}]` : tidy;
  });

describe('finding formulas', () => {
  test.each([
    'Tea is $3 and cake is $4.',
    'From $5-$10',
    'For 5$ and 6$',
    'Rated $$ or $$$',
    'Copy to ${ROOT}/${name} or "${A}" and "${B}"',
    'Set it to $HOME/bin:$PATH',
    r`\$x\$ and $ x $`,
    'Pay $5 with `$cmd` or `$a$`',
    '    $x$\n\n```\n$$\nx\n$$\n```',
    '<code>$a$</code> <a href="$b$">x</a> [y](/$c$)',
    '<pre>\n$a$\n</pre>\n\n<td>$5</td><td>6$</td>',
    r`\[1\] \[Fix\] \[x\] \[ \] \[--out=file\] \[[more](/a_b)\] \(see snake_case\)`,
    '$$\nHalf typed\n\nSome prose here\n\n# Next',
  ])('there is none in %j', (text) => {
    expect(found(text)).toEqual([]);
  });

  test.each([
    ['costs $5 and $x$', ['x']],
    ['Roots ($p$) and the $n$-th term', ['p', 'n']],
    ['$k-$means of ${a}^2$ and $NO_2$UV', ['k-', '{a}^2', 'NO_2']],
    [r`So $\begin{align*}a&=b\end{align*}$`, [r`[\begin{align*}a&=b\end{align*}]`]],
    ['设$x$为$y$。 $a$$b$ $1$st', ['x', 'y', 'a', 'b', '1']],
    [r`$a\$b$ $\text{if $x$ is}$ $a<b$`, [r`a\$b`, r`\text{if $x$ is}`, 'a<b']],
    [r`Let \(y^2\) be \[y=3\]`, ['y^2', '[y=3]']],
    ['$`a_b`$\n\n```math\nx\n```', ['a_b', '[x]']],
    ['Text\n$$\na\n=\nb\n$$\nmore $$c$$.', ['[a = b]', '[c]']],
    ['Text\n    $$\n    a\n    - b\n    $$', ['[a - b]']],
    ['> Text\n> $$\n> a\n> - b\n> $$', ['[a - b]']],
    ['- Text\n  $$\n  a\n  + b\n  $$\n- $$c$$', ['[a + b]', '[c]']],
    ['So $$a\n- b\n$$\n\nand\n\n$$\nc\n$$, then', ['[a - b]', '[c]']],
    ['Text\n\\[\na\n\n- b\n\\]', ['[a - b]']],
    ['$$\nx\n\nNot closed yet\n\n$$\ny\n$$\n', ['[y]']],
    ['<p align="center">$a &lt; b$</p>\n\n# On $x$', ['a < b', 'x']],
    ['\\begin{align*}\na\n- b\n\\end{align*}', [r`[\begin{align*} a - b \end{align*}]`]],
  ])('%j', (text, formulas) => {
    expect(found(text)).toEqual(formulas);
  });

  test('emphasis goes around a formula, never into it', () => {
    expect(htmlOf(r`*a $x*y$ \(p*q\) b*`)).toMatch(/^<p><em>a .*x\*y.*p\*q.* b<\/em><\/p>/);
  });

  test('bars in a formula do not split a table cell, and bars between prices do', () => {
    const text = '| $|x|$ | b |\n|-|-|\n| $|y| + |z|$ | $\\|w\\|$ |\n|5$|6$|\n\nAfter';
    expect(found(text)).toEqual(['|x|', '|y| + |z|', '|w|']);
    expect(htmlOf(text)).toMatch(/<td>5\$<\/td>\s*<td>6\$<\/td>.*<p>After/s);
  });

  test('a macro holds for the rest of its note', () => {
    const formulas = formulasOf(openNote('$\\v$\n\n$$\\newcommand{\\v}{\\vec v}$$\n\n$\\v$'));
    const failed = formulas.map(({ tex, prelude }) =>
      createTypesetter(prelude)(tex, false).includes('math-error'),
    );
    expect(failed).toEqual([true, false]);
  });

  test('equations are numbered through the note, and can be referred to from above', () => {
    const align = r`\begin{align}a\\b\nonumber\\c\label{q}\end{align}`;
    expect(
      found([r`See \eqref{q}`, r`$$\begin{equation}z\end{equation}$$`, align].join('\n\n')),
    ).toEqual([
      r`\href{#q}{\text{(3)}}`,
      r`[\begin{equation}z \tag{1}\end{equation}]`,
      r`[\begin{align}a \tag{2}\\b\nonumber\\c\label{q} \tag{3}\end{align}]`,
    ]);
  });
});

describe('typesetting', () => {
  const PRELUDE = r`\newcommand{\R}{\mathbb{Q}} \DeclareMathOperator*{\best}{best}
    \renewcommand\pow[2][x]{#1^#2} \DeclarePairedDelimiter{\abs}{\lvert}{\rvert} \let\e\alpha`;
  const shownText = (html) => html.replace(/<math.*<\/math>|<[^>]*>|[\s\u200b]/gs, '');

  test.each([
    [r`\R \best \e`, 'Qbestα'],
    [r`\pow{2} \pow[y]3 \abs{a} \abs*{b}`, 'x2y3∣a∣∣b∣'],
    [r`\newcommand{\N}{n} \N`, 'n'],
    [r`\begin{equation}a\label{a_b}\tag{4}\end{equation}`, 'a(4)'],
    [r`\begin{eqnarray}a&=&b\end{eqnarray}`, 'a=b'],
    [r`\begin{multline}a\\b\end{multline}`, 'ab'],
    [r`\begin{align}a\end{align}`, 'a'],
    [r`\eqref{lost}`, '(??)'],
    [r`\text{max_size # 5%}`, 'max_size#5%'],
    [r`\ce{NaCl}`, 'NaCl'],
    [r`v_\max P_\overline A x^\boldsymbol{n}`, 'vmaxPAxn'],
    [r`\begin{aligned}a\tag{1}\\b\tag{2}\end{aligned}`, 'ab(1)(2)'],
    [r`a \eqno(2.1)`, 'a(2.1)'],
    [r`\cancelto{0}{x} 5\texteuro`, 'x05€'],
    ['\\lim\u00A0\\limits_n', 'nlim'],
  ])('%s', (tex, text) => {
    const html = createTypesetter(PRELUDE)(tex, true);
    expect(shownText(html)).toBe(text);
    expect(html).not.toContain('class="eqn-num"');
  });

  test.each([
    ['half typed', r`\frac{<b>`],
    ['endless', r`\def\a{\a\a}\a`],
    ['ever growing', r`\def\a#1{\a{#1#1}}\a x`],
    ['very deep', '{'.repeat(9000) + '}'.repeat(9000)],
    ['very long', 'x+'.repeat(20_000)],
  ])('a formula that is %s shows its source as an error', (_, tex) => {
    const html = createTypesetter()(tex, false);
    expect(html).toMatch(/^<span class="math-error" title="[^"]+">[^<]+<\/span>$/);
    expect(html).toContain(tex.slice(0, 6));
  });

  test('links only within the note, loads nothing and logs nothing', () => {
    const logs = ['log', 'warn', 'error'].map((name) => jest.spyOn(console, name));
    const html = createTypesetter()(
      r`\href{#a}{1} \href{https://example.com}{2} \includegraphics{a.png} \htmlClass{cm-editor}{3}
        \htmlClass{tex-unknown}{4} \message{hi} 山 € \\`,
      true,
    );
    expect(html.match(/<a [^>]*>|<img|class="[^"]*(?:cm-editor|tex-unknown)/g)).toEqual([
      '<a href="#a">',
      expect.stringContaining('tex-unknown'),
    ]);
    for (const log of logs) expect(log).not.toHaveBeenCalled();
  });

  test('knows which commands a formula may use', () => {
    const known = ['alpha', r`\frac`, 'label', ',', 'chapter'].map(isMathCommand);
    expect(known).toEqual([true, true, true, true, false]);
  });
});
