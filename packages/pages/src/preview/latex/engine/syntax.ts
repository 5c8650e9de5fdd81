import { TEX_LIMITS } from './limits';

/** Ends a command's name where two pieces of TeX were joined, without eating the next space. */
export const NAME_END = '\uFDD0';

const BRACES = /\\[^]|%.*|[{}]/g;
const TRAILING_NAME = /\\[a-zA-Z@]+$/;

/** The offset of the brace that closes the group whose content starts at `from`, or -1. */
export function groupEnd(text: string, from: number): number {
  const ahead = text.slice(from, from + TEX_LIMITS.lookahead);
  if (!ahead.includes('}')) return -1;
  let depth = 1;
  BRACES.lastIndex = 0;
  for (let found; depth <= 2 * TEX_LIMITS.nesting && (found = BRACES.exec(ahead));) {
    if (found[0] === '{') depth++;
    else if (found[0] === '}' && --depth === 0) return from + found.index;
  }
  return -1;
}

/** The offset of `closer` outside braces and outside pairs that `opener` starts, or -1. */
export function delimiterAt(text: string, closer: string, from = 0, opener = ''): number {
  const isName = TRAILING_NAME.test(closer);
  let [braces, pairs] = [0, 0];
  for (let at = from; at < text.length && braces >= 0; at++) {
    const character = text[at];
    if (braces === 0 && text.startsWith(closer, at)) {
      const isLongerName = isName && /[a-zA-Z]/.test(text.charAt(at + closer.length));
      if (!isLongerName && pairs-- === 0) return at;
    } else if (character === '\\') at++;
    else if (character === '{') braces++;
    else if (character === '}') braces--;
    else if (character === opener && braces === 0) pairs++;
    else if (character === '%') at = Math.max(at, text.indexOf('\n', at));
  }
  return -1;
}

export function splitAt(text: string, separator: string): string[] {
  const parts: string[] = [];
  let from = 0;
  for (let at; (at = delimiterAt(text, separator, from)) >= 0; from = at + separator.length) {
    parts.push(text.slice(from, at));
  }
  return [...parts, text.slice(from)];
}

/** Makes TeX safe to put in front of any other. */
export function sealed(source: string): string {
  return TRAILING_NAME.test(source.slice(-60)) ? source + NAME_END : source;
}

export function withoutComments(source: string): string {
  if (!source.includes('%')) return source;
  return source.replace(/\\[^]|%.*(?:\n(?![ \t]*\n)[ \t]*)?/g, (found) =>
    found.startsWith('%') ? NAME_END : found,
  );
}

/** TeX as its author typed it. */
export function literal(source: string): string {
  return source.replaceAll(NAME_END, '');
}

export function unbraced(source: string): string {
  const text = source.trim();
  return text.startsWith('{') && groupEnd(text, 1) === text.length - 1 ? text.slice(1, -1) : text;
}

export function commaList(source: string): string[] {
  return splitAt(literal(withoutComments(source)), ',')
    .map((part) => part.trim())
    .filter(Boolean);
}

/** Reads `a=1, b={2}, c`. A key alone has an empty value. */
export function keyValues(source: string | null): Map<string, string> {
  const entries = commaList(source ?? '').map((entry): [string, string] => {
    const [key = '', ...value] = splitAt(entry, '=');
    return [key.trim(), unbraced(value.join('='))];
  });
  return new Map(entries);
}

/** Any name as one that can be typed after a backslash, since `\csname` allows every character. */
export function typeable(name: string): string {
  if (name.length === 1) return name;
  const letters = (digit: string): string => String.fromCharCode(97 + Number(digit));
  return name.replace(
    /[^a-zA-Z@]/g,
    (unit) => `@${String(unit.charCodeAt(0)).replace(/\d/g, letters)}@`,
  );
}
