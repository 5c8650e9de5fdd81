import { nextNumber, setCount } from './counters';
import { float } from './figures';
import { nextCommand, readName } from '../engine/expansion';
import { type Command, each, type Family, macro, mapped, pairs, rewrite } from '../engine/family';
import type { Interpreter } from '../engine/interpreter';
import { box, findScope } from '../engine/state';

const SUBSTEPS = 'substeps@';
const IN = `\\begin@{${SUBSTEPS}}`;
const OUT = `\\end@{${SUBSTEPS}}`;

const line = (keyword: string): string => `\\State\\textbf{${keyword}} `;

const described = (word: string): string => `\\par\\textbf{${word}:} #1\\par`;

const BLOCKS: Record<string, [string, string]> = {
  If: ['if', 'then'],
  For: ['for', 'do'],
  ForAll: ['for all', 'do'],
  ForEach: ['for each', 'do'],
  While: ['while', 'do'],
};

/** In algorithmic a block runs on to its `\End…`. In algorithm2e it is one more argument. */
function block(signature: string, head: string, follows = false): Command {
  const inAlgorithmic = rewrite(`o${signature}`, `${follows ? OUT : ''}${head}${IN}`);
  const inAlgorithm2e = rewrite(`d()${signature}m`, `${head}${IN}#${signature.length + 2}${OUT}`);
  return (tex, name) => (isAlgorithmic(tex) ? inAlgorithmic : inAlgorithm2e)(tex, name);
}

function isAlgorithmic(tex: Interpreter): boolean {
  return findScope(tex.scope, ({ name }) => name === 'algorithmic') !== null;
}

const BRANCHES: Record<string, Command> = {
  ...mapped(BLOCKS, ([opening, closing]) => block('m', `${line(opening)}#2 \\textbf{${closing}}`)),
  ...each('ElsIf ElseIf', block('m', `${line('else if')}#2 \\textbf{then}`, true)),
  Else: block('', line('else'), true),
};

const STATEMENTS: Record<string, Command> = {
  ...BRANCHES,
  ...mapped(
    pairs(
      'EndIf=if EndFor=for EndWhile=while EndLoop=loop EndFunction=function EndProcedure=procedure',
    ),
    (word) => rewrite('', OUT + line(`end ${word}`)),
  ),
  ...mapped(pairs('Function=function Procedure=procedure'), (word) =>
    rewrite('mm', `${line(word)}\\Call{#1}{#2}${IN}`),
  ),
  ...mapped(pairs(String.raw`Require=\algorithmicrequire Ensure=\algorithmicensure`), (word) =>
    rewrite('', `\\Statex\\textbf{${word}} `),
  ),
  ...mapped(pairs('KwIn=Input KwOut=Output KwData=Data KwResult=Result'), (word) =>
    rewrite('m', described(word)),
  ),
  State(tex) {
    tex.out.endParagraph();
    tex.inline('<span class="tex-step"></span>');
    tex.out.awaitsText = tex.phase === 'body';
    if (tex.meaning('theline@')) nextNumber(tex, 'line@', 'Line');
  },
  Return: (tex) =>
    tex.insert(`${tex.out.awaitsText || !isAlgorithmic(tex) ? '' : '\\State'}\\textbf{return} `),
  Loop: rewrite('', line('loop') + IN),
  Repeat: (tex, name) =>
    (isAlgorithmic(tex)
      ? rewrite('', line('repeat') + IN)
      : rewrite('mm', `${line('repeat')}${IN}#2\\Until{#1}\\par`))(tex, name),
  Until: rewrite('m', `${OUT}${line('until')}#1`),
  Comment: rewrite('som', '\\hfill{\\color{gray}▷ #3}'),
};

const renamed = (
  table: Record<string, Command>,
  rename: (name: string) => string,
): Record<string, Command> =>
  Object.fromEntries(Object.entries(table).map(([name, command]) => [rename(name), command]));

const keywordMaker =
  (signature: string, body: (word: string) => string, extra = ''): Command =>
  (tex, name) => {
    tex.define(readName(tex), macro(signature, body(tex.input.argument())));
    rewrite(extra, '')(tex, name);
  };

export const algorithms: Family = {
  commands: {
    ...STATEMENTS,
    ...renamed(STATEMENTS, (name) => name.toUpperCase()),
    ...renamed(BRANCHES, (name) => `u${name}`),
    ...renamed(BRANCHES, (name) => `l${name}`),
    ...mapped(
      pairs('TO=to KwTo=to KwRet=return TRUE=true FALSE=false OR=or NOT=not PRINT=print'),
      (word) => rewrite('', `\\textbf{${word}} `),
    ),
    Statex: (tex) => tex.out.endParagraph(),
    eIf: rewrite('mmm', '\\If{#1}{#2}\\Else{#3}'),
    Begin: block('', line('begin')),
    ...each('tcp tcc', rewrite('som', '{\\color{gray}\\texttt{//} #3}\\par')),
    ...each('SetKwInOut SetKwInput', keywordMaker('m', described)),
    SetKw: keywordMaker('', (word) => `\\textbf{${word}} `),
    SetKwData: keywordMaker('', (word) => `\\textsf{${word}}\\xspace`),
    SetKwFunction: keywordMaker('g', (word) => `\\texttt{${word}}\\IfValueT{#1}{(#1)}`),
    SetKwProg: keywordMaker('mm', (word) => `${line(word)}#1${IN}#2${OUT}`, 'mm'),
    SetKwComment: keywordMaker('', () => '\\tcp', 'm'),
    ...each(
      'SetAlgoLined SetAlgoNoLine SetAlgoNoEnd DontPrintSemicolon LinesNumbered BlankLine',
      rewrite('', ''),
    ),
    ...each('algnewcommand algrenewcommand', rewrite('', '\\newcommand')),
  },
  environments: {
    ...each('algorithm algorithm2e', (tex, name) => {
      float('algorithm', 'o', 'tex-algorithm tex-steps')(tex, name);
      tex.define(';', macro('', '\\ifmmode\\thickspace\\else\\par\\fi'));
    }),
    algorithmic(tex) {
      const isNumbered = Number(tex.input.optional()) > 0;
      tex.open({ box: box('div', isNumbered ? 'tex-steps tex-numbered' : 'tex-steps', true) });
      setCount(tex, 'line@', 0);
      if (isNumbered) tex.define('theline@', macro('', '\\arabic{line@}'));
      tex.define('AND', macro('', '\\textbf{and} '));
    },
    [SUBSTEPS](tex) {
      // A comment belongs to the line that opens the block.
      if (/^comment$/i.test(nextCommand(tex)))
        tex.run(`${tex.input.token()}{${tex.input.argument()}}`);
      tex.open({ box: box('div', 'tex-substeps') });
    },
  },
  macros: {
    Call: macro('mm', '\\textsc{#1}\\ifblank{#2}{}{(\\text{#2})}'),
    algorithmicrequire: 'Require:',
    algorithmicensure: 'Ensure:',
  },
};
