import type { Passage } from './passages';

// A long `\input` has many pieces but only its own few characters of source. They are shared out,
// a character to a share, so that the preview need not draw the whole file at once.

function shareCount({ pieces, length }: Passage): number {
  return Math.min(pieces.length, length);
}

export function shareOfPiece(passage: Passage, index: number): number {
  return Math.floor((index * shareCount(passage)) / passage.pieces.length);
}

/** The range of the passage that holds a position, with its HTML. */
export function shareAt(
  passage: Passage,
  position: number,
): { from: number; to: number; html: string } {
  const last = shareCount(passage) - 1;
  const share = Math.min(position - passage.from, last);
  const pieces = passage.pieces.filter((_, index) => shareOfPiece(passage, index) === share);
  return {
    from: passage.from + share,
    to: passage.from + (share === last ? passage.length : share + 1),
    html: pieces.map(({ html }) => html).join(''),
  };
}
