import { markCutEnds } from './pieces';
import type { Carry, Fact, Segment, Split } from './segment';
import { findDefinitions } from '../../math/definitions';
import { numberFormula } from '../syntax/equations';
import { markupOf, openTagsAfter } from '../syntax/htmlTags';
import { lexBlocks, lexFully, noLinks } from '../syntax/lex';
import { countLines, type NoteToken, visit } from '../syntax/tokens';

/** Inline content is costly to read, and only these give it a meaning outside its segment. */
const INLINE_FACT_HINT = /\[\^|\\(?:begin|label|[gex]?def|let|\w*command|Declare)/;
const HTML_ANCHOR = /<[a-z][^<>]*?\s(?:id|name)\s*=\s*(?:"([^"]+)"|'([^']+)'|([^\s"'<>]+))/gi;
const HTML_HEADING = /<h([1-6])\b[^<>]*>([^]{0,2000}?)<\/h\1>/gi;
const MAX_PRELUDE = 50_000;

function matchesWithLines(text: string, pattern: RegExp, line: number) {
  let counted = 0;
  return [...text.matchAll(pattern)].map((match) => {
    line += countLines(text.slice(counted, match.index));
    counted = match.index;
    return { line, groups: match.slice(1) };
  });
}

function factsInMarkup(markup: string, firstLine: number): Fact[] {
  const shown = markup.replace(/<!--[^]*?(?:-->|$)/g, (comment) => comment.replace(/.+/g, ''));
  const anchors = matchesWithLines(shown, HTML_ANCHOR, firstLine).map(({ line, groups }): Fact => ({
    kind: 'anchor',
    line,
    label: groups.join(''),
  }));
  const headings = matchesWithLines(shown, HTML_HEADING, firstLine).map(
    ({ line, groups: [level, source = ''] }): Fact => ({
      kind: 'heading',
      line,
      level: Number(level),
      source,
      inHtml: true,
    }),
  );
  return [...anchors, ...headings];
}

function factsIn(token: NoteToken, line: number): Fact[] {
  const markup = token.type === 'html' && !token.block ? '' : markupOf(token);
  const facts = markup ? factsInMarkup(markup, line) : [];
  if (token.type === 'def') {
    facts.push({ kind: 'link', label: token.tag, href: token.href, title: token.title });
  } else if (token.type === 'heading') {
    facts.push({ kind: 'heading', line, level: token.depth, source: token.text, id: token.id });
  } else if (token.type === 'footnote' || token.type === 'citation') {
    facts.push({ kind: token.type, line, label: token.label });
  }
  return facts;
}

function withDefinitions(prelude: string, tex: string): string {
  return findDefinitions(tex).reduce((result, definition) => {
    // Authors set this for one matrix, not for the rest of the note.
    if (definition.tex.includes('\\arraystretch') || result.length > MAX_PRELUDE) return result;
    return `${result.replace(`${definition.tex}\n`, '')}${definition.tex}\n`;
  }, prelude);
}

function listPieces(tokens: readonly NoteToken[], { text, entry, split = null }: Stretch): Fact[] {
  return markCutEnds(tokens, entry.split, split).map(({ list, depth }) => {
    const holdsCut = list.continues === true && depth + 2 >= (split?.levels.length ?? 0);
    const loose = list.loose || (holdsCut && /\n[> \t]*\n$/.test(text));
    return { kind: 'listPiece', depth, first: !list.continued, loose };
  });
}

interface Stretch {
  /** Without the lead of `entry`. */
  readonly text: string;
  readonly entry: Carry;
  /** Its block tokens, if they are at hand. */
  readonly blocks?: readonly NoteToken[];
  readonly split?: Split | null;
  readonly reach?: number;
}

/** Works out what a stretch of source means for the rest of the note. */
export function describe(stretch: Stretch): Segment {
  const { text, entry, blocks, split = null, reach = 0 } = stretch;
  const lead = entry.split?.lead ?? '';
  const tokens = INLINE_FACT_HINT.test(text)
    ? lexFully(lead + text, entry.atStart, noLinks())
    : (blocks ?? lexBlocks(lead + text, entry.atStart));
  const facts = listPieces(tokens, stretch);
  let { equations, prelude } = entry;

  const note = (token: NoteToken, line: number): void => {
    if (token.type !== 'formula') {
      for (const fact of factsIn(token, line))
        if (!('line' in fact) || fact.line >= 0) facts.push(fact);
      return;
    }
    prelude = withDefinitions(prelude, token.tex);
    if (!token.display) return;
    const { count, labels } = numberFormula(token.tex, equations);
    equations = count;
    for (const label of labels) facts.push({ kind: 'equation', line, ...label });
  };
  visit(tokens, note, -countLines(lead));

  const tags = openTagsAfter(entry.tags, tokens);
  const afterFootnote = tokens.filter(({ type }) => type !== 'space').at(-1)?.type === 'footnote';
  const exit = { atStart: false, split, tags, afterFootnote, equations, prelude };
  return { length: text.length, reach, entry, exit, facts };
}
