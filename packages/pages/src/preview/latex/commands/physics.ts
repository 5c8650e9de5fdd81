import { each, type Expander, type Family, macro, mapped, pairs, words } from '../engine/family';
import type { Interpreter } from '../engine/interpreter';
import { splitAt } from '../engine/syntax';

const CLOSERS = pairs('(=) [=] |=|');

/** Reads `(…)`, `[…]`, `|…|` or `{…}`, and gives it with fences that grow. */
export function readFenced(
  { input }: Interpreter,
  wrap = (content: string) => content,
  braces = true,
): string {
  for (const [opener, closer] of Object.entries(CLOSERS)) {
    const content = input.optional(opener, closer);
    if (content !== null) return `\\left${opener}${wrap(content)}\\right${closer}`;
  }
  const content = wrap(input.argument());
  return braces ? `\\left\\{${content}\\right\\}` : content;
}

const fenced = (left: string, right: string): Expander =>
  macro('sm', `\\left${left} #2\\right${right}`);

function derivative(d: string): Expander {
  const mixed = `\\frac{${d}^2 #3}{${d} #4\\,${d} #5}`;
  const [top, bottom] = [`${d}^{#2}`, (nth: number) => `${d}{#${nth}}^{#2}`];
  return macro(
    'sO{}mgg',
    `\\IfValueTF{#5}{${mixed}}{\\IfValueTF{#4}{\\frac{${top}#3}{${bottom(4)}}}{\\frac{${top}}{${bottom(3)}}}}`,
  );
}

const OPERATORS = words('tr Tr rank erf Res sech csch arccot arcsec arccsc sen');
const UPRIGHT_GREEK = words(
  'alpha beta gamma delta epsilon eta theta lambda mu nu pi rho sigma tau phi chi psi omega',
);

/** The physics package, and the symbols of other common packages that KaTeX lacks. */
export const physics: Family = {
  math: {
    ...each<Expander>('abs absolutevalue vqty', fenced('|', '|')),
    norm: fenced('\\|', '\\|'),
    pqty: fenced('(', ')'),
    bqty: fenced('[', ']'),
    Bqty: fenced('\\{', '\\}'),
    quantity: (tex) => readFenced(tex),
    ...each<Expander>('eval evaluated', fenced('.', '|')),
    order: '\\mathcal{O}\\pqty',
    ...each<Expander>('comm commutator', macro('smm', '\\bqty{#2,#3}')),
    ...each<Expander>('acomm anticommutator pb poissonbracket', macro('smm', '\\Bqty{#2,#3}')),
    ...each<Expander>(
      'vb vectorbold',
      macro('sm', '\\IfBooleanTF{#1}{\\boldsymbol}{\\mathbf}{#2}'),
    ),
    ...each<Expander>('va vectorarrow', macro('sm', '\\vec{\\mathbf{#2}}')),
    ...each<Expander>('vu vectorunit', macro('sm', '\\hat{\\mathbf{#2}}')),
    ...each<Expander>(
      'dd differential',
      macro('o', '\\mathop{}\\!\\mathrm{d}\\IfValueT{#1}{^{#1}}'),
    ),
    ...each<Expander>('dv derivative odv', derivative('\\mathrm{d}')),
    ...each<Expander>('pdv partialderivative', derivative('\\partial')),
    fdv: derivative('\\delta'),
    div: (tex) => (tex.get('package physics') ? '\\nabla\\cdot' : '\\katex@{\\div}'),
    bra: macro('s', '\\katex@{\\bra}'),
    ket: macro('s', '\\katex@{\\ket}'),
    ...each<Expander>(
      'braket ip innerproduct',
      macro(
        'smg',
        '\\left\\langle#2\\IfValueTF{#3}{\\middle|#3}{\\@ifpackageloaded{physics}{\\middle|#2}{}}\\right\\rangle',
      ),
    ),
    ...each<Expander>(
      'ketbra dyad outerproduct',
      macro('smg', '\\ket{#2}\\!\\bra{\\IfValueTF{#3}{#3}{#2}}'),
    ),
    ...each<Expander>(
      'mel matrixel matrixelement',
      macro('smmm', '\\left\\langle#2\\middle|#3\\middle|#4\\right\\rangle'),
    ),
    ...each<Expander>(
      'expval ev expectationvalue',
      macro('smg', '\\IfValueTF{#3}{\\mel{#3}{#2}{#3}}{\\left\\langle#2\\right\\rangle}'),
    ),
    mqty: (tex) => readFenced(tex, (rows) => `\\begin{matrix}${rows}\\end{matrix}`, false),
    ...mapped(pairs('pmqty=p bmqty=b vmqty=v mdet=v pmatrix=p matrix= bordermatrix='), (kind) =>
      macro('m', `\\begin{${kind}matrix}#1\\end{${kind}matrix}`),
    ),
    ...each<Expander>('qq qqtext', macro('sm', '\\quad\\text{#2}\\quad')),
    ...Object.fromEntries(words('and or if for then').map((word) => [`q${word}`, `\\qq{${word}}`])),
    ...Object.fromEntries(OPERATORS.map((name) => [name, `\\operatorname{${name}}`])),
    ...Object.fromEntries(UPRIGHT_GREEK.map((name) => [`up${name}`, `\\${name}`])),
    ...pairs(String.raw`
      grad=\nabla gradient=\nabla divergence=\nabla\cdot curl=\nabla\times laplacian=\nabla^2
      cross=\times crossproduct=\times vdot=\cdot dotproduct=\cdot qc=,\quad hdots=\dots
      vv=\overrightarrow sfrac=\nicefrac bigtimes=\mathop{\Large\times} lightning=↯
      mapsfrom=\mathrel{↤} widebar=\overline wideparen=\overgroup sun=\odot earth=\oplus
      nsubset=\not\subset bigsqcap=\mathop{\Large\sqcap} delimsize=\middle
      llangle=\langle\!\langle rrangle=\rangle\!\rangle overrightharp=\overrightharpoon`),
    smashoperator: macro('om', '#2'),
    root: macro('u{\\of}', '\\sqrt[#1]'),
    buildrel: macro('u{\\over}', '\\stackrel{#1}'),
    ...each<Expander>(
      'splitfrac splitdfrac',
      macro('mm', '\\begin{gathered}#1\\\\#2\\end{gathered}'),
    ),
    tensor: macro('O{}mm', '{}#1{#2}\\indices{#3}'),
    indices: ({ input }) => input.argument().replace(/[_^]/g, '{}$&'),
    Aboxed: ({ input }) => `&\\boxed{${splitAt(input.argument(), '&').join(' ')}}`,
    cases: ({ input }) =>
      `\\begin{cases}${input.argument().replace(/&([^&]*?)(?=\\cr|\\\\|$)/g, '&\\text{$1}')}\\end{cases}`,
    mathpalette: macro('mm', '#1{}{#2}'),
    MoveEqLeft: macro('o', '&'),
  },
};
