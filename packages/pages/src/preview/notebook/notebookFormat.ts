import './notebook.css';

import { decodePercentEscapes } from '@foxleaf/core/text/url';

import { asPrinted, type Bundle, type Cell, type Output, parseNotebook } from './cells';
import type { Format } from '../format';
import { renderMarkdown } from '../markdown/renderMarkdown';
import { codeHtml, drawingUrl, escapeHtml, pictureHtml } from '../markup';
import { cutIntoPassages } from '../passages/cut';
import { noticeDocument, noticeHtml } from '../passages/fixedDocument';
import type { Passage } from '../passages/passage';
import { passageDocument } from '../passages/passageDocument';
import { makeReadable } from '../passages/readable';
import { parseInert } from '../render/inert';

const BITMAPS = ['image/png', 'image/jpeg', 'image/gif', 'image/webp'];

/** The parser drops a line break that comes first, so one is put there for it. */
const printedHtml = (text: string, kind: string): string =>
  text.trim() && `<pre class="doc-${kind}">\n${escapeHtml(asPrinted(text))}</pre>`;

function pictureUrl(forms: Bundle = {}): string | undefined {
  const drawing = forms['image/svg+xml']?.trim();
  if (drawing?.startsWith('<')) return drawingUrl(drawing);
  const type = drawing ? 'image/svg+xml' : BITMAPS.find((bitmap) => forms[bitmap]);
  return type && `data:${type};base64,${forms[type]?.replace(/\s/g, '')}`;
}

/** The richest form that shows something without running a script. */
function resultHtml(forms: Bundle): string {
  const { 'text/html': html = '', 'text/plain': plain } = forms;
  const written = forms['text/markdown'] ?? forms['text/latex'];
  const page = makeReadable(parseInert(html));
  if (page.textContent.trim() || page.querySelector('img, svg')) return page.innerHTML;
  if (written) return renderMarkdown(written).html;
  const picture = pictureUrl(forms);
  if (picture) return `<p>${pictureHtml(picture, plain ?? 'Output')}</p>`;
  if (plain === undefined) return noticeHtml('This output needs Jupyter to run.');
  return /^<IPython\.[\w.]+( object| at \w+)>$/.test(plain) ? '' : printedHtml(plain, 'stdout');
}

function outputHtml(output: Output): string {
  return output.kind === 'result'
    ? resultHtml(output.forms)
    : printedHtml(output.text, output.kind);
}

function codeCellHtml({ kind, source, outputs }: Cell, language: string): string {
  const input = source.trim() && codeHtml(source, kind === 'code' ? language : '');
  const shown = outputs.map(outputHtml).join('');
  return input + (shown && `<div class="doc-outputs">${shown}</div>`);
}

function withAttachments(html: string, { attachments }: Cell): HTMLElement {
  const root = parseInert(html);
  for (const image of root.querySelectorAll('img[src^="attachment:"]')) {
    const name = (image.getAttribute('src') ?? '').replace('attachment:', '');
    const url = pictureUrl(attachments.get(name) ?? attachments.get(decodePercentEscapes(name)));
    if (url) image.setAttribute('src', url);
  }
  return root;
}

/** Jupyter links to a heading by its very words, with hyphens for the spaces. */
const anchorsOf = ({ anchors, heading }: Passage): readonly string[] =>
  heading ? [...anchors, heading.title.replaceAll(' ', '-')] : anchors;

export const notebookFormat: Format = (source) => {
  const json = source.toString();
  const notebook = parseNotebook(json);
  if (!notebook) {
    return noticeDocument(
      'This notebook is damaged, so its cells can’t be read. Source shows its text.',
    );
  }
  let mathPrelude = '';
  const passages = notebook.cells.flatMap((cell) => {
    let html: string;
    if (cell.kind === 'markdown')
      ({ html, mathPrelude } = renderMarkdown(cell.source, mathPrelude));
    else html = codeCellHtml(cell, notebook.language);
    return cutIntoPassages(withAttachments(html, cell)).map((passage) => ({
      ...passage,
      anchors: anchorsOf(passage),
      mathPrelude,
    }));
  });
  if (passages.length === 0) return noticeDocument('This notebook is empty.');
  return passageDocument(passages, json);
};
