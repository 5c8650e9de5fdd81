import { type EditorState, StateField } from '@codemirror/state';

/** Given the mark that ends the block open before a line ('' if none), the one open after it. */
type BlockRule = (closer: string, line: string) => string;

/** Finds the blocks whose lines are not markup: code fences and verbatim environments. */
export interface LiteralBlocks {
  readonly extension: StateField<string[]>;
  readonly after: BlockRule;
  before(state: EditorState, lineNumber: number): string;
}

const STRIDE = 64;

function trackBlocks(after: BlockRule): LiteralBlocks {
  // What is open before each STRIDE-th line, filled in only as far as has been asked.
  const checkpoints = StateField.define<string[]>({
    create: () => [''],
    update(known, { changes, startState }) {
      let valid = known.length;
      changes.iterChangedRanges((from) => {
        valid = Math.min(valid, Math.ceil(startState.doc.lineAt(from).number / STRIDE));
      });
      return changes.empty ? known : known.slice(0, valid);
    },
  });

  function before(state: EditorState, lineNumber: number): string {
    const known = state.field(checkpoints);
    const nearest = Math.min(known.length - 1, Math.floor((lineNumber - 1) / STRIDE));
    let closer = known[nearest] ?? '';
    let passed = nearest * STRIDE;
    for (const lines = state.doc.iterLines(passed + 1); passed < lineNumber - 1;) {
      closer = after(closer, lines.next().value);
      if (++passed % STRIDE === 0) known.push(closer);
    }
    return closer;
  }

  return { extension: checkpoints, after, before };
}

const FENCE_OPENING = /^[ \t>]*(?:(?:[-+*]|\d{1,9}[.)]) +)?(?:(`{3,})[^`]*$|(~{3,}))/;
const FENCE_CLOSING = /^[ \t>]*(`{3,}|~{3,})\s*$/;

export const codeFences = trackBlocks((closer, line) => {
  if (closer) return FENCE_CLOSING.exec(line)?.[1]?.startsWith(closer) ? '' : closer;
  const opening = FENCE_OPENING.exec(line);
  return opening?.[1] ?? opening?.[2] ?? '';
});

const VERBATIM_OPENING = /^\s*\\begin(\{(?:[vV]erbatim\*?|lstlisting|minted|comment)\})/;

export const verbatimBlocks = trackBlocks((closer, line) => {
  const name = closer || VERBATIM_OPENING.exec(line)?.[1];
  return name && !line.includes(`\\end${name}`) ? name : '';
});
