import { Text } from '@codemirror/state';

import type { SaveState, TextChange } from './draft';
import { createSerial } from '../async/serial';

const IDLE_MS = 800;
const LONGEST_WAIT_MS = 5000;
const RETRY_MS = [5000, 15_000, 40_000];

type Timer = ReturnType<typeof setTimeout> | undefined;

const toRope = (text: string): Text => Text.of(text.split('\n'));

/** One item's text in memory, and when it is written. */
export class Autosave {
  state: SaveState = 'idle';
  /** A rope, so that an edit costs its own length and not the text's. */
  private rope: Text;
  private written: Text;
  private flat: string | undefined;
  /** The editors that are known to be ahead of this text. */
  private readonly gaps = new Set<object>();
  private readonly inTurn = createSerial();
  private idleTimer: Timer;
  private deadline: Timer;
  private isDropped = false;

  constructor(
    text: string,
    private readonly write: (text: string) => Promise<void>,
    private readonly onState: () => void,
  ) {
    this.written = this.rope = toRope(text);
    this.flat = text;
  }

  text(): string {
    return (this.flat ??= this.rope.toString());
  }

  isOnDisk(): boolean {
    return this.rope === this.written && this.gaps.size === 0;
  }

  /** False, with the text untouched, when the change does not fit it. */
  apply({ spans, resultingLength }: TextChange): boolean {
    let rope = this.rope;
    let limit = rope.length;
    for (const [from, to, insert] of [...spans].reverse()) {
      if (!(from >= 0 && from <= to && to <= limit)) return false;
      rope = rope.replace(from, to, toRope(insert));
      limit = from;
    }
    if (rope.length !== resultingLength) return false;
    this.rope = rope;
    this.flat = undefined;
    this.schedule();
    return true;
  }

  hasGap(editor: object): boolean {
    return this.gaps.has(editor);
  }

  openGap(editor: object): void {
    this.gaps.add(editor);
    this.show('dirty');
  }

  /** Without `text` the editor is gone, and the last good text is all there is to save. */
  closeGap(editor: object, text?: string): void {
    const hadGap = this.gaps.delete(editor);
    const differs = text !== undefined && text !== this.text();
    if (differs) {
      this.rope = toRope(text);
      this.flat = text;
    }
    if (hadGap || differs) this.schedule();
  }

  /** True when the text of this moment, or a later one, has reached the disk. */
  save(failures = 0): Promise<boolean> {
    return this.inTurn(async () => {
      this.stopTimers();
      if (this.isDropped || this.isOnDisk()) return true;
      if (this.gaps.size > 0) return false;
      const { rope } = this;
      try {
        const writing = this.write(this.text());
        this.show('saving');
        await writing;
      } catch {
        if (!this.isDropped) this.fail(failures);
        return this.isDropped;
      }
      this.written = rope;
      this.show(this.isOnDisk() ? 'saved' : 'dirty');
      return true;
    });
  }

  /** The item was deleted or replaced, so this text must never be written. */
  drop(): void {
    this.isDropped = true;
    this.stopTimers();
  }

  private schedule(): void {
    if (this.isDropped) return;
    if (this.isOnDisk()) return this.show('saved');
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(() => void this.save(), IDLE_MS);
    this.deadline ??= setTimeout(() => void this.save(), LONGEST_WAIT_MS);
    this.show('dirty');
  }

  private fail(failures: number): void {
    const wait = RETRY_MS[failures];
    if (wait) this.idleTimer ??= setTimeout(() => void this.save(failures + 1), wait);
    this.show('error');
  }

  private stopTimers(): void {
    clearTimeout(this.idleTimer);
    clearTimeout(this.deadline);
    this.idleTimer = this.deadline = undefined;
  }

  private show(state: SaveState): void {
    if (state === this.state) return;
    this.state = state;
    this.onState();
  }
}
