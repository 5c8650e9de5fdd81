import { expandFences } from './mathMl';

/** What a file's own styles may still say. The rest of the look is the app's. */
const MEANINGFUL: Readonly<Record<string, RegExp>> = {
  'font-style': /./,
  'font-weight': /^(bold|normal|[4-9]00)/,
  'font-variant-caps': /./,
  'text-decoration-line': /underline|line-through/,
  'text-align': /./,
  'vertical-align': /^su(b|per)$/,
  'list-style-type': /./,
  display: /^block$/,
};

/** Each rule is a search through the whole document. */
const MOST_RULES = 400;

const NOT_FOR_READING = `
  script, style, link, meta, base, title, template, noscript, iframe, dialog, select, textarea,
  input:not([type=checkbox][disabled]), annotation, annotation-xml, .katex-mathml + .katex-html,
  [hidden], [style*="display:none"], [style*="display: none"]`;

/** The sanitiser would unwrap these, and their lines would run together. */
const PLAIN_BOXES = 'article, aside, fieldset, footer, form, header, hgroup, main, nav';

const OWN_LOOK = /^(class|style|color|role|width|height|aria-hidden|data-.*)$/;

export interface StyleRule {
  readonly selector: string;
  readonly declarations: string;
}

function meaningOf(style: CSSStyleDeclaration): string {
  let declarations = '';
  for (const [property, allowed] of Object.entries(MEANINGFUL)) {
    // Justified lines are full of holes on a phone.
    const value = style.getPropertyValue(property).replace('justify', 'start');
    if (allowed.test(value)) declarations += `${property}:${value};`;
  }
  return declarations;
}

/** A sheet that belongs to no document applies to nothing and loads nothing. */
export function rulesOf(css: string): StyleRule[] {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(css);
  return [...sheet.cssRules]
    .filter((rule) => rule instanceof CSSStyleRule)
    .map(({ selectorText, style }) => ({ selector: selectorText, declarations: meaningOf(style) }))
    .filter(({ declarations }) => declarations);
}

const specificityOf = ({ selector }: StyleRule): number =>
  (selector.split(',')[0] ?? '').replace(/[^#.[]/g, '').replaceAll('#', '.'.repeat(10)).length;

function matching(root: Element, selector: string): Iterable<Element> {
  try {
    return root.querySelectorAll(selector);
  } catch {
    // A selector with a namespace is valid only within its sheet.
    return [];
  }
}

function cascade(root: Element, linked: readonly StyleRule[]): Map<Element, string> {
  const own = [...root.querySelectorAll('style')].flatMap((style) => rulesOf(style.textContent));
  const rules = [...linked, ...own].slice(0, MOST_RULES);
  const styles = new Map<Element, string>();
  const add = (element: Element, declarations: string): unknown =>
    styles.set(element, (styles.get(element) ?? '') + declarations);
  for (const rule of rules.sort((a, b) => specificityOf(a) - specificityOf(b))) {
    for (const element of matching(root, rule.selector)) add(element, rule.declarations);
  }
  for (const element of root.querySelectorAll<HTMLElement>('[style]')) {
    add(element, meaningOf(element.style));
  }
  return styles;
}

export function replaceWithDiv(element: Element): void {
  const box = element.ownerDocument.createElement('div');
  for (const attribute of element.attributes) box.setAttributeNode(attribute.cloneNode() as Attr);
  while (element.firstChild) box.append(element.firstChild);
  element.replaceWith(box);
}

/** Strips inert HTML that was laid out for some other page down to its content and emphasis. */
export function makeReadable(root: HTMLElement, linked: readonly StyleRule[] = []): HTMLElement {
  const styles = cascade(root, linked);
  for (const element of root.querySelectorAll(NOT_FOR_READING)) {
    if (!element.parentElement?.closest('svg')) element.remove();
  }
  for (const element of root.querySelectorAll('*')) {
    if (!(element instanceof HTMLElement)) continue;
    for (const name of element.getAttributeNames()) {
      const sizesPicture = element.localName === 'img' && (name === 'width' || name === 'height');
      if (OWN_LOOK.test(name) && !sizesPicture) element.removeAttribute(name);
    }
    const style = styles.get(element);
    if (style) element.style.cssText = style;
    // Verse sets its lines this way. On anything else it is page layout.
    if (style && element.localName !== 'span') element.style.removeProperty('display');
  }
  // A `<br>` after a block-level span, as in verse, would add an empty line.
  for (const lineBreak of root.querySelectorAll('span[style*=block] + br')) lineBreak.remove();
  root.querySelectorAll(PLAIN_BOXES).forEach(replaceWithDiv);
  expandFences(root);
  return root;
}
