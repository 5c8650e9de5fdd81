import type { PreviewFormat } from '@foxleaf/core/items/fileTypes';
import { LIMITS } from '@foxleaf/core/limits';

import type { Format } from './format';
import { latexFormat } from './latex/latexFormat';
import { markdownFormat } from './markdown/markdownFormat';
import { notebookFormat } from './notebook/notebookFormat';
import { tableFormat } from './table/tableFormat';
import { htmlFormat } from './web/htmlFormat';
import { svgFormat } from './web/svgFormat';

interface Adapter {
  readonly format: Format;
  /** Without it, only the limit for a text file applies. */
  readonly maxBytes?: number;
}

export const FORMATS: Readonly<Record<PreviewFormat, Adapter>> = {
  markdown: { format: markdownFormat, maxBytes: LIMITS.previewBytes },
  latex: { format: latexFormat, maxBytes: LIMITS.previewBytes },
  table: { format: tableFormat },
  notebook: { format: notebookFormat },
  html: { format: htmlFormat, maxBytes: LIMITS.previewBytes },
  svg: { format: svgFormat, maxBytes: LIMITS.previewBytes },
};
