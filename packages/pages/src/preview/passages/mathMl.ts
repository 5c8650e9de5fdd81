import { createElementFactory } from './elementFactory';

/** Chromium has no `<mfenced>`, and would show its content without the brackets and commas. */
export function expandFences(root: Element): void {
  for (const fenced of root.querySelectorAll('mfenced')) {
    const createElement = createElementFactory(fenced);
    const separators = [...(fenced.getAttribute('separators') ?? ',').replace(/\s/g, '')];
    const content = [...fenced.children].flatMap((child, index) => {
      const separator = index > 0 && (separators[index - 1] ?? separators.at(-1));
      return separator ? [createElement('mo', separator), child] : child;
    });
    const opening = createElement('mo', fenced.getAttribute('open') ?? '(');
    const closing = createElement('mo', fenced.getAttribute('close') ?? ')');
    fenced.replaceWith(createElement('mrow', opening, ...content, closing));
  }
}
