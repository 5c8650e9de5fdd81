import { type Level, splitAlong } from './pieces';
import type { Split } from './segment';
import { childrenOf, countLines, lineStarts, NESTING, type NoteToken } from '../syntax/tokens';

/** Lists and quotes are cut without a trace, so they are cut soonest. */
const LONGEST_WHOLE: Readonly<Record<string, number>> = {
  list: 3000,
  list_item: 3000,
  blockquote: 3000,
  paragraph: 6000,
  text: 6000,
  code: 6000,
  table: 16_000,
  html: 32_000,
  foldedAlert: 32_000,
  diagram: 50_000,
};

const PLACES_TRIED = 40;
const PROSE_BREAK = /\n|(?<=[.!?] )(?=\p{L})|(?<=[。！？])/gu;
const WORD_BREAK = /\n| (?![-*+#>\d.)]*\s)|(?<=,)(?=["{])|(?<=\p{Lo})(?=\p{Lo})/gu;
const HTML_BREAK = /\n|(?<=>)(?=<(?:div|h\d|li|p|tr)\b)/gi;

const isParagraph = ({ type }: NoteToken): boolean => type === 'paragraph' || type === 'text';

function getBlockKind(token: NoteToken): string {
  if (token.type === 'code' && token.lang === 'mermaid') return 'diagram';
  const [first] = childrenOf(token);
  return first?.type === 'alert' && first.isFolded ? 'foldedAlert' : token.type;
}

export function isHuge(token: NoteToken): boolean {
  return token.raw.length > (LONGEST_WHOLE[getBlockKind(token)] ?? Infinity);
}

interface Place {
  readonly offset: number;
  readonly path: Level[];
}

/** Whether no emphasis, code, formula, link or tag seems to be open at the end of `text`. */
function isBalanced(text: string): boolean {
  const count = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  const paired = [/\*+/g, /`+/g, /\$+/g, /~~/g, /\b_+|_+\b/g];
  return paired.every((mark) => count(mark) % 2 === 0) && count(/[[(<]/g) === count(/[\])]|\S>/g);
}

function suitsCut(token: NoteToken, before: string, after: string): boolean {
  if (token.type === 'html') return /^\s*<(?!\/|t[dh]\b)/i.test(after);
  if (token.type === 'code') return /\S/.test(before.slice(-2)) && /^.*\S/.test(after);
  return token.type === 'table' || (!before.endsWith('\\\n') && isBalanced(before));
}

/**
 * Where to end a piece of `tokens`, near the offset `target` of their `text`. The piece's own text
 * begins at `start`, after any lead. Null when `text` is too short to tell.
 */
export function findCut(
  tokens: readonly NoteToken[],
  text: string,
  start: number,
  target: number,
): { offset: number; split: Split | null } | null {
  const lines = lineStarts(text);
  const offsetOf = (line: number): number => lines[line] ?? text.length;

  function inLeaf(token: NoteToken, line: number, breaks: RegExp): Place | null {
    const from = Math.max(start, offsetOf(line));
    const lastLine = line + countLines(token.raw.trimEnd());
    // Both pieces need content: not only a table's header, or the line that closes a fence.
    const isFramed = token.type === 'table' || token.type === 'code';
    const earliest = Math.max(target - 1, (isFramed ? offsetOf(line + 2) : from) + 1);
    const latest = offsetOf(isFramed ? lastLine : lastLine + 1) - 1;
    const path = [{ token, child: 0 }];
    const tried: number[] = [];
    breaks.lastIndex = earliest;
    for (const { 0: gap, index } of text.slice(0, latest).matchAll(breaks)) {
      const offset = index + gap.length;
      if (offset < target) continue;
      if (suitsCut(token, text.slice(from, offset), text.slice(offset))) return { offset, path };
      if (tried.push(offset) === PLACES_TRIED) return { offset: tried[0] as number, path };
    }
    return null;
  }

  function inToken(token: NoteToken, line: number, nested: boolean): Place | null {
    if (!token.continued && !isHuge(token)) return null;
    if (NESTING.includes(token.type)) {
      return among(childrenOf(token), line, token);
    }
    if (token.type === 'html' && !nested) return inLeaf(token, line, HTML_BREAK);
    if (!isParagraph(token)) return inLeaf(token, line, /\n/g);
    return inLeaf(token, line, PROSE_BREAK) ?? inLeaf(token, line, WORD_BREAK);
  }

  function among(siblings: readonly NoteToken[], line: number, parent?: NoteToken): Place | null {
    const placed = siblings.flatMap((token, child) => {
      const entry = { token, child, line, offset: offsetOf(line) };
      const startsLine = child === 0 || /\n$|^\[.\] $/.test(siblings[child - 1]?.raw ?? '');
      line += countLines(token.raw);
      return startsLine && token.type !== 'space' && token.type !== 'checkbox' ? [entry] : [];
    });
    const index = Math.max(0, placed.filter(({ offset }) => offset <= target).length - 1);
    const [holder, next] = placed.slice(index);
    if (!holder) return null;
    const within = (child: number, { offset, path }: Place): Place => ({
      offset,
      path: parent ? [{ token: parent, child }, ...path] : path,
    });
    if (index > 0 && holder.offset > start) return within(holder.child, { ...holder, path: [] });
    const inside = inToken(holder.token, holder.line, parent !== undefined);
    if (inside) return within(holder.child, inside);
    return next ? within(next.child, { ...next, path: [] }) : null;
  }

  const place = among(tokens, 0);
  return place && { offset: place.offset, split: splitAlong(place.path) };
}
