import { Formula, type Shape } from './formula';
import { beginInner, endInner, stopAt } from './innerEnvironments';
import { greyInFormula, textInFormula } from './text';
import { isMathCommand } from '../../math/typeset';
import { inEms } from '../commands/lengths';
import { readBreakLength } from '../commands/spacing';
import { builtInName, expanderOf, nextCommand, readName, tryExpanding } from '../engine/expansion';
import { type Command, each, words } from '../engine/family';
import { holdsBlocks, textOf } from '../engine/html';
import type { Interpreter } from '../engine/interpreter';
import { withoutBlanks } from '../engine/marks';
import { FENCE, findScope, GROUP } from '../engine/state';
import { step } from '../engine/step';
import { NAME_END } from '../engine/syntax';

type Handler = (formula: Formula, name: string) => void;

const ORDINARY = /[^][^\\{}$%^_\n\uFDD0]{0,2000}/y;
/** A blank line ends a half-typed formula, unless only the closing `\]` is left. */
const BLANK_LINE = /^\n[ \t]*\n(?!\s*\\\])/;
const LONGEST = 20_000;
/** KaTeX has these too, but it would forget them at the end of the formula. */
const DEFINERS = new Set(
  words('def gdef edef let global newcommand renewcommand providecommand includegraphics'),
);

function openGroup(formula: Formula, kind: '{' | 'text'): void {
  formula.openers.push(kind);
  formula.add('{');
}

/** `$` closes the formula, unless it starts or ends math inside `\text`. */
function shiftMode(formula: Formula, mark: string): void {
  const { openers, shape, tex } = formula;
  if (openers.at(-1) === '$') openers.pop();
  else if (formula.inText) openers.push('$');
  else if (
    mark === shape.closer ||
    (mark === '$' && shape.closer === '$$' && tex.input.match(/\$/y))
  ) {
    formula.outcome = 'closed';
    return;
  }
  formula.add('$');
}

const CHARACTERS: Record<string, Handler> = {
  '{': (formula) => openGroup(formula, '{'),
  '}'(formula) {
    if (typeof formula.openers.at(-1) === 'string') formula.openers.pop();
    formula.add('}');
  },
  $: shiftMode,
  '%': ({ tex }) => tex.input.match(/.*/y),
  '\n': (formula) => formula.add(' '),
  // TeX lets `x_\macro` stand for a whole construct, where KaTeX wants braces.
  ...each<Handler>('^ _', (formula, mark) => {
    const { tex } = formula;
    formula.add(mark);
    const name = nextCommand(tex);
    const expander = name ? expanderOf(tex, name) : undefined;
    if (expander === undefined) return;
    const source = tex.expansionOf(expander, builtInName(tex, tex.input.command()));
    tex.insert(source && `{${source}}`);
  }),
  [NAME_END]: () => undefined,
};

/** Braces the arguments, since a macro given bare may expand to more than one token. */
const withArguments =
  (count: number): Handler =>
  (formula, name) => {
    const { tex } = formula;
    formula.add(`\\${name}`);
    const found: string[] = [];
    while (found.length < count) {
      const next = nextCommand(tex);
      const expander = next ? expanderOf(tex, next) : undefined;
      if (expander !== undefined) found.push(tex.expansionOf(expander, tex.input.command()));
      else if (found.length + 1 < count && /^(?:\w|\{[^{}$\n]*\})\s*\\/.test(tex.input.ahead(40)))
        found.push(tex.input.argument());
      else break;
    }
    if (found.length > 0) tex.insert(`{${found.join('}{')}}`);
  };

const COMMANDS = new Map(
  Object.entries<Handler>({
    begin: beginInner,
    end: endInner,
    'end@'(formula) {
      if (readName(formula.tex) === formula.shape.closer) formula.outcome = 'closed';
    },
    'katex@': (formula) => formula.add(formula.tex.input.argument()),
    ...each<Handler>('( ) ]', (formula, name) => shiftMode(formula, `\\${name}`)),
    ...each<Handler>('[ item chapter section subsection subsubsection', (formula, name) =>
      stopAt(formula, `\\${name}`),
    ),
    label: ({ row, tex }) => row.labels.push(readName(tex)),
    ...each<Handler>('nonumber notag', ({ row }) => (row.isUnnumbered = true)),
    ...each<Handler>('tag eqno', (formula, name) => {
      const { input } = formula.tex;
      const isBare = name === 'eqno' || input.flag('*');
      const text = (name === 'eqno' && input.match(/\([^()\n]*\)/y)) || input.argument();
      formula.row.tag = { source: readApart(formula, `\\text{${text}}`), text, isBare };
    }),
    '\\'(formula) {
      const gap = inEms(readBreakLength(formula.tex));
      const { rows, numbering } = formula.shape;
      const endsRow = rows && numbering !== 'once' && formula.openers.length === 0;
      if (endsRow) formula.endRow();
      formula.add(gap ? `\\\\[${gap}em]` : '\\\\ ');
      if (endsRow) formula.startRow();
    },
    ...each<Handler>('intertext shortintertext', (formula) => {
      const { tex } = formula;
      const text = tex.input.argument();
      if (formula.openers.length > 0) return tex.insert(`\\text{${text}}\\\\`);
      if (formula.source.trim()) formula.endRow();
      formula.flush();
      tex.inline(tex.render(text));
    }),
    ...each<Handler>(
      'text textrm textbf textit textsf texttt textup textmd textnormal textsc textsl emph mbox hbox fbox',
      (formula, name) => {
        formula.add(`\\${name}`);
        if (formula.tex.input.flag('{')) openGroup(formula, 'text');
      },
    ),
    ...each<Handler>('frac dfrac tfrac binom overset underset stackrel', withArguments(2)),
    ...each<Handler>(
      `hat widehat tilde widetilde bar overline underline vec dot ddot check breve sqrt mathbf mathrm
      mathcal mathbb mathsf mathfrak mathscr boldsymbol bm pmod`,
      withArguments(1),
    ),
  }),
);

/** Runs a command meant for text, and brings what it shows into the formula. */
function borrow(formula: Formula, command: Command, name: string): void {
  const { tex } = formula;
  const html = tex.capture(() => {
    tex.open({ name: FENCE, bare: true });
    const fence = tex.scope;
    const { depth } = tex.input;
    const inArgument = (): boolean =>
      findScope(tex.scope, ({ name, unclosed }) => name === GROUP && !unclosed) !== null;
    command(tex, name);
    while (tex.input.peek() && (tex.input.depth > depth || inArgument())) step(tex);
    const { macros } = tex.scope;
    tex.close(fence);
    tex.change({ macros });
  });
  if (holdsBlocks(html) || html.includes('<img')) formula.asides.push(html);
  else if (textOf(html)) formula.add(`\\text{${textInFormula(withoutBlanks(textOf(html)))}}`);
}

function readCommand(formula: Formula): void {
  const { tex } = formula;
  formula.commandStart = tex.input.inSource ? tex.input.source.position : null;
  const typed = tex.input.command();
  if (tryExpanding(tex, typed)) return;
  const name = builtInName(tex, typed);
  const handler = COMMANDS.get(name);
  // In math, a letter such as `\d` is far more often an author's missing macro than a text accent.
  const forText =
    /^[a-z]$/i.test(name) && !formula.inText
      ? undefined
      : tex.surroundings.vocabulary.commands.get(name);
  if (handler) handler(formula, name);
  else if (name === `end${formula.shape.closer}`) formula.outcome = 'closed';
  else if (!DEFINERS.has(name) && isMathCommand(`\\${name}`)) formula.add(`\\${name}`);
  else if (forText) tex.nested(() => borrow(formula, forText, name));
  else
    formula.add(
      (/limits$/.test(nextCommand(tex)) ? '\\mathop' : '') +
        greyInFormula(`\\${name}`) +
        (/[\w{]/.test(tex.input.peek()) ? '\\,' : ''),
    );
}

function readOn(formula: Formula): void {
  const { input } = formula.tex;
  while (formula.outcome === 'open') {
    const next = input.peek();
    const handler = CHARACTERS[next];
    const endsParagraph = next === '\n' && !formula.awaitsEnd && BLANK_LINE.test(input.ahead(80));
    if (!next || endsParagraph || formula.source.length > LONGEST) formula.outcome = 'unclosed';
    else if (next === '\\') readCommand(formula);
    else if (handler) handler(formula, input.take(1));
    else formula.add(input.match(ORDINARY));
  }
}

/** The TeX for KaTeX of a part that is set elsewhere than where it stands. */
function readApart({ tex, shape }: Formula, source: string): string {
  const part = new Formula(tex, shape);
  tex.nested(() => tex.input.within(source, () => readOn(part)));
  return part.source;
}

/** A formula that passed a limit is given up whole, or its closing `$` would open another. */
function skipRest({ input }: Interpreter, depth: number, closer: string): void {
  const end = /^[$\\]/.test(closer) ? closer : `\\end{${closer}}`;
  input.dropTo(depth);
  const find = (text: string): number => (text.split(/\n[ \t]*\n/, 1)[0] ?? '').indexOf(end);
  input.upTo(input.distanceTo(find, LONGEST), end.length);
}

/** Reads the formula whose opening was just read, and writes it. */
export function readFormula(tex: Interpreter, shape: Shape): void {
  const formula = new Formula(tex, shape);
  tex.open({});
  const [own, depth, isTyped] = [tex.scope, tex.input.depth, !tex.input.inExpansion];
  tex.inMath = true;
  try {
    readOn(formula);
  } catch (error) {
    if (isTyped) skipRest(tex, depth, shape.closer);
    throw error;
  }
  tex.inMath = false;
  const typed = formula.source;
  formula.endRow();
  if (formula.outcome === 'unclosed') formula.source = typed;
  formula.flush();
  tex.close(own);
}
