/** @jest-environment jsdom */
import { render, tex } from './render';

test.each([
  [tex`caf\'e na\"{\i}ve \v Z \c{c} Stra\ss e`, 'café naïve Ž ç Straße'],
  ["``a'' -- b --- `c'", '“a” – b — ‘c’'],
  [tex`5\% \& \$ \# \_ \{ \}`, '5% & $ # _ { }'],
  ['a% hidden\n  b % gone\nc', 'ab c'],
  [tex`\LaTeX is \LaTeX{} too`, 'LaTeXis LaTeX too'],
  [tex`\verb|\a{%}| \url{http://a.b/c%20d_e}`, tex`\a{%} http://a.b/c%20d_e`],
  [tex`\usepackage[ngerman]{babel}"Uber \enquote{so}`, 'Über „so“'],
  [tex`\texttt{ls --all 'a' "b" <<c}`, `ls --all 'a' "b" <<c`],
  [tex`\usepackage[russian]{babel}\proofname{} "--- да`, 'Доказательство — да'],
  [tex`\usepackage[main=polish,english]{babel}\figurename`, 'Rysunek'],
  [tex`\usepackage[spanish,es-tabla]{babel}\tablename`, 'Tabla'],
  [tex`\documentclass{ctexart}\abstractname`, '摘要'],
  [tex`\addto\captionsenglish{\def\refname{Read}}\begin{document}\refname`, 'Read'],
  [tex`\AtBeginDocument{\def\late{x}}\begin{document}\late`, 'x'],
  [tex`\begin{solution}[2in]a\end{solution}`, 'Solution. a'],
  [tex`\begin{restatable}[Euler]{theorem}{again}a\end{restatable}`, 'Theorem 1 (Euler). a'],
  [tex`\spnewtheorem{law}{Law}{\bf}{\it}\begin{law}a\end{law}`, 'Law 1. a'],
  [tex`\documentclass{beamer}\pause[2]\note[item]{Say this}`, 'Say this'],
  [tex`a\vspace{1em}\setlength{\parskip}{2pt}\parindent=0pt b`, 'a b'],
  [tex`\newacronym{u}{UK}{United Kingdom}\gls{u}, \gls{u}`, 'United Kingdom (UK), UK'],
  ['<b>a</b> & <img src=x>', '<b>a</b> & <img src=x>'],
  [tex`\newcommand{\hi}[2][Hi]{#1, #2!}\hi{A} \hi[Yo]{B}`, 'Hi, A! Yo, B!'],
  [tex`\newcommand\is[1]{#1 is}\is{\LaTeX}`, 'LaTeX is'],
  [tex`\def\pair(#1,#2){#2#1}\pair(a,b)`, 'ba'],
  [tex`\def\a{1}{\def\a{2}\a\gdef\g{3}}\a\g`, '213'],
  [tex`\def\a{1}\let\b\a\edef\e{\a}\def\a{2}\a\b\e`, '211'],
  [tex`\expandafter\def\csname a-1\endcsname{x}\csname a-1\endcsname`, 'x'],
  [tex`\NewDocumentCommand\n{s O{d} m}{\IfBooleanTF{#1}{*}{-}#2#3}\n{a}\n*[e]{b}`, '-da*eb'],
  [tex`\newenvironment{my}[1]{(#1:}{)}\begin{my}{a}b\end{my}`, '(a:b)'],
  [tex`\newenvironment<>{my}{(#1}{)}\begin{my}b\end{my}`, '(b)'],
  [tex`\NewDocumentEnvironment{my}{m +b}{#2#2}{#1}\begin{my}{a}b\end{my}`, 'bba'],
  [tex`\def\FrameCommand{\fbox{Title }}{\MakeFramed{}body\endMakeFramed}`, 'Titlebody'],
  [tex`\newif\ifkey\keytrue\ifkey a\iffalse b\else c\fi\else d\fi`, 'ac'],
  [tex`\ifthenelse{\equal{a}{a}\and\not 2<1}{y}{n}\ifcase2 a\or b\or c\else d\fi`, 'yc'],
  [tex`\def\o#1{\ifx\relax#1\relax none\else #1\fi}\o{} \o{x}`, 'none x'],
  [tex`\newcounter{n}\setcounter{n}{3}\stepcounter{n}\then\Roman{n}\alph{n}`, '4IVd'],
  ['\\documentclass{article}\\unheard{of} x\n\\begin{document}a\\end{document} b', 'a'],
])('%s', async (source, shown) => {
  expect((await render(source)).text).toBe(shown);
});

test('sets bold and italic, and emphasis inside italic upright', async () => {
  const page = await render(tex`\textbf{a} {\it b \emph{c}} \textit d`);
  expect(page.texts('strong')).toEqual(['a']);
  expect(page.texts('em')).toEqual(['b', 'd']);
});

test("turns an author's colours into tones of the theme", async () => {
  const page = await render(
    tex`\definecolor{sea}{HTML}{002255}\textcolor{sea!50}{a}{\color{black}b}`,
  );
  expect(page.all('span').map(({ className }) => className)).toEqual(['tex-blue']);
});

test('shows what is unsupported in grey, and still sets the prose in it', async () => {
  const page = await render(
    tex`\foo{bar} \baz{two \textbf{words}} \begin{odd}x\end{odd} \constructor`,
  );
  expect(page.texts('.tex-unknown')).toEqual([
    tex`\foo{bar}`,
    '\\baz{',
    '}',
    tex`\begin{odd}`,
    tex`\end{odd}`,
    tex`\constructor`,
  ]);
  expect(page.texts('strong')).toEqual(['words']);
});

test.each([
  '{\\bf a',
  '\\textbf{a',
  '\\section{a',
  '\\footnote{a',
  '$a',
  '$$a',
  '\\[a',
  '\\begin{',
  '\\verb|a',
  '\\iffalse a',
  '\\begin{itemize}\\item a',
  '\\begin{theorem}a',
  '\\begin{align}a',
  '\\begin{verbatim}a',
  '\\begin{tabular}{l}a\\\\',
  '\\newcommand{\\a}{',
])('half-typed %s leaves the next paragraph alone', async (typed) => {
  const page = await render(`${typed}\n\nNext $x$`);
  expect(page.all('.tex').at(-1).innerHTML).toBe('<p>Next <span data-math="inline">x</span></p>');
});

test.each([
  tex`\def\a{\a}\a{}`,
  tex`\def\a{x\a x}\a{}`,
  tex`\def\a#1{\a{#1#1}}\a{x}`,
  tex`\def\a{\fbox{\a}}\a{}`,
  tex`\def\a{\a\a}$\a$`,
  tex`\def\a{\a}\begin{equation}\a + b\end{equation}`,
  tex`\newenvironment{e}{\begin{e}}{}\begin{e}\end{e}`,
])('%s stops with an error in place', async (source) => {
  const page = await render(`Before ${source} after $x$`);
  const [error] = page.texts('.tex-error');
  expect(page.text).toBe(`Before ${error} after x`);
});
