import { formatLetter, formatRoman } from '../../numerals';
import { nextCommand, plainText, readName, tryExpanding } from '../engine/expansion';
import { each, type Expander, type Family, macro, mapped, pairs, words } from '../engine/family';
import type { Interpreter } from '../engine/interpreter';
import { typeable } from '../engine/syntax';

const RESETS = pairs(`
  chapter=section,equation,figure,table,footnote section=subsection,theorem@
  subsection=subsubsection subsubsection=paragraph paragraph=subparagraph`);

const NUMERALS: Record<string, (value: number) => string> = {
  arabic: String,
  value: String,
  roman: formatRoman,
  Roman: (value) => formatRoman(value).toUpperCase(),
  alph: formatLetter,
  Alph: (value) => formatLetter(value).toUpperCase(),
  fnsymbol: (value) => '*†‡§¶‖'[value - 1] ?? String(value),
};

export const count = (tex: Interpreter, counter: string): number =>
  Number(tex.get(`count ${counter}`));

export function setCount(tex: Interpreter, counter: string, value: number): void {
  tex.set(`count ${counter}`, String(value | 0));
}

function dependents(tex: Interpreter, counter: string): string[] {
  return (tex.get(`resets ${counter}`) || RESETS[counter] || '').split(',').filter(Boolean);
}

function stepCount(tex: Interpreter, counter: string): void {
  const value = count(tex, counter) + 1;
  const reset = new Set(dependents(tex, counter));
  for (const dependent of reset) {
    if (count(tex, dependent) !== 0) setCount(tex, dependent, 0);
    for (const next of dependents(tex, dependent)) reset.add(next);
  }
  setCount(tex, counter, value);
}

export const theCommand = (counter: string): string => `\\${typeable(`the${counter}`)} `;

export function setTarget(tex: Interpreter, number: string, noun: string): void {
  tex.change({ target: { number, noun } });
  tex.targetStart = tex.commandStart;
}

/** Steps a counter, makes it what the next `\label` names, and gives its number as text. */
export function nextNumber(tex: Interpreter, counter: string, noun: string): string {
  stepCount(tex, counter);
  const number = plainText(tex, theCommand(counter));
  setTarget(tex, number, noun);
  return number;
}

function resetWith(tex: Interpreter, counter: string, parent: string, resets = true): void {
  const others = dependents(tex, parent).filter((name) => name !== counter);
  tex.set(`resets ${parent}`, `${others.join()},${resets ? counter : ''}`);
}

/** Numbers a counter from 1, or as 2.1, 2.2 within a parent. */
export function numberWithin(tex: Interpreter, counter: string, parent = ''): void {
  if (parent) resetWith(tex, counter, parent);
  const body = `${parent && `${theCommand(parent)}.`}\\arabic{${counter}}`;
  tex.define(typeable(`the${counter}`), macro('', body), true);
}

/** Reads digits, or a command that stands for some. Any other register counts as zero. */
export function readNumber(tex: Interpreter): number {
  while (nextCommand(tex)) {
    const name = tex.input.command();
    if (!tryExpanding(tex, name)) return name.startsWith('c@') ? count(tex, name.slice(2)) : 0;
  }
  return Number(tex.input.match(/[-+]?\d{1,10} ?/y));
}

function readSum(tex: Interpreter): number {
  const terms =
    readName(tex)
      .replace(/\s/g, '')
      .match(/[-+]?\d+/g) ?? [];
  return [...terms].reduce((sum, term) => sum + Number(term), 0);
}

/** `2.1` once the parent has begun, so that a chapter file needs no document class to look right. */
function within(parent: string, counter: string): Expander {
  return (tex) => (count(tex, parent) > 0 ? `\\the${parent}.` : '') + count(tex, counter);
}

export const counters: Family = {
  commands: {
    newcounter(tex) {
      const [counter, parent] = [readName(tex), tex.input.optional()];
      numberWithin(tex, counter);
      if (parent) resetWith(tex, counter, parent.trim());
    },
    setcounter: (tex) => setCount(tex, readName(tex), readSum(tex)),
    addtocounter(tex) {
      const counter = readName(tex);
      setCount(tex, counter, count(tex, counter) + readSum(tex));
    },
    stepcounter: (tex) => stepCount(tex, readName(tex)),
    refstepcounter(tex) {
      const counter = readName(tex);
      nextNumber(tex, counter, counter.charAt(0).toUpperCase() + counter.slice(1));
    },
    ...each('numberwithin counterwithin', (tex) => {
      const keepsLook = tex.input.flag('*');
      tex.input.optional();
      (keepsLook ? resetWith : numberWithin)(tex, readName(tex), readName(tex));
    }),
    counterwithout(tex) {
      tex.input.flag('*');
      const counter = readName(tex);
      resetWith(tex, counter, readName(tex), false);
      numberWithin(tex, counter);
    },
  },
  macros: {
    ...mapped(
      NUMERALS,
      (format): Expander =>
        (tex) =>
          format(count(tex, readName(tex))),
    ),
    ...Object.fromEntries(
      words('section equation figure table').map((name) => [`the${name}`, within('chapter', name)]),
    ),
    ...Object.fromEntries(
      words('chapter footnote algorithm lstlisting question enumi').map((name) => [
        `the${name}`,
        `\\arabic{${name}}`,
      ]),
    ),
    ...pairs(String.raw`
      thepart=\Roman{part} thesubsection=\thesection.\arabic{subsection} thepage=1
      thesubsubsection=\thesubsection.\arabic{subsubsection}
      theparagraph=\thesubsubsection.\arabic{paragraph}
      thesubparagraph=\theparagraph.\arabic{subparagraph} thesubfigure=\alph{subfigure}
      theenumii=\alph{enumii} theenumiii=\roman{enumiii} theenumiv=\Alph{enumiv}`),
    'thetheorem@': within('section', 'theorem@'),
    ...each<Expander>('the number', (tex) => String(readNumber(tex))),
    romannumeral: (tex) => formatRoman(readNumber(tex)),
    numexpr(tex) {
      let sum = readNumber(tex);
      for (let sign; (sign = tex.input.match(/ ?[-+]/y));)
        sum += readNumber(tex) * Number(`${sign}1`);
      return String(sum);
    },
  },
};
