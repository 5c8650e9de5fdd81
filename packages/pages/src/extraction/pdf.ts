import { fromBase64 } from '@exodus/bytes/base64.js';
import type { PDFPageProxy } from 'pdfjs-dist';

import { pdfPageText, type TextRun } from './pdfText';
import type { Reader } from './reader';
import { loadPart, partSource } from '../bridge/connect';
import type * as PdfJs from '../parts/pdf';

type TextChunk = Awaited<ReturnType<PDFPageProxy['getTextContent']>>;

let cMaps: Promise<Partial<Record<string, string>>> | undefined;

/** Stands where pdf.js would fetch. Text needs the character maps, and no fonts or image decoders. */
class BundledData {
  async fetch({ kind, filename }: { kind: string; filename: string }): Promise<Uint8Array> {
    if (kind === 'cMapUrl') {
      cMaps ??= partSource('cMaps').then((json) => JSON.parse(json) as Record<string, string>);
      const map = (await cMaps)[filename];
      if (map) return fromBase64(map);
    }
    throw new Error(`${filename} is not bundled`);
  }
}

async function loadPdfJs(): Promise<typeof PdfJs> {
  const pdfJs = await loadPart<typeof PdfJs>('pdf');
  // The module worker that pdf.js would start by itself never comes up from a blob.
  pdfJs.GlobalWorkerOptions.workerPort ??= new Worker(
    URL.createObjectURL(new Blob([await partSource('pdfWorker')], { type: 'text/javascript' })),
  );
  return pdfJs;
}

/** `getTextContent` loops over a stream with `for await`, which WebKit cannot do. */
async function runsOf(page: PDFPageProxy): Promise<TextRun[]> {
  const chunks = (page.streamTextContent() as ReadableStream<TextChunk>).getReader();
  const runs: TextRun[] = [];
  for (let chunk; !(chunk = await chunks.read()).done;) {
    for (const item of chunk.value.items) if ('str' in item) runs.push(item);
  }
  page.cleanup();
  return runs;
}

export const readPdf: Reader = async (file) => {
  const { getDocument, PDFDataRangeTransport } = await loadPdfJs();

  class Ranges extends PDFDataRangeTransport {
    private aborted = false;

    override requestDataRange(begin: number, end: number): void {
      file
        .read(begin, end)
        .then((bytes) => this.aborted || this.onDataRange(begin, bytes))
        .catch(() => this.abort());
    }

    override abort(): void {
      this.aborted = true;
    }
  }

  if (file.size === 0) throw new Error('The file is empty');
  const task = getDocument({
    range: new Ranges(file.size, null),
    disableAutoFetch: true,
    disableStream: true,
    BinaryDataFactory: BundledData,
    useWorkerFetch: false,
    verbosity: 0,
  });
  try {
    const pdf = await task.promise;
    return {
      pageCount: pdf.numPages,
      page: async (index) => pdfPageText(await runsOf(await pdf.getPage(index + 1))),
      close: () => task.destroy(),
    };
  } catch (error) {
    await task.destroy();
    if (error instanceof Error && error.name === 'PasswordException') return 'locked';
    throw error;
  }
};
