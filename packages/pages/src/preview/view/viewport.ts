import { blocksAfterEdit, movedBy } from './edits';
import type { Strip } from './strip';
import type { Track } from './track';
import type { BlockDocument, EditedSpan } from '../format';

/** Pixels kept ready beyond each edge for scrolling. Twice as far out, blocks are dropped. */
const OVERSCAN = 900;

/** The overscan while typing, when each mounted block adds to the layout and paint of a key. */
const TYPING_OVERSCAN = 150;

/** Unless it is being typed, a document up to this length is wholly mounted, for screen readers. */
const SHORT_DOCUMENT = 40_000;

/** The most positions drawn between two measurements, and in one idle step. */
const BATCH = 1500;

/** A position this near an edge may be on a line that the edge cuts. */
const LINE = 28;

export interface Place {
  readonly position: number;
  /** 0 is the pane's top edge and 1 its bottom. */
  readonly depth: number;
}

/** Keeps the strip under the visible part of the scroller, and what is on screen still. */
export class Viewport {
  private top = 0;
  private size = { width: 0, height: 0 };
  /** A position, and the height on the track where it has to stay. */
  private pin = { position: 0, y: 0 };
  private isTyping = false;
  /** The strip's height at the last `arrange`. Null after an edit that added or removed blocks. */
  private arrangedHeight: number | null = 0;
  private shown = { from: 0, to: 0 };

  constructor(
    private readonly scroller: HTMLElement,
    private readonly track: Track,
    private readonly strip: Strip,
    private readonly content: BlockDocument,
  ) {}

  get topPosition(): number {
    return this.shown.from;
  }

  /** Follows the scroller. Returns false if it moved only because this class moved it. */
  scrolled(): boolean {
    const step = this.scroller.scrollTop - this.top;
    if (step === 0 || this.scroller.offsetWidth !== this.size.width) return false;
    const { strip, track, size } = this;
    const top = (this.top += step);
    this.isTyping = false;
    if (top <= 0 && track.lead !== 0 && (track.lead > 0 || -step > size.height / 2)) {
      this.show(0, 0);
    } else if (strip.remaining > 0 && top + size.height >= track.height - 1) {
      this.show(this.content.length, 0);
    } else if (top + size.height < track.lead || top > track.lead + strip.height) {
      this.pin = { position: track.positionAt(top), y: top };
      if (!strip.holds(this.pin.position)) strip.restartAt(this.pin.position);
      this.arrange(0);
    } else {
      this.arrange(OVERSCAN);
    }
    return true;
  }

  /** The pane or some block changed its size. Without a `goal`, the reader's place is kept. */
  resized(goal?: Place): void {
    const { offsetWidth: width, clientHeight: height } = this.scroller;
    const rewrapped = width !== this.size.width;
    const hasNewHeight = height !== this.size.height;
    this.size = { width, height };
    if (rewrapped) this.track.forget();
    if (width === 0) this.shown.from = goal?.position ?? this.shown.from;
    else if (goal) this.show(goal.position, goal.depth, rewrapped);
    else if (rewrapped) this.show(this.shown.from, 0, true);
    else if (hasNewHeight || !this.isArranged()) this.arrange(0);
  }

  /** Makes up for a picture or a font that moved the text. Returns whether `resized` is due. */
  absorbResize(): boolean {
    const { offsetWidth, clientHeight } = this.scroller;
    if (offsetWidth === 0) return false;
    if (offsetWidth !== this.size.width || clientHeight !== this.size.height) {
      this.setTyping(false);
      return true;
    }
    if (this.isArranged()) return false;
    this.holdStill();
    return true;
  }

  edited(span: EditedSpan): void {
    const { strip, content, shown } = this;
    const origin = (this.pin.position = movedBy(span, this.pin.position));
    const budget = shown.to - shown.from + BATCH;
    shown.from = movedBy(span, shown.from);
    shown.to = movedBy(span, shown.to);
    strip.unmountedStates.applyEdit(span);
    const oldBlockCount = strip.blocks.length;
    const oldRemaining = strip.remaining - (span.newTo - span.oldTo);
    strip.replace(blocksAfterEdit(content, strip, { span, origin, budget }));
    const hasSameRange = strip.blocks.length === oldBlockCount && strip.remaining === oldRemaining;
    if (!hasSameRange) this.arrangedHeight = null;
  }

  /** From a key until the user scrolls or enters the preview, little beyond the screen is drawn. */
  setTyping(isTyping: boolean): void {
    this.isTyping = isTyping;
    this.track.paintOnly(isTyping ? { top: this.top, height: this.size.height } : null);
  }

  /** Every height may have changed, which the next `resized` has to allow for. */
  forgetLayout(): void {
    this.size.width = NaN;
  }

  show(position: number, depth: number, afresh = false): void {
    const far = !this.strip.holds(position);
    if (far) this.strip.restartAt(position);
    const offset = depth * this.size.height;
    // `top` runs ahead of the scroller here, which cannot go there until the track has room.
    if (!far) this.top = this.track.lead + this.strip.heightOf(position) - offset;
    this.pin = { position, y: this.top + offset };
    this.fill(0);
    const overshoot = this.top + this.size.height - this.track.lead - this.strip.height;
    if (overshoot > 0) {
      this.top -= overshoot;
      this.fill(0);
    }
    if (far || afresh || this.isOutOfRoom()) this.rebase();
    else this.moveScroller(this.top);
    this.arrange(0);
  }

  keepInView(position: number): void {
    const { strip, size } = this;
    this.setTyping(true);
    if (!strip.holds(position)) return this.show(position, 0.5);
    const y = this.track.lead + strip.heightOf(position) - this.top;
    if (y < LINE && this.top > 0) this.show(position, 0.2);
    else if (y > size.height - LINE) this.show(position, 0.8);
  }

  /** Puts a mounted element `depth` of the way down the pane. */
  showElement(element: Element, depth: number): void {
    const block = this.strip.blockAround(element);
    if (!block) return;
    const y = element.getBoundingClientRect().top - this.strip.article.getBoundingClientRect().top;
    this.show(block.from, depth - (y - this.strip.heightOf(block.from)) / this.size.height);
  }

  /** One step of what can wait until nothing moves. Returns whether more is left. */
  tidy(): boolean {
    const { strip } = this;
    const grew = this.grow(this.getTargetOverscan());
    if (!grew && strip.blocks.length > 0) this.rebase();
    this.arrange(0);
    return grew;
  }

  /** True if no block has moved since the last `arrange`, as after a key that wraps no line. */
  private isArranged(): boolean {
    if (this.arrangedHeight === null) return false;
    return Math.abs(this.strip.height - this.arrangedHeight) < 0.5;
  }

  private getTargetOverscan(): number {
    // A float can reach the screen from a block that is far above it.
    if (this.isTyping && !this.strip.hasFloats) return TYPING_OVERSCAN;
    return this.content.length <= SHORT_DOCUMENT ? Infinity : OVERSCAN;
  }

  private arrange(overscan: number): void {
    this.fill(overscan);
    this.repin();
    this.trim();
    if (this.isOutOfRoom()) this.rebase();
    this.track.fitHeight(0.5);
    const settled = this.scroller.scrollTop;
    if (settled !== this.top) {
      // The track got shorter, and the browser pulled the scroller back.
      this.top = settled;
      this.fill(0);
      this.repin();
    }
    this.arrangedHeight = this.strip.height;
    this.setTyping(this.isTyping);
  }

  private holdStill(): void {
    this.track.setLead(this.pin.y - this.strip.heightOf(this.pin.position));
  }

  private fill(overscan: number): void {
    this.holdStill();
    while (this.grow(overscan));
  }

  private grow(overscan: number): boolean {
    const { strip } = this;
    // A pane that has no layout would never fill up.
    if (this.scroller.offsetWidth === 0) return false;
    const top = this.top - this.track.lead;
    const above = strip.from > 0 ? overscan - top : 0;
    const below = strip.remaining > 0 ? top + this.size.height + overscan - strip.bottom : 0;
    // A pixel holds about one position on a phone. A wrong guess costs only another round.
    if (below > 0) strip.growDown(Math.min(BATCH, below));
    else if (above > 0) strip.growUp(Math.min(BATCH, above));
    else return false;
    this.holdStill();
    return true;
  }

  private repin(): void {
    const { strip, track } = this;
    // A scroller rounds its offset, which must not put the top edge into the block above.
    const top = this.top - track.lead;
    const position = strip.blocks[strip.indexAtHeight(top + 1)]?.from ?? 0;
    this.pin = { position, y: track.lead + strip.heightOf(position) };
    this.shown = {
      from: this.top <= 0 ? strip.from : Math.max(position, strip.positionAt(top)),
      to: strip.positionAt(top + this.size.height),
    };
  }

  private trim(): void {
    const { strip } = this;
    const margin = 2 * this.getTargetOverscan();
    if (margin === Infinity) return;
    const top = this.top - this.track.lead;
    const start = strip.indexAtHeight(top - margin);
    const end = strip.indexAtHeight(top + this.size.height + margin) + 1;
    if (start === 0 && end === strip.blocks.length) return;
    const selection = getSelection();
    const selecting = selection?.type === 'Range' && strip.article.contains(selection.anchorNode);
    if (selecting && strip.to - strip.from <= SHORT_DOCUMENT) return;
    strip.keep(start, end);
    this.holdStill();
  }

  /** The reader has come to the top of the track or of the document, but not of both. */
  private isOutOfRoom(): boolean {
    const { lead } = this.track;
    return this.strip.from > 0 ? this.top <= 0 : lead !== 0 && this.top <= Math.max(0, lead);
  }

  /** Corrects the lead and the scroller together, which shows no movement but ends a fling. */
  private rebase(): void {
    this.track.learn();
    const shift = this.track.fairLead() - this.track.lead;
    const wholeShift = this.strip.from > 0 ? Math.round(shift) : shift;
    this.track.setLead(this.track.lead + wholeShift);
    this.pin.y += wholeShift;
    this.moveScroller(this.top + wholeShift);
  }

  private moveScroller(top: number): void {
    this.track.fitHeight(0.1);
    if (this.scroller.scrollTop !== top) this.scroller.scrollTop = Math.max(0, Math.round(top));
    this.top = this.scroller.scrollTop;
  }
}
