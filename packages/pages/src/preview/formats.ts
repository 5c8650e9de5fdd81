import type { PreviewFormat } from '@foxleaf/core/items/fileTypes';

import type { Format } from './format';
import { latexFormat } from './latex/latexFormat';
import { markdownFormat } from './markdown/markdownFormat';
import { notebookFormat } from './notebook/notebookFormat';
import { tableFormat } from './table/tableFormat';
import { htmlFormat } from './web/htmlFormat';
import { svgFormat } from './web/svgFormat';

export const FORMATS: Readonly<Record<PreviewFormat, Format>> = {
  markdown: markdownFormat,
  latex: latexFormat,
  table: tableFormat,
  notebook: notebookFormat,
  html: htmlFormat,
  svg: svgFormat,
};
