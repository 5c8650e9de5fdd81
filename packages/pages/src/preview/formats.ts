import type { PreviewFormat } from '@foxleaf/core/items/fileTypes';

import type { Format } from './format';
import { latexFormat } from './latex/latexFormat';
import { markdownFormat } from './markdown/markdownFormat';

export const FORMATS: Readonly<Record<PreviewFormat, Format>> = {
  markdown: markdownFormat,
  latex: latexFormat,
};
