import { PLAIN, type Style } from './style';
import type { Table } from './table';

export interface Macro {
  /** Its arguments, in the notation of `\NewDocumentCommand`. */
  readonly signature: string;
  readonly body: string;
}

/** `\let` can make a name stand for a built-in command. */
export type Meaning = Macro | { readonly builtIn: string };

/** What a `\label` would name. */
export interface Target {
  readonly number: string;
  /** The word that `\cref` puts before the number. */
  readonly noun: string;
}

/** An element around paragraphs. One that outlasts a block is closed, and opened again in the next. */
export interface Box {
  readonly open: string;
  readonly close: string;
  readonly reopen?: string;
  /** A seam would show, so it is divided only when very long. */
  readonly whole?: boolean;
}

export interface List {
  readonly kind: 'bullets' | 'numbers' | 'terms';
  /** TeX for an item's label, and for a reference to it. */
  readonly label: string;
  readonly reference: string;
  readonly counter: string;
  readonly bulletDepth: number;
  readonly numberDepth: number;
}

export interface Column {
  /** `left`, `center`, `right` or `wrapped`. */
  readonly align: string;
  readonly ruleBefore: boolean;
  readonly ruleAfter: boolean;
  /** TeX that starts each cell. */
  readonly prefix: string;
}

/** What a scope hands down to the scopes inside it. */
export interface Settings {
  readonly macros: Table<Meaning>;
  readonly style: Style;
  /** Text goes straight into the box, with no paragraph around it. */
  readonly bare: boolean;
  readonly target: Target | null;
  readonly list: List | null;
  readonly columns: readonly Column[];
  /** In a row: where the next cell starts, and the columns that have a short rule above. */
  readonly nextColumn: number;
  readonly ruledColumns: readonly (readonly [number, number])[];
  /** The counter that a caption steps. */
  readonly float: string;
}

export interface Opening extends Partial<Settings> {
  /** An environment's name, `GROUP`, or empty for a scope that ends with its parent. */
  readonly name?: string;
  readonly box?: Box | null;
  /** HTML that ends its last line. */
  readonly trailer?: string;
  /** The source never closes it, so it ends with its paragraph. */
  readonly unclosed?: boolean;
}

export interface Scope extends Required<Opening> {
  readonly parent: Scope | null;
  readonly depth: number;
}

export type Phase = 'preamble' | 'body' | 'ended';

/** All that one block passes to the next. Plain immutable data, so it can be kept and compared. */
export interface State {
  readonly phase: Phase;
  readonly scope: Scope;
  /** Counters, the title, colours and whatever else ignores scopes. */
  readonly globals: Table<string>;
}

export const GROUP = '{';
/** The scope around an argument that is rendered by itself. Nothing inside can close it. */
export const FENCE = '}';

export function initialState(phase: Phase): State {
  const scope: Scope = {
    parent: null,
    depth: 0,
    name: FENCE,
    box: null,
    trailer: '',
    unclosed: false,
    macros: [],
    style: PLAIN,
    bare: false,
    target: null,
    list: null,
    columns: [],
    nextColumn: 0,
    ruledColumns: [],
    float: 'figure',
  };
  return { phase, scope, globals: [] };
}

export function innerScope(parent: Scope, opening: Opening): Scope {
  const scope: Scope = {
    ...parent,
    parent,
    depth: parent.depth + 1,
    name: '',
    box: null,
    trailer: '',
    unclosed: false,
    bare: parent.bare && !opening.box,
  };
  return Object.assign(scope, opening);
}

/** Deep equality, which is quick on states because they share most of their parts. */
export function isSame(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (!isRecord(a) || !isRecord(b)) return false;
  const keys = Object.keys(a);
  return keys.length === Object.keys(b).length && keys.every((key) => isSame(a[key], b[key]));
}

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** The open boxes, outermost first. */
export function boxesOf(innermost: Scope): Box[] {
  const boxes: Box[] = [];
  for (let scope: Scope | null = innermost; scope; scope = scope.parent) {
    if (scope.box) boxes.unshift(scope.box);
  }
  return boxes;
}

/** The innermost scope that passes the test, looking no further than a fence. */
export function findScope(innermost: Scope, test: (scope: Scope) => boolean): Scope | null {
  for (let scope = innermost; scope.parent && scope.name !== FENCE; scope = scope.parent) {
    if (test(scope)) return scope;
  }
  return null;
}

export function box(tag: string, classes: string, whole = false): Box {
  return { open: `<${tag} class="${classes}">`, close: `</${tag}>`, whole };
}
