export interface Formula {
  readonly type: 'formula';
  readonly raw: string;
  readonly tex: string;
  readonly display: boolean;
}

/** How far an opening delimiter looks for its closer, across lines that look like other blocks. */
export const FORMULA_REACH = 4000;

/** A code span, or a backslash with the character that it escapes. */
export const LITERAL = /(?<!`)(`+)(?!`)[^]*?(?<!`)\1(?!`)|\\[^]/g;

const BACKTICKED = /^\$`([^`]+)`\$/;
const DOLLARS = /^\$(?!\s)((?:\\text\w*\{[^{}]*\}|\\(?!text\w*\{[^{}]*\})[^]|[^\\$`])+)\$(?!\d)/;
const DOUBLE_DOLLARS = /^\$\$(?!\$)((?:\\[^]|[^\\$]|\$(?!\$))+)\$\$(?!\$(?!\$))/;
const PARENTHESES = /^\\\(((?:\\[^()]|[^\\])+)\\\)/;
const BRACKETS = /^\\\[((?:\\[^[\]]|[^\\])+)\\\](?!\()/;
const ENVIRONMENT =
  /^(\\begin\{((?:equation|(?:fl)?align(?:at|ed)?|gather(?:ed)?|multline|eqnarray|displaymath|split|cases|array|[pbBvV]?matrix|CD)\*?)\}[^]*?\\end\{\2\})/;
const REFERENCE = /^(\\eqref\{[^{}]+\})/;

/** MathJax accepts these between single dollars too. KaTeX needs display mode for them. */
const DISPLAY_ONLY = /\\begin\{(?:align|equation|gather|eqnarray|CD)\*?\}|\\tag\b/;

const TEX_SIGN = /\\[a-zA-Z]|(?<![\\[])\^|_\{|\s[=<>+]\s/;
const ORDINARY_WORD = /\p{Ll}{3}|\p{Lo}{2}/u;

// `\(` and `\[` are also Markdown's escapes, as in `\[1\]` or `\(see below\)`, so the content decides.
const fitsParentheses = (tex: string): boolean => TEX_SIGN.test(tex) || !ORDINARY_WORD.test(tex);

const fitsBrackets = (tex: string): boolean =>
  TEX_SIGN.test(tex) ||
  tex.startsWith('\n') ||
  (!ORDINARY_WORD.test(tex) && /[\w)|!'][=<>+*_][\w(|-]|\w\(\w|^ .*\w.* $/.test(tex));

/** Pandoc's rule: no space just inside either dollar, and no digit just after the second. */
const fitsDollars = (tex: string): boolean => !/(?<!\\)\s$|<\/[a-z]/i.test(tex);

const VARIABLE = String.raw`\$(?:\{\w+\}|[A-Z][A-Z\d_])`;
/** In `${A}/${B}` and `$HOME:$PATH`, the second dollar starts a variable and closes no formula. */
const VARIABLE_PAIR = new RegExp(String.raw`^${VARIABLE}[^$\\^]*(?<![a-zA-Z\d])${VARIABLE}`);

function read(
  pattern: RegExp,
  source: string,
  display: boolean,
  fits?: (tex: string) => boolean,
): Formula | undefined {
  const [raw, tex = ''] = pattern.exec(source) ?? [];
  if (!raw || (fits && !fits(tex))) return undefined;
  return { type: 'formula', raw, tex, display: display || DISPLAY_ONLY.test(tex) };
}

const displayFormula = (source: string): Formula | undefined =>
  read(DOUBLE_DOLLARS, source, true) ??
  read(BRACKETS, source, true, fitsBrackets) ??
  read(ENVIRONMENT, source.slice(0, FORMULA_REACH), true);

/** The formula that `source` starts with, if any. */
export function inlineFormula(source: string): Formula | undefined {
  return (
    read(BACKTICKED, source, false) ??
    read(DOLLARS, source, false, (tex) => fitsDollars(tex) && !VARIABLE_PAIR.test(source)) ??
    read(PARENTHESES, source, false, fitsParentheses) ??
    read(REFERENCE, source, false) ??
    displayFormula(source)
  );
}

const PROSE_AFTER_BLANK = /\n[ \t]*\n(?:#{1,6} |[^\n\\]*(?:\$|\p{L}{3},? \p{L}{2}|\p{Lo}{3}))/u;

/**
 * The display formula that `source` starts with, if it ends a line or spans several. An opener that
 * is not closed yet must not swallow the prose below it, nor take the next formula's opener.
 */
export function blockFormula(source: string): Formula | undefined {
  const formula = displayFormula(source.slice(0, FORMULA_REACH));
  if (!formula) return undefined;
  const { raw, tex } = formula;
  const rest = source.slice(raw.length);
  if (!raw.includes('\n')) return /^[ \t]*(?:\n|$)/.test(rest) ? formula : undefined;
  const closerOpens = /\n[ \t]*\n$/.test(tex) && /^[ \t]*\n?[ \t]*\S/.test(rest) && raw[0] === '$';
  return closerOpens || PROSE_AFTER_BLANK.test(tex) || tex.includes('```') ? undefined : formula;
}

const FORMULA_OR_LITERAL = new RegExp(`\\$|${LITERAL.source}`, 'g');

/** The formulas in a run of inline text, with their offsets. */
export function* formulasIn(text: string): Generator<{ formula: Formula; at: number }> {
  let end = 0;
  for (const { index: at } of text.matchAll(FORMULA_OR_LITERAL)) {
    const formula = at >= end && inlineFormula(text.slice(at));
    if (!formula) continue;
    yield { formula, at };
    end = at + formula.raw.length;
  }
}

export function replaceFormulas(text: string, replace: (raw: string) => string): string {
  let result = '';
  let copied = 0;
  for (const { formula, at } of formulasIn(text)) {
    result += text.slice(copied, at) + replace(formula.raw);
    copied = at + formula.raw.length;
  }
  return result + text.slice(copied);
}

const OPENER = /\$\$|^ {0,3}\\(?:\[|begin\{)/m;

/** Whether text further down could turn part of this paragraph into a display formula. */
export function awaitsCloser(paragraph: string): boolean {
  return OPENER.test(paragraph) && OPENER.test(replaceFormulas(paragraph, () => 'x'));
}
