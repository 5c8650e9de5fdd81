import { nextNumber, setCount } from './counters';
import { readArguments } from '../engine/arguments';
import { readName } from '../engine/expansion';
import { type Command, each, type Family, macro, rewrite } from '../engine/family';
import type { Interpreter } from '../engine/interpreter';
import type { Shape } from '../formulas/formula';
import { readFormula } from '../formulas/readFormula';

function delimited(tex: Interpreter, closer: string): void {
  readFormula(tex, { closer, display: closer === '$$' || closer === '\\]', numbering: 'none' });
}

/** `alignment` is the KaTeX environment that lines up the rows. */
const displayed =
  (numbering: Shape['numbering'], alignment = '', skipped = ''): Command =>
  (tex, name) => {
    const environment = tex.scope;
    readArguments(tex.input, skipped);
    readFormula(tex, {
      closer: name,
      display: name !== 'math',
      numbering: name.endsWith('*') ? 'none' : numbering,
      rows: alignment ? [`\\begin{${alignment}*}`, `\\end{${alignment}*}`] : undefined,
    });
    tex.close(environment);
  };

export const equations: Family = {
  characters: { $: (tex) => delimited(tex, tex.input.match(/\$\$?/y)) },
  commands: {
    '(': (tex) => delimited(tex, '\\)'),
    '[': (tex) => delimited(tex, '\\]'),
    ensuremath: rewrite('m', '\\begin@{math}#1\\end@{math}'),
    ...each('boxed ce pu nicefrac sfrac', (tex, name) =>
      tex.insert(
        `\\ensuremath{\\${name}{${readArguments(tex.input, name.endsWith('frac') ? 'mm' : 'm').join('}{')}}}`,
      ),
    ),
  },
  environments: {
    ...each('equation dmath', displayed('once')),
    ...each('math displaymath', displayed('none')),
    ...each('align flalign', displayed('rows', 'align')),
    alignat: displayed('rows', 'align', 'm'),
    gather: displayed('rows', 'gather'),
    multline: displayed('once', 'gather'),
    eqnarray: displayed('rows', 'eqnarray'),
    IEEEeqnarray: displayed('rows', 'eqnarray', 'om'),
    empheq(tex, name) {
      tex.input.optional();
      displayed(readName(tex).endsWith('*') ? 'none' : 'rows', 'align')(tex, name);
    },
    subequations(tex) {
      const number = nextNumber(tex, 'equation', 'Equation');
      setCount(tex, 'subequation', 0);
      tex.define('thesubequation', macro('', `\\detokenize{${number}}\\alph{subequation}`));
    },
  },
};
