import { errorHtml } from '../engine/html';
import { Input } from '../engine/input';
import { Interpreter, type Surroundings } from '../engine/interpreter';
import { Overflow } from '../engine/limits';
import type { Mark } from '../engine/marks';
import { boxesOf, type State } from '../engine/state';
import { step } from '../engine/step';

/** Balanced HTML, with the marks made in it. */
export interface Piece {
  readonly html: string;
  /** Their offsets count from the start of the passage. */
  readonly marks: readonly Mark[];
}

/** The result of reading from one resting point of the source to the next. */
export interface Reading {
  readonly length: number;
  /** How many characters, from its start, had a say in the result. */
  readonly reach: number;
  /** One, unless `\input` brought in more than a block should hold. */
  readonly pieces: readonly Piece[];
  readonly exit: State;
}

const HEADING = /^\\(?:chapter|(?:sub)*section)\b/;
const ENTRY =
  /^\\(?:(?:item|bibitem|question)\b|begin\{(?:align|equation|enumerate|itemize|proof))/;
const PEEK = 16;

/** The length from which a block ends at the next resting point of each kind. */
const LONG = {
  inBox: 300,
  inList: 1200,
  hidden: 1200,
  inWholeBox: 8000,
  atLineEnd: 10_000,
  anywhere: 14_000,
} as const;
const LINKED_PIECE_STEPS = 200;

export function readPassage(
  text: string,
  start: number,
  entry: State,
  surroundings: Surroundings,
): Reading {
  if (entry.phase === 'ended') {
    const length = Math.min(LONG.anywhere, text.length - start);
    return { length, reach: length + 1, pieces: [{ html: '', marks: [] }], exit: entry };
  }
  const input = new Input(text, start);
  const tex = new Interpreter(input, surroundings, entry);
  const pieces: Piece[] = [];
  reopenBoxes(tex);
  for (let linkedSteps = 0; input.peek() && tex.phase !== 'ended'; stepSafely(tex)) {
    if (input.inSource) {
      if (canRest(tex, input.source.position - start)) break;
    } else if (++linkedSteps > LINKED_PIECE_STEPS && !tex.out.inParagraph && !inWholeBox(tex)) {
      pieces.push(cutPiece(tex, start));
      reopenBoxes(tex);
      linkedSteps = 0;
    }
  }
  pieces.push(cutPiece(tex, start));
  const end = input.source.position;
  const exit = { phase: tex.phase, scope: tex.scope, globals: tex.globals };
  return { length: end - start, reach: Math.max(input.reach, end + PEEK) - start, pieces, exit };
}

/** What a macro left to do after an `\input` has no command of the source around it to undo. */
function stepSafely(tex: Interpreter): void {
  const { out, scope, input } = tex;
  if (!input.inExpansion) return step(tex);
  const before = out.copy();
  try {
    step(tex);
  } catch (error) {
    if (!(error instanceof Overflow)) throw error;
    input.dropTo(0);
    Object.assign(tex, { out: before, scope, inMath: false });
    tex.inline(errorHtml(`This ${error.message}`));
  }
}

function canRest(tex: Interpreter, length: number): boolean {
  if (length === 0) return false;
  const { text, position } = tex.input.source;
  const startsLine = text[position - 1] === '\n';
  if (length > (startsLine && !tex.scope.bare ? LONG.atLineEnd : LONG.anywhere)) return true;
  const command = text[position] === '\\' ? text.slice(position, position + PEEK) : '';
  if (tex.phase === 'body' && tex.scope.depth === 0) {
    if (tex.out.isEmpty && length < LONG.hidden) return false;
    return (startsLine && !tex.out.inParagraph) || HEADING.test(command);
  }
  const least = tex.phase !== 'body' ? LONG.hidden : tex.scope.list ? LONG.inList : LONG.inBox;
  if (length < least || tex.out.awaitsText) return false;
  if (tex.scope.bare) return length > LONG.inWholeBox && tex.scope.nextColumn === 0;
  const isBetween = (startsLine && text[position - 2] === '\n') || ENTRY.test(command);
  return isBetween && (length > LONG.inWholeBox || !inWholeBox(tex));
}

function inWholeBox(tex: Interpreter): boolean {
  return boxesOf(tex.scope).some(({ whole }) => whole);
}

function reopenBoxes(tex: Interpreter): void {
  for (const { open, reopen } of boxesOf(tex.scope)) tex.out.block(reopen ?? open);
}

function cutPiece(tex: Interpreter, start: number): Piece {
  for (const { close } of boxesOf(tex.scope).reverse()) tex.out.block(close);
  const notes = tex.footnotes.splice(0).join('');
  const html = tex.out.flush() + (notes && `<div class="tex-footnotes">${notes}</div>`);
  const marks = tex.marks.splice(0).map((mark) => ({ ...mark, at: Math.max(0, mark.at - start) }));
  return { html: html && `<div class="tex">${html}</div>`, marks };
}
