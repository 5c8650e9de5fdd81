import { textInFormula } from './text';
import { escapeHtml, formulaHtml } from '../../markup';
import { nextNumber, setTarget } from '../commands/counters';
import { addLabel } from '../commands/references';
import { plainText } from '../engine/expansion';
import type { Interpreter } from '../engine/interpreter';
import { withoutBlanks } from '../engine/marks';

export interface Shape {
  /** `$`, `$$`, `\)`, `\]` or an environment's name. */
  readonly closer: string;
  readonly display: boolean;
  readonly numbering: 'none' | 'once' | 'rows';
  /** The KaTeX environment that lines up its rows, if it has rows. */
  readonly rows?: readonly [string, string];
}

/** What is open inside a formula: a group, a text argument, math in that text, or an environment. */
type Opener =
  '{' | 'text' | '$' | { readonly name: string; readonly end: string; readonly isClosed: boolean };

interface Row {
  readonly start: number;
  readonly labels: string[];
  tag: { readonly source: string; readonly text: string; readonly isBare: boolean } | null;
  isUnnumbered: boolean;
}

const OPENERS: Record<string, string> = { $: '$', $$: '$$', '\\)': '\\(', '\\]': '\\[' };

const newRow = (start: number): Row => ({ start, labels: [], tag: null, isUnnumbered: false });

/** A formula as it is read: the TeX for KaTeX so far, with the author's macros expanded. */
export class Formula {
  source = '';
  outcome: 'open' | 'closed' | 'unclosed' = 'open';
  row = newRow(0);
  readonly openers: Opener[] = [];
  /** HTML that KaTeX cannot hold, such as a table or a diagram. It follows the formula. */
  readonly asides: string[] = [];
  /** Where the current command starts, if it comes from the source. */
  commandStart: number | null = null;
  private endsInName = false;
  private readonly isClosed: boolean;

  constructor(
    readonly tex: Interpreter,
    readonly shape: Shape,
  ) {
    const { scope, input } = tex;
    this.isClosed = scope.name === shape.closer && !scope.unclosed && !input.inExpansion;
  }

  /** An `\end` is sure to come, so a blank line is no sign that the formula is half-typed. */
  get awaitsEnd(): boolean {
    return (
      this.isClosed || this.openers.some((opener) => typeof opener === 'object' && opener.isClosed)
    );
  }

  /** Whether reading is inside `\text` or the like. */
  get inText(): boolean {
    return this.openers.filter((opener) => opener !== '{').at(-1) === 'text';
  }

  add(source: string): void {
    if (!source) return;
    this.source += this.endsInName && /^[^\s\\{}^_[(*]/.test(source) ? ` ${source}` : source;
    this.endsInName = source.startsWith('\\') && /[a-zA-Z]$/.test(source);
  }

  /** Gives the row that ends here its tag or number, and its labels their target. */
  endRow(): void {
    const { tex, row, shape } = this;
    const isEmpty = this.source.slice(row.start).trim() === '' && row.start > 0;
    if (row.tag) {
      setTarget(tex, plainText(tex, row.tag.text), 'Equation');
      this.add(`\\tag${row.tag.isBare ? '*' : ''}{${row.tag.source}}`);
    } else if (
      shape.numbering !== 'none' &&
      !row.isUnnumbered &&
      (!isEmpty || row.labels.length > 0)
    ) {
      const counter = tex.meaning('thesubequation') ? 'subequation' : 'equation';
      this.add(`\\tag{${textInFormula(nextNumber(tex, counter, 'Equation'))}}`);
    }
    for (const key of row.labels) addLabel(tex, key);
  }

  startRow(): void {
    this.row = newRow(this.source.length);
  }

  /** Writes out what has been read. One that was never closed shows as its source, in red. */
  flush(): void {
    const { tex, shape, asides } = this;
    const [begin = '', end = ''] = shape.rows ?? [];
    const source = this.source.trimStart().replace(/([^\\\s])\s+$/, '$1');
    if (this.outcome === 'unclosed') {
      const opener = OPENERS[shape.closer] ?? `\\begin{${shape.closer}} `;
      tex.inline(`<span class="math-error">${escapeHtml(opener + withoutBlanks(source))}</span>`);
    } else if (source && (asides.length === 0 || /[^\s.,;{}]/.test(source))) {
      tex.inline(formulaHtml(begin + source + end, shape.display));
    }
    for (const html of asides.splice(0)) tex.block(html);
    this.source = '';
    this.startRow();
  }
}
