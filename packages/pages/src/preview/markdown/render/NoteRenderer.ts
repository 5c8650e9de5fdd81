import { decodeHTMLStrict } from 'entities/decode';
import { Renderer, type Token } from 'marked';

import type { References } from './References';
import { codeHtml, escapeHtml } from '../../markup';
import { plainText } from '../syntax/plainText';
import { childrenOf, type CutEnds, type TokenOf } from '../syntax/tokens';

/** In a sentence these are shown as text, as on GitHub: as tags they would hide the words after them. */
const SWALLOWING_TAG =
  /^<\/?(?:title|textarea|style|xmp|iframe|noembed|noframes|script|plaintext)\b/i;

/** Obsidian ends a description with `|300` or `|300x200`. The height follows from the width. */
const IMAGE_SIZE = /\| ?(\d{2,4})(?:x\d+)?$/;

const withAttributes = (html: string, attributes: string): string =>
  attributes ? html.replace(/^<\w+/, (tag) => tag + attributes) : html;

const withCutEnds = (html: string, { continued, continues }: CutEnds): string =>
  withAttributes(html, (continued ? ' data-continued' : '') + (continues ? ' data-continues' : ''));

/** The first word, also out of `{r, echo=FALSE}`, `js{1,3}` and `rust,no_run`. */
const languageIn = (info = ''): string =>
  /^[{.]*([^\s,{}]*)/.exec(decodeHTMLStrict(info))?.[1] ?? '';

export class NoteRenderer extends Renderer {
  constructor(
    private readonly references: References,
    private readonly nextTaskOffset: () => number,
  ) {
    super();
  }

  override heading(token: TokenOf<'heading'>): string {
    const id = this.references.headingId(token);
    return withAttributes(super.heading(token), id && ` id="${escapeHtml(id)}"`);
  }

  override code(token: TokenOf<'code'>): string {
    const code = token.text.replace(/[^\n]$/, '$&\n');
    const language = languageIn(token.lang);
    const isPartOfDiagram = language === 'mermaid' && (token.continued ?? token.continues);
    return `${withCutEnds(codeHtml(code, isPartOfDiagram ? '' : language), token)}\n`;
  }

  override blockquote(token: TokenOf<'blockquote'>): string {
    const [first] = childrenOf(token);
    if (first?.type !== 'alert') return withCutEnds(super.blockquote(token), token);
    // An alert that is cut into several blocks cannot share one `details` element.
    const html =
      first.isFolded && !token.continued && !token.continues
        ? this.renderFoldedAlert(first, token.tokens.slice(1))
        : super.blockquote({ ...token, tokens: token.tokens.slice(token.continued ? 1 : 0) });
    return withCutEnds(withAttributes(html, ` data-md="alert ${first.kind}"`), token);
  }

  override list(token: TokenOf<'list'>): string {
    const needsRoom = token.continued && Number(token.start) + token.items.length > 1000;
    return withCutEnds(
      withAttributes(super.list(token), needsRoom ? ' data-md="long"' : ''),
      token,
    );
  }

  override listitem(token: TokenOf<'list_item'>): string {
    return withCutEnds(super.listitem(token), token);
  }

  override checkbox({ checked }: TokenOf<'checkbox'>): string {
    return `<input type="checkbox" data-task="${this.nextTaskOffset()}"${checked ? ' checked' : ''}> `;
  }

  override paragraph(token: TokenOf<'paragraph'>): string {
    return withCutEnds(super.paragraph(token), token);
  }

  override table(token: TokenOf<'table'>): string {
    const html = super.table(token);
    if (!token.columns) return html;
    const width = token.columns.reduce((sum, column) => sum + column);
    const columns = token.columns.map((column) => `<col width="${column}">`).join('');
    const rows = html.slice(html.indexOf(token.continued ? '<tbody>' : '<thead>'));
    return withCutEnds(`<table width="${width}"><colgroup>${columns}</colgroup>${rows}`, token);
  }

  override link(token: TokenOf<'link'>): string {
    return super.link(token.autolink ? token : { ...token, href: decodeHTMLStrict(token.href) });
  }

  override image(token: TokenOf<'image'>): string {
    if (!/[$|]|\\\(|\[\^|==/.test(token.text)) return super.image(token);
    // Our own tokens would put their HTML into the description.
    const [text = '', width] = plainText(childrenOf(token)).split(IMAGE_SIZE);
    const html = super.image({ ...token, tokens: [{ type: 'text', raw: text, text }] });
    return withAttributes(html, width ? ` width="${width}"` : '');
  }

  override html(token: TokenOf<'html'>): string {
    if ('tokens' in token) return this.parser.parseInline(childrenOf(token));
    return !token.block && SWALLOWING_TAG.test(token.text) ? escapeHtml(token.text) : token.text;
  }

  private renderFoldedAlert(marker: TokenOf<'alert'>, content: Token[]): string {
    const summary = `<summary data-md="alert-title">${this.parser.parseInline(marker.tokens)}</summary>`;
    return `<blockquote><details>${summary}${this.parser.parse(content)}</details></blockquote>\n`;
  }
}
