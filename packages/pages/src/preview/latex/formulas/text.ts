const SPELLED_OUT: Record<string, string> = {
  '\\': '\\textbackslash ',
  '^': '\\textasciicircum ',
  '~': '\\textasciitilde ',
};

/** Plain text, as TeX for the inside of a formula's `\text`. */
export function textInFormula(text: string): string {
  return text.replace(/[\\^~{}$&#%_]/g, (character) => SPELLED_OUT[character] ?? `\\${character}`);
}

/** Source that shows in grey, while the formula around it is typeset. */
export function greyInFormula(source: string): string {
  return `{\\htmlClass{tex-unknown}{\\texttt{${textInFormula(source)}}}}`;
}
