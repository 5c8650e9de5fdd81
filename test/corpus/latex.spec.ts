import { expect, test } from '../support/browser';
import { corpusFacts, corpusText } from '../support/corpus';
import { openDocumentPage } from '../support/documentPage';

/** Runs in the browser, on the exported page, which holds the whole document as it is shown. */
function survey(html) {
  const article = new DOMParser().parseFromString(html, 'text/html').querySelector('article');
  const all = (selector) => [...article.querySelectorAll(selector)];
  const letters = (nodes) =>
    nodes
      .map((node) => node.textContent)
      .join('')
      .replace(/\s/g, '').length;
  all('details, .katex-mathml').forEach((hidden) => hidden.remove());
  const red = all('.math-error').length / Math.max(1, all('.katex, .math-error').length);
  const grey = letters(all('.tex-unknown')) / letters([article]);
  all('.katex').forEach((formula) => formula.remove());
  return {
    red,
    grey,
    text: article.textContent,
    errors: all('.tex-error').map((error) => error.textContent),
    sections: all('h2').map((heading) => heading.textContent),
  };
}

/** Lines of the body that are nothing but words, so that each must show as it stands. */
function proseLines(source) {
  const body = source.slice(
    source.indexOf('\\begin{document}'),
    source.lastIndexOf('\\end{document}'),
  );
  return body
    .split('\n')
    .map((line) => line.trim().replace(/\s+/g, ' '))
    .filter((line) => /^(\p{L}+[,.]? ){3,}\p{L}+[,.]?$/u.test(line));
}

for (const [file, { sections }] of Object.entries(corpusFacts().latex)) {
  test(`${file} is readable`, async ({ page }) => {
    const source = corpusText(file).replace(/\r\n/g, '\n');
    const { channel } = await openDocumentPage(page, source, {
      language: 'latex',
      mode: 'preview',
    });
    const shown = await page.evaluate(survey, await channel.ask('printableHtml', file));

    const titles = sections.map((title) => title.replace(/\$.*?\$/g, ''));
    expect(shown.sections.filter((title) => titles.includes(title))).toEqual(titles);
    expect(shown.errors).toEqual([]);
    expect(shown.red).toBeLessThan(0.01);
    expect(shown.grey).toBeLessThan(0.03);
    const text = shown.text.replace(/\s+/g, ' ');
    expect(proseLines(source).filter((line) => !text.includes(line))).toEqual([]);
  });
}
