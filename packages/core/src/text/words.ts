// But for LaTeX's preamble and comments, every rule here stays within a line and within
// SYNTAX_REACH characters. That keeps them linear, and lets the editor recount only near an edit.

export const SYNTAX_REACH = 2048;

const anyOf = (...patterns: RegExp[]): RegExp =>
  new RegExp(patterns.map(({ source }) => source).join('|'), 'gm');

type Rules = readonly (readonly [pattern: RegExp, replacement: string])[];

const QUOTES_AND_BULLETS =
  /^(?:[ \t]{0,40}(?:>|(?:[-+*]|\d{1,9}[.)])(?: {1,4}\[[ xX]\])?(?=\s|$))){0,8}[ \t]{0,40}/;
const BLOCK_MARKS = anyOf(
  /#{1,6}(?=\s|$)/,
  /(?:```|~~~)[`~]{0,9}[^`\n]{0,80}$/,
  /[-=:|+][-=:|+ \t]{0,999}$/,
  /\[![A-Za-z]{3,9}\]/,
  /\[\^[^\]\s]{1,80}\]:/,
  /\[[^\]\n]{1,200}\]: {0,4}\S{1,999}(?: ["'(].{0,200})?$/,
);

const MARKDOWN: Rules = [
  [new RegExp(`${QUOTES_AND_BULLETS.source}(?:${BLOCK_MARKS.source})?`, 'gm'), ''],
  [/\||<br ?\/?>|<\/(?:t[dh]|li|p)>|&nbsp;/g, ' '],
  [
    anyOf(
      /\\([!-'*-/:-@\\^-`{-~])/,
      /\\(?:[()[\]]|$)/,
      /\]\([^()\n]{0,999}(?:\([^()\n]{0,99}\)[^()\n]{0,99}){0,4}\)/,
      /\]\[[^[\]\n]{0,200}\]/,
      /\[\^[^[\]\s]{1,80}\]/,
      /<\/?[A-Za-z][A-Za-z\d-]{0,20}(?: [^<>\n]{0,999}|\/)?>/,
      /<!--[^<>\n]{0,999}-->/,
      /!\[|[[\]*`]|~~|\$\$|\b_{1,3}|_{1,3}\b/,
      /#(?<= #)#{0,5}$/,
    ),
    '$1',
  ],
];

/** Commands whose first argument is a name, a length or a path, and not words of the text. */
const NAMING_COMMANDS =
  'begin|end|label|(?:eq|page|auto|c|C|h)?ref|(?:no)?cite[a-z]{0,6}|input|include(?:graphics)?|' +
  'usepackage|documentclass|bibliography(?:style)?|[hv]space|(?:text)?color|(?:this)?pagestyle';
const OPTIONS = String.raw`(?:\[[^[\]\n]{0,200}\])?`;
const GROUP = String.raw`\{[^{}\n]{0,500}(?:\{[^{}\n]{0,30}\}[^{}\n]{0,30}){0,12}\}`;

const LATEX: Rules = [
  [/(\\[\\%])|%.*/g, '$1'],
  [
    anyOf(
      new RegExp(String.raw`\\\\\*?${OPTIONS}`),
      new RegExp(String.raw`\\begin\{(?:tabular|array|longtable|minipage)\}${OPTIONS}${GROUP}`),
      /\\(?:[ ,;:]|q?quad\b|item\b)|[&~](?<!\\.)/,
    ),
    ' ',
  ],
  [
    anyOf(
      new RegExp(String.raw`\\(?:${NAMING_COMMANDS})\*?${OPTIONS}${GROUP}${OPTIONS}`),
      /\\([#$%&_{}])/,
      /\\[A-Za-z@]{1,60}\*?|\\.?|[{}$^_]/,
    ),
    '$1',
  ],
];

const BODY_MARK = '\\begin{document}';

/** Where a LaTeX document's preamble ends, or 0 when it has none. */
export function bodyStart(text: string): number {
  for (let at = text.indexOf(BODY_MARK); at >= 0;) {
    const before = text.slice(text.lastIndexOf('\n', at) + 1, at);
    if (!before.replace(/\\./g, '').includes('%')) return at + BODY_MARK.length;
    const lineEnd = text.indexOf('\n', at);
    at = lineEnd < 0 ? -1 : text.indexOf(BODY_MARK, lineEnd);
  }
  return 0;
}

const RULES = new Map(Object.entries({ markdown: MARKDOWN, latex: LATEX }));

function stripPassage(passage: string, language: string): string {
  const rules = RULES.get(language) ?? [];
  return rules.reduce(
    (rest, [pattern, replacement]) => rest.replace(pattern, replacement),
    passage,
  );
}

const bodyOf = (text: string, language: string): string =>
  language === 'latex' ? text.slice(bodyStart(text)) : text;

/** The words of a Markdown or LaTeX text without their markup. Other languages have none. */
export function stripSyntax(text: string, language: string): string {
  return stripPassage(bodyOf(text, language), language);
}

const HAN_AND_KANA = String.raw`\u3005-\u3007\u3041-\u3096\u309d-\u30fa\u30fc-\u30ff\u31f0-\u31ff\u3400-\u9fff\uf900-\ufaff\uff66-\uff9d`;
const RARE_HAN_LEADS = String.raw`\ud840-\ud88f`;
/** Punctuation and marks that belong to the character beside them, as they do to a word. */
const CLINGING = String.raw`[!-/:-@[-\x60{-~\xb7\u2010-\u2027\u3001-\u3003\u3008-\u301f\u3099-\u309c\u30fb\ufe00-\ufe0f\uff01-\uff0f\uff1a-\uff20\uff5b-\uff65\uff9e\uff9f]{0,6}`;
const WORD = new RegExp(
  `${CLINGING}(?:[${HAN_AND_KANA}]|[${RARE_HAN_LEADS}].)${CLINGING}|` +
    `[^\\s${HAN_AND_KANA}${RARE_HAN_LEADS}]+`,
  'g',
);

/** Counts a part of a document's body, in which nothing is taken for a preamble. */
export function countPassage(passage: string, language: string): number {
  const prose = stripPassage(passage, language);
  let words = 0;
  while (WORD.test(prose)) words++;
  return words;
}

/** Runs between whitespace, once syntax is stripped. Each Chinese or Japanese character is one. */
export function countWords(text: string, language: string): number {
  return countPassage(bodyOf(text, language), language);
}

export function readMinutes(words: number, wpm: number): number {
  return Math.ceil(words / wpm);
}
