import type { MarkedToken, Token } from 'marked';

import { countOccurrences } from '@foxleaf/core/text/occurrences';

import type { AlertMarker } from './alerts';
import type { Formula } from './formulas';

export type OwnToken =
  | Formula
  | { type: 'formulaBlock'; raw: string; tokens: Token[] }
  | { type: 'footnote'; raw: string; label: string; tokens: Token[] }
  | { type: 'citation'; raw: string; label: string }
  | ({ type: 'alert'; tokens: Token[] } & AlertMarker)
  | { type: 'highlight'; raw: string; tokens: Token[] }
  | { type: 'frontMatter'; raw: string; language: 'yaml' | 'toml'; text: string }
  | { type: 'tooDeep'; raw: string };

/** Marks on a list, item, quote, paragraph, table or code block that is cut into pieces. */
export interface CutEnds {
  continued?: boolean;
  continues?: boolean;
  /** A table's column widths, the same in each piece. */
  columns?: readonly number[];
}

/** `id` is the one that a heading gives itself with `{#id}`. */
export type NoteToken = (MarkedToken | OwnToken) & CutEnds & { id?: string };

export type TokenOf<Type extends NoteToken['type']> = Extract<NoteToken, { type: Type }>;

/** The blocks that hold inline text, and those that hold other blocks. */
export const PROSE: readonly string[] = ['paragraph', 'text', 'heading', 'table'];
export const NESTING: readonly string[] = ['list', 'list_item', 'blockquote'];

export function childrenOf(token: NoteToken): NoteToken[] {
  if (token.type === 'list') return token.items;
  return (('tokens' in token && token.tokens) || []) as NoteToken[];
}

export function countLines(text: string): number {
  return countOccurrences(text, '\n');
}

/** The offset at which each line starts. */
export function lineStarts(text: string): number[] {
  const starts = [0];
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) starts.push(at + 1);
  return starts;
}

/**
 * Visits every token in reading order, with its line. marked gives no positions, and strips markers
 * and indents from nested source, but it keeps that source line for line.
 */
export function visit(
  tokens: readonly NoteToken[],
  visitor: (token: NoteToken, line: number) => void,
  line = 0,
): void {
  for (const token of tokens) {
    visitor(token, line);
    if (token.type === 'table') {
      [token.header, [], ...token.rows].forEach((cells, row) => {
        for (const cell of cells) visit(cell.tokens as NoteToken[], visitor, line + row);
      });
    } else visit(childrenOf(token), visitor, line);
    line += countLines(token.raw);
  }
}
