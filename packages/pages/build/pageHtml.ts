import { createHash } from 'node:crypto';

import type { Bundle } from './bundle';

const hashOf = (script: string): string =>
  `'sha256-${createHash('sha256').update(script).digest('base64')}'`;

/** One self-contained page, which can run its own script and the parts, and can fetch nothing. */
export function pageHtml({ script, style }: Bundle, partScripts: readonly string[]): string {
  // Inside a script element, `<!--` can keep the parser from seeing the closing tag.
  const inlineScript = script.replaceAll('<!--', '\\x3C!--');
  const policy = [
    "default-src 'none'",
    `script-src ${[inlineScript, ...partScripts].map(hashOf).join(' ')}`,
    "style-src 'unsafe-inline'",
    'img-src data: blob:',
    'font-src data:',
    'worker-src blob:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  return (
    '<!doctype html><html lang="en"><head><meta charset="utf-8">' +
    `<meta http-equiv="Content-Security-Policy" content="${policy}">` +
    '<meta http-equiv="x-dns-prefetch-control" content="off">' +
    '<meta name="viewport" content="width=device-width, initial-scale=1">' +
    `<title>Foxleaf</title><style id="page-styles">${style}</style></head>` +
    `<body><script>${inlineScript}</script></body></html>`
  );
}
