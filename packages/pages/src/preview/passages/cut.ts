import type { Heading, Passage } from './passage';
import { escapeHtml } from '../markup';

/** From this weight on, a passage ends before the next paragraph. */
const FULL = 1500;
/** From this weight on it ends anywhere, even within a table or a paragraph. */
const OVERFULL = 12_000;
const PICTURE_WEIGHT = 300;

export const VOID_TAG = /^(area|base|br|col|embed|hr|img|input|link|meta|source|track|wbr)$/i;
const STARTS_LINE = /^(p|div|section|h[1-6]|[uod]l|li|dt|blockquote|pre|table|figure|details|hr)$/;
const KEPT_TOGETHER = /^(table|details|figure|h[1-6])$/;
const NEVER_CUT = /^(svg|math)$/;
const CLUE = /[\p{L}\d][\p{L}\d ]{11,40}/u;
/** A stretch of a huge text, ending with a line if it can, or else with a word. */
const STRETCH = /[^]{1,4000}$|[^]{1,4000}\n|[^]{1,4000} |[^]{1,4000}/gu;

interface OpenElement {
  readonly element: Element;
  /** Where its start tag is among the parts. Absent until the passage has content within it. */
  tagAt?: number;
  continued?: boolean;
  /** How many list items in it have ended. */
  items: number;
}

interface Draft {
  readonly parts: string[];
  readonly anchors: string[];
  weight: number;
  heading?: Heading;
  clue?: string;
}

const emptyDraft = (): Draft => ({ parts: [], anchors: [], weight: 0 });

/** Lacks its `>`, since a cut may still add an attribute. */
function startTag({ element, continued, items }: OpenElement): string {
  let tag = `<${element.localName}`;
  if (continued) tag += ' data-continued';
  // Of two attributes with one name, the first counts.
  if (continued && element instanceof HTMLOListElement) tag += ` start="${element.start + items}"`;
  for (const { name, value } of element.attributes) tag += ` ${name}="${escapeHtml(value)}"`;
  return tag;
}

function headingOf(element: Element): Heading | undefined {
  if (!(element instanceof HTMLHeadingElement)) return undefined;
  const copy = element.cloneNode(true) as Element;
  for (const lineBreak of copy.querySelectorAll('br')) lineBreak.replaceWith(' ');
  const title = copy.textContent.replace(/[\s¶]+/g, ' ').trim();
  return title ? { level: Number(element.localName[1]), title } : undefined;
}

/** Writes a tree out again, closing the open elements at each cut and reopening them after it. */
class Cutter {
  readonly passages: Passage[] = [];
  private readonly open: OpenElement[] = [];
  /** These belong to whichever passage gets the next content. */
  private readonly anchors: string[] = [];
  private draft = emptyDraft();
  private keptTogether = 0;

  constructor(private readonly starts: ReadonlySet<string>) {}

  addChildren(parent: Element): void {
    for (let node = parent.firstChild; node; node = node.nextSibling) {
      if (node instanceof Element) this.addElement(node);
      else if (node instanceof Text) node.data.match(STRETCH)?.forEach(this.addText, this);
    }
  }

  cut(): void {
    const { parts, ...facts } = this.draft;
    if (facts.weight === 0) return;
    for (const entry of [...this.open].reverse()) {
      if (entry.tagAt === undefined) continue;
      parts[entry.tagAt] += ' data-continues';
      parts.push(`</${entry.element.localName}>`);
      Object.assign(entry, { tagAt: undefined, continued: true });
    }
    this.passages.push({ ...facts, html: parts.join('') });
    this.draft = emptyDraft();
  }

  private addElement(element: Element): void {
    const name = element.localName;
    const anchors = ['id', 'name'].flatMap((attribute) => element.getAttribute(attribute) ?? []);
    const heading = this.keptTogether ? undefined : headingOf(element);
    if (heading || this.isFullBefore(name) || anchors.some((id) => this.starts.has(id))) this.cut();
    this.draft.heading ??= heading;
    this.anchors.push(...anchors);

    if (VOID_TAG.test(name) || NEVER_CUT.test(name) || element.hasAttribute('data-math')) {
      const isPicture = name === 'img' || name === 'svg';
      return this.write(element.outerHTML, isPicture ? PICTURE_WEIGHT : element.textContent.length);
    }
    const keeps = Number(KEPT_TOGETHER.test(name));
    const entry: OpenElement = { element, items: 0 };
    const parent = this.open.at(-1);
    this.open.push(entry);
    this.keptTogether += keeps;
    this.addChildren(element);
    if (entry.tagAt !== undefined || !entry.continued) this.write(`</${name}>`, 0);
    this.keptTogether -= keeps;
    this.open.pop();
    if (parent && name === 'li') parent.items++;
  }

  private isFullBefore(name: string): boolean {
    const { weight } = this.draft;
    if (!this.keptTogether) return weight >= FULL && STARTS_LINE.test(name);
    return weight >= OVERFULL && name === 'tr';
  }

  private addText(text: string): void {
    // A table gets the chance to end its row first.
    if (this.draft.weight >= OVERFULL * (this.keptTogether ? 2 : 1)) this.cut();
    this.draft.clue ??= CLUE.exec(text)?.[0];
    const weight = text.trim().length;
    const around = this.open.at(-1);
    const isIndent =
      weight === 0 &&
      around &&
      around.tagAt === undefined &&
      around.element.matches('div, section');
    if (!isIndent) this.write(escapeHtml(text), weight);
  }

  private write(html: string, weight: number): void {
    const { draft, open } = this;
    if (open.at(-1)?.tagAt === undefined) {
      for (const entry of open) entry.tagAt ??= draft.parts.push(startTag(entry), '>') - 2;
    }
    draft.parts.push(html);
    draft.weight += weight;
    if (weight > 0) for (const anchor of this.anchors.splice(0)) draft.anchors.push(anchor);
  }
}

/** Each heading starts a passage, and so does each element that `starts` names. */
export function cutIntoPassages(root: Element, starts: ReadonlySet<string> = new Set()): Passage[] {
  const cutter = new Cutter(starts);
  cutter.addChildren(root);
  cutter.cut();
  return cutter.passages;
}
