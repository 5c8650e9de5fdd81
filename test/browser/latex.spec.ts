import { expect, test } from '../support/browser';
import { openDocumentPage } from '../support/documentPage';

const tex = String.raw;

test('a paper is typeset with its linked macros, and its references can be tapped', async ({
  page,
}) => {
  const source = tex`\input{macros}
\begin{document}
\section{A}\label{top}
See \eqref{q}: $x \in \R$, $\odd + y$ and $\frac{1}$.
\begin{itemize}\item one\end{itemize}

${'Rain fell.\n\n'.repeat(500)}\begin{equation}a \overset{\ref{top}}{=} b\label{q}\end{equation}
\end{document}`;
  const linked = { 'macros.tex': tex`\newcommand{\R}{\mathbb{R}}` };
  await openDocumentPage(page, source, { language: 'latex', mode: 'preview', linked });
  const preview = page.getByRole('article', { name: 'Preview' });
  const heading = preview.getByRole('heading', { name: 'A', exact: true });

  await expect(heading).toHaveText('A');
  await expect(preview.locator('.mathbb')).toHaveText('R');
  await expect(preview.locator('.katex .tex-unknown')).toHaveText(tex`\odd`);
  await expect(preview.locator('.math-error')).toHaveText(tex`\frac{1}`);
  const bullet = (item) => getComputedStyle(item, '::before').content;
  expect(await preview.getByRole('listitem').evaluate(bullet)).toBe('"•"');

  await preview.getByRole('link', { name: '(1)' }).click();
  await expect(preview.locator('.katex-tag')).toHaveText('(1)');
  await expect(preview.locator('.katex-tag')).toBeInViewport();
  await preview.locator('.katex-html a').click();
  await expect(heading).toBeInViewport();
});

test('typing a new section renumbers the rest, and spoils nothing while half-typed', async ({
  page,
}) => {
  const source = '\n\nSee \\ref{b}.\n\n\\section{B}\\label{b}';
  await openDocumentPage(page, source, { language: 'latex' });
  const preview = page.getByRole('article', { name: 'Preview' });
  await expect(preview.getByRole('paragraph')).toHaveText('See 1.');

  await page.keyboard.insertText('\\section{Ne');
  await expect(preview.getByRole('heading')).toHaveText(['Ne', 'B']);
  await expect(preview.getByRole('paragraph')).toHaveText('See 2.');
});
