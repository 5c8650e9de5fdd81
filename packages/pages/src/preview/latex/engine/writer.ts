import type { Scope } from './state';
import { PLAIN, styled } from './style';

/** Gathers runs of text into lines and paragraphs. Styles wrap runs, so tags always balance. */
export class Writer {
  /** The paragraph so far is a run-in heading, which a blank line does not end. */
  awaitsText = false;
  private html = '';
  /** Null between paragraphs. */
  private closer: string | null = null;
  /** The parts of this line that come before an `\hfill`. */
  private spread = '';
  private line = '';
  private run = '';
  private style = PLAIN;

  get inParagraph(): boolean {
    return this.closer !== null;
  }

  get isEmpty(): boolean {
    return this.html === '';
  }

  copy(): Writer {
    return Object.assign(new Writer(), this);
  }

  inline(html: string, { style, bare }: Scope): void {
    if (this.closer === null) {
      if (!bare) this.html += style.align ? `<p class="tex-${style.align}">` : '<p>';
      this.closer = bare ? '' : '</p>';
    }
    if (style !== this.style) {
      this.endRun();
      this.style = style;
    }
    this.run += html;
    this.awaitsText = false;
  }

  fill(scope: Scope): void {
    this.inline('', scope);
    this.endRun();
    this.spread += `<span>${this.line}</span> `;
    this.line = '';
  }

  breakLine(): void {
    if (!this.inParagraph) return;
    const breaksItself = this.spread !== '';
    this.endLine();
    if (!breaksItself) this.html += '<br>';
  }

  endParagraph(): void {
    if (this.closer === null) return;
    this.endLine();
    this.html += this.closer;
    this.closer = null;
    this.awaitsText = false;
  }

  block(html: string): void {
    this.endParagraph();
    this.html += html;
  }

  /** Gives all that was written, and starts afresh. */
  flush(): string {
    this.endParagraph();
    const { html } = this;
    this.html = '';
    return html;
  }

  private endRun(): void {
    this.line += styled(this.run, this.style);
    this.run = '';
  }

  private endLine(): void {
    let end = this.run.length;
    while (this.run[end - 1] === ' ') end--;
    this.run = this.run.slice(0, end);
    this.endRun();
    this.html += this.spread
      ? `<span class="tex-spread">${this.spread}<span>${this.line}</span></span>`
      : this.line;
    this.spread = this.line = '';
  }
}
