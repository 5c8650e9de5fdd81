import Slugger from 'github-slugger';
import type { Links } from 'marked';

import type { Fact } from './segment';
import { withEmoji } from '../syntax/htmlText';
import { lexInline, noLinks } from '../syntax/lex';
import { plainText } from '../syntax/plainText';

/** A place that a link can lead to. */
export interface Target {
  readonly fact: Extract<Fact, { line: number }>;
  readonly id: string;
  /** A heading's words. */
  readonly title?: string;
}

type Facts = readonly Fact[];

export const footnoteId = (label: string): string => `fn-${label}`;

export const citationId = (label: string, turn: number): string =>
  turn > 1 ? `fnref-${label}-${turn}` : `fnref-${label}`;

/** What can be known only from the whole note. Give it all the facts twice: to define, then to number. */
export class Survey {
  readonly links: Links = noLinks();
  /** Footnotes are numbered as they are first cited. One that is never cited has the number 0. */
  readonly footnotes = new Map<string, { number: number; citations: number }>();
  readonly equations = new Map<string, string>();
  private readonly targets = new Map<Facts, Target[]>();
  private readonly lists = new Map<Fact, { loose: boolean }>();
  private readonly slugger = new Slugger();
  private readonly listAtDepth: { loose: boolean }[] = [];
  private citedFootnotes = 0;

  targetsIn(facts: Facts): readonly Target[] {
    return this.targets.get(facts) ?? [];
  }

  /** For each piece of a list in `facts`, whether the whole list is loose. */
  loosenessIn(facts: Facts): boolean[] {
    return facts.flatMap((fact) => this.lists.get(fact)?.loose ?? []);
  }

  define(facts: Facts): void {
    for (const fact of facts) {
      if (fact.kind === 'link') this.links[fact.label] ??= fact;
      else if (fact.kind === 'footnote')
        this.footnotes.set(fact.label, { number: 0, citations: 0 });
      else if (fact.kind === 'equation') this.equations.set(fact.label, fact.number);
      else if (fact.kind === 'listPiece') {
        const list = (!fact.first && this.listAtDepth[fact.depth]) || { loose: false };
        list.loose ||= fact.loose;
        this.listAtDepth[fact.depth] = list;
        this.lists.set(fact, list);
      }
    }
  }

  number(facts: Facts): void {
    if (facts.length > 0)
      this.targets.set(
        facts,
        facts.flatMap((fact) => this.targetOf(fact) ?? []),
      );
  }

  private targetOf(fact: Fact): Target | undefined {
    switch (fact.kind) {
      case 'heading': {
        const isPlain = !/[\\`*_~[<&$]/.test(fact.source);
        const text = isPlain ? fact.source : plainText(lexInline(fact.source, this.links));
        const title = withEmoji(text).replace(/\s+/g, ' ').trim();
        return { fact, id: fact.id ?? this.slugger.slug(text), title };
      }
      case 'citation': {
        const footnote = this.footnotes.get(fact.label);
        if (!footnote) return undefined;
        footnote.number ||= ++this.citedFootnotes;
        return { fact, id: citationId(fact.label, ++footnote.citations) };
      }
      case 'footnote':
        return { fact, id: footnoteId(fact.label) };
      case 'anchor':
      case 'equation':
        return { fact, id: fact.label };
      default:
        return undefined;
    }
  }
}
