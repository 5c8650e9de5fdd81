// pdf.js fetches its worker, character maps, fonts and image decoders, so they are served as files.
import { cpSync } from 'node:fs';

const from = import.meta.resolve('pdfjs-dist/package.json');
const to = new URL('../public/pdfjs/dist/', import.meta.url);

const scripts = ['legacy/build/pdf.min.mjs', 'legacy/build/pdf.worker.min.mjs'];

for (const part of [...scripts, 'cmaps', 'iccs', 'standard_fonts', 'wasm']) {
  cpSync(new URL(part, from), new URL(part, to), { recursive: true });
}
