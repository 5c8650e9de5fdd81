/** @jest-environment jsdom */
import { finalBlocks, openLatex, render, tex } from './render';

test('numbers headings apart from their text, and lists them in the contents', async () => {
  const page = await render(
    tex`\tableofcontents\section{A}\subsection{B}\section*{C}\section{D}\subsection{E}\appendix\section{F}`,
  );
  expect(page.texts('h2, h3')).toEqual([...'ABCDEF']);
  expect(page.numbers('.tex-number')).toEqual(['1', '1.1', '2', '2.1', 'A']);
  expect(page.texts('.tex-contents a')).toEqual(['1 A', '1.1 B', '2 D', '2.1 E', 'A F']);
});

test('gives the outline and the place that a reference leads to', () => {
  const source = 'x\n\n\\chapter{A}\n\ny \\section{B $z$}\\label{b:1}';
  const latex = openLatex(source);
  const position = source.indexOf('\\section');
  expect(latex.outline()).toEqual([
    { level: 1, title: 'A', position: 3 },
    { level: 2, title: 'B z', position },
  ]);
  expect([latex.anchor('label-b:1'), latex.anchor('nothing')]).toEqual([position, null]);
  latex.close();
});

test('sets the title block and the abstract', async () => {
  const page = await render(
    tex`\title{T}\author{A}\date{D}\maketitle\begin{abstract}x\end{abstract}`,
  );
  expect(page.texts('.tex-front > *, .tex-abstract > *')).toEqual(['T', 'A', 'D', 'Abstract', 'x']);
});

describe('the page header', () => {
  const preamble = tex`\lhead{Ada}\chead{\leftmark}\fancyhead[R]{Sheet 2}\cfoot{\thepage}`;

  test('shows once in a document without a title', async () => {
    const page = await render(tex`${preamble}\begin{document}Body`);
    expect(page.texts('.tex-left, .tex-center, .tex-right, p')).toEqual(['Ada', 'Sheet 2', 'Body']);
  });

  test('is left out when there is a title', async () => {
    expect((await render(tex`${preamble}\title{T}\begin{document}Body`)).text).toBe('Body');
  });
});

test('sets an altacv résumé', async () => {
  const page = await render(tex`\documentclass{altacv}\begin{document}\name{Ada}
    \personalinfo{\email{a@example.com}}\makecvheader\cvevent{Analyst}{Mill}{1843}{London}`);
  expect(page.texts('h1, .tex-byline, .tex-spread')).toEqual([
    'Ada',
    'a@example.com',
    'Analyst 1843',
    'Mill London',
  ]);
});

test('labels nested, customised and resumed lists', async () => {
  const page = await render(tex`
    \begin{enumerate}\item a\begin{enumerate}\item b\label{b}\begin{itemize}\item c\end{itemize}\end{enumerate}\end{enumerate}
    \begin{enumerate}[resume,label=(\roman*)]\item d\end{enumerate}
    \begin{enumerate}[A)]\item e\end{enumerate}
    \begin{questions}\question f\begin{parts}\part g\end{parts}\end{questions}
    \begin{description}\item[Term] \ref{b}\end{description}`);
  expect(page.numbers('li')).toEqual(['1.', '(a)', '•', '(ii)', 'A)', '1.', '(a)']);
  expect(page.texts('dt, dd')).toEqual(['Term', '1a']);
});

test('numbers declared and undeclared theorems, and ends a proof', async () => {
  const page =
    await render(tex`\newtheorem{satz}{Satz}[section]\newtheorem{kor}[satz]{Korollar}\section{A}
    \begin{satz}[Euler]a\end{satz}\begin{kor}b\end{kor}\begin{remark*}c\end{remark*}\begin{proof}d\end{proof}`);
  expect(page.texts('.tex-theorem, .tex-proof')).toEqual([
    'Satz 1.1 (Euler). a',
    'Korollar 1.2. b',
    'Remark. c',
    'Proof. d□',
  ]);
});

test('builds a table with spans and rules', async () => {
  const page = await render(
    tex`\begin{tabular}{|l|r}\toprule \multicolumn{2}{c}{a}\\\cline{2-2} b\&c & $\begin{matrix}1&2\end{matrix}$\\\bottomrule\end{tabular}`,
  );
  expect(page.all('tr, tfoot').map(({ className }) => className)).toEqual([
    'tex-heavy-rule',
    '',
    'tex-heavy-rule',
  ]);
  expect(page.all('td').map((cell) => [cell.colSpan, cell.className])).toEqual([
    [2, 'tex-center'],
    [1, 'tex-left tex-rule-before tex-rule-after'],
    [1, 'tex-right tex-rule'],
  ]);
});

test('sets figures, code, notes, slides and algorithms', async () => {
  const page = await render(tex`\begin{frame}{Slide}\only<2>{a}\footnote{note}\end{frame}
    \begin{figure}\includegraphics[width=2cm]{img/plot}\caption{Plot}\label{f}\end{figure}\autoref{f}
    \begin{lstlisting}[language=Python]
x = {1 % 2
\end{lstlisting}
    \begin{algorithmic}\If{a}\State b\EndIf\end{algorithmic}`);
  expect(page.texts('.tex-slide > *, .tex-footnotes')).toEqual(['Slide', 'a1', '1 note']);
  expect(page.all('img')[0].getAttribute('src')).toBe('img/plot');
  expect(page.texts('figcaption, a, .language-python')).toEqual([
    'Figure 1: Plot',
    'Figure 1',
    'x = {1 % 2',
  ]);
  expect(page.texts('.tex-steps p')).toEqual(['if a then', 'b', 'end if']);
});

test.each([
  [
    'Pandoc',
    tex`\DefineVerbatimEnvironment{Code}{Verbatim}{commandchars=\\\{\}}\begin{Code}[]
\NormalTok{row\_count }\OperatorTok{\textless{}} \DecValTok{\{1\}}
\end{Code}`,
  ],
  [
    'Jupyter',
    tex`\begin{Verbatim}[commandchars=\\\{\}]
\PY{n}{row\PYZus{}count} \PY{o}{\PYZlt{}} \PY{p}{\PYZob{}}1\PY{p}{\PYZcb{}}
\end{Verbatim}`,
  ],
])('shows the code of a %s export without its highlighting commands', async (_, source) => {
  expect((await render(source)).texts('pre')).toEqual(['row_count < {1}']);
});

test.each([
  ['width=2cm', 'width:5.7em'],
  [tex`angle=0, width=.5\textwidth`, 'width:18em'],
  ['height=1in', 'max-height:7.2em'],
  ['scale=2', null],
])('sizes a picture with [%s]', async (options, expectedStyle) => {
  const page = await render(tex`\includegraphics[${options}]{logo}`);
  expect(page.all('img')[0].getAttribute('style')).toBe(expectedStyle);
});

test('cites by number, by author and year, or by key when the entry is absent', async () => {
  const page = await render(tex`\cite[p.~2]{a,gone} \citet{k} \citep{k}
    \begin{thebibliography}{9}\bibitem{a} A\bibitem[Knuth(1984)]{k} K\end{thebibliography}`);
  expect(page.texts('p')[0]).toBe('[1, gone, p. 2] Knuth (1984) (Knuth, 1984)');
});

test('lists the cited entries of a .bib file', async () => {
  const bib =
    '@book{x, title={Unused}}\n@article{g,\n author = {G{\\"o}del, K. and A. B},\n title = "On {P}", journal={J}, year=1931}';
  const page = await render(tex`\cite{g}\bibliography{refs}`, { 'refs.bib': bib });
  expect(page.texts('p')).toEqual(['[1]', 'K. Gödel, A. B. On P. J, 1931.']);
});

test('reads files and packages from the library, and says when one is absent', async () => {
  const files = { 'mine.sty': tex`\def\who{me} hidden`, 'part.tex': tex`by \who` };
  const page = await render(tex`\usepackage{amsmath,mine}\input{part}\include{gone}`, files);
  expect(page.texts('p')).toEqual(['by me', 'gone.tex is not in your library']);
});

test('stops a cycle of files', async () => {
  const page = await render(tex`\input{a} end`, {
    'a.tex': tex`A \input{b}`,
    'b.tex': tex`B \input{a}`,
  });
  expect(page.text).toBe('A B a.tex includes itself end');
});

test.each([
  ['one list', `\\begin{enumerate}\n${'\\item Rain fell.\n'.repeat(3000)}\\end{enumerate}`],
  ['multicols', `\\begin{multicols}{2}\n${'Rain fell.\n\n'.repeat(4000)}\\end{multicols}`],
  ['one paragraph', 'Rain fell.\n'.repeat(6000)],
  ['one file', '\\input{chapter}'],
])('a long body in %s is not one block', async (_, source) => {
  const blocks = await finalBlocks(source, { 'chapter.tex': 'Rain fell.\n\n'.repeat(4000) });
  const sizes = blocks.map(({ html }) => html.length);
  expect(Math.max(...sizes)).toBeLessThan(sizes.reduce((a, b) => a + b) / 5);
});
