import { endParagraph } from './characters';
import { inEms, skipLength } from './lengths';
import { endRow } from './tables';
import { PAGE_BREAK_HTML } from '../../markup';
import { each, type Expander, type Family, macro, mapped } from '../engine/family';
import type { Interpreter } from '../engine/interpreter';
import { NAME_END } from '../engine/syntax';

const WIDEST_GAP_EMS = 4;
const LONGEST_BLANK_EMS = 12;

const SPACES: Record<string, string> = {
  ' ': ' ',
  '\t': ' ',
  space: ' ',
  nobreakspace: '\u00A0',
  ...each<string>(', thinspace', '\u202F'),
  ...each<string>(': ; medspace thickspace', '\u2005'),
  ...each<string>('enspace enskip', '\u2002'),
  ...each<string>('quad > tab', '\u2003'),
  qquad: '\u2003\u2003',
};

const fill = (tex: Interpreter): void => {
  if (tex.phase === 'body') tex.out.fill(tex.scope);
};

function gap(tex: Interpreter, length: string): void {
  const ems = Math.min(inEms(length) ?? 1, WIDEST_GAP_EMS);
  if (/fil|stretch/.test(length)) fill(tex);
  else if (ems > 0) tex.inline(ems < 0.5 ? '\u2009' : '\u2002'.repeat(ems * 2));
}

function mathGap(length: string): string {
  return `\\katex@{\\hskip${Math.min(inEms(length) ?? 1, WIDEST_GAP_EMS)}em }`;
}

function blank(tex: Interpreter, ems: number): void {
  tex.inline(`<span class="tex-blank" style="width:${ems}em"></span>`);
}

/** Reads what may follow `\\`: a star, and a length in brackets. */
export function readBreakLength({ input }: Interpreter): string {
  input.match(/\*/y);
  return input
    .match(
      / *\[ *(?:[-+.\d]+ *(?:[a-z]{2}|\\[a-zA-Z]+)|\\[a-zA-Z]*(?:skip|amount|sep|jot))\uFDD0? *\]/y,
    )
    .trim()
    .slice(1, -1);
}

export const spacing: Family = {
  commands: {
    ...mapped(SPACES, (space) => (tex: Interpreter) => {
      if (space !== ' ' || tex.out.inParagraph) tex.inline(space);
    }),
    ...each('\\ tabularnewline cr', (tex) => {
      readBreakLength(tex);
      if (!endRow(tex)) tex.out.breakLine();
    }),
    ...each('newline break', (tex) => tex.out.breakLine()),
    linebreak(tex) {
      tex.input.optional();
      tex.out.breakLine();
    },
    ...each(
      'smallskip medskip bigskip smallbreak medbreak bigbreak vfill vfil columnbreak switchcolumn eject',
      endParagraph,
    ),
    ...each('newpage clearpage cleardoublepage', (tex) =>
      tex.scope.bare ? endParagraph(tex) : tex.block(PAGE_BREAK_HTML),
    ),
    // With an option, or inside a paragraph, it only tunes TeX's own pages.
    pagebreak(tex) {
      if (tex.input.optional() === null && !tex.out.inParagraph) tex.insert('\\newpage');
    },
    vskip(tex) {
      skipLength(tex);
      endParagraph(tex);
    },
    ...each('hfill hfil dotfill', fill),
    hspace(tex) {
      tex.input.flag('*');
      gap(tex, tex.input.argument());
    },
    ...each('hskip kern', (tex) => gap(tex, skipLength(tex))),
    ...each('phantom hphantom', (tex) => gap(tex, `${tex.input.argument().length / 2}em`)),
    xspace(tex) {
      while (tex.input.peek() === NAME_END) tex.input.take(1);
      if (/[\p{L}\d($\\]/u.test(tex.input.peek())) tex.inline(' ');
    },
    ...each('hrule vrule', (tex, name) => {
      while (tex.input.match(/ ?(?:height|width|depth)/y)) skipLength(tex);
      if (name === 'hrule') tex.block('<hr>');
    }),
    hrulefill: (tex) =>
      tex.out.inParagraph ? blank(tex, LONGEST_BLANK_EMS / 2) : tex.block('<hr>'),
    rule(tex) {
      tex.input.optional();
      const [width, height] = [inEms(tex.input.argument()), inEms(tex.input.argument())];
      if (width === 0 || height === 0) return;
      if (width === null || width > LONGEST_BLANK_EMS) tex.block('<hr>');
      else blank(tex, Math.abs(width));
    },
  },
  math: {
    hspace({ input }) {
      input.flag('*');
      return mathGap(input.argument());
    },
    ...each<Expander>('kern hskip', (tex) => mathGap(skipLength(tex))),
    vspace: macro('sm', ''),
    ...each<Expander>('hfill hfil', '\\quad'),
    cr: '\\\\',
  },
};
