import { callMacro } from '../engine/arguments';
import { tryExpanding } from '../engine/expansion';
import { pairs } from '../engine/family';
import type { Interpreter } from '../engine/interpreter';
import type { Column } from '../engine/state';
import { sealed, typeable } from '../engine/syntax';

const ALIGNMENTS = pairs('l=left c=center r=right S=center D=center C=center R=right');
const MOST_COLUMNS = 100;

export const columnMacro = (letter: string): string => typeable(`column@${letter}`);

/** Reads a preamble such as `{|l*{2}{c}p{3cm}|}`. */
export function readColumns(tex: Interpreter): Column[] {
  const { input } = tex;
  const columns: Column[] = [];
  let prefix = '';
  let ruleBefore = false;

  function read(letter: string): void {
    const custom = tex.meaning(columnMacro(letter));
    if (custom && 'body' in custom) tex.insert(callMacro(input, custom));
    else if (letter.startsWith('\\')) tryExpanding(tex, letter.slice(1));
    else if (letter === '>') prefix += sealed(input.argument());
    else if ('@!<'.includes(letter)) input.argument();
    else if (letter === '*') {
      const times = Math.max(0, Math.min(Number(input.argument()) || 0, MOST_COLUMNS));
      tex.insert(input.argument().repeat(times));
    } else if (letter === '|') {
      const last = columns.pop();
      if (last) columns.push({ ...last, ruleAfter: true });
      else ruleBefore = true;
    } else if (/[a-z]/i.test(letter)) {
      input.optional();
      while (input.sees('{')) input.argument();
      columns.push({
        align: ALIGNMENTS[letter] ?? 'wrapped',
        ruleBefore,
        ruleAfter: false,
        prefix,
      });
      [prefix, ruleBefore] = ['', false];
    }
  }

  input.within(input.argument(), () => {
    for (let letter; columns.length < MOST_COLUMNS && input.peek();) {
      if ((letter = input.token())) read(letter);
    }
  });
  return columns;
}
