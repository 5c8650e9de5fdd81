import { callMacro } from './arguments';
import type { Expander, Vocabulary } from './family';
import type { Input } from './input';
import { Budget, TEX_LIMITS, TOO_DEEP } from './limits';
import type { Mark } from './marks';
import {
  FENCE,
  GROUP,
  innerScope,
  type Meaning,
  type Opening,
  type Phase,
  type Scope,
  type Settings,
  type State,
} from './state';
import { step } from './step';
import { PLAIN, type Style } from './style';
import { sealed } from './syntax';
import { lookUp, type Table, withEntry } from './table';
import { Writer } from './writer';
import { escapeHtml } from '../../markup';

/** What a block needs to know about the rest of the document and the library. */
export interface Surroundings {
  readonly vocabulary: Vocabulary;
  /** Whether the `\begin` at this offset of the input has no `\end`. */
  isUnclosed(offset: number): boolean;
  /** Null when the library has no such file, and undefined while it loads. */
  file(reference: string): string | null | undefined;
}

/** Reads one block. Commands work through it: it holds the input, the state and the output. */
export class Interpreter {
  phase: Phase;
  scope: Scope;
  globals: Table<string>;
  out = new Writer();
  inMath = false;
  /** Where the source's current command starts, and the one that last set a label's target. */
  commandStart = 0;
  targetStart = 0;
  lastError = '';
  readonly budget = new Budget();
  readonly marks: Mark[] = [];
  readonly footnotes: string[] = [];
  private recursion = 0;

  constructor(
    readonly input: Input,
    readonly surroundings: Surroundings,
    state: State,
  ) {
    this.phase = state.phase;
    this.scope = state.scope;
    this.globals = state.globals;
  }

  get(key: string): string {
    return lookUp(this.globals, key) ?? '';
  }

  set(key: string, value: string): void {
    if (this.get(key) !== value) this.globals = withEntry(this.globals, key, value);
  }

  meaning(name: string): Meaning | undefined {
    return lookUp(this.scope.macros, name);
  }

  define(name: string, meaning: Meaning, everywhere = false): void {
    const add = (scope: Scope): Scope => ({
      ...scope,
      macros: withEntry(scope.macros, name, meaning),
      parent: everywhere && scope.parent ? add(scope.parent) : scope.parent,
    });
    this.scope = add(this.scope);
  }

  /** Puts TeX in front of the input. */
  insert(source: string): void {
    this.budget.spend(source.length);
    if (source) this.input.push(source);
  }

  /** Reads the arguments of the command just read, and gives the TeX that it stands for. */
  expansionOf(expander: Expander, name: string): string {
    if (typeof expander === 'string') return expander;
    if (typeof expander === 'function') return this.nested(() => expander(this, name));
    return callMacro(this.input, expander);
  }

  /** Runs a task that may come back here, within the limit on nesting. */
  nested<Result>(task: () => Result): Result {
    try {
      if (++this.recursion > TEX_LIMITS.nesting) throw TOO_DEEP;
      return task();
    } finally {
      this.recursion--;
    }
  }

  change(settings: Partial<Settings>): void {
    this.scope = { ...this.scope, ...settings };
  }

  restyle(change: Partial<Style>): void {
    this.change({ style: { ...this.scope.style, ...change } });
  }

  open(opening: Opening): void {
    if (this.scope.depth >= TEX_LIMITS.nesting) throw TOO_DEEP;
    this.scope = innerScope(
      this.scope,
      this.phase === 'body' ? opening : { ...opening, box: null },
    );
    if (this.scope.box) this.out.block(this.scope.box.open);
  }

  /** Opens a scope around the next argument, which is then read like any other text. */
  openArgument(opening: Opening = {}): void {
    const { input } = this;
    if (!input.flag('{')) this.insert(`${sealed(input.argument())}}`);
    this.open({ ...opening, name: GROUP, unclosed: !input.inExpansion && input.groupLength() < 0 });
  }

  /** Closes the scope at `depth`, and all inside it. */
  close({ depth }: Pick<Scope, 'depth'>): void {
    while (this.scope.depth >= depth && this.scope.parent) {
      if (this.scope.trailer) this.inline(this.scope.trailer);
      if (this.scope.box) this.out.block(this.scope.box.close);
      this.scope = this.scope.parent;
    }
  }

  inline(html: string): void {
    if (this.phase === 'body') this.out.inline(html, this.scope);
  }

  text(text: string): void {
    this.inline(escapeHtml(text));
  }

  block(html: string): void {
    if (this.phase === 'body') this.out.block(html);
  }

  /** The HTML of a piece of TeX, with no paragraph around it. */
  render(source: string, style = PLAIN): string {
    return this.capture(() => {
      this.open({ name: FENCE, bare: true, style });
      const fence = this.scope;
      this.run(source);
      this.close(fence);
    });
  }

  /** Gives what `write` writes, and keeps it out of the output. */
  capture(write: () => void): string {
    const { out, inMath } = this;
    this.out = new Writer();
    this.inMath = false;
    write();
    const html = this.out.flush();
    this.out = out;
    this.inMath = inMath;
    return html;
  }

  /** Reads a piece of TeX to its end, here and now. */
  run(source: string, file: string | null = null): void {
    if (file === null) this.budget.spend(source.length);
    const readAll = (): void => {
      while (this.input.peek()) step(this);
    };
    this.nested(() => this.input.within(source, readAll, file));
  }
}
