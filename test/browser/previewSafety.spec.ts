import { expect, test } from '../support/browser';
import { openDocumentPage } from '../support/documentPage';

// The fixture fails a test on any console error, which is how the content policy reports a load.
const unrulyHtml = (url) => [
  `<script>window.ran = true</script><script src="${url}"></script>`,
  `<img src="${url}" srcset="${url} 2x" onerror="window.ran = true"><image src="${url}">`,
  `<picture><source srcset="${url}"><img src=" ${url}"></picture>`,
  `<img src="data:image/png;base64,%%"><img src="data:image/png;base64,AAAAA">`,
  `<video src="${url}" poster="${url}"><track src="${url}"></video><audio src="${url}"></audio>`,
  `<iframe src="${url}"></iframe><object data="${url}"></object><embed src="${url}">`,
  `<table background="${url}"><tr><td background="${url}"><img src="${url}"></td></tr></table>`,
  `<input type="image" src="${url}"><input autofocus onfocus="window.ran = true">`,
  `<link rel="stylesheet" href="${url}"><base href="${url}">`,
  `<meta http-equiv="refresh" content="0;url=${url}">`,
  `<style>@import "${url}"; .cm-editor { display: none }</style>`,
  `<p style="background:u\\72l(${url});cursor:url(${url}),auto;border-image:url(${url})">a</p>`,
  `<ul style="list-style:url(${url});--page:url(${url})"><li><pre><code>b</code></pre></li></ul>`,
  `<svg><image href="${url}"/><use href="${url}#a"/><rect fill="url(${url})"/></svg>`,
  `<pre><img src="${url}"></pre><span data-math="inline"><img src="${url}"></span>`,
  `$\\includegraphics{${url}}$ $\\htmlStyle{position:fixed}{c}$`,
  `\`\`\`mermaid\nflowchart LR\nA@{ img: "${url}" } --> Jump\nclick Jump "${url}"\n\`\`\``,
  `<form action="${url}"><button>Send</button></form>`,
  `<a href="javascript:window.ran = true">Run</a> <a href="${url}" ping="${url}" target="_top">Go</a>`,
  '<div id="foxleafPart" class="panes cm-editor preview-scroller"><img name="getSelection"></div>',
  '<div style="position:fixed;inset:0;z-index:9;margin-top:-3000px;height:3000px"></div>',
  '<dialog open popover>d</dialog>',
];

test('a note runs nothing, loads nothing and leaves the editor alone', async ({
  page,
  baseURL,
}) => {
  const url = `${baseURL}/unwanted`;
  const requests = [];
  page.on('request', (request) => request.url().startsWith('http') && requests.push(request.url()));
  const { heard } = await openDocumentPage(page, `${unrulyHtml(url).join('\n\n')}\n\nThe end`);
  const preview = page.getByRole('article', { name: 'Preview' });
  await expect(preview).toContainText('The end');

  for (const label of ['Jump', 'Send', 'Run', 'Go']) {
    await preview.getByText(label).dispatchEvent('click');
  }
  await expect.poll(() => heard.follow).toEqual([url, url]);

  await expect(page.locator('.cm-editor')).toBeVisible();
  await expect(preview.locator('.panes, #foxleafPart, [name=getSelection], style')).toHaveCount(0);
  const overEditor = () => document.elementFromPoint(200, 200).closest('.cm-editor') !== null;
  expect(await page.evaluate(overEditor)).toBe(true);
  expect(await page.evaluate('window.ran')).toBeUndefined();
  expect({ requests, address: page.url() }).toEqual({ requests: [], address: 'about:blank' });
});
