import './styles/paper.css';

import { createPacer } from '@foxleaf/core/async/pacing';

import type { BlockDocument } from './format';
import { escapeHtml, PAGE_BREAK_HTML } from './markup';
import { downscalePicture } from './paper/downscalePicture';
import { fitToPageWidth } from './paper/fitToPageWidth';
import type { PictureSource } from './render/pictures';
import { renderBlock, type RenderSetting } from './render/renderBlock';
import { ANCHOR_PREFIX } from './render/sanitise';

const POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:";

/** How many blocks share one layout when their widths are measured. */
const BATCH_SIZE = 20;

/** A printer does not wait for fonts, and would leave the text out while one is loading. */
function pageStyles(): string {
  const styles = document.getElementById('page-styles')?.textContent ?? '';
  return styles.replace(/@font-face\{[^}]*/g, '$&;font-display: swap');
}

function onPaper(block: HTMLElement): string {
  for (const details of block.querySelectorAll('details')) details.open = true;
  for (const button of block.querySelectorAll('.code-copy')) button.remove();
  for (const image of block.querySelectorAll('img')) downscalePicture(image);
  for (const link of block.querySelectorAll('a[href^="#"]')) {
    link.setAttribute('href', `#${ANCHOR_PREFIX}${link.getAttribute('href')?.slice(1)}`);
  }
  return block.outerHTML;
}

/** As in LaTeX, a page break with nothing after it starts no page. */
function removeBlankPages(html: string): string {
  const [firstPage = '', ...pages] = html.split(PAGE_BREAK_HTML);
  const hasContent = (page: string): boolean => /<img|>\s*[^\s<]/.test(page);
  return firstPage + pages.map((page) => (hasContent(page) ? PAGE_BREAK_HTML : '') + page).join('');
}

/** `content` must be a document of its own, which no edit can change while it is being read. */
export async function printableHtml(
  content: BlockDocument,
  { title, className, pictures }: { title: string; className: string; pictures: PictureSource },
): Promise<string> {
  const setting: RenderSetting = {
    pictures,
    tickable: false,
    themed: false,
    schedule: (draw) => draw(),
  };
  const pace = createPacer();
  const batch: HTMLElement[] = [];
  let body = '';
  await content.finish();
  for (let position = 0; position < content.length; await pace()) {
    const block = content.blockAt(position);
    const { element, finished } = renderBlock(block, setting);
    await finished;
    batch.push(element);
    position = block.to;
    if (batch.length === BATCH_SIZE || position >= content.length) {
      await fitToPageWidth(batch, className);
      body += batch.splice(0).map(onPaper).join('');
    }
  }
  return (
    '<!doctype html><html class="paper" data-theme="light"><head><meta charset="utf-8">' +
    `<meta http-equiv="Content-Security-Policy" content="${POLICY}">` +
    '<meta name="viewport" content="width=device-width, initial-scale=1">' +
    `<title>${escapeHtml(title)}</title><style>${pageStyles()}</style></head>` +
    `<body><article class="${className}">${removeBlankPages(body)}</article></body></html>`
  );
}
