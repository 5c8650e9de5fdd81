import type { Strip } from './strip';
import type { Block, BlockDocument, EditedSpan } from '../format';

/** One span that covers `first` and then `second`. */
export function joinSpans(first: EditedSpan, second: EditedSpan): EditedSpan {
  const end = Math.max(first.newTo, second.oldTo);
  return {
    from: Math.min(first.from, second.from),
    oldTo: end - first.newTo + first.oldTo,
    newTo: end - second.oldTo + second.newTo,
  };
}

/** A position inside the replaced range stays where it is, as far as the new text reaches. */
export function movedBy({ oldTo, newTo, from }: EditedSpan, position: number): number {
  if (position <= from) return position;
  return position < oldTo ? Math.min(position, newTo) : position + newTo - oldTo;
}

/**
 * The blocks that follow the strip's after an edit, found outward from `origin`. The run ends early
 * once changed blocks have used up `budget` positions, since one key can change all that follow it.
 */
export function blocksAfterEdit(
  content: BlockDocument,
  strip: Strip,
  { span, origin, budget }: { span: EditedSpan; origin: number; budget: number },
): Block[] {
  if (content.length === 0) return [];
  const unclaimed = new Map<string, number>();
  for (const { key } of strip.blocks) unclaimed.set(key, (unclaimed.get(key) ?? 0) + 1);
  const afford = ({ key, from, to }: Block): boolean => {
    const copies = unclaimed.get(key);
    if (copies) unclaimed.set(key, copies - 1);
    else if (budget > 0) budget -= to - from;
    else return false;
    return true;
  };

  const first = content.blockAt(Math.min(origin, content.length - 1));
  afford(first);
  const below = [first];
  const end = Math.min(movedBy(span, strip.to), content.length);
  for (let block = first; block.to < end && afford((block = content.blockAt(block.to)));) {
    below.push(block);
  }
  const above: Block[] = [];
  const start = movedBy(span, strip.from);
  for (
    let block = first;
    block.from > start && afford((block = content.blockAt(block.from - 1)));
  ) {
    above.push(block);
  }
  return [...above.reverse(), ...below];
}
