import { pagesOf, type Reader } from './reader';
import { loadPart } from '../bridge/connect';
import type * as Encoding from '../parts/encoding';
import { readText } from '../preview/find/marks';
import { asPrinted, type Output, parseNotebook } from '../preview/notebook/cells';
import { parseInert } from '../preview/render/inert';

/** Colab writes a pasted picture into the cell's own text. */
const PASTED_PICTURE = /data:image\/[\w+.-]+;base64,[\w+/=]+/g;

function outputText(output: Output): string {
  if (output.kind !== 'result') return asPrinted(output.text);
  const { 'text/html': html = '', 'text/markdown': markdown, 'text/plain': plain } = output.forms;
  const isPicture = Object.keys(output.forms).some((type) => type.startsWith('image/'));
  const fallback = markdown ?? (isPicture ? '' : asPrinted(plain ?? ''));
  return readText(parseInert(html)).text.trim() || fallback;
}

/** The cells and what they printed, without the JSON around them or the pictures among them. */
export const readNotebook: Reader = async (file) => {
  const { decodeFile } = await loadPart<typeof Encoding>('encoding');
  const notebook = parseNotebook(decodeFile(await file.read(0, file.size)));
  if (!notebook) return 'unreadable';
  return pagesOf(notebook.cells, ({ source, outputs }) =>
    [source.replace(PASTED_PICTURE, ''), ...outputs.map(outputText)].join('\n'),
  );
};
