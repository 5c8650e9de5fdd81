import { decodeHTMLStrict } from 'entities/decode';
import { parse } from 'yaml';

import { codeHtml, escapeHtml } from '../../markup';
import type { TokenOf } from '../syntax/tokens';

const isNested = (value: unknown): value is object => typeof value === 'object' && value !== null;

function valueHtml(value: unknown): string {
  if (Array.isArray(value)) return value.map(valueHtml).join(value.some(isNested) ? '<br>' : ', ');
  if (!isNested(value)) return typeof value === 'string' ? escapeHtml(decodeHTMLStrict(value)) : '';
  return Object.entries(value)
    .map(([key, inner]) => `<b>${escapeHtml(key)}:</b> ${valueHtml(inner)}`)
    .join('<br>');
}

/** A row for each field. What is not valid YAML is shown as it was written. */
export function frontMatterHtml({ text, language }: TokenOf<'frontMatter'>): string {
  if (language !== 'yaml') return codeHtml(text, language);
  try {
    // The failsafe schema leaves `1.10`, `no` and dates as the author wrote them.
    const fields: unknown = parse(text, { schema: 'failsafe', logLevel: 'error' });
    if (!isNested(fields)) return codeHtml(text, language);
    const rows = Object.entries(fields).map(
      ([key, value]) =>
        `<tr><th scope="row">${escapeHtml(key)}</th><td dir="auto">${valueHtml(value)}</td></tr>`,
    );
    return `<table data-md="front-matter"><tbody>${rows.join('')}</tbody></table>\n`;
  } catch {
    return codeHtml(text, language);
  }
}
