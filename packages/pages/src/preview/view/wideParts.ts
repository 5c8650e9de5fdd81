const MAY_BE_WIDE = '.block, .table-frame, .diagram, pre, [data-math="display"]';

/** This much fits into the margin. */
const SPILL = 8;

/** Lets whatever is too wide scroll sideways, by keyboard too. Only those parts become tab stops. */
export function freeWideParts(article: HTMLElement): void {
  const wide = [...article.querySelectorAll<HTMLElement>(MAY_BE_WIDE)].filter(
    (part) => !part.hasAttribute('tabindex') && part.scrollWidth > part.clientWidth + SPILL,
  );
  for (const part of wide) part.tabIndex = 0;
}
