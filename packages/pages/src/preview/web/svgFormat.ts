import type { Format } from '../format';
import { drawingUrl, escapeHtml, pictureHtml } from '../markup';
import { cutIntoPassages } from '../passages/cut';
import { noticeDocument } from '../passages/fixedDocument';
import { passageDocument } from '../passages/passageDocument';
import { parseInert, withoutHandlers } from '../render/inert';

/** A drawing copied out of a web page has none, and is no picture without it. */
const LACKS_NAMESPACE = /<svg(?=[\s>])(?![^>]*\sxmlns\s*=)/;

const PAINT = /\b(?:fill|stroke|color)\s*[=:]\s*["']?(?!none|currentcolor)([#\w]+)/gi;
const WHITE = /^(white|#fff|#(f[\da-f]){3})$/i;

/** Such an SVG would be invisible on the default white background. */
function isAllWhite(svg: string): boolean {
  const paints = Array.from(svg.matchAll(PAINT), ([, paint = '']) => paint);
  return paints.length > 0 && paints.every((paint) => WHITE.test(paint));
}

/** The labels again as text, for Find and for screen readers. */
function labelsHtml(drawing: Element): string {
  const labels = [...drawing.querySelectorAll('text')]
    .map(({ textContent }) => textContent.trim())
    .filter(Boolean)
    .map((label) => `<p>${escapeHtml(label)}</p>`);
  if (labels.length === 0) return '';
  return `<details><summary>Text in this drawing</summary>${labels.join('')}</details>`;
}

/** Shown as a picture, in which a browser runs and loads nothing. */
export const svgFormat: Format = (source) => {
  const svg = source.toString();
  const complete = svg.trim().replace(LACKS_NAMESPACE, '<svg xmlns="http://www.w3.org/2000/svg"');
  const parsed = new DOMParser().parseFromString(withoutHandlers(complete), 'image/svg+xml');
  const drawing = parsed.querySelector('svg:root');
  if (!drawing || parsed.querySelector('parsererror')) {
    return noticeDocument('This drawing is damaged: it is not valid SVG. Source shows its text.');
  }
  const title = drawing.querySelector(':scope > title')?.textContent ?? 'Drawing';
  const classAttribute = isAllWhite(svg) ? ' class="doc-all-white"' : '';
  const html = `<figure${classAttribute}>${pictureHtml('drawing', title)}</figure>${labelsHtml(drawing)}`;
  return {
    ...passageDocument(cutIntoPassages(parseInert(html)), svg),
    picture: () => Promise.resolve(drawingUrl(new XMLSerializer().serializeToString(drawing))),
  };
};
