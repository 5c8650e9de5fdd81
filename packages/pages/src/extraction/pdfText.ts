import { SOFT_GAP, SOFT_HYPHEN } from '@foxleaf/core/search/readers';

/** A stretch of one line in one font, as pdf.js reports it. */
export interface TextRun {
  readonly str: string;
  readonly hasEOL: boolean;
  readonly width: number;
  /** Its fifth number is the left edge. */
  readonly transform: readonly number[];
}

const RIGHT_TO_LEFT = /[\p{sc=Arabic}\p{sc=Hebrew}]/gu;
const LEFT_TO_RIGHT = /(?![\p{scx=Arabic}\p{sc=Hebrew}])[\p{L}\d]/gu;

const textOf = (runs: readonly TextRun[]): string => runs.map(({ str }) => str).join('');
const countOf = (pattern: RegExp, text: string): number => text.match(pattern)?.length ?? 0;
const middleOf = ({ transform, width }: TextRun): number => (transform[4] ?? 0) + width / 2;

/** pdf.js puts each run in reading order, but leaves the runs in the order they were drawn. */
function lineText(runs: readonly TextRun[]): string {
  const drawn = textOf(runs);
  const rightToLeft = countOf(RIGHT_TO_LEFT, drawn);
  if (rightToLeft === 0 || rightToLeft < countOf(LEFT_TO_RIGHT, drawn)) return drawn;

  let line = '';
  let embedded = '';
  let neutral = '';
  for (const { str } of [...runs].sort((a, b) => middleOf(b) - middleOf(a))) {
    if (countOf(RIGHT_TO_LEFT, str) > 0) {
      line += embedded + neutral + str;
      embedded = neutral = '';
    } else if (countOf(LEFT_TO_RIGHT, str) > 0) {
      embedded = str + neutral + embedded;
      neutral = '';
    } else if (embedded) neutral += str;
    else line += str;
  }
  return line + embedded + neutral;
}

/** TeX's classic fonts draw an accent as a character of its own, before the letter. */
const ACCENTS: Readonly<Record<string, string>> = {
  '`': '\u0300',
  '´': '\u0301',
  ˆ: '\u0302',
  '˜': '\u0303',
  '˘': '\u0306',
  '¨': '\u0308',
  '˚': '\u030a',
  '˝': '\u030b',
  ˇ: '\u030c',
  '¸': '\u0327',
};
const LOOSE_ACCENT = /([´ˆ˜˘¨˚˝ˇ¸]|(?<=\p{L})`(?=[aeıou]))([A-Za-zı])/gu;

const CJK = String.raw`[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\uff01-\uff60]`;
/** Chinese and Japanese break lines anywhere and set a gap beside Latin letters. */
const CJK_GAP = new RegExp(String.raw`\s(?:(?<=${CJK}\s)|(?=${CJK}))`, 'gu');
/** After these Arabic letters, which join no next letter, kerning looks like a space. */
const ARABIC_GAP = / (?<=[\u062f-\u0632\u0624\u0648] )(?=[\u0621-\u064a])/g;

/** The row of dots in a table of contents, which would fill a whole snippet. */
const DOT_LEADER = /\.(?: ?\.){5,}/g;

const LINE_END_HYPHEN = /[-‐\xad](?<=([\p{L}\p{M}\d]).)\n(?=([\p{L}\d]))/gu;

/** In `Navier-Stokes` or `COVID-19` the hyphen is surely the author's. Elsewhere none can tell. */
function hyphenBetween(before: string, after: string): string {
  return /\d/.test(before + after) || /\p{Ll}\p{Lu}/u.test(before + after) ? '-' : SOFT_HYPHEN;
}

/** A page's words as someone would type them. */
export function pdfPageText(runs: readonly TextRun[]): string {
  const lines: string[] = [];
  let start = 0;
  runs.forEach(({ hasEOL }, index) => {
    if (hasEOL || index === runs.length - 1)
      lines.push(lineText(runs.slice(start, (start = index + 1))));
  });
  return lines
    .map((line) => line.replace(/[\s\p{Cc}\u200b\ufffd-\uffff]+/gu, ' ').trim())
    .filter(Boolean)
    .join('\n')
    .replace(LOOSE_ACCENT, (_, accent: string, letter: string) =>
      `${letter.replace('ı', 'i')}${ACCENTS[accent]}`.normalize(),
    )
    .replace(LINE_END_HYPHEN, (_, before: string, after: string) => hyphenBetween(before, after))
    .replace(DOT_LEADER, '…')
    .replace(CJK_GAP, SOFT_GAP)
    .replace(ARABIC_GAP, SOFT_GAP);
}
