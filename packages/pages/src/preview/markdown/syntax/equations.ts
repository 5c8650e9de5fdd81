interface NumberedFormula {
  /** With a `\tag` in each numbered row. */
  readonly tex: string;
  /** The last number used so far. */
  readonly count: number;
  readonly labels: { label: string; number: string }[];
}

const NUMBERED =
  /^(\s*\\begin\{(equation|multline|(?:fl)?align(?:at)?|gather|eqnarray)(\*?)\})([^]*)(\\end\{\2\3\}\s*)$/;
const LABEL = /\\label\s*\{([^{}]+)\}/g;
const TAG = /\\tag\*?\s*\{([^{}]*)\}/;

function rowsOf(body: string): string[] {
  const rows: string[] = [];
  let depth = 0;
  let start = 0;
  for (const { 0: token, index } of body.matchAll(/\\(?:begin|end)\b|\\[^]|[{}]/g)) {
    if (token === '\\begin' || token === '{') depth++;
    else if (token === '\\end' || token === '}') depth--;
    else if (token === '\\\\' && depth === 0) {
      rows.push(body.slice(start, index));
      start = index + token.length;
    }
  }
  return [...rows, body.slice(start)];
}

/** Numbers the rows that LaTeX would, and any other display formula that has a label. */
export function numberFormula(tex: string, countBefore: number): NumberedFormula {
  const [, begin = '', name = 'equation', star = '*', body = tex, end = ''] =
    NUMBERED.exec(tex) ?? [];
  const labels: NumberedFormula['labels'] = [];
  let count = countBefore;
  const rows = (/equation|multline/.test(name) ? [body] : rowsOf(body)).map((row) => {
    const names = [...row.matchAll(LABEL)].map(([, label = '']) => label);
    const optsOut = !row.trim() || /\\(?:nonumber|notag|tag)(?![a-z])/.test(row);
    const counts = !optsOut && (!star || names.length > 0);
    const number = counts ? String(++count) : TAG.exec(row)?.[1];
    if (number) labels.push(...names.map((label) => ({ label, number })));
    return counts ? `${row}\n\\tag{${number}}` : row;
  });
  return { tex: begin + rows.join('\\\\') + end, count, labels };
}
