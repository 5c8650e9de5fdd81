import { movedBy } from './edits';
import type { Mounted } from './strip';
import { getUncutParts } from './wideParts';
import type { EditedSpan } from '../format';

interface BlockState {
  /** A position inside the block. Its HTML is no identifier, since that can repeat or change. */
  position: number;
  readonly openFlags: readonly boolean[];
  readonly scrollOffsets: readonly number[];
}

const MAX_STATE_COUNT = 200;

/** Keeps the open `details` and the horizontal scroll offsets of unmounted blocks. */
export class BlockStates {
  private states: BlockState[] = [];

  saveState({ from, to, element }: Mounted): void {
    const openFlags = Array.from(element.querySelectorAll('details'), ({ open }) => open);
    const scrollOffsets = getUncutParts(element).map(({ scrollLeft }) => scrollLeft);
    if (openFlags.length === 0 && scrollOffsets.every((offset) => offset === 0)) return;
    const position = Math.floor((from + to) / 2);
    this.states = [...this.states, { position, openFlags, scrollOffsets }].slice(-MAX_STATE_COUNT);
  }

  /** `element` must be in the DOM, or it cannot be scrolled. */
  restoreState({ from, to, element }: Mounted): void {
    const state = this.states.find(({ position }) => position >= from && position < to);
    if (!state) return;
    this.states = this.states.filter((other) => other !== state);
    element.querySelectorAll('details').forEach((details, index) => {
      details.open = state.openFlags[index] ?? details.open;
    });
    getUncutParts(element).forEach((part, index) => {
      part.scrollLeft = state.scrollOffsets[index] ?? 0;
    });
  }

  applyEdit(span: EditedSpan): void {
    for (const state of this.states) state.position = movedBy(span, state.position);
  }
}
