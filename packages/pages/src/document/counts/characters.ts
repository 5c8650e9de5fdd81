/** Only these can join a neighbour, so the slow segmenter sees nothing else. */
const JOINING =
  /[\p{M}\p{Cf}\p{Gr_Ext}\u0d4e\u0e33\u0eb3\u1100-\u11ff\ua960-\ua97f\ud7b0-\ud7ff\u{10000}-\u{10ffff}]+/gu;

let segmenter: Intl.Segmenter | undefined;

/** Characters as people see them: an emoji with its skin tone, or a letter with its marks, is one. */
export function countCharacters(text: string): number {
  const joinsIn = new Map<string, number>();
  let count = text.length;
  for (const { 0: run, index } of text.matchAll(JOINING)) {
    const piece = text.slice(Math.max(0, index - 1), index + run.length + 1);
    segmenter ??= new Intl.Segmenter();
    const joins = joinsIn.get(piece) ?? piece.length - [...segmenter.segment(piece)].length;
    joinsIn.set(piece, joins);
    count -= joins;
  }
  return count;
}
