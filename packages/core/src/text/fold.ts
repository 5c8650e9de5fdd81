export interface Span {
  readonly from: number;
  readonly to: number;
}

const BEYOND_ASCII = /[^\0-\x7f]/;

/**
 * Accents, Hebrew and Arabic vowel points, and what prints as nothing. Marks that make another
 * letter stay, such as Japanese voicing, Indic vowels and the stroke of `≠`.
 */
const IGNORED =
  /[\u0300-\u0337\u0339-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed\u1ab0-\u1aff\u1dc0-\u1dff\u20d0-\u20ff\ufe00-\ufe0f\ufe20-\ufe2f\xad\u061c\u0640\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** What Unicode's own decomposition leaves apart, though people type the one for the other. */
const TYPED_AS = new Map(
  Object.entries({
    "'": '‘’‚‛ʼ',
    '"': '“”„‟',
    '-': '‐‒–—−',
    ss: 'ß',
    ae: 'æ',
    oe: 'œ',
    o: 'ø',
    l: 'ł',
    d: 'đ',
    i: 'ı',
    σ: 'ς',
    '\u064a': '\u0649\u06cc',
    '\u0643': '\u06a9',
  }).flatMap(([plain, variants]) => [...variants].map((variant) => [variant, plain] as const)),
);
const VARIANT = new RegExp(`[${[...TYPED_AS.keys()].join('')}]`, 'g');

/** Evens out case, accents, Unicode forms, ligatures, quotes, dashes and runs of whitespace. */
export function fold(text: string): string {
  const letters = BEYOND_ASCII.test(text)
    ? text
        .normalize('NFKD')
        .toLowerCase()
        .replace(IGNORED, '')
        .replace(VARIANT, (variant) => TYPED_AS.get(variant) ?? variant)
        .normalize('NFC')
    : text.toLowerCase();
  return letters.replace(/\s\s+|[^\S ]/g, ' ');
}

const PIECE_LENGTH = 16 * 1024;
const JOINS_PREVIOUS = /^(?:$|[\p{M}\u1160-\u11ff])/u;

const characters = new Map<number, { folded: string; joins: boolean; length: number }>();

function characterAt(text: string, offset: number) {
  const code = text.codePointAt(offset) ?? 0;
  let character = characters.get(code);
  if (!character) {
    const source = String.fromCodePoint(code);
    const folded = fold(source);
    const joins = JOINS_PREVIOUS.test(folded) || (code >= 0xdc00 && code <= 0xdfff);
    characters.set(code, (character = { folded, joins, length: source.length }));
  }
  return character;
}

/** The end of a letter with its marks, or of a run of whitespace. */
function unitEnd(text: string, start: number): number {
  let end = start;
  for (let blank = false; end < text.length;) {
    const { folded, joins, length } = characterAt(text, end);
    if (end > start && !joins && !(blank && folded.startsWith(' '))) break;
    if (folded) blank = folded.endsWith(' ');
    end += length;
  }
  return end;
}

/** Anything but the common letters of the large scripts, which fold to exactly one character. */
const MAY_CHANGE_LENGTH =
  /[^ -~\u0391-\u03c9\u0410-\u044f\u0621-\u063a\u0641-\u064a\u3041-\u3096\u30a1-\u30fc\u4e00-\u9fff\uac00-\ud7a3]| {2}/g;

/** Folds a long text a piece at a time, and leads from folded offsets back to the original's. */
export class Folding {
  /** Where each piece so far starts. */
  private readonly starts: { source: number; folded: number }[] = [];
  private readonly end = { source: 0, folded: 0 };
  private nextStart = 0;
  private source = 0;
  private folded = 0;
  /** Up to here, offsets on both sides advance together. */
  private evenUntil = -1;

  constructor(private readonly text: string) {}

  /** Joined together, the pieces equal `fold(text)`. Null after the last. */
  nextPiece(): string | null {
    const { text, end } = this;
    if (end.source >= text.length) return null;
    let cut = end.source + PIECE_LENGTH;
    for (; cut < text.length; cut++) {
      const { folded, joins } = characterAt(text, cut);
      if (!joins && !folded.startsWith(' ')) break;
    }
    const piece = fold(text.slice(end.source, cut));
    this.starts.push({ ...end });
    end.source = cut;
    end.folded += piece.length;
    return piece;
  }

  /** Spans must be asked for in order. Null for one that starts inside the previous answer. */
  unfold({ from, to }: Span): Span | null {
    if (from < this.folded) return null;
    for (
      let start;
      (start = this.starts[this.nextStart]) && start.folded <= from;
      this.nextStart++
    ) {
      if (start.source > this.source) Object.assign(this, start);
    }
    return { from: this.advance(from, 'before'), to: this.advance(to, 'after') };
  }

  private advance(target: number, ifInsideUnit: 'before' | 'after'): number {
    const { text } = this;
    while (this.source < text.length && (this.folded < target || ifInsideUnit === 'before')) {
      if (this.evenUntil < this.source) {
        MAY_CHANGE_LENGTH.lastIndex = this.source;
        // The character before a mark is its base, so the even stretch stops short of it.
        this.evenUntil = (MAY_CHANGE_LENGTH.exec(text)?.index ?? text.length) - 1;
      }
      const even = Math.min(this.evenUntil - this.source, target - this.folded);
      const end = even > 0 ? this.source + even : unitEnd(text, this.source);
      const length = even > 0 ? even : this.foldedLength(end);
      if (this.folded + length > target && ifInsideUnit === 'before') break;
      this.source = end;
      this.folded += length;
    }
    return this.source;
  }

  private foldedLength(end: number): number {
    const { folded, length } = characterAt(this.text, this.source);
    return (this.source + length === end ? folded : fold(this.text.slice(this.source, end))).length;
  }
}

/** In order and not overlapping. The text is folded only as far as matches are asked for. */
export function* findMatches(text: string, query: string): Generator<Span, void> {
  const needle = fold(query);
  if (!needle) return;
  const folding = new Folding(text);
  let unread = '';
  let unreadStart = 0;
  for (let piece; (piece = folding.nextPiece()) !== null;) {
    unread += piece;
    let next = 0;
    for (let hit; (hit = unread.indexOf(needle, next)) >= 0;) {
      next = hit + needle.length;
      const match = folding.unfold({ from: unreadStart + hit, to: unreadStart + next });
      if (match) yield match;
    }
    const finished = Math.max(next, unread.length - needle.length + 1);
    unread = unread.slice(finished);
    unreadStart += finished;
  }
}
