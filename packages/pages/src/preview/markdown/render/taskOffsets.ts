import { lineStarts, type NoteToken, visit } from '../syntax/tokens';

const TASK_LINE = /^[-*+>\d.) \t]*(?:\[\^[^\]\n]*\]:[-*+>\d.) \t]*)?\[(?=[xX\s]\])/gm;

/** For each task in reading order, the offset in `text` of the character between its brackets. */
export function taskOffsets(tokens: readonly NoteToken[], text: string): number[] {
  const lines = lineStarts(text);
  const offsets: number[] = [];
  visit(tokens, ({ type }, line) => {
    if (type !== 'checkbox') return;
    TASK_LINE.lastIndex = Math.max(lines[line] ?? 0, offsets.at(-1) ?? 0);
    offsets.push(TASK_LINE.test(text) ? TASK_LINE.lastIndex : text.length);
  });
  return offsets;
}
