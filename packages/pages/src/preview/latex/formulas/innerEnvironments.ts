import type { Formula } from './formula';
import { greyInFormula } from './text';
import { readColumns } from '../commands/columns';
import { readBody } from '../commands/environments';
import { DRAWINGS } from '../commands/figures';
import { readName } from '../engine/expansion';
import { pairs } from '../engine/family';
import type { Interpreter } from '../engine/interpreter';
import { typeable } from '../engine/syntax';

const IN_KATEX =
  /^(?:[pbBvV]?matrix\*?|smallmatrix|d?r?cases|aligned(?:at)?|gathered|subarray|CD)$/;
const EQUIVALENTS = pairs(`
  split=aligned align=aligned flalign=aligned eqnarray=aligned alignat=alignedat gather=gathered
  multline=gathered multlined=gathered equation=gathered cases=cases dcases=dcases rcases=rcases
  pNiceMatrix=pmatrix bNiceMatrix=bmatrix vNiceMatrix=vmatrix NiceMatrix=matrix`);
const SMALL_FENCES = pairs('psmallmatrix=() bsmallmatrix=[] vsmallmatrix=||');
const MATRIX_FENCES = pairs('matrix=.. pmatrix=() bmatrix=[] vmatrix=||');
/** The columns of an augmented matrix, as in `\begin{bmatrix}[cc|c]`. */
const RULED_COLUMNS = /\[[clr ]*\|[clr| ]*\]/y;

function arrayColumns(tex: Interpreter): string {
  tex.input.optional();
  const letters = readColumns(tex).map(
    ({ align, ruleBefore, ruleAfter }) =>
      `${ruleBefore ? '|' : ''}${align === 'wrapped' ? 'l' : align.charAt(0)}${ruleAfter ? '|' : ''}`,
  );
  return letters.join('');
}

function translateAugmentedMatrix(tex: Interpreter, name: string): [string, string] | null {
  const [left, right] = MATRIX_FENCES[name] ?? '';
  const columns = left && tex.input.match(RULED_COLUMNS).slice(1, -1);
  if (!columns) return null;
  return [`\\left${left}\\begin{array}{${columns}}`, `\\end{array}\\right${right}`];
}

/** How KaTeX begins and ends an environment, or null if it has none like it. */
function translate(tex: Interpreter, name: string): [string, string] | null {
  if (/^d?array$/.test(name)) return [`\\begin{${name}}{${arrayColumns(tex)}}`, `\\end{${name}}`];
  const [left, right] = SMALL_FENCES[name] ?? '';
  if (left) return [`\\left${left}\\begin{smallmatrix}`, `\\end{smallmatrix}\\right${right}`];
  const equivalent = IN_KATEX.test(name) ? name : EQUIVALENTS[name.replace('*', '')];
  if (!equivalent) return null;
  if (!equivalent.endsWith('*')) tex.input.match(/\[[tbclr|]+\]/y);
  return [`\\begin{${equivalent}}`, `\\end{${equivalent}}`];
}

/** Gives the command back to the text, because the formula cannot go on past it. */
export function stopAt(formula: Formula, source: string): void {
  formula.tex.insert(source);
  formula.outcome = 'unclosed';
}

export function beginInner(formula: Formula): void {
  const { tex, shape } = formula;
  const name = readName(tex);
  if (tex.meaning(typeable(`end${name}`))) return tex.insert(`\\${typeable(name)}`);
  const isForText = tex.surroundings.vocabulary.environments.has(name.replace('*', ''));
  if (Object.hasOwn(DRAWINGS, name) || name === 'tabular' || name === 'minipage') {
    const source = `\\begin{${name}}${readBody(tex, name)}${tex.input.match(/\\end *\{[^{}\n]*\}/y)}`;
    formula.asides.push(tex.render(source));
    return;
  }
  const translation = translateAugmentedMatrix(tex, name) ?? translate(tex, name);
  if (isForText && (!translation || shape.closer === '$'))
    return stopAt(formula, `\\begin{${name}}`);
  const [begin, end] = translation ?? [
    `${greyInFormula(`\\begin{${name}}`)}\\begin{matrix}`,
    '\\end{matrix}',
  ];
  const isClosed =
    formula.commandStart !== null && !tex.surroundings.isUnclosed(formula.commandStart);
  formula.openers.push({ name, end, isClosed });
  formula.add(begin);
}

export function endInner(formula: Formula): void {
  const { tex, openers, shape } = formula;
  const name = readName(tex);
  const index = openers
    .map((opener) => typeof opener === 'object' && opener.name)
    .lastIndexOf(name);
  const [opener] = index < 0 ? [] : openers.splice(index);
  const ownEnd = typeable(`end${name}`);
  if (typeof opener === 'object') formula.add(opener.end);
  else if (name === shape.closer) formula.outcome = 'closed';
  else if (tex.meaning(ownEnd)) tex.insert(`\\${ownEnd}\\end@{${name}}`);
  else if (IN_KATEX.test(name)) formula.add(`\\end{${name}}`);
  else stopAt(formula, `\\end{${name}}`);
}
