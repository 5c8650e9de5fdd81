// What people write for LaTeX and MathJax, put in the terms that KaTeX knows.

import { findDefinitions } from './definitions';

const SWALLOW_ARGUMENT = '\\@firstoftwo{}{#1}';

export const EXTRA_MACROS: Readonly<Record<string, string>> = {
  '\\label': SWALLOW_ARGUMENT,
  // A format replaces the references that it can resolve. LaTeX shows the others this way.
  '\\ref': '\\@firstoftwo{\\text{??}}{#1}',
  '\\eqref': '\\@firstoftwo{\\text{(??)}}{#1}',
  '\\require': SWALLOW_ARGUMENT,
  '\\vspace': SWALLOW_ARGUMENT,
  '\\ensuremath': '\\TextOrMath{$#1$}{#1}',
  '\\mbox': '\\text{#1}',
  '\\textsc': '\\text{#1}',
  '\\textsl': '\\textit{#1}',
  '\\intertext': '\\text{#1}\\\\',
  '\\mathbbm': '\\mathbb{#1}',
  '\\mathds': '\\mathbb{#1}',
  '\\nicefrac': '{}^{#1}\\!/\\!{}_{#2}',
  '\\lefteqn': '\\mathrlap{#1}',
  '\\shoveleft': '#1',
  '\\shoveright': '#1',
  '\\displaylines': '\\begin{gathered}#1\\end{gathered}',
  '\\eqalign': '\\begin{aligned}#1\\end{aligned}',
  // Authors escape it to keep it from Markdown's emphasis.
  '\\*': '*',
  '\\displaybreak': '',
  '\\hfill': '',
  '\\protect': '',
  '\\qedhere': '',
  '\\xspace': '',
  // KaTeX's own versions of these write to the console.
  '\\message': SWALLOW_ARGUMENT,
  '\\errmessage': SWALLOW_ARGUMENT,
  '\\show': SWALLOW_ARGUMENT,
};

/**
 * All are starred, because KaTeX numbers with a CSS counter, which would count only the blocks on
 * screen. A format that numbers equations writes `\tag` into each row.
 */
const ENVIRONMENTS: Readonly<Record<string, string>> = {
  equation: 'equation*',
  displaymath: 'equation*',
  align: 'align*',
  flalign: 'align*',
  eqnarray: 'align*',
  alignat: 'alignat*',
  gather: 'gather*',
  multline: 'gather*',
  multlined: 'gathered',
};

const ENVIRONMENT_EDGE = new RegExp(
  String.raw`\\(begin|end)\s*\{(${Object.keys(ENVIRONMENTS).join('|')})\*?\}`,
  'g',
);

/** `eqnarray` has a column for the relation, which `align` keeps with the right-hand side. */
function withoutRelationColumn(rows: string): string {
  let depth = 0;
  let column = 0;
  return rows.replace(/\\(?:begin|end)\b|\\.|[&{}]/gs, (token) => {
    if (token === '\\begin' || token === '{') depth++;
    else if (token === '\\end' || token === '}') depth--;
    else if (depth === 1 && token === '\\\\') column = 0;
    else if (depth === 1 && token === '&' && ++column === 2) return ' ';
    return token;
  });
}

/** MathJax takes these characters literally in plain text, as in `\text{max_size}`. */
const withTextEscaped = (text: string): string =>
  text.replace(/(?<!\\)(?:[_&%]|#(?![\d#]))/g, '\\$&');

export function inKatexTerms(source: string): string {
  let tex = '';
  let at = 0;
  for (const definition of findDefinitions(source)) {
    tex += source.slice(at, definition.from) + definition.tex;
    at = definition.to;
  }
  return (tex + source.slice(at))
    .replace(/\\text(?:rm|tt|it|bf|sf)?\{(?:[^{}$\\\n]|\\[^a-z({}])*\}/gi, withTextEscaped)
    .replace(/\\begin\s*\{eqnarray\*?\}.*/s, withoutRelationColumn)
    .replace(
      ENVIRONMENT_EDGE,
      (_, edge: string, name: string) => `\\${edge}{${ENVIRONMENTS[name]}}`,
    );
}
