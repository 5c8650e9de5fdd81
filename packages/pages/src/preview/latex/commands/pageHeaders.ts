import { readArguments } from '../engine/arguments';
import { type Command, type Family, mapped, rewrite } from '../engine/family';
import { textOf } from '../engine/html';
import type { Interpreter } from '../engine/interpreter';

const ALIGNMENTS = { lhead: 'left', chead: 'center', rhead: 'right' };
const PAGE_DEPENDENT = /\\(?:thepage|pageref|numpages|[a-z]*mark)\b/;

/** A field that uses unsupported commands is page design, and is left out. */
function writeField(tex: Interpreter, alignment: string): void {
  const source = tex.get(`header ${alignment}`);
  if (!source || tex.meaning('@title') || PAGE_DEPENDENT.test(source)) return;
  const html = tex.render(source);
  if (textOf(html) && !html.includes('tex-unknown'))
    tex.block(`<div class="tex-size-3 tex-${alignment}">${html}</div>`);
}

function setField(tex: Interpreter, alignment: string, source = ''): void {
  tex.set(`header ${alignment}`, source);
  if (tex.phase === 'body') writeField(tex, alignment);
}

/**
 * The headers of fancyhdr and exam. Homework often has its author and course only there, so a
 * document without a `\title` shows each field once.
 */
export const pageHeaders: Family = {
  commands: {
    ...mapped(
      ALIGNMENTS,
      (alignment): Command =>
        (tex) =>
          setField(tex, alignment, readArguments(tex.input, 'om')[1]),
    ),
    fancyhead(tex) {
      const [selector = '', source] = readArguments(tex.input, 'O{}m');
      const alignment = /l/i.test(selector) ? 'left' : /r/i.test(selector) ? 'right' : 'center';
      setField(tex, alignment, source);
    },
    firstpageheader: rewrite('mmm', '\\lhead{#1}\\chead{#2}\\rhead{#3}'),
    'header@': (tex) =>
      Object.values(ALIGNMENTS).forEach((alignment) => writeField(tex, alignment)),
  },
};
