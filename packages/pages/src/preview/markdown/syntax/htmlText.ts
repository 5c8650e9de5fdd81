// What is read in the running text of HTML, as GitHub does after it has rendered the Markdown.

import { decodeHTMLStrict } from 'entities/decode';
import { nameToEmoji } from 'gemoji';

import { formulasIn } from './formulas';
import type { NoteToken } from './tokens';

const NOT_RUNNING_TEXT =
  /<!--[^]*?(?:-->|$)|<(pre|code|kbd|script|style|textarea|span(?= data-math))\b[^]*?(?:<\/\1>|$)|<\/?[a-z][^<>]*>|:\/\/[^\s<]+/gi;
/** Not in a time such as `10:100:20`, nor as a role before code, such as :label:`intro`. */
const EMOJI_CODE = /(?<!\d):([\w+-]+):(?!<code>)/;
const EMOJI_OR_OTHER = new RegExp(`${NOT_RUNNING_TEXT.source}|${EMOJI_CODE.source}`, 'gi');

export function withEmoji(html: string): string {
  if (!EMOJI_CODE.test(html)) return html;
  return html.replace(EMOJI_OR_OTHER, (written, _, name: string = '') =>
    Object.hasOwn(nameToEmoji, name) ? (nameToEmoji[name] as string) : written,
  );
}

/** Splits an HTML block into its formulas and the HTML around them. */
export function aroundFormulas(html: string): NoteToken[] {
  const tokens: NoteToken[] = [];
  let copied = 0;
  const copyUntil = (end: number): void => {
    const raw = html.slice(copied, end);
    tokens.push({ type: 'text', raw, text: raw, escaped: true });
  };
  let start = 0;
  for (const { 0: skipped, index } of [
    ...html.matchAll(NOT_RUNNING_TEXT),
    { 0: '', index: html.length },
  ]) {
    for (const { formula, at } of formulasIn(html.slice(start, index))) {
      copyUntil(start + at);
      tokens.push({ ...formula, tex: decodeHTMLStrict(formula.tex) });
      copied = start + at + formula.raw.length;
    }
    start = index + skipped.length;
  }
  copyUntil(html.length);
  return tokens;
}
