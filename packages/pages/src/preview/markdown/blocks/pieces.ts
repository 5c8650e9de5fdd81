// What lets the pieces of one huge list, quote, table, paragraph or fence read and look as one.

import type { Split } from './segment';
import { childrenOf, type NoteToken, type TokenOf } from '../syntax/tokens';

/** Stands in a lead for the content that earlier pieces hold. */
const FILLER = '<!---->';
/** Starts a paragraph, so that the piece's first line is read as one more line of it. */
export const PROSE_LEAD = '<wbr><wbr>';
/** Starts an HTML block, and is ignored by the browser. */
const HTML_LEAD = '</col>';
const RAW_HTML_OPENER = /^ *(?:<!--|<\?|<!\[CDATA\[|<(?:pre|script|style|textarea)\b[^>\n]*>)/i;
const ITEM_MARKER = /^ {0,3}\S+(?: {1,4}(?=\S)|\t)?/;
const COLUMN = { padding: 28, perCharacter: 8, minCharacters: 6, maxCharacters: 28 };

/** A token that is cut, and which of its children the next piece starts in. */
export interface Level {
  readonly token: NoteToken;
  readonly child: number;
}

function columnWidths({ header, rows }: TokenOf<'table'>): number[] {
  const shownLength = (text = '') => text.replace(/\]\([^)]*\)|<[^<>]*>/g, '').length;
  return header.map((title, column) => {
    const lengths = rows.map((row) => shownLength(row[column]?.text));
    const longest = Math.max(COLUMN.minCharacters, shownLength(title.text), ...lengths);
    return COLUMN.padding + COLUMN.perCharacter * Math.min(COLUMN.maxCharacters, longest);
  });
}

function openingLines(token: NoteToken): string[] {
  switch (token.type) {
    case 'blockquote':
      return token.tokens[0]?.type === 'alert' ? token.tokens[0].raw.split('\n', 1) : [];
    case 'code':
      return token.codeBlockStyle ? [] : token.raw.split('\n', 1);
    case 'paragraph':
    case 'text':
      return [PROSE_LEAD];
    case 'table':
      return token.raw.split('\n', 2);
    case 'html':
      return [RAW_HTML_OPENER.exec(token.raw)?.[0] ?? HTML_LEAD];
    default:
      return [];
  }
}

function leadFor(path: readonly Level[]): string {
  let lead = '';
  let markers = '';
  const addLine = (line: string): void => {
    lead += `${markers}${line}\n`;
    markers = markers.replace(/[^>\t]/g, ' ');
  };
  for (const { token } of path) {
    if (token.type === 'blockquote') markers += '> ';
    if (token.type === 'list_item')
      markers += ITEM_MARKER.exec(token.raw)?.[0].replace(/\S$/, '$& ');
    openingLines(token).forEach(addLine);
  }
  if (/[^>\s]/.test(markers)) addLine(FILLER);
  return lead;
}

export function splitAlong(path: readonly Level[]): Split | null {
  if (path.length === 0) return null;
  const levels = path.map(({ token, child }) => ({
    type: token.type,
    start: token.type === 'list' && token.ordered ? Number(token.start) + child : undefined,
    columns: token.type === 'table' ? (token.columns ?? columnWidths(token)) : undefined,
  }));
  return { lead: leadFor(path), levels };
}

const isContent = ({ type, raw }: NoteToken): boolean =>
  type !== 'space' && type !== 'alert' && raw.trimEnd() !== FILLER;

/** The tokens that `split` names, along the first (0) or the last (-1) edge of a piece. */
function alongEdge(tokens: readonly NoteToken[], split: Split | null, edge: 0 | -1): NoteToken[] {
  const path: NoteToken[] = [];
  for (const { type, columns } of split?.levels ?? []) {
    const token = tokens.filter(isContent).at(edge);
    if (token?.type !== type) break;
    path.push(Object.assign(token, { columns }));
    tokens = childrenOf(token);
  }
  return path;
}

/**
 * Marks the tokens that begin in an earlier piece or end in a later one, and gives them the
 * numbers and columns that they have there. Returns the lists among them.
 */
export function markCutEnds(
  tokens: readonly NoteToken[],
  before: Split | null,
  after: Split | null,
): { list: TokenOf<'list'>; depth: number }[] {
  const first = alongEdge(tokens, before, 0);
  const last = alongEdge(tokens, after, -1);
  first.forEach((token, depth) => {
    token.continued = true;
    if (token.type === 'list') token.start = before?.levels[depth]?.start ?? '';
  });
  for (const token of last) token.continues = true;
  return [...new Set([...first, ...last])].flatMap((list) =>
    list.type === 'list' ? { list, depth: Math.max(first.indexOf(list), last.indexOf(list)) } : [],
  );
}

/** A blank line in any piece of a list spaces out all of its items. */
export function loosen(list: TokenOf<'list'>): void {
  for (const item of list.loose ? [] : list.items) {
    const box = item.tokens.filter(({ type }) => type === 'checkbox');
    item.tokens = childrenOf(item).flatMap((token): NoteToken[] => {
      if (token.type === 'checkbox') return [];
      if (token.type !== 'text') return [token];
      return [{ ...token, type: 'paragraph', tokens: [...box.splice(0), ...childrenOf(token)] }];
    });
  }
}
