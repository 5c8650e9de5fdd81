import { Input } from './input';
import { ENDLESS, TEX_LIMITS } from './limits';
import type { Macro } from './state';
import { sealed, unbraced } from './syntax';

export const NO_VALUE = '-NoValue-';
export const TRUE = '\\BooleanTrue';
const FALSE = '\\BooleanFalse';

/** Reads one argument from `input`. The letter's own parameters come next in `signature`. */
type Reader = (input: Input, signature: Input) => string | null;

const between: Reader = (input, signature) => input.optional(signature.token(), signature.token());
const bracketed: Reader = (input) => input.optional();
const braced: Reader = (input) => (input.sees('{') ? input.argument() : null);

function withDefault(read: Reader): Reader {
  return (input, signature) => {
    const [value, fallback] = [read(input, signature), signature.argument()];
    return value ?? fallback;
  };
}

const READERS: Record<string, Reader> = {
  m: (input) => input.argument(),
  o: bracketed,
  O: withDefault(bracketed),
  d: between,
  D: withDefault(between),
  r: between,
  R: withDefault(between),
  g: braced,
  G: withDefault(braced),
  s: (input) => (input.flag('*') ? TRUE : FALSE),
  t: (input, signature) => (input.flag(signature.argument()) ? TRUE : FALSE),
  u: (input, signature) => unbraced(input.delimited(signature.argument())),
  v: (input) =>
    `\\detokenize{${input.sees('{') ? input.argument() : input.delimited(input.token())}}`,
};

/**
 * Reads arguments by the letters of `\NewDocumentCommand`. One letter is added: `x{…}` skips text
 * that a `\def` expects before its first argument.
 */
export function readArguments(input: Input, letters: string): string[] {
  const signature = new Input(letters, 0);
  const values: string[] = [];
  for (let letter; (letter = signature.token());) {
    const read = READERS[letter];
    if (read) values.push(read(input, signature) ?? NO_VALUE);
    else if (letter === '>') signature.argument();
    else if (letter === 'x') [...signature.argument()].every((mark) => input.flag(mark));
    else if (letter === 'e') {
      for (const mark of signature.argument())
        values.push(input.flag(mark) ? input.argument() : NO_VALUE);
    }
  }
  return values;
}

/** Reads a macro's arguments, and gives its body with them filled in. */
export function callMacro(input: Input, { signature, body }: Macro): string {
  const values = signature ? readArguments(input, signature) : [];
  let result = '';
  body.split(/(\\[\\#]|#[#1-9])/).forEach((piece, index) => {
    if (index % 2 === 0 || piece.startsWith('\\')) result += sealed(piece);
    else result += piece === '##' ? '#' : sealed(values[Number(piece[1]) - 1] ?? '');
    if (result.length > TEX_LIMITS.expandedLength) throw ENDLESS;
  });
  return result;
}
