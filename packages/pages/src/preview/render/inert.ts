/** Every change to a document visits the node iterators left in it, and sanitising leaves one. */
const USES_PER_DOCUMENT = 32;

let inert: Document;
let uses = 0;

/** Not a guard: Chromium logs a policy error for an event attribute, even in an inert document. */
export function withoutHandlers(html: string): string {
  if (!/\bon[a-z]{3,30}\s*=/i.test(html)) return html;
  return html.replace(/<[a-z][^<>]*/gi, (tag) =>
    tag.replace(
      /("[^"]*"|'[^']*')|(?<=[\s"'/])on(?=[a-z]{3,30}\s*=)/gi,
      (_, value?: string) => value ?? 'no-',
    ),
  );
}

/** Parses into a document with no window, where nothing runs or loads. It does not sanitise. */
export function parseInert(html: string): HTMLElement {
  if (uses++ % USES_PER_DOCUMENT === 0) inert = document.implementation.createHTMLDocument();
  return Object.assign(inert.createElement('div'), { innerHTML: withoutHandlers(html) });
}
