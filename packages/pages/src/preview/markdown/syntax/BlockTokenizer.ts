import { Tokenizer, type Tokens } from 'marked';

import { readAlertMarker } from './alerts';
import { blockFormula, inlineFormula, LITERAL, replaceFormulas } from './formulas';
import { aroundFormulas } from './htmlText';
import { countLines, lineStarts, type OwnToken, type TokenOf } from './tokens';

const FOOTNOTE_START = /^ {0,3}\[\^([^\]\s]{1,100})\]:[ \t]*/;
const FOOTNOTE_BODY =
  /^.*(?:\n(?![ \t]*(?:\n|$)| ?(?:\[[^\]\n]+\]:|#{1,6} |[<>]|[-*+] |\d+[.)] |```|~~~|---)).*|\n(?:[ \t]*\n)+(?: {2}|\t)[ \t]*\S.*)*/;
const HEADING_WITH_ID = /^( {0,3}#{1,6} .*) \{#([^\s{}]+)\}[ \t]*(?=\n|$)/;
const ASKS_FOR_MARKDOWN = /\smarkdown=["']?(?:1|span|block)/;
const OWN_BLOCK_HINT = /\$\$|\n {0,3}(?:\\\[|\\begin\{|\[\^)/;
const OWN_BLOCK_OR_LITERAL = new RegExp(`\\n {0,3}(?=[$\\\\[])|\\$|${LITERAL.source}`, 'g');
const TABLE_LINES = /^.+\n {0,3}([-:|][-:| \t]*)(?=\n|$)(?:\n.+)*/;

const cellCount = (row: string): number =>
  row
    .trim()
    .replace(/\\.|^\||\|$/g, '')
    .split('|').length;

/** Bars inside a formula are the formula's own, unless the row needs them to fill its columns. */
const withFormulaBarsEscaped = (row: string, columns: number): string =>
  cellCount(row) > columns ? replaceFormulas(row, (raw) => raw.replace(/\\?\|/g, '\\|')) : row;

/** Where a display formula or a footnote starts within `prose`, which `source` starts with. */
function interruptionIn(prose: string, source: string): number | undefined {
  if (!OWN_BLOCK_HINT.test(prose)) return undefined;
  let skipped = 0;
  for (const { 0: found, index } of prose.matchAll(OWN_BLOCK_OR_LITERAL)) {
    if (index < skipped) continue;
    if (found[0] === '\n') {
      const line = source.slice(index + found.length);
      if (FOOTNOTE_START.test(line) || blockFormula(line)) return index;
    } else if (found === '$') {
      const spansLines = blockFormula(source.slice(index))?.raw.includes('\n');
      if (spansLines && prose.slice(0, index).trim()) return index;
      skipped = index + (inlineFormula(prose.slice(index))?.raw.length ?? 0);
    }
  }
  return undefined;
}

/**
 * Adds display formulas, footnotes and alerts to marked's blocks. They are not block extensions,
 * since with any of those marked turns the tabs of code inside a list into spaces.
 */
export class BlockTokenizer extends Tokenizer {
  override html(source: string): Tokens.HTML | undefined {
    return (this.ownBlock(source) as Tokens.HTML | undefined) ?? this.htmlBlock(source);
  }

  override heading(source: string): TokenOf<'heading'> | undefined {
    const [raw, title = '', id] = HEADING_WITH_ID.exec(source) ?? [];
    const heading = super.heading(raw ? title : source);
    return raw && heading ? { ...heading, raw, id } : heading;
  }

  override paragraph(source: string): Tokens.Paragraph | undefined {
    return this.untilInterrupted(source, (text) => super.paragraph(text));
  }

  override text(source: string): Tokens.Text | undefined {
    return this.untilInterrupted(source, (text) => super.text(text));
  }

  override lheading(source: string): Tokens.Heading | undefined {
    return this.untilInterrupted(source, (text) =>
      text === source ? super.lheading(text) : undefined,
    );
  }

  override table(source: string): Tokens.Table | undefined {
    const [lines, delimiter = ''] = TABLE_LINES.exec(source) ?? [];
    if (!lines || !/\$|\\\(/.test(lines)) return super.table(source);
    const columns = cellCount(delimiter);
    const table = super.table(lines.replace(/.+/g, (row) => withFormulaBarsEscaped(row, columns)));
    if (!table) return undefined;
    const nextLine = lineStarts(lines)[countLines(table.raw) + 1];
    return { ...table, raw: nextLine ? lines.slice(0, nextLine - 1) : lines };
  }

  private untilInterrupted<Prose extends { raw: string }>(
    source: string,
    read: (text: string) => Prose | undefined,
  ): Prose | undefined {
    const prose = read(source);
    const end = prose && interruptionIn(prose.raw, source);
    if (!end) return prose;
    this.lexer.inlineQueue.pop();
    return read(source.slice(0, end));
  }

  private htmlBlock(source: string): Tokens.HTML | undefined {
    const html = super.html(source);
    if (!html) return undefined;
    if (ASKS_FOR_MARKDOWN.test(html.raw))
      return Object.assign(html, { tokens: this.lexer.inline(html.text) });
    return /[$\\]/.test(html.raw)
      ? Object.assign(html, { tokens: aroundFormulas(html.text) })
      : html;
  }

  private ownBlock(source: string): OwnToken | undefined {
    const indent = /^[ \t]*(?=[$\\[])/.exec(source)?.[0];
    if (indent === undefined) return undefined;
    const formula = blockFormula(source.slice(indent.length));
    if (!formula) return this.footnote(source) ?? this.alert(source);
    const raw = indent + formula.raw;
    const trailing = /^[ \t]*/.exec(source.slice(raw.length))?.[0] ?? '';
    return { type: 'formulaBlock', raw: raw + trailing, tokens: [formula] };
  }

  private footnote(source: string): OwnToken | undefined {
    const [start, label = ''] = FOOTNOTE_START.exec(source) ?? [];
    if (!start) return undefined;
    const body = FOOTNOTE_BODY.exec(source.slice(start.length))?.[0] ?? '';
    this.lexer.state.top = true;
    const tokens = this.lexer.blockTokens(body.replace(/^(?: {1,4}|\t)/gm, ''), []);
    return { type: 'footnote', raw: start + body, label: label.toLowerCase(), tokens };
  }

  private alert(source: string): OwnToken | undefined {
    const { inBlockquote, top, lastToken } = this.lexer.state;
    const marker = inBlockquote && top && !lastToken ? readAlertMarker(source) : undefined;
    return marker && { type: 'alert', ...marker, tokens: this.lexer.inline(marker.title) };
  }
}
