import { findChild, getValue, indexChildren } from './docxXml';
import { formatLetter, formatRoman } from '../numerals';

interface Level {
  readonly format: string;
  /** Such as `%1.%2)`, where `%1` is the counter of the first level. */
  readonly template: string;
  readonly start: number;
  /** The paragraph style that selects this level. */
  readonly styleId?: string;
  /** Its next paragraph restarts the counter. */
  restartPending: boolean;
}

interface List {
  /** Lists with the same definition share their counters. */
  readonly definitionId?: string;
  readonly levels: readonly Level[];
}

const LEVEL_COUNT = 9;
/** Also ends a `basedOn` cycle. */
const MAX_STYLE_DEPTH = 20;

/** Any other format is written in decimal. */
const FORMATTERS = new Map<string, (value: number) => string>([
  ['lowerLetter', formatLetter],
  ['upperLetter', (value) => formatLetter(value).toUpperCase()],
  ['lowerRoman', formatRoman],
  ['upperRoman', (value) => formatRoman(value).toUpperCase()],
  ['decimalZero', (value) => String(value).padStart(2, '0')],
  ['none', () => ''],
]);

function parseLevels(instance: Element, definition?: Element): Level[] {
  const definedLevels = indexChildren(definition, 'lvl', 'ilvl');
  const overrides = indexChildren(instance, 'lvlOverride', 'ilvl');
  return Array.from({ length: LEVEL_COUNT }, (_, index) => {
    const override = overrides.get(String(index));
    const level = findChild(override, 'lvl') ?? definedLevels.get(String(index));
    const startOverride = getValue(override, 'startOverride');
    return {
      format: getValue(level, 'numFmt') ?? 'decimal',
      template: getValue(level, 'lvlText') ?? '',
      start: Number(startOverride ?? getValue(level, 'start') ?? 1),
      styleId: getValue(level, 'pStyle'),
      restartPending: startOverride !== undefined,
    };
  });
}

/** Computes the automatic numbers of list items and headings, which a docx does not store. */
export class ParagraphNumberer {
  private readonly styles: Map<string | undefined, Element>;
  private readonly lists = new Map<string | undefined, List>();
  private readonly counters = new Map<string | undefined, number[]>();

  /** The parameters are the root elements of `numbering.xml` and `styles.xml`. */
  constructor(numbering?: Element, styles?: Element) {
    this.styles = indexChildren(styles, 'style', 'styleId');
    const definitions = indexChildren(numbering, 'abstractNum', 'abstractNumId');
    for (const [listId, instance] of indexChildren(numbering, 'num', 'numId')) {
      const definitionId = getValue(instance, 'abstractNumId');
      const levels = parseLevels(instance, definitions.get(definitionId));
      this.lists.set(listId, { definitionId, levels });
    }
  }

  /** Call for each paragraph in document order. Returns '' for one that has no number. */
  getNextLabel(paragraph: Element): string {
    const list = this.lists.get(this.getNumberingProperty(paragraph, 'numId'));
    if (!list) return '';
    const levelIndex = this.getLevelIndex(paragraph, list);
    const level = list.levels[levelIndex];
    if (!level) return '';
    const counters = this.incrementCounter(list, level, levelIndex);
    if (level.format === 'bullet') return '';
    return level.template.replace(/%(\d)/g, (_, digit: string) => {
      const index = Number(digit) - 1;
      const formatCounter = FORMATTERS.get(list.levels[index]?.format ?? '') ?? String;
      return formatCounter(counters[index] ?? 1);
    });
  }

  /** Reads the paragraph's own `numPr`, and then that of each style it inherits from. */
  private getNumberingProperty(paragraph: Element, name: string): string | undefined {
    let value = getValue(paragraph, 'pPr', 'numPr', name);
    let style = this.styles.get(getValue(paragraph, 'pPr', 'pStyle'));
    for (let depth = 0; value === undefined && style && depth < MAX_STYLE_DEPTH; depth++) {
      value = getValue(style, 'pPr', 'numPr', name);
      style = this.styles.get(getValue(style, 'basedOn'));
    }
    return value;
  }

  private getLevelIndex(paragraph: Element, { levels }: List): number {
    const explicitIndex = this.getNumberingProperty(paragraph, 'ilvl');
    if (explicitIndex !== undefined) return Number(explicitIndex);
    const styleId = getValue(paragraph, 'pPr', 'pStyle');
    const linkedIndex = levels.findIndex((level) => styleId && level.styleId === styleId);
    return Math.max(0, linkedIndex);
  }

  /** Returns the counters down to `levelIndex`. Deeper ones are dropped, and so restart. */
  private incrementCounter(
    { definitionId, levels }: List,
    level: Level,
    levelIndex: number,
  ): number[] {
    const previous = this.counters.get(definitionId) ?? [];
    const last = level.restartPending ? undefined : previous[levelIndex];
    level.restartPending = false;
    const counters = levels
      .slice(0, levelIndex)
      .map(({ start }, index) => previous[index] ?? start);
    counters.push(last === undefined ? level.start : last + 1);
    this.counters.set(definitionId, counters);
    return counters;
  }
}
