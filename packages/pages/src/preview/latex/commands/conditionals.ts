import { readNumber } from './counters';
import { readCommandName } from './definitions';
import { skipLength } from './lengths';
import { NO_VALUE, TRUE } from '../engine/arguments';
import { expanded, expanderOf, isDefined, nextCommand, readName } from '../engine/expansion';
import { each, type Expander, type Family, macro, mapped } from '../engine/family';
import type { Interpreter } from '../engine/interpreter';
import { TEX_LIMITS } from '../engine/limits';
import { literal } from '../engine/syntax';

type Test = (tex: Interpreter) => boolean;

const COMMANDS = /\\(?:newif\s*\\)?([a-zA-Z@]+)|\\.|%.*/g;

/** Skips to the matching `\fi`, or to one of `stops` before it. Gives the command it stopped at. */
function skipBranch({ input }: Interpreter, stops: readonly string[]): string {
  let depth = 0;
  let stop = '';
  const find = (text: string): number => {
    if (!input.inExpansion && !text.includes('fi')) return -1;
    for (const { 0: whole, 1: name = '', index } of text.matchAll(COMMANDS)) {
      if (depth > TEX_LIMITS.nesting) break;
      if (whole.startsWith('\\if') && name !== 'iff' && !(name in TWO_WAY_TESTS)) depth++;
      else if (name === 'fi' ? depth-- === 0 : depth === 0 && stops.includes(name)) {
        stop = name;
        return index;
      }
    }
    return -1;
  };
  while (input.peek()) {
    const [isTyped, distance] = [!input.inExpansion, input.distanceTo(find)];
    input.upTo(distance < 0 && !isTyped ? Infinity : distance, 0);
    if (distance >= 0) input.command();
    if (distance >= 0 || isTyped) break;
  }
  return stop;
}

function compareNumbers(tex: Interpreter): boolean {
  const [left, relation, right] = [readNumber(tex), tex.input.token(), readNumber(tex)];
  return relation === '<' ? left < right : relation === '>' ? left > right : left === right;
}

/** What `\ifx` compares. */
function readMeaning(tex: Interpreter): unknown {
  const token = tex.input.token();
  const name = token.slice(1);
  if (!token.startsWith('\\')) return `the character ${token}`;
  if (!isDefined(tex, name)) return undefined;
  const expander = name === 'empty' ? '' : expanderOf(tex, name);
  return typeof expander === 'object' ? literal(expander.body) : (expander ?? token);
}

const readText = (tex: Interpreter): string => literal(tex.input.argument()).trim();
const readFlag: Test = (tex) => expanded(tex, `\\if${readName(tex)} 1\\fi`).trim() === '1';
const readIsDefined: Test = (tex) => isDefined(tex, readCommandName(tex));

const IFTHEN_TESTS = new Map<string, Test>([
  ['equal', (tex) => readName(tex) === readName(tex)],
  ['boolean', readFlag],
  ['isundefined', (tex) => !readIsDefined(tex)],
  ['isempty', (tex) => readText(tex) === ''],
  ['isodd', (tex) => Number(readName(tex)) % 2 !== 0],
  ['not', (tex) => !readTerm(tex)],
  ['(', readCondition],
]);

function readTerm(tex: Interpreter): boolean {
  const test = IFTHEN_TESTS.get(nextCommand(tex).toLowerCase());
  if (test) tex.input.command();
  return tex.nested(() => (test ?? compareNumbers)(tex));
}

function readCondition(tex: Interpreter): boolean {
  let holds = readTerm(tex);
  for (let joiner; /^\\(?:and|or)$/.test((joiner = tex.input.token().toLowerCase()));) {
    const next = readTerm(tex);
    holds = joiner === '\\and' ? holds && next : holds || next;
  }
  return holds;
}

/** These end with `\fi`. The preview passes for pdfLaTeX. */
const TESTS: Record<string, Test> = {
  ...each<Test>('iftrue ifpdf ifpdftex ifPDFTeX ifhmode', () => true),
  ...each<Test>(
    'iffalse ifxetex ifXeTeX ifluatex ifLuaTeX ifvmode ifinner if@twocolumn if@twoside',
    () => false,
  ),
  ifmmode: (tex) => tex.inMath,
  ifnum: compareNumbers,
  ifodd: (tex) => readNumber(tex) % 2 !== 0,
  ifx: (tex) => readMeaning(tex) === readMeaning(tex),
  if: (tex) => expanded(tex, tex.input.token())[0] === expanded(tex, tex.input.token())[0],
  ifdefined: readIsDefined,
  ifcsname: (tex) => isDefined(tex, literal(expanded(tex, tex.input.delimited('\\endcsname')))),
  ifdim(tex) {
    skipLength(tex);
    tex.input.token();
    skipLength(tex);
    return false;
  },
};

/** These take what to do in each case as two arguments. */
const TWO_WAY_TESTS: Record<string, Test> = {
  ifthenelse: (tex) => tex.input.within(tex.input.argument(), () => readCondition(tex)),
  ...each<Test>('ifbool iftoggle', readFlag),
  ...each<Test>('ifstrempty ifblank', (tex) => readText(tex) === ''),
  ...each<Test>('ifdefempty ifdefvoid', (tex) => readName(tex) === ''),
  ...each<Test>('ifstrequal ifdefstring', (tex) => readName(tex) === readName(tex)),
  ifdef: readIsDefined,
  ifundef: (tex) => !readIsDefined(tex),
  IfFileExists: (tex) => Boolean(tex.surroundings.file(readName(tex))),
  '@ifundefined': (tex) => !isDefined(tex, readName(tex)),
  '@ifpackageloaded': (tex) => tex.get(`package ${readName(tex)}`) !== '',
  '@ifclassloaded': (tex) => tex.get('class') === readName(tex),
};

/** These come with the endings TF, T and F. */
const ARGUMENT_TESTS: Record<string, Test> = {
  IfBoolean: (tex) => readText(tex) === TRUE,
  IfValue: (tex) => readText(tex) !== NO_VALUE,
  IfNoValue: (tex) => readText(tex) === NO_VALUE,
  IfBlank: (tex) => readText(tex) === '',
};

function choose(test: Test, branches = 'TF'): Expander {
  return (tex) => {
    const wanted = test(tex) ? 'T' : 'F';
    return [...branches].map(() => tex.input.argument())[branches.indexOf(wanted)] ?? '';
  };
}

function setFlag(tex: Interpreter, name: string, value: string): void {
  tex.define(`if${name}`, { builtIn: value === 'true' ? 'iftrue' : 'iffalse' });
}

function newFlag(tex: Interpreter, name: string): void {
  setFlag(tex, name, 'false');
  for (const value of ['true', 'false'])
    tex.define(name + value, macro('', `\\setbool{${name}}{${value}}`));
}

export const conditionals: Family = {
  commands: {
    newif: (tex) => newFlag(tex, readCommandName(tex).slice(2)),
    ...each('newboolean provideboolean newbool newtoggle', (tex) => newFlag(tex, readName(tex))),
    ...each('setboolean setbool settoggle', (tex) => setFlag(tex, readName(tex), readName(tex))),
    ...each('booltrue toggletrue', (tex) => setFlag(tex, readName(tex), 'true')),
    ...each('boolfalse togglefalse', (tex) => setFlag(tex, readName(tex), 'false')),
  },
  macros: {
    ...mapped(TESTS, (test): Expander => (tex) => {
      if (!test(tex)) skipBranch(tex, ['else']);
      return '';
    }),
    ...mapped(TWO_WAY_TESTS, (test) => choose(test)),
    ...Object.fromEntries(
      Object.entries(ARGUMENT_TESTS).flatMap(([name, test]) =>
        ['TF', 'T', 'F'].map((branches) => [name + branches, choose(test, branches)]),
      ),
    ),
    ifcase(tex) {
      for (let left = readNumber(tex); left !== 0 && skipBranch(tex, ['or', 'else']) === 'or';)
        left--;
      return '';
    },
    ...each<Expander>('else or', (tex) => {
      skipBranch(tex, []);
      return '';
    }),
    fi: '',
    '@ifstar'({ input }) {
      const [starred, plain] = [input.argument(), input.argument()];
      return input.flag('*') ? starred : plain;
    },
    '@ifnextchar'({ input }) {
      const [character, seen, unseen] = [input.argument(), input.argument(), input.argument()];
      return input.sees(character) ? seen : unseen;
    },
  },
};
