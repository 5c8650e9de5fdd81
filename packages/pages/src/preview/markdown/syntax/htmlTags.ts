import { LITERAL } from './formulas';
import { childrenOf, type NoteToken, PROSE, NESTING } from './tokens';

/** An HTML element that a block opened and left open. */
export interface OpenTag {
  readonly name: string;
  readonly source: string;
}

const MAX_OPEN_TAGS = 16;
const TAG =
  /<!--[^]*?(?:-->|$)|<(script|style|textarea)\b[^]*?(?:<\/\1>|$)|<(\/?)([a-z]+)(?:\s(?:"[^"]*"|'[^']*'|[^<>"'])*)?>/gi;

const CONTAINERS = new Set(
  (
    'article aside blockquote center dd details div dl figcaption figure footer header li main nav ' +
    'ol section summary table tbody td tfoot th thead tr ul'
  ).split(' '),
);
/** These last beyond a block only when they stand in an HTML block, not in a paragraph. */
const STYLES = new Set('b del em font i s small span strong sub sup u'.split(' '));
/** The open elements that a start tag ends, where HTML lets their end tags be left out. */
const ENDED_BY: Readonly<Record<string, readonly string[]>> = {
  li: ['li'],
  dd: ['dd'],
  td: ['td', 'th'],
  th: ['td', 'th'],
  tr: ['td', 'th', 'tr'],
};

/** The source in which a block token's own HTML tags stand, without code spans and escapes. */
export function markupOf(token: NoteToken): string {
  if (!token.raw.includes('<')) return '';
  if (token.type === 'html') return token.raw;
  return PROSE.includes(token.type) ? token.raw.replace(LITERAL, '') : '';
}

function afterMarkup(open: readonly OpenTag[], token: NoteToken): readonly OpenTag[] {
  const markup = markupOf(token);
  if (!markup) return open;
  const tags = [...open];
  for (const [source, , slash, written = ''] of markup.matchAll(TAG)) {
    const name = written.toLowerCase();
    if (!CONTAINERS.has(name) && !STYLES.has(name)) continue;
    if (slash) {
      const index = tags.map((tag) => tag.name).lastIndexOf(name);
      if (index >= 0) tags.length = index;
    } else {
      while (ENDED_BY[name]?.includes(tags.at(-1)?.name ?? '')) tags.pop();
      if (tags.length < MAX_OPEN_TAGS) tags.push({ name, source });
    }
  }
  return tags.filter(
    (tag) => token.type === 'html' || CONTAINERS.has(tag.name) || open.includes(tag),
  );
}

/** The elements still open after block tokens. A list or quote closes those that it opens. */
export function openTagsAfter(
  open: readonly OpenTag[],
  tokens: readonly NoteToken[],
): readonly OpenTag[] {
  return tokens.reduce((tags, token) => {
    if (!token.raw.includes('<')) return tags;
    if (!NESTING.includes(token.type)) return afterMarkup(tags, token);
    return openTagsAfter(tags, childrenOf(token)).filter((tag) => tags.includes(tag));
  }, open);
}

/** Balances one block's HTML. A `<details>` is not opened again, which would fold each block. */
export function withinTags(
  html: string,
  before: readonly OpenTag[],
  after: readonly OpenTag[],
): string {
  const reopened = before.filter(({ name }) => name !== 'details').map(({ source }) => source);
  const closed = after.map(({ name }) => `</${name}>`).reverse();
  return reopened.join('') + html + closed.join('');
}
