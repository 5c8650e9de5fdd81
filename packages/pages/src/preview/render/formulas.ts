import type { Piece } from './piece';
import { RecentCache } from './recentCache';
import { createTypesetter, type Typesetter } from '../math/typeset';

const typesetters = new RecentCache<{ id: number; typeset: Typesetter }>(8);
let created = 0;

export function formulaPiece(element: HTMLElement, prelude = ''): Piece {
  const { id, typeset } =
    typesetters.get(prelude) ??
    typesetters.set(prelude, { id: ++created, typeset: createTypesetter(prelude) });
  const tex = element.textContent;
  const display = element.dataset.math === 'display';
  element.replaceChildren();
  return {
    element,
    signature: `formula ${id} ${display} ${tex}`,
    finish() {
      element.innerHTML = typeset(tex, display);
    },
  };
}
