import './styles/paper.css';

import { createPacer } from '@foxleaf/core/async/pacing';

import type { BlockDocument } from './format';
import { escapeHtml } from './markup';
import type { PictureSource } from './render/pictures';
import { renderBlock, type RenderSetting } from './render/renderBlock';
import { ANCHOR_PREFIX } from './render/sanitise';

const POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:";

/** A printer does not wait for fonts, and would leave the text out while one is loading. */
function pageStyles(): string {
  const styles = document.getElementById('page-styles')?.textContent ?? '';
  return styles.replace(/@font-face\{[^}]*/g, '$&;font-display: swap');
}

function onPaper(block: HTMLElement): string {
  for (const details of block.querySelectorAll('details')) details.open = true;
  for (const button of block.querySelectorAll('.code-copy')) button.remove();
  for (const link of block.querySelectorAll('a[href^="#"]')) {
    link.setAttribute('href', `#${ANCHOR_PREFIX}${link.getAttribute('href')?.slice(1)}`);
  }
  return block.outerHTML;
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
  let body = '';
  await content.finish();
  for (let position = 0; position < content.length; await pace()) {
    const block = content.blockAt(position);
    const { element, finished } = renderBlock(block, setting);
    await finished;
    body += onPaper(element);
    position = block.to;
  }
  return (
    '<!doctype html><html class="paper" data-theme="light"><head><meta charset="utf-8">' +
    `<meta http-equiv="Content-Security-Policy" content="${POLICY}">` +
    '<meta name="viewport" content="width=device-width, initial-scale=1">' +
    `<title>${escapeHtml(title)}</title><style>${pageStyles()}</style></head>` +
    `<body><article class="${className}">${body}</article></body></html>`
  );
}
