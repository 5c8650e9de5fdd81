import type { Family } from '../engine/family';
import type { Interpreter } from '../engine/interpreter';
import { findScope, GROUP } from '../engine/state';
import { writeWords } from '../engine/step';
import { NAME_END } from '../engine/syntax';

const BLANK_LINES = /\n(?:[ \t]*\n){1,500}/y;
const COMMENT = /%.*(?:\n(?![ \t]*\n)[ \t]*)?/y;
const NEXT_ITEM = /^\s*\\(?:item|bibitem|question)\b/;

export function endParagraph(tex: Interpreter): void {
  if (tex.out.awaitsText) return;
  if (tex.scope.bare) tex.out.breakLine();
  tex.out.endParagraph();
}

/** Ends what the author has opened and not yet closed, so that it spoils nothing further on. */
export function closeHalfTyped(tex: Interpreter, keepList = false): void {
  for (;;) {
    const scope = findScope(tex.scope, ({ name }) => name !== '');
    if (!scope?.unclosed || (keepList && scope.list !== tex.scope.list)) return;
    tex.close(scope);
  }
}

export const characters: Family = {
  characters: {
    '{': (tex) => tex.openArgument(),
    '}'(tex) {
      tex.input.take(1);
      const scope = findScope(
        tex.scope,
        ({ name, unclosed }) => name === GROUP || (name !== '' && !unclosed),
      );
      if (scope?.name === GROUP) tex.close(scope);
    },
    '\n'(tex) {
      const { input } = tex;
      const isTyped = !input.inExpansion;
      if (!input.match(BLANK_LINES)) return writeWords(tex, input.take(1) && ' ');
      if (isTyped) closeHalfTyped(tex, tex.scope.list !== null && NEXT_ITEM.test(input.ahead(60)));
      endParagraph(tex);
    },
    '%': ({ input }) => input.match(COMMENT),
    '~': (tex) => tex.inline(tex.input.take(1) && '\u00A0'),
    [NAME_END]: ({ input }) => input.take(1),
  },
  commands: { par: endParagraph, endgraf: endParagraph },
  macros: { bgroup: '{', egroup: '}', begingroup: '{', endgroup: '}' },
};
