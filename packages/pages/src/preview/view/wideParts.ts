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

const cutAt = (end: string): string => `.table-frame[data-${end}], [data-${end}] > pre`;

/** The parts of `block` that scroll independently. `keepPartsInLine` scrolls the others. */
export function getUncutParts(block: HTMLElement): Element[] {
  return [...block.querySelectorAll(MAY_BE_WIDE)].filter(
    (part) => !part.matches(`${cutAt('continued')}, ${cutAt('continues')}`),
  );
}

/** The mounted parts of the one code block or table that `part` was cut from. */
function partsAround(part: Element): Element[] {
  const parts = [part];
  for (const [end, otherEnd, side] of [
    ['continues', 'continued', 'nextElementSibling'],
    ['continued', 'continues', 'previousElementSibling'],
  ] as const) {
    for (let last: Element | null | undefined = part; last?.matches(cutAt(end));) {
      last = last.closest('.block')?.[side]?.querySelector(cutAt(otherEnd));
      if (last) parts.push(last);
    }
  }
  return parts;
}

/** Scrolls the parts of a long code block or table sideways as one, also those mounted later. */
export function keepPartsInLine(scroller: HTMLElement): void {
  const lined = new Map<Element, number>();
  let left = 0;

  function lineUp(member: Element | undefined): void {
    lined.clear();
    for (const part of member ? partsAround(member) : []) {
      if (part.scrollLeft !== left) part.scrollLeft = left;
      lined.set(part, part.scrollLeft);
    }
  }

  scroller.addEventListener('scroll', () =>
    lineUp([...lined.keys()].find((part) => part.isConnected)),
  );
  scroller.addEventListener(
    'scroll',
    (event) => {
      const part = event.target as Element;
      if (part === scroller || lined.get(part) === part.scrollLeft) return;
      left = part.scrollLeft;
      lineUp(part);
    },
    { capture: true },
  );
}
