import createPurifier from 'dompurify';

import { parseInert } from './inert';
import { drawingUrl } from '../markup';

const words = (list: string): string[] => list.trim().split(/\s+/);

const TAGS = words(`
  a abbr address b bdi bdo big blockquote br caption center cite code col colgroup dd del details
  dfn div dl dt em figcaption figure font h1 h2 h3 h4 h5 h6 hr i img input ins kbd li mark ol p pre
  q rp rt ruby s samp section small span strike strong sub summary sup table tbody td tfoot th
  thead time tr tt u ul var wbr
  math mfrac mi mmultiscripts mn mo mover mpadded mphantom mprescripts mroot mrow ms mspace msqrt
  mstyle msub msubsup msup mtable mtd mtext mtr munder munderover`);

/** Any other tag that is not allowed leaves its content behind. */
export const DROPPED_WHOLE = words(`
  iframe noembed noframes noscript script select style svg template textarea title`);

const ATTRIBUTES = words(`
  align alt aria-hidden aria-label checked class color colspan dir height href id lang name open
  reversed role rowspan scope span src start style title type valign value width
  accent display displaystyle linethickness mathvariant stretchy
  data-continued data-continues data-math data-md data-number data-task`);

/** Formats prefix their classes, so that a note cannot borrow the editor's or the engine's. */
const FORMAT_CLASS = /^(tex$|(md|tex|doc|language|math)-)/;

/** Longhands that take no address and cannot lift an element out of the text. */
const SAFE_PROPERTY = new RegExp(
  `^(${words(`
    color background-color opacity display float clear vertical-align (min-|max-)?(width|height)
    (margin|padding|font|text|white-space|flex)(-.+)? border(?!-image)-.+ (row|column)-gap
    line-height letter-spacing list-style-type align-items justify-content`).join('|')})$`,
);

/** What the purifier puts before every `id` and `name`. */
export const ANCHOR_PREFIX = 'user-content-';

const purifier = createPurifier(window);
purifier.setConfig({
  ALLOWED_TAGS: TAGS,
  ALLOWED_ATTR: ATTRIBUTES,
  ADD_URI_SAFE_ATTR: ['aria-label', 'data-number'],
  FORBID_CONTENTS: DROPPED_WHOLE,
  ALLOW_ARIA_ATTR: false,
  ALLOW_DATA_ATTR: false,
  SANITIZE_NAMED_PROPS: true,
  // The prefix already rules out clobbering, and this would drop the id of a heading like "Images".
  SANITIZE_DOM: false,
  IN_PLACE: true,
});

/** A colour was chosen for a white page, so the dark theme gets a copy to adapt. */
function declaration({ style }: HTMLElement, property: string): string {
  const written = `${property}:${style.getPropertyValue(property)}`;
  const isFixedColour = /^(background-)?color:(?!var|inherit|initial|transparent)/.test(written);
  return isFixedColour ? `${written};--own-${written}` : written;
}

function narrow(element: HTMLElement): void {
  for (const name of [...element.classList]) {
    if (!FORMAT_CLASS.test(name)) element.classList.remove(name);
  }
  if (element.matches('font[color]')) element.style.color ||= element.getAttribute('color') ?? '';
  if (element.hasAttribute('style')) {
    const kept = Array.from(element.style).filter((property) => SAFE_PROPERTY.test(property));
    element.setAttribute('style', kept.map((name) => declaration(element, name)).join(';'));
  }
  if (element.matches('input:not([type="checkbox"])')) element.remove();
}

/** As a picture, an inline drawing can run nothing, load nothing and style only itself. */
function asPicture(drawing: Element): void {
  const picture = drawing.ownerDocument.createElement('img');
  picture.alt = drawing.querySelector('title')?.textContent ?? '';
  picture.src = drawingUrl(new XMLSerializer().serializeToString(drawing));
  drawing.replaceWith(picture);
}

/** The purifier would drop a whole paragraph that holds both a comment and the text `<b`. */
function dropComments(root: HTMLElement): void {
  const comments = root.ownerDocument.createNodeIterator(root, NodeFilter.SHOW_COMMENT);
  for (let comment; (comment = comments.nextNode());) (comment as Comment).remove();
}

/** The result is still inert. Its pictures keep their `src`, and must be resolved before use. */
export function sanitise(html: string): HTMLElement {
  const root = parseInert(html);
  root.querySelectorAll('svg:not(svg svg)').forEach(asPicture);
  if (/<[!?]/.test(html)) dropComments(root);
  purifier.sanitize(root);
  root.querySelectorAll<HTMLElement>('[class], [style], font, input').forEach(narrow);
  return root;
}

/** A `url()` that is not a plain reference within the drawing, or an escape that could hide one. */
const MAY_LOAD = /url\((?!["']?#)|image-set|\\/i;

/** For an SVG that a library drew from a note's text. */
export function sanitiseDrawing(svg: string): SVGElement {
  const root = parseInert(svg);
  createPurifier(window).sanitize(root, {
    USE_PROFILES: { svg: true, svgFilters: true },
    ADD_TAGS: ['div'],
    ADD_ATTR: ['role', 'dominant-baseline'],
    FORBID_TAGS: ['style', 'image', 'feimage'],
    FORBID_ATTR: ['class', 'xlink:href'],
    ALLOW_DATA_ATTR: false,
    IN_PLACE: true,
  });
  for (const element of root.querySelectorAll('*')) {
    for (const { name, value } of [...element.attributes]) {
      const leadsOut = name === 'href' && element.localName !== 'a' && !value.startsWith('#');
      if (leadsOut || MAY_LOAD.test(value)) element.removeAttribute(name);
    }
  }
  return root.firstElementChild as SVGElement;
}
