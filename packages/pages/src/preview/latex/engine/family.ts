import type { Interpreter } from './interpreter';
import type { Macro } from './state';

/** Reads its arguments and writes its output. An environment's scope is already open. */
export type Command = (tex: Interpreter, name: string) => void;

/** Stands for other TeX, which is read next. */
export type Expander = string | Macro | ((tex: Interpreter, name: string) => string);

/** A group of related commands. Each is listed once, in `commands/vocabulary.ts`. */
export interface Family {
  /** For text. */
  readonly commands?: Record<string, Command>;
  readonly environments?: Record<string, Command>;
  /** For text and formulas alike. */
  readonly macros?: Record<string, Expander>;
  /** For formulas, where KaTeX lacks the command. */
  readonly math?: Record<string, Expander>;
  /** For characters that mean something in text. */
  readonly characters?: Record<string, Command>;
}

export type Vocabulary = {
  readonly [Kind in keyof Family]-?: ReadonlyMap<string, NonNullable<Family[Kind]>[string]>;
};

export const words = (list: string): string[] => list.trim().split(/\s+/);

/** Table entries that give one meaning to each of the names. */
export function each<Entry = Command>(names: string, entry: NoInfer<Entry>): Record<string, Entry> {
  return Object.fromEntries(words(names).map((name) => [name, entry]));
}

/** Table entries made from the values of another table. */
export function mapped<Value, Entry>(
  table: Record<string, Value>,
  toEntry: (value: Value, name: string) => Entry,
): Record<string, Entry> {
  return Object.fromEntries(
    Object.entries(table).map(([name, value]) => [name, toEntry(value, name)]),
  );
}

/** Reads a table written as `name=value name=value`. It inherits no keys, so any name is safe. */
export function pairs(list: string): Record<string, string> {
  const table = Object.create(null) as Record<string, string>;
  for (const pair of words(list)) {
    const divide = pair.indexOf('=', 1);
    table[pair.slice(0, divide)] = pair.slice(divide + 1);
  }
  return table;
}

export const macro = (signature: string, body: string): Macro => ({ signature, body });

/** A command for text only, written in TeX. */
export function rewrite(signature: string, body: string): Command {
  const definition = macro(signature, body);
  return (tex, name) => tex.insert(tex.expansionOf(definition, name));
}
