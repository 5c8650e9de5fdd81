import type { Expander } from './family';
import { textOf } from './html';
import type { Interpreter } from './interpreter';
import { withoutBlanks } from './marks';
import { literal, sealed, withoutComments } from './syntax';
import { isMathCommand } from '../../math/typeset';

const UP_TO_COMMAND = /[^\\]+/y;

/** The built-in command that a name stands for, which is itself unless `\let` said otherwise. */
export function builtInName(tex: Interpreter, name: string): string {
  const meaning = tex.meaning(name);
  return meaning && 'builtIn' in meaning ? meaning.builtIn : name;
}

export function expanderOf(tex: Interpreter, name: string): Expander | undefined {
  const meaning = tex.meaning(name);
  if (meaning && 'body' in meaning) return meaning;
  const { macros, math } = tex.surroundings.vocabulary;
  const builtIn = meaning?.builtIn ?? name;
  return (tex.inMath ? math.get(builtIn) : undefined) ?? macros.get(builtIn);
}

/** Replaces the command just read by what it stands for. False if it is not that kind. */
export function tryExpanding(tex: Interpreter, name: string): boolean {
  const expander = expanderOf(tex, name);
  if (expander !== undefined) tex.insert(tex.expansionOf(expander, builtInName(tex, name)));
  return expander !== undefined;
}

export function isBuiltIn(tex: Interpreter, name: string): boolean {
  const { commands, macros } = tex.surroundings.vocabulary;
  return commands.has(name) || macros.has(name);
}

export function isDefined(tex: Interpreter, name: string): boolean {
  const builtIn = builtInName(tex, name);
  if (builtIn === 'relax') return false;
  return (
    expanderOf(tex, name) !== undefined || isBuiltIn(tex, builtIn) || isMathCommand(`\\${builtIn}`)
  );
}

/** The name of the command that comes next, which is left unread. Empty if there is none. */
export function nextCommand({ input }: Interpreter): string {
  input.skipGap();
  return input.peek() === '\\' ? (/^\\([a-zA-Z@]+|.)/.exec(input.ahead(60))?.[1] ?? '') : '';
}

/** TeX with all its macros expanded, as by `\edef`. */
export function expanded(tex: Interpreter, source: string): string {
  const text = withoutComments(source);
  if (!text.includes('\\')) return text;
  const { input } = tex;
  return input.within(text, () => {
    let result = '';
    while (input.peek()) {
      if (input.peek() !== '\\') result += input.match(UP_TO_COMMAND);
      else {
        const name = input.command();
        if (name === 'noexpand' || name === 'unexpanded') result += sealed(input.argument());
        else if (!tryExpanding(tex, name)) result += sealed(`\\${name}`);
      }
    }
    return result;
  });
}

/** Reads an argument that names something, such as a label, a counter or a file. */
export function readName(tex: Interpreter): string {
  return withoutBlanks(literal(expanded(tex, tex.input.argument()))).trim();
}

/** The text that a piece of TeX shows, without its styles. */
export function plainText(tex: Interpreter, source: string): string {
  return withoutBlanks(textOf(tex.render(source)));
}
