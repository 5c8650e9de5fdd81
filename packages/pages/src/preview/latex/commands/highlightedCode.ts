import { pairs } from '../engine/family';

/** How Pandoc, and Pygments in Jupyter's exports, write the characters that are special to TeX. */
const ESCAPED_CHARACTERS = pairs(String.raw`
  textbackslash=\ textless=< textgreater=> textbar=| textasciitilde=~ textquotesingle=' ldots=...
  PYZbs=\ PYZus=_ PYZob={ PYZcb=} PYZca=^ PYZam=& PYZlt=< PYZgt=> PYZsh=# PYZpc=% PYZdl=$ PYZhy=-
  PYZsq=' PYZdq=" PYZti=~ PYZat=@ PYZlb=[ PYZrb=] textasciigrave=${'`'}`);

/** A command whose first argument names a style, any other command, an escape, or a brace. */
const MARKUP = /\\(?:PY|(?:text)?color)\{[^{}]*\}|\\([a-zA-Z]+)|\\(.)|[{}]/g;
const STYLE_COMMAND = /Tok$|^(?:text(?:bf|it|sl)|emph|underline)$/;

/** The plain code of a `Verbatim` body that has `commandchars`. The preview colours code itself. */
export function stripHighlighting(body: string): string {
  return body.replace(MARKUP, (source, command?: string, escapedCharacter?: string) => {
    if (command === undefined) return escapedCharacter ?? '';
    return ESCAPED_CHARACTERS[command] ?? (STYLE_COMMAND.test(command) ? '' : source);
  });
}
