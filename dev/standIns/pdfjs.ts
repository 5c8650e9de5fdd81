import type * as Pdfjs from 'pdfjs-dist';

import { storage } from './storage';

/** Filled by `scripts/copyPdfjs.mjs`. */
const FILES = `${location.origin}/pdfjs/dist/`;

let worker: Pdfjs.PDFWorker | undefined;

export async function loadPdf(path: string): Promise<Pdfjs.PDFDocumentLoadingTask> {
  const script = `${FILES}legacy/build/pdf.min.mjs`;
  const pdfjs = (await import(/* @metro-ignore */ script)) as typeof Pdfjs;
  pdfjs.GlobalWorkerOptions.workerSrc = `${FILES}legacy/build/pdf.worker.min.mjs`;
  return pdfjs.getDocument({
    data: await storage.read(path),
    worker: (worker ??= pdfjs.PDFWorker.create({ verbosity: pdfjs.VerbosityLevel.ERRORS })),
    cMapUrl: `${FILES}cmaps/`,
    iccUrl: `${FILES}iccs/`,
    standardFontDataUrl: `${FILES}standard_fonts/`,
    wasmUrl: `${FILES}wasm/`,
  });
}

/** Draws a page as large as fits in a box of device pixels. */
export async function drawPage(
  pdf: Pdfjs.PDFDocumentProxy,
  index: number,
  box: { width: number; height: number },
): Promise<HTMLCanvasElement> {
  const page = await pdf.getPage(index + 1);
  const natural = page.getViewport({ scale: 1 });
  const scale = Math.min(box.width / natural.width, box.height / natural.height);
  const viewport = page.getViewport({ scale });
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: viewport.width, height: viewport.height });
  await page.render({ canvas, viewport }).promise;
  page.cleanup();
  return canvas;
}
