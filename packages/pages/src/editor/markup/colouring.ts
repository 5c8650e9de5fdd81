import type { EditorState, Extension, Range } from '@codemirror/state';
import { Decoration, type ViewUpdate } from '@codemirror/view';

import type { Span } from '@foxleaf/core/text/fold';

import type { LiteralBlocks } from './literalBlocks';
import { decorateVisible, EVERYTHING } from '../decorations';
import { editedSpan } from '../editedSpan';

/**
 * The pattern's groups follow one another from the start of the match, and each takes the token
 * at its place in the list. A group whose token is null stays plain.
 */
export type Rule = readonly [pattern: RegExp, ...tokens: (string | null)[]];

/** These hold text that can have markup of its own. */
const CONTAINERS = new Set(['heading', 'strong', 'emphasis', 'strike']);

/** How far above the drawn text a formula can begin and still be seen. */
const LOOK_BACK = 2000;

const marks = new Map<string, Decoration>();

function markOf(token: string): Decoration {
  const mark = marks.get(token) ?? Decoration.mark({ class: `tok-${token}` });
  marks.set(token, mark);
  return mark;
}

function createScanner(rules: readonly Rule[]) {
  const pattern = new RegExp(rules.map(([{ source }]) => source).join('|'), 'gm');
  const tokens = rules.flatMap(([, ...ofRule]) => ofRule);

  return function scan(text: string, offset: number, found: Range<Decoration>[]): void {
    for (let next = 0; ;) {
      pattern.lastIndex = next;
      const match = pattern.exec(text);
      if (!match) return;
      next = pattern.lastIndex;
      let from = offset + match.index;
      tokens.forEach((token, group) => {
        const part = match[group + 1];
        if (!part) return;
        if (token) found.push(markOf(token).range(from, from + part.length));
        // The bracket keeps the inner text from being taken for the start of a line.
        if (token && CONTAINERS.has(token)) scan(`(${part}`, from - 1, found);
        from += part.length;
      });
    }
  };
}

/** No rule runs over a blank line, so scanning can begin at the last one. Null if it is far. */
function paragraphStart(state: EditorState, from: number): number | null {
  const earliest = Math.max(0, from - LOOK_BACK);
  const blankLine = state.sliceDoc(earliest, from).lastIndexOf('\n\n');
  if (blankLine >= 0) return earliest + blankLine + 2;
  return earliest === 0 ? 0 : null;
}

/** An edit changes colours only as far as the blank lines around it, unless it moves a fence. */
function editedParagraphs(update: ViewUpdate, literals: LiteralBlocks): Span | null {
  if (!update.docChanged) return null;
  const { state, startState } = update;
  const { from, oldTo, newTo } = editedSpan(update.changes);
  const openAfter = (version: EditorState, position: number): string => {
    const { number, text } = version.doc.lineAt(position);
    return literals.after(literals.before(version, number), text);
  };
  if (openAfter(startState, oldTo) !== openAfter(state, newTo)) return EVERYTHING;
  const rest = state.sliceDoc(newTo, newTo + LOOK_BACK).indexOf('\n\n');
  return { from: paragraphStart(state, from) ?? 0, to: rest < 0 ? Infinity : newTo + rest };
}

/**
 * Colours Markdown or LaTeX by patterns over the drawn text. A syntax tree would be parsed again
 * for the whole of an edited paragraph, which can be the whole note.
 */
export function markupColouring(rules: readonly Rule[], literals: LiteralBlocks): Extension {
  const scan = createScanner(rules);

  function colour(state: EditorState, visibleFrom: number, to: number): Range<Decoration>[] {
    const start = paragraphStart(state, visibleFrom) ?? visibleFrom;
    const text = state.sliceDoc(start, to);
    const found: Range<Decoration>[] = [];
    let closer = literals.before(state, state.doc.lineAt(start).number);
    let unscanned = 0;
    let at = 0;
    for (const line of text.split('\n')) {
      const wasOpen = closer;
      closer = literals.after(closer, line);
      if (line && (wasOpen || closer)) {
        if (!wasOpen) scan(text.slice(unscanned, at), start + unscanned, found);
        unscanned = at + line.length;
        const token = wasOpen && closer ? 'code' : 'marker';
        found.push(markOf(token).range(start + at, start + unscanned));
      }
      at += line.length + 1;
    }
    scan(text.slice(unscanned), start + unscanned, found);
    return found.filter((range) => range.to > visibleFrom);
  }

  return [literals, decorateVisible(colour, (update) => editedParagraphs(update, literals))];
}
