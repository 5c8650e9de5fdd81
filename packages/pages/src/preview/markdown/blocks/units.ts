import { awaitsCloser, FORMULA_REACH } from '../syntax/formulas';
import { type OpenTag, openTagsAfter } from '../syntax/htmlTags';
import { FRONT_MATTER_REACH } from '../syntax/lex';
import { type NoteToken, PROSE } from '../syntax/tokens';

/** Enough text past a block to be sure of where it ends. */
export const LOOKAHEAD = 300;
/** How far its end tag may be for an element to stay in one block, if repeating it would show. */
export const MAX_REACH = 32_000;
const INDIVISIBLE = ['details', 'table', 'ol'];
const WRAPPER_REACH = 3000;

/** Top-level tokens that cannot be read apart, with the blank lines after them. */
interface Unit {
  readonly from: number;
  to: number;
  readonly tokens: NoteToken[];
  /** The offset up to which the text must be lexed to be sure of this unit. */
  horizon: number;
  /** Whether it leaves an element open that an end tag within `MAX_REACH` would close. */
  readonly awaitsEndTag?: boolean;
}

function startsUnit({ type, raw }: NoteToken, previous: NoteToken): boolean {
  if (type === 'space' || !previous.raw.endsWith('\n')) return false;
  // By itself, a line such as `2. x` would be read differently than under a paragraph or definition.
  if (previous.type === 'paragraph' && PROSE.includes(type)) {
    return type === 'table' && !/^[-*+\d<[\s]/.test(raw);
  }
  if (type === 'formulaBlock' && /^(?: {4}| *\t)/.test(raw)) return false;
  return previous.type !== 'def' || (type === 'def' && raw.startsWith('['));
}

function reachOf(token: NoteToken, next: NoteToken | undefined): number {
  if (!PROSE.includes(token.type)) return 0;
  if (awaitsCloser(token.raw)) return FORMULA_REACH + LOOKAHEAD;
  return next?.type === 'formulaBlock' ? next.raw.length + LOOKAHEAD : 0;
}

const awaitsMatterEnd = ({ type, raw }: NoteToken): boolean =>
  type !== 'frontMatter' && /^(?:---|\+\+\+)/.test(raw);

export function unitsOf(tokens: readonly NoteToken[], atStart: boolean): Unit[] {
  const units: Unit[] = [];
  tokens.forEach((token, index) => {
    const previous = tokens[index - 1];
    if (!previous || startsUnit(token, previous)) {
      const from = units.at(-1)?.to ?? 0;
      const horizon = atStart && !previous && awaitsMatterEnd(token) ? FRONT_MATTER_REACH : 0;
      units.push({ from, to: from, tokens: [], horizon });
    }
    const unit = units.at(-1) as Unit;
    unit.tokens.push(token);
    unit.to += token.raw.length;
    unit.horizon = Math.max(unit.horizon, unit.to + reachOf(token, tokens[index + 1]));
  });
  return units;
}

/**
 * The units from `first` on that close the HTML elements it opens, or it alone if that is far.
 * `textAt` gives `MAX_REACH` of source, which is much cheaper to search than to lex.
 */
export function groupAt(
  units: readonly Unit[],
  first: number,
  around: readonly OpenTag[],
  textAt: (offset: number) => string,
): Unit[] {
  const start = units[first] as Unit;
  let tags = openTagsAfter(around, start.tokens);
  const stillOpen = () => tags.filter((tag) => !around.includes(tag));
  const indivisible = stillOpen().find(({ name }) => INDIVISIBLE.includes(name));
  const mayClose =
    indivisible && textAt(start.from).toLowerCase().includes(`</${indivisible.name}`);
  const limit = start.from + (mayClose ? MAX_REACH : WRAPPER_REACH);

  let end = first + 1;
  for (let unit; stillOpen().length > 0 && (unit = units[end]); end++) {
    if (unit.to > limit) {
      const horizon = Math.max(start.horizon, limit);
      return [{ ...start, horizon, awaitsEndTag: indivisible !== undefined }];
    }
    tags = openTagsAfter(tags, unit.tokens);
  }
  return units.slice(first, end);
}
