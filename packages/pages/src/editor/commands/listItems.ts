import { type ChangeSpec, countColumn, type Line, type Text } from '@codemirror/state';

export interface ListLine {
  readonly line: Line;
  /** Indentation and quote marks. */
  readonly lead: string;
  /** The width of `lead`. */
  readonly depth: number;
  /** Such as `- `, `2. ` or `- [x] `. Empty when the line is no item. */
  readonly marker: string;
  readonly number: string | undefined;
}

const ITEM = /^([ \t>]*)((?:[-+*]|(\d{1,9})[.)])[ \t]+(?:\[[ xX]\](?:[ \t]+|$))?)?/;
const RULE = /^[ \t>]*(?:[-*] +){2,}[-*] *$/;

/** How many lines a command looks up or down, so that a huge list costs what a short one does. */
const REACH = 500;

export function readListLine(line: Line): ListLine {
  const [, lead = '', marker = '', number] = ITEM.exec(line.text) ?? [];
  const depth = countColumn(lead, 4);
  return { line, lead, depth, marker: RULE.test(line.text) ? '' : marker, number };
}

export const textStart = ({ line, lead, marker }: ListLine): number =>
  line.from + lead.length + marker.length;

const increased = (number: string): string =>
  String(Number(number) + 1).padStart(number.length, '0');

export function nextMarker({ marker }: ListLine): string {
  return marker.replace(/^\d+/, increased).replace(/\[.\].*/, '[ ] ');
}

/** The nearest item above `line`, in the same list, that is no deeper than `depth`. */
export function itemAbove(doc: Text, line: Line, depth: number): ListLine | null {
  for (let at = line.number - 1; at >= Math.max(1, line.number - REACH) && depth >= 0; at--) {
    const above = readListLine(doc.line(at));
    if (above.marker && above.depth <= depth) return above;
    if (!above.marker && !above.lead && above.line.length > 0) break;
  }
  return null;
}

/** Makes room for a new item after `item`. A list too long to renumber is left as it is. */
export function renumberBelow(doc: Text, item: ListLine): ChangeSpec[] {
  const changes: ChangeSpec[] = [];
  let previous = item.number;
  for (let at = item.line.number + 1; previous && at <= doc.lines; at++) {
    if (at > item.line.number + REACH) return [];
    const { line, lead, depth, number } = readListLine(doc.line(at));
    if (depth > item.depth || lead === line.text) continue;
    if (depth < item.depth || number !== increased(previous)) break;
    const from = line.from + lead.length;
    changes.push({ from, to: from + number.length, insert: increased(number) });
    previous = number;
  }
  return changes;
}
