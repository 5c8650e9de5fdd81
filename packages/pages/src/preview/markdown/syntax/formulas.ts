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

const TEX_SIGN = /\\[a-zA-Z]|(?<!\\)[\^_]/;
const ORDINARY_WORD = /\p{Ll}{3}|\p{Lo}{2}/u;

// `\(` and `\[` are also Markdown's escapes, as in `\[1\]` or `\(see below\)`, so the content decides.
const fitsParentheses = (tex: string): boolean =>
  TEX_SIGN.test(tex) || /\s[=<>+]\s/.test(tex) || !ORDINARY_WORD.test(tex);

const fitsBrackets = (tex: string): boolean =>
  TEX_SIGN.test(tex) ||
  /^\n|\s[=<>+]\s/.test(tex) ||
  (!ORDINARY_WORD.test(tex) && /[\w)|!'][=<>+*][\w(|-]|\w\(\w|^ .*\w.* $/.test(tex));

/** Pandoc's rule: no space just inside either dollar, and no digit just after the second. */
const fitsDollars = (tex: string): boolean => !/(?<!\\)\s$|<\/[a-z]/i.test(tex);

function read(
  pattern: RegExp,
  source: string,
  display: boolean,
  fits?: (tex: string) => boolean,
): Formula | undefined {
  const [raw, tex = ''] = pattern.exec(source) ?? [];
  return raw && (!fits || fits(tex)) ? { type: 'formula', raw, tex, display } : undefined;
}

const displayFormula = (source: string): Formula | undefined =>
  read(DOUBLE_DOLLARS, source, true) ??
  read(BRACKETS, source, true, fitsBrackets) ??
  read(ENVIRONMENT, source.slice(0, FORMULA_REACH), true);

/** The formula that `source` starts with, if any. */
export function inlineFormula(source: string): Formula | undefined {
  return (
    read(BACKTICKED, source, false) ??
    read(DOLLARS, source, false, fitsDollars) ??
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

/** Replaces each formula in a run of inline text. */
export function replaceFormulas(
  text: string,
  replace: (raw: string, at: number) => string,
): string {
  let result = '';
  let copied = 0;
  for (const { index } of text.matchAll(FORMULA_OR_LITERAL)) {
    const formula = index >= copied && inlineFormula(text.slice(index));
    if (!formula) continue;
    result += text.slice(copied, index) + replace(formula.raw, index);
    copied = index + formula.raw.length;
  }
  return result + text.slice(copied);
}

const OPENER = /\$\$|^ {0,3}\\(?:\[|begin\{)/m;

/** Whether text further down could turn part of this paragraph into a display formula. */
export function awaitsCloser(paragraph: string): boolean {
  return OPENER.test(paragraph) && OPENER.test(replaceFormulas(paragraph, () => 'x'));
}
