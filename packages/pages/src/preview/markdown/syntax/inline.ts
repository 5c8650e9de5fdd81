import type { Token, TokenizerThis, Tokens } from 'marked';

import { inlineFormula, replaceFormulas } from './formulas';

const CITATION = /^\[\^([^[\]\s]{1,100})\](?!\(\S*[/#.]\S*\))/;
const WIKI_LINK = /^(!?)\[\[(?![\s*_`"'])([^[\]|\n]{1,200})(?:\|([^[\]\n]{1,200}))?\]\](?![\]([])/;
/** No space just inside the marks and no word after them, so `a==b or c==d` stays text. */
const HIGHLIGHT = /^==(?![\s=>])((?:[^=\n`]|=(?!=)){1,1000})(?<![\s<])==(?![\w=])/;
const PICTURE_NAME = /\.(?:png|jpe?g|gif|webp|svg|bmp|avif)$/i;

function citation(source: string): Tokens.Generic | undefined {
  const [raw, label = ''] = CITATION.exec(source) ?? [];
  return raw ? { type: 'citation', raw, label: label.toLowerCase() } : undefined;
}

function wikiLink({ lexer }: TokenizerThis, source: string): Tokens.Generic | undefined {
  const [raw, embed, target = '', label = ''] = WIKI_LINK.exec(source) ?? [];
  // `[[1]]` with a definition of `[1]` is an ordinary link inside brackets.
  if (!raw || lexer.state.inLink || target.toLowerCase() in lexer.tokens.links) return undefined;
  const name = target.trim();
  const isImage = embed !== '' && PICTURE_NAME.test(name);
  const isSizeOnly = isImage && /^[\dx ]+$/.test(label);
  const text = isSizeOnly ? `${name}|${label.trim()}` : label.trim() || name;
  return {
    type: isImage ? 'image' : 'link',
    raw,
    href: name,
    text,
    tokens: [{ type: 'text', raw: text, text }],
  };
}

function readHighlight(
  { lexer }: TokenizerThis,
  source: string,
  previous: Token | undefined,
): Tokens.Generic | undefined {
  const [raw, text = ''] = HIGHLIGHT.exec(source) ?? [];
  if (!raw || /[\w=]/.test(previous?.raw.at(-1) ?? '')) return undefined;
  return { type: 'highlight', raw, tokens: lexer.inlineTokens(text) };
}

/** Reads a formula, a footnote's mark, a `[[link]]` or a `==highlight==`. */
export function ownInline(this: TokenizerThis, source: string, tokens: Token[]): Token | undefined {
  const first = source[0];
  if (first === '=' && !this.lexer.state.inRawBlock) {
    return readHighlight(this, source, tokens.at(-1));
  }
  if (first === '$' || first === '\\') {
    return this.lexer.state.inRawBlock ? undefined : inlineFormula(source);
  }
  return first === '[' || first === '!' ? (citation(source) ?? wikiLink(this, source)) : undefined;
}

/** Looks only as far as marked's own next stop, which all our other syntax starts at. */
export function findOwnInlineStart(text: string): number {
  return (/^[`~]{0,9}[^$\\<![`*~_]*?(?:\$|=(?==[^\s=]))/.exec(text)?.[0].length ?? 0) - 1;
}

/** Hides the `*`, `_` and `~` of formulas from emphasis. `masked` is marked's copy of `text`. */
export function maskFormulas(masked: string, text: string): string {
  if (!/[$\\]/.test(text) || !/[*_~]/.test(text)) return masked;
  const hidden = replaceFormulas(text, (raw) => raw.replace(/[*_~]/g, '+'));
  return masked.replace(/[*_~]/g, (_, at: number) => hidden.charAt(at));
}
