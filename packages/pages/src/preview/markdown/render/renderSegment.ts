import { getDefaults, Parser, type RendererExtensionFunction } from 'marked';

import { frontMatterHtml } from './frontMatter';
import { NoteRenderer } from './NoteRenderer';
import { References } from './References';
import { taskOffsets } from './taskOffsets';
import { codeHtml, escapeHtml } from '../../markup';
import { loosen, markCutEnds, PROSE_LEAD } from '../blocks/pieces';
import type { Segment } from '../blocks/segment';
import type { Survey } from '../blocks/Survey';
import { withinTags } from '../syntax/htmlTags';
import { withEmoji } from '../syntax/htmlText';
import { lexFully } from '../syntax/lex';
import type { NoteToken, OwnToken, TokenOf } from '../syntax/tokens';

type OwnRenderers = { [Type in OwnToken['type']]: (token: TokenOf<Type>) => string };

const errorHtml = (message: string): string => `<span data-md="error">${message}</span>`;

/** The footnotes that do not come straight after another, and so get a rule above them. */
function runOpeners(tokens: readonly NoteToken[], afterFootnote: boolean): Set<NoteToken> {
  const blocks = tokens.filter(({ type }) => type !== 'space');
  const follows = (index: number) =>
    index > 0 ? blocks[index - 1]?.type === 'footnote' : afterFootnote;
  return new Set(blocks.filter((token, index) => token.type === 'footnote' && !follows(index)));
}

function contentHtml(text: string, segment: Segment, survey: Survey): string {
  const { entry, exit, facts } = segment;
  const lead = entry.split?.lead ?? '';
  const tokens = lexFully(lead + text, entry.atStart, survey.links);
  const looseness = survey.loosenessIn(facts);
  markCutEnds(tokens, entry.split, exit.split).forEach(({ list }, index) => {
    if (looseness[index]) loosen(list);
  });

  let tasks: number[] | undefined;
  const nextTaskOffset = (): number =>
    ((tasks ??= taskOffsets(tokens, lead + text).reverse()).pop() ?? 0) - lead.length;
  const references = new References(segment, survey);
  const openers = runOpeners(tokens, entry.afterFootnote);
  const renderers: OwnRenderers = {
    formula: (token) => references.formula(token),
    formulaBlock: (token) => `<p>${parser.parseInline(token.tokens)}</p>\n`,
    citation: (token) => references.citation(token),
    footnote: (token) =>
      references.footnote(token.label, parser.parse(token.tokens), openers.has(token)),
    alert: (token) => `<p data-md="alert-title">${parser.parseInline(token.tokens)}</p>\n`,
    highlight: (token) => `<mark>${parser.parseInline(token.tokens)}</mark>`,
    frontMatter: frontMatterHtml,
    tooDeep: ({ raw }) => `${errorHtml('Nested too deeply to show:')} ${escapeHtml(raw)}`,
  };
  const parser: Parser = new Parser({
    ...getDefaults(),
    renderer: new NoteRenderer(references, nextTaskOffset),
    extensions: {
      renderers: renderers as Record<string, unknown> as Record<string, RendererExtensionFunction>,
      childTokens: {},
    },
  });
  const html = withEmoji(parser.parse(tokens));
  return lead ? html.replace(`${PROSE_LEAD}\n`, '') : html;
}

/** The HTML for a segment's `text`. If that cannot be made, the text is shown as it is. */
export function renderSegment(text: string, segment: Segment, survey: Survey): string {
  try {
    return withinTags(contentHtml(text, segment, survey), segment.entry.tags, segment.exit.tags);
  } catch {
    return `<p>${errorHtml('This part can’t be previewed.')}</p>${codeHtml(text)}`;
  }
}
