import { fold } from './fold';
import { bodyStart, stripSyntax } from './words';

const EXCERPT_LENGTH = 140;
const OPENING_LENGTH = 6000;
/** A cut moves this far at most to fall between words. Chinese and Japanese have no such gap. */
const LONGEST_WORD = 16;

/** At most `length` characters from the start, with an ellipsis among them if there is more. */
export function startOf(text: string, length: number): string {
  if (text.length <= length) return text;
  if (length < 1) return '';
  const gap = text.lastIndexOf(' ', length - 1);
  const kept = text.slice(0, gap > 0 && length - gap <= LONGEST_WORD ? gap : length - 1);
  return `${kept.replace(/[\ud800-\udbff]$| ·$/, '')}…`;
}

/** The same from the end. */
export function endOf(text: string, length: number): string {
  if (text.length <= length) return text;
  if (length < 1) return '';
  const kept = text.slice(-length);
  const gap = kept.slice(0, Math.min(LONGEST_WORD, length - 1)).indexOf(' ');
  return `…${kept.slice(Math.max(gap, 0) + 1).replace(/^[\udc00-\udfff]/, '')}`;
}

/** What does not read as a sentence: front matter, comments, pictures, code and display math. */
const UNSPOKEN: Readonly<Record<string, RegExp>> = {
  markdown:
    /^---\n\w[^]*?\n---\n|<!--[^]*?(?:-->|$)|!\[[^\]\n]{0,200}\](?:\([^)\n]*\)|\[[^\]\n]*\])|(```|~~~|\$\$)[^]*?(?:\1|$)|\\\[[^]*?(?:\\\]|$)/g,
  latex:
    /\$\$[^]*?(?:\$\$|$)|\\\[(?<!\\\\\[)[^]*?(?:\\\]|$)|\\begin\{(equation|align|gather|figure|tikzpicture)[^]*?(?:\\end\{\1\*?\}|$)/g,
};
const INLINE_MATH = /\$(?<!\\\$)(?! )([^$\n]{1,200})\$(?<! \$)(?!\d)|\\\((.{1,200}?)\\\)/g;
const STANDS_ALONE = /^\s*(?:#{1,6} |[-+*] |\d+[.)] |\||\\(?:item|chapter|(?:sub)*section)\b)/;
const ENTITIES: Readonly<Record<string, string>> = { amp: '&', lt: '<', gt: '>', quot: '"' };

function plainLine(line: string, language: string): string {
  if (!UNSPOKEN[language]) return line;
  const spoken = line.replace(INLINE_MATH, (_, dollars?: string, brackets?: string) => {
    const formula = dollars ?? brackets ?? '';
    return /[\\^_{]/.test(formula) ? '…' : formula;
  });
  return stripSyntax(spoken, language).replace(
    /&#?(\w+);/g,
    (_, name: string) => ENTITIES[name] ?? ' ',
  );
}

const gist = (title: string): string =>
  fold(title).replace(/ \(copy(?: \d+)?\)$|[ -/:-@[-`{-~]/g, '');

/** The first words of a note, without markup, and without a first line that only repeats `name`. */
export function excerptOf(text: string, language: string, name: string): string {
  const start = language === 'latex' ? bodyStart(text) : 0;
  const opening = text.slice(start, start + OPENING_LENGTH);
  const unspoken = UNSPOKEN[language];
  let excerpt = '';
  let first = true;
  let apart = false;
  for (const line of (unspoken ? opening.replace(unspoken, '') : opening).split('\n')) {
    const words = plainLine(line, language).replace(/\s+/g, ' ').trim();
    const alone = STANDS_ALONE.test(line);
    apart ||= alone || line.trim() === '';
    if (!words) continue;
    const isTitle = first && words.length < 2 * name.length + 8 && gist(words) === gist(name);
    first = false;
    if (isTitle) continue;
    const joint = !excerpt ? '' : apart && !/[.!?:,;…。！？]$/.test(excerpt) ? ' · ' : ' ';
    excerpt += joint + words;
    if (excerpt.length > EXCERPT_LENGTH) break;
    apart = /^\s*(?:#|\\(?:chapter|(?:sub)*section))/.test(line);
  }
  return startOf(excerpt, EXCERPT_LENGTH);
}
