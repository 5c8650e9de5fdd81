import { getDefaults, Hooks, Lexer, type Links, type Token } from 'marked';

import { BlockTokenizer } from './BlockTokenizer';
import { findOwnInlineStart, maskFormulas, ownInline } from './inline';
import type { NoteToken } from './tokens';

export const FRONT_MATTER_REACH = 16_000;

const MAX_NESTING = 32;
const YAML_MATTER =
  /^---[ \t]*\n((?:(?:#.*)?\n)*[^\s:#][^\n:]*:(?=\s)[^]*?)\n(?:---|\.\.\.)[ \t]*(?=\n|$)/;
const TOML_MATTER = /^\+\+\+[ \t]*\n([^]*?)\n\+\+\+[ \t]*(?=\n|$)/;

function mathFence(token: NoteToken): NoteToken | undefined {
  if (token.type !== 'code' || token.lang !== 'math') return undefined;
  const { raw, text: tex } = token;
  // Until it is closed it runs on over the rest of the note, and has to be cut like any fence.
  if (!/(?:```|~~~)$/.test(raw.trimEnd())) return undefined;
  return { type: 'formulaBlock', raw, tokens: [{ type: 'formula', raw, tex, display: true }] };
}

/** marked's lexer with this app's syntax, and a limit to its recursion. */
class NoteLexer extends Lexer {
  private depth = 0;
  private inlineSource = '';

  constructor() {
    const hooks = new Hooks();
    super({
      ...getDefaults(),
      hooks,
      tokenizer: new BlockTokenizer(),
      extensions: {
        inline: [ownInline],
        startInline: [findOwnInlineStart],
        renderers: {},
        childTokens: {},
      },
    });
    hooks.emStrongMask = (masked) => maskFormulas(masked, this.inlineSource);
  }

  override blockTokens<List extends Token[]>(
    source: string,
    tokens?: List,
    clipped?: boolean,
  ): List {
    const blocks = this.nested(source, tokens ?? [], (list) =>
      super.blockTokens(source, list, clipped),
    );
    blocks.forEach((block, index) => (blocks[index] = mathFence(block as NoteToken) ?? block));
    return blocks as List;
  }

  override inlineTokens(source: string, tokens: Token[] = []): Token[] {
    this.inlineSource = source;
    // A `<code>` or `<a>` left open must not change how later paragraphs are read.
    if (this.depth === 0) Object.assign(this.state, { inLink: false, inRawBlock: false });
    return this.nested(source, tokens, (list) => super.inlineTokens(source, list));
  }

  private nested(source: string, tokens: Token[], read: (tokens: Token[]) => Token[]): Token[] {
    this.depth++;
    if (this.depth > MAX_NESTING) tokens.push({ type: 'tooDeep', raw: source });
    else read(tokens);
    this.depth--;
    return tokens;
  }
}

function frontMatter(text: string): NoteToken[] {
  const yaml = YAML_MATTER.exec(text);
  const [raw, body = ''] = yaml ?? TOML_MATTER.exec(text) ?? [];
  if (!raw || raw.length > FRONT_MATTER_REACH) return [];
  return [{ type: 'frontMatter', raw, language: yaml ? 'yaml' : 'toml', text: body }];
}

/** Blocks only, whose `raw` texts add up to `text`. Front matter counts only `atStart` of a note. */
export function lexBlocks(text: string, atStart: boolean, lexer = new NoteLexer()): NoteToken[] {
  const tokens = atStart ? frontMatter(text) : [];
  return lexer.blockTokens(text.slice(tokens[0]?.raw.length), tokens);
}

/** Blocks with their inline content. `links` replaces the definitions that `text` itself holds. */
export function lexFully(text: string, atStart: boolean, links: Links): NoteToken[] {
  const lexer = new NoteLexer();
  const tokens = lexBlocks(text, atStart, lexer);
  lexer.tokens.links = links;
  for (const { src, tokens: inline } of lexer.inlineQueue) lexer.inlineTokens(src, inline);
  return tokens;
}

export function lexInline(text: string, links: Links): NoteToken[] {
  const lexer = new NoteLexer();
  lexer.tokens.links = links;
  return lexer.inlineTokens(text) as NoteToken[];
}

export const noLinks = (): Links => Object.create(null) as Links;
