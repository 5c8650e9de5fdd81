/** @jest-environment jsdom */
import { render, tex } from './render';

test.each([
  [tex`$x^2$`, 'x^2'],
  [tex`\newcommand{\R}{\mathbb{R}}$\R$`, tex`\mathbb{R}`],
  [tex`\DeclareMathOperator*{\am}{am}$\am_x$`, tex`\operatorname*{am}_x`],
  [tex`\def\v{\mathbf v}$\hat\v_\v\frac1\v$`, tex`\hat{\mathbf v}_{\mathbf v}\frac{1}{\mathbf v}`],
  [tex`\let\old\phi\renewcommand\phi{\old'}$\phi$`, tex`\phi '`],
  [tex`\DeclarePairedDelimiter\fl\lfloor\rfloor$\fl*{x}$`, tex`\left\lfloor x\right\rfloor`],
  [tex`\def\be{\begin{equation}}\def\ee{\end{equation}}\be a\ee`, tex`a\tag{1}`],
  [tex`\newenvironment{eq}{\[}{\]}\begin{eq}a\end{eq}`, 'a'],
  [tex`$a\text{ if $b$}$`, tex`a\text{ if $b$}`],
  [tex`\SI{9.8e3}{\kilo\meter\per\second\squared}`, tex`9.8\times 10^{3}\,\mathrm{km\,s^{-2}}`],
  [tex`$\begin{array}{@{}*2c|p{1cm}}a\end{array}$`, tex`\begin{array}{cc|l}a\end{array}`],
  [tex`$\begin{bmatrix}[c|c]1&2\end{bmatrix}$`, tex`\left[\begin{array}{c|c}1&2\end{array}\right]`],
  [tex`$\root 3\of x$`, tex`\sqrt[3] x`],
  ['\\[\na\n\n\\]', 'a'],
])('%s', async (source, formula) => {
  expect(await render(source)).toMatchObject({ formulas: [formula], text: formula, red: [] });
});

test('KaTeX accepts what the packages turn into', async () => {
  const page = await render(tex`\usepackage{physics}
    $\dv{f}{x} \pdv[2]{f}{x} \dd x \qty(a) \abs{x} \braket{a}{b} \mqty[a&b] \textcolor{Navy}{a}$
    \begin{eqnarray}a&=&b\\[2\jot]c&=&d\end{eqnarray} \begin{multline}a\\b\end{multline}
    \begin{alignat}{2}\Aboxed{a&=b}\end{alignat} \[\begin{split}a&=b\hspace{\fill}\end{split}\]`);
  expect(page.formulas).toHaveLength(5);
  expect(page.red).toEqual([]);
  expect(page.text).not.toContain('tex-unknown');
});

test('numbers rows, and resolves references in both directions', async () => {
  const page = await render(tex`\eqref{c}
    \begin{equation}a=b\label{q}\end{equation} \eqref{q}
    \begin{align}a\nonumber\\\begin{matrix}x\\y\end{matrix}\label{c}\\d\tag{T}\label{t}\end{align}
    \begin{subequations}\begin{gather}e\\f\label{f}\end{gather}\end{subequations}
    \ref{t} \cref{f} $\eqref{q}$`);
  expect(page.text.match(/(?<=\\tag\{(\\text\{)?)\w+/g)).toEqual(['1', '2', 'T', '3a', '3b']);
  expect(page.texts('a')).toEqual(['(2)', '(1)', 'T', 'Equation (3b)']);
  expect(page.formulas.at(-1)).toBe(tex`\text{\href{#label-q}{(1)}}`);
  expect(page.red).toEqual([]);
});

test('keeps an unsupported command grey in a formula that is still typeset', async () => {
  const page = await render(tex`$x^\foo + \colim\limits_i \d y$`);
  expect(page.text.match(/tex-unknown/g)).toHaveLength(3);
  expect(page.red).toEqual([]);
});

test('a syntax error is red for its own span only', async () => {
  const page = await render(tex`$\frac{1}{$ and $y$`);
  expect(page).toMatchObject({ formulas: ['\\frac{1}{', 'y'], red: ['\\frac{1}{'] });
});

test('folds a diagram that stands in a formula', async () => {
  const page = await render(tex`\[\begin{tikzcd}A\ar[r]&B\end{tikzcd}\] $$\xymatrix@C=1em{A}$$`);
  expect(page.all('details.tex-unknown')).toHaveLength(2);
  expect(page.formulas).toEqual([]);
});
