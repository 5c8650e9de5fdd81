import type { Text } from '@codemirror/state';

import type { OutlineEntry } from '../../protocol/document';
import type { Block, BlockDocument, EditedSpan, FormatHost } from '../format';
import type { Segment } from './blocks/segment';
import { SegmentMap } from './blocks/SegmentMap';
import { Survey, type Target } from './blocks/Survey';
import { renderSegment } from './render/renderSegment';

const SLICE_MS = 6;
/** Leaves the first frame to the first screen. */
const OPENING_PAUSE_MS = 30;
/** A note this short is surveyed as it opens, if it has definitions, so that nothing flickers. */
const SHORT_NOTE = 50_000;

/** A long note waits for a pause in typing before it is gone through again. */
const pauseAfterEdit = (length: number): number => Math.min(250, length / 2000);

/** Reads the blocks that are asked for at once, and the rest of the note in the background. */
export class MarkdownDocument implements BlockDocument {
  private readonly map: SegmentMap;
  private survey = new Survey();
  private surveyed = false;
  private rendered = new WeakMap<Segment, { html: string; key: string }>();
  private work: Generator<void> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly waiting: (() => void)[] = [];

  constructor(
    source: Text,
    private readonly host: FormatHost,
  ) {
    this.map = new SegmentMap(source);
    this.work = this.readAndSurvey();
    if (source.length < SHORT_NOTE && /\]:|\\label/.test(source.toString()))
      this.runUntil(Infinity);
    else this.resumeAfter(OPENING_PAUSE_MS);
  }

  get length(): number {
    return this.map.source.length;
  }

  blockAt(position: number): Block {
    const { item: segment, from, to } = this.map.at(position);
    const { survey, rendered } = this;
    const { source } = this.map;
    const mathPrelude = segment.exit.prelude;
    const output = () => {
      let result = rendered.get(segment);
      if (!result) {
        const html = renderSegment(source.sliceString(from, to), segment, survey);
        result = {
          html,
          key: mathPrelude && html.includes('data-math') ? html + mathPrelude : html,
        };
        rendered.set(segment, result);
      }
      return result;
    };
    return {
      from,
      to,
      mathPrelude,
      html: () => output().html,
      get key() {
        return output().key;
      },
    };
  }

  edit(source: Text, span: EditedSpan): void {
    const keptFacts = this.map.edit(source, span);
    if (keptFacts && !this.work) return;
    this.work = this.readAndSurvey();
    // What is on screen may be a guess until the first survey, so typing does not hold that up.
    if (this.surveyed && this.waiting.length === 0) this.resumeAfter(pauseAfterEdit(source.length));
  }

  outline(): OutlineEntry[] {
    return this.targets(({ title }) => Boolean(title)).flatMap(({ fact, title = '', position }) =>
      fact.kind === 'heading' ? { level: fact.level, title, position } : [],
    );
  }

  anchor(id: string): number | null {
    const loosely = (name: string): string =>
      name.replace(/^user-content-|^-+|-+$/g, '').toLowerCase();
    const wanted = loosely(id);
    const found = this.targets((target) => wanted !== '' && loosely(target.id) === wanted);
    return (found.find((target) => target.id === id) ?? found[0])?.position ?? null;
  }

  finish(): Promise<void> {
    if (!this.work) return Promise.resolve();
    this.resumeAfter(0);
    return new Promise((resolve) => this.waiting.push(resolve));
  }

  close(): void {
    this.stop();
  }

  private targets(isWanted: (target: Target) => boolean): (Target & { position: number })[] {
    if (this.work && this.runUntil(Infinity)) this.host.refresh();
    const { source, segments } = this.map;
    return [...segments].flatMap(({ item, from }) =>
      this.survey
        .targetsIn(item.facts)
        .filter(isWanted)
        .map((target) => {
          const line = Math.min(source.lines, source.lineAt(from).number + target.fact.line);
          return { ...target, position: Math.max(from, source.line(line).from) };
        }),
    );
  }

  private *readAndSurvey(): Generator<void> {
    while (!this.map.isComplete) yield this.map.advance();
    const survey = new Survey();
    for (const { item } of this.map.segments)
      if (item.facts.length > 0) yield survey.define(item.facts);
    for (const { item } of this.map.segments)
      if (item.facts.length > 0) yield survey.number(item.facts);
    this.survey = survey;
    this.surveyed = true;
    this.rendered = new WeakMap();
  }

  /** Returns whether the work is done. */
  private runUntil(deadline: number): boolean {
    while (this.work?.next().done === false) if (performance.now() > deadline) return false;
    this.stop();
    return true;
  }

  private resumeAfter(milliseconds: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      if (this.runUntil(performance.now() + SLICE_MS)) this.host.refresh();
      else this.resumeAfter(0);
    }, milliseconds);
  }

  private stop(): void {
    clearTimeout(this.timer);
    this.work = null;
    for (const resolve of this.waiting.splice(0)) resolve();
  }
}
