import { readCommandName } from './definitions';
import { each, type Family } from '../engine/family';
import type { Interpreter } from '../engine/interpreter';
import { literal } from '../engine/syntax';

const NUMBER = String.raw`(?:\d{1,9}[.,]?\d{0,9}|[.,]\d{1,9})`;
const EMS_PER_UNIT: Record<string, number> = {
  em: 1,
  ex: 0.43,
  pt: 0.1,
  bp: 0.1,
  px: 0.1,
  pc: 1.2,
  mm: 0.285,
  cm: 2.85,
  in: 7.2,
  mu: 1 / 18,
};
const UNITS = Object.keys(EMS_PER_UNIT).join('|');
const REGISTER = String.raw`\\(?:[a-zA-Z]*(?:width|height|skip|sep|size|indent|amount|margin|length)|fill|[pz]@)(?![a-zA-Z])`;
const AMOUNT = String.raw`[-+ ]{0,9}(?:${NUMBER} ?(?:(?:true ?)?(?:${UNITS}|sp|fil{1,3})|${REGISTER})?|${REGISTER})`;
const GLUE = new RegExp(`${AMOUNT}(?: ?plus${AMOUNT})?(?: ?minus${AMOUNT})?`, 'iy');
const FIXED = new RegExp(String.raw`^([-+]?${NUMBER})\s*(${UNITS}|\\(?:text|line|column)width)`);
const PHONE_LINE_EMS = 20;

/** A length in ems, where `\textwidth` is `lineEms`. Null when it depends on the page. */
export function inEms(length: string, lineEms = PHONE_LINE_EMS): number | null {
  const [, amount, unit = ''] = FIXED.exec(literal(length).trim()) ?? [];
  if (amount === undefined) return null;
  return Number((Number(amount.replace(',', '.')) * (EMS_PER_UNIT[unit] ?? lineEms)).toFixed(2));
}

export function isLength(source: string): boolean {
  const text = literal(source).trim();
  return FIXED.exec(text)?.[0] === text;
}

/** Passes over a length that is written without braces, as after `\vskip`. */
export function skipLength({ input }: Interpreter): string {
  input.skipGap();
  return input.match(GLUE) || input.match(/-?\\[a-zA-Z@]+/y);
}

/** The preview has its own page, so lengths and penalties are read and dropped. */
export const lengths: Family = {
  commands: {
    ...each(
      `textwidth linewidth columnwidth textheight paperwidth paperheight topmargin oddsidemargin
      evensidemargin headheight headsep footskip marginparwidth marginparsep hoffset voffset hsize
      vsize parindent parskip baselineskip lineskip itemsep topsep parsep partopsep labelsep
      labelwidth leftmargin rightmargin itemindent listparindent leftskip rightskip parfillskip
      hangindent hangafter tabcolsep arraycolsep arrayrulewidth extrarowheight columnsep fboxsep
      fboxrule unitlength abovedisplayskip belowdisplayskip abovedisplayshortskip jot topskip
      belowdisplayshortskip abovecaptionskip belowcaptionskip emergencystretch hfuzz tolerance
      hbadness vbadness penalty clubpenalty widowpenalty hyphenpenalty interlinepenalty looseness
      LTcapwidth pdfoutput spaceskip medmuskip thickmuskip thinmuskip`,
      (tex) => (tex.input.flag('=') ? skipLength(tex) : tex.input.match(GLUE)),
    ),
    ...each('newlength newdimen newskip newcount', (tex) =>
      tex.define(readCommandName(tex), { builtIn: 'parskip' }, true),
    ),
    ...each('raise lower', skipLength),
    ...each('advance multiply divide', (tex) => {
      tex.input.token();
      tex.input.match(/by/y);
      skipLength(tex);
    }),
  },
};
