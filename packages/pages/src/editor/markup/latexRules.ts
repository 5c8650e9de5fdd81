import type { Rule } from './colouring';

const MATH_ENVIRONMENT = String.raw`\{(?:equation|(?:fl)?align(?:at)?|gather|multline|eqnarray|(?:display)?math)\*?\}`;
const REST_OF_PARAGRAPH = String.raw`(?:.|\n(?!\n)){0,2000}?`;
const ARGUMENT = String.raw`(\{)((?:[^{}\n]|\{[^{}\n]*\})*)(\})`;

const pattern = (...parts: Parameters<typeof String.raw>): RegExp =>
  new RegExp(String.raw(...parts));

export const LATEX_RULES: readonly Rule[] = [
  [/(%.*)/, 'comment'],
  [/(\\verb\*?)(\|[^|\n]*\||\+[^+\n]*\+|![^!\n]*!)/, 'keyword', 'code'],

  [
    pattern`(\\begin${MATH_ENVIRONMENT})(${REST_OF_PARAGRAPH})(\\end${MATH_ENVIRONMENT})`,
    'keyword',
    'math',
    'keyword',
  ],
  [pattern`(\$\$${REST_OF_PARAGRAPH}\$\$)`, 'math'],
  [pattern`(\\\[${REST_OF_PARAGRAPH}\\\]|\\\(${REST_OF_PARAGRAPH}\\\))`, 'math'],
  [/(\$(?:\\.|[^$\\\n]|\n(?!\n))+\$)/, 'math'],

  [
    pattern`(\\(?:title|part|chapter|(?:sub)*section|paragraph)\*?)${ARGUMENT}`,
    'keyword',
    'meta',
    'heading',
    'meta',
  ],
  [pattern`(\\textbf)${ARGUMENT}`, 'keyword', 'meta', 'strong', 'meta'],
  [pattern`(\\(?:textit|emph))${ARGUMENT}`, 'keyword', 'meta', 'emphasis', 'meta'],
  [/(\\(?:(?:begin|end)\{[^{}\n]*\}|[A-Za-z@]+\*?|.))/, 'keyword'],
  [/([{}&~]+)/, 'meta'],
];
