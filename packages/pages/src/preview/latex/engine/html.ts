import { literal } from './syntax';
import { escapeHtml } from '../../markup';

const UNESCAPES: Record<string, string> = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&quot;': '"' };

export function unknownHtml(source: string): string {
  return `<span class="tex-unknown">${escapeHtml(literal(source))}</span>`;
}

export function errorHtml(message: string): string {
  return `<span class="tex-error">${escapeHtml(message)}</span>`;
}

/** Source that is not drawn, such as TikZ, folded away under its name. */
export function foldedHtml(title: string, source: string): string {
  const code = escapeHtml(literal(source).trim());
  return `<details class="tex-unknown tex-folded"><summary>${escapeHtml(title)}</summary><div>${code}</div></details>`;
}

export function linkHtml(address: string, html: string): string {
  return `<a href="${escapeHtml(address)}">${html.replace(/<\/?a\b[^>]*>/g, '')}</a>`;
}

export function holdsBlocks(html: string): boolean {
  return /<(?:p|div|[uod]l|pre|figure|details|blockquote|section|h\d)\b/.test(html);
}

/** The text of HTML that was written here. A formula gives its TeX. */
export function textOf(html: string): string {
  return html
    .replace(/<[^>]*>|&\w+;/g, (found) => UNESCAPES[found] ?? (found === '<br>' ? ' ' : ''))
    .trim();
}
