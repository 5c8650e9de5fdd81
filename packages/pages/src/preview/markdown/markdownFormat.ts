import './markdown.css';

import type { Format } from '../format';
import { MarkdownDocument } from './MarkdownDocument';

export const markdownFormat: Format = (source, host) => new MarkdownDocument(source, host);
