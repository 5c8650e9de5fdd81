import { slug } from 'github-slugger';

import { escapeHtml, formulaHtml } from '../../markup';
import { findDefinitions } from '../../math/definitions';
import type { Segment } from '../blocks/segment';
import { citationId, footnoteId, type Survey, type Target } from '../blocks/Survey';
import { numberFormula } from '../syntax/equations';
import { plainText } from '../syntax/plainText';
import { childrenOf, type TokenOf } from '../syntax/tokens';

const MAX_BACK_LINKS = 50;
const EQUATION_REFERENCE = /\\(eq)?ref\s*\{([^{}]+)\}/g;

const hrefTo = (id: string): string => `#${encodeURIComponent(id)}`;

function onlyDefines(tex: string): boolean {
  const definitions = findDefinitions(tex);
  const rest = definitions.reduceRight(
    (text, { from, to }) => text.slice(0, from) + text.slice(to),
    tex,
  );
  return definitions.length > 0 && !rest.trim();
}

/** Writes what a segment numbers or refers to. Its tokens must come in reading order. */
export class References {
  private readonly unused: Target[];
  private equations: number;

  constructor(
    segment: Segment,
    private readonly survey: Survey,
  ) {
    this.unused = [...survey.targetsIn(segment.facts)];
    this.equations = segment.entry.equations;
  }

  headingId(heading: TokenOf<'heading'>): string {
    const id = this.take(({ fact }) => fact.kind === 'heading' && !fact.inHtml);
    return id ?? heading.id ?? slug(plainText(childrenOf(heading)));
  }

  citation({ label, raw }: TokenOf<'citation'>): string {
    const number = this.survey.footnotes.get(label)?.number;
    if (!number) return escapeHtml(raw);
    const id = this.take(({ fact }) => fact.kind === 'citation' && fact.label === label) ?? '';
    const link = `href="${hrefTo(footnoteId(label))}" aria-label="Footnote ${number}"`;
    return `<sup data-md="citation"><a id="${escapeHtml(id)}" ${link}>${number}</a></sup>`;
  }

  footnote(label: string, body: string, opensRun: boolean): string {
    const { number = 0, citations = 0 } = this.survey.footnotes.get(label) ?? {};
    const backLinks = Array.from({ length: Math.min(citations, MAX_BACK_LINKS) }, (_, index) => {
      const link = `href="${hrefTo(citationId(label, index + 1))}" aria-label="Back to the text"`;
      return `&nbsp;<a data-md="back" ${link}>↩\uFE0E${index > 0 ? `<sup>${index + 1}</sup>` : ''}</a>`;
    }).join('');
    const content = body.replace(/(?:<\/p>\n)?$/, (end) => backLinks + end);
    const kinds = ['footnote', opensRun && 'first', !number && 'uncited'].filter(Boolean).join(' ');
    const item = `<li id="${escapeHtml(footnoteId(label))}">${content}</li>`;
    return `<ol data-md="${kinds}" start="${number}">${item}</ol>\n`;
  }

  formula({ tex, display }: TokenOf<'formula'>): string {
    if (onlyDefines(tex)) return '';
    if (display) ({ tex, count: this.equations } = numberFormula(tex, this.equations));
    const resolved = tex.replace(EQUATION_REFERENCE, (written, bracketed, label: string) => {
      const number = this.survey.equations.get(label);
      if (number === undefined) return written;
      return `\\href{${hrefTo(label)}}{\\text{${bracketed ? `(${number})` : number}}}`;
    });
    return formulaHtml(resolved, display);
  }

  private take(isWanted: (target: Target) => boolean): string | undefined {
    const index = this.unused.findIndex(isWanted);
    return index < 0 ? undefined : this.unused.splice(index, 1)[0]?.id;
  }
}
