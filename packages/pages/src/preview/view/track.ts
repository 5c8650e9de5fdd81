import type { Strip } from './strip';

/** Browsers lose precision, and then clamp, on much taller elements. */
const MAX_HEIGHT = 2_000_000;
const MIN_PIXELS_PER_POSITION = 0.25;
const MIN_ROOM = 200;

/** With room to spare a fling stops at the true start. With too little it would stop short. */
const GENEROSITY = 1.25;

/** The tall box that scrolls: the strip, with blank room that stands for the rest of the document. */
export class Track {
  /** The room above the strip. Changing it, and not `scrollTop`, leaves a fling its momentum. */
  lead = 0;
  height = 0;
  private clip = '';
  private seen = { pixels: 0, positions: 0 };

  constructor(
    private readonly element: HTMLElement,
    private readonly strip: Strip,
  ) {}

  setLead(lead: number): void {
    if (lead === this.lead || (lead !== 0 && Math.abs(lead - this.lead) < 0.1)) return;
    this.lead = lead;
    this.strip.article.style.top = `${lead}px`;
  }

  /** Browsers repaint far beyond the screen, to be ready for a scroll. A clip spares each key that. */
  paintOnly(band: { top: number; height: number } | null): void {
    const top = Math.floor((band?.top ?? 0) - this.lead);
    const clip = band ? `rect(${top}px, auto, ${top + band.height + 1}px, auto)` : '';
    if (clip !== this.clip) this.strip.article.style.clip = this.clip = clip;
  }

  /** Lets the strip's present height improve the estimates. */
  learn(): void {
    this.seen.pixels += this.strip.height;
    this.seen.positions += this.strip.to - this.strip.from;
  }

  forget(): void {
    this.seen = { pixels: 0, positions: 0 };
  }

  /** The present lead, unless it has drifted from the estimate. */
  fairLead(): number {
    const estimate = this.roomFor(this.strip.from);
    return Math.abs(this.lead - estimate) <= estimate / 10 ? this.lead : estimate;
  }

  /** The height stays while it is within `slack` of right, so that a dragged scrollbar is steady. */
  fitHeight(slack: number): void {
    const estimate = this.roomFor(this.strip.remaining);
    const height = Math.floor(this.lead + this.strip.height + estimate);
    if (Math.abs(this.height - height) <= estimate * slack) return;
    this.height = height;
    this.element.style.height = `${height}px`;
  }

  /** The position that a point in the blank room stands for. */
  positionAt(y: number): number {
    const { from, to, remaining, height } = this.strip;
    if (y < this.lead) return Math.floor((y / this.lead) * from);
    const bottom = this.lead + height;
    return to + Math.floor(((y - bottom) / Math.max(1, this.height - bottom)) * remaining);
  }

  private roomFor(positions: number): number {
    if (positions === 0) return 0;
    const measured = (GENEROSITY * this.seen.pixels) / Math.max(1, this.seen.positions);
    const most = MAX_HEIGHT / (this.strip.to + this.strip.remaining);
    const scale = Math.min(most, Math.max(MIN_PIXELS_PER_POSITION, measured));
    return Math.max(MIN_ROOM, Math.round(positions * scale));
  }
}
