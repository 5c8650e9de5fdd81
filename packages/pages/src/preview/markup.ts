// The HTML that formats write for what the engine finishes after sanitising.

const ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => ESCAPES[character] ?? character);
}

export function drawingUrl(svg: string): string {
  return `data:image/svg+xml,${encodeURIComponent(svg.replace(/\p{Cs}/gu, ''))}`;
}

export function formulaHtml(tex: string, display: boolean): string {
  return `<span data-math="${display ? 'display' : 'inline'}">${escapeHtml(tex)}</span>`;
}

/** Gains colouring, a language strip and Copy. The language `mermaid` is drawn as a diagram. */
export function codeHtml(code: string, language = ''): string {
  const attribute = language && ` class="language-${escapeHtml(language)}"`;
  return `<pre><code${attribute}>${escapeHtml(code)}</code></pre>`;
}

/** Shows the library item that `reference` names, or else a chip with the description. */
export function pictureHtml(reference: string, description: string, style = ''): string {
  const styleAttribute = style && ` style="${escapeHtml(style)}"`;
  return `<img src="${escapeHtml(reference)}" alt="${escapeHtml(description)}"${styleAttribute}>`;
}

/** Starts a page of the exported PDF. It has the `dir` that rendering adds, so export can match it. */
export const PAGE_BREAK_HTML = '<hr class="tex-page-break" dir="auto">';
