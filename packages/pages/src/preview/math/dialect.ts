// What people write for LaTeX and MathJax, put in the terms that KaTeX knows.

import { findDefinitions } from './definitions';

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

const SCRIPT_OPERATOR = String.raw`\\(?:max|min|inf|sup|log|ln|exp|det|dim|ker)(?![a-zA-Z])`;
const SCRIPT_FUNCTION = String.raw`\\(?:bar|dot|vec|sqrt|(?:wide)?(?:hat|tilde)|(?:over|under)line|bm|boldsymbol|operatorname)(?![a-zA-Z])`;
const ARGUMENT = String.raw`\s*(?:\{(?:[^{}]|\{[^{}]*\})*\}|\\[a-zA-Z]+(?![a-zA-Z{])|[a-zA-Z\d])`;

/** `x_\max` and `P_\bar A` need no braces in MathJax, but do in KaTeX. */
const UNBRACED_SCRIPT = new RegExp(
  String.raw`(?<!\\)([_^])\s*(${SCRIPT_OPERATOR}|${SCRIPT_FUNCTION}${ARGUMENT})`,
  'g',
);

/** A formula that is one `aligned` or `gathered` environment. KaTeX allows it a single tag. */
const SOLE_INNER_ENVIRONMENT = /^\s*\\begin\{(align|gather)ed\}([^]*)\\end\{\1ed\}\s*$/;

function allowRowTags(tex: string): string {
  const [, name, rows = ''] = SOLE_INNER_ENVIRONMENT.exec(tex) ?? [];
  const hasRowTags = rows.split('\\tag').length > 2 && !rows.includes(`\\end{${name}ed}`);
  return hasRowTags ? `\\begin{${name}}${rows}\\end{${name}}` : tex;
}

export function inKatexTerms(source: string): string {
  let tex = '';
  let at = 0;
  for (const definition of findDefinitions(source)) {
    tex += source.slice(at, definition.from) + definition.tex;
    at = definition.to;
  }
  return allowRowTags(tex + source.slice(at))
    .replaceAll('\u00A0', ' ')
    .replace(UNBRACED_SCRIPT, '$1{$2}')
    .replace(/\\eqno\s*(\([^()]*\)|\{[^{}]*\})/g, '\\tag*{$$$1$$}')
    .replace(/\\text(?:rm|tt|it|bf|sf)?\{(?:[^{}$\\\n]|\\[^a-z({}])*\}/gi, withTextEscaped)
    .replace(/\\begin\s*\{eqnarray\*?\}.*/s, withoutRelationColumn)
    .replace(
      ENVIRONMENT_EDGE,
      (_, edge: string, name: string) => `\\${edge}{${ENVIRONMENTS[name]}}`,
    );
}
