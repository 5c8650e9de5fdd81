import { findChild, findChildren, getValue } from './docxXml';

interface MathNode {
  readonly element: Element;
  /** The TeX of the child called `name`, in braces. */
  getArgument(name: string): string;
  getProperty(name: string): string | undefined;
}

const createMap = <Value>(entries: Record<string, Value>): ReadonlyMap<string | undefined, Value> =>
  new Map(Object.entries(entries));

const ACCENTS = createMap({
  '\u0300': 'grave',
  '\u0301': 'acute',
  '\u0302': 'hat',
  '\u0303': 'tilde',
  '\u0304': 'bar',
  '\u0305': 'overline',
  '\u0306': 'breve',
  '\u0307': 'dot',
  '\u0308': 'ddot',
  '\u030c': 'check',
  '\u203e': 'overline',
  '\u20d6': 'overleftarrow',
  '\u20d7': 'vec',
  '\u20db': 'dddot',
  '\u20e1': 'overleftrightarrow',
  '⏞': 'overbrace',
  '⏟': 'underbrace',
});

/** Keyed by a run's `scr` or `sty` value. */
const FONTS = createMap({
  'double-struck': 'mathbb',
  fraktur: 'mathfrak',
  monospace: 'mathtt',
  'sans-serif': 'mathsf',
  script: 'mathcal',
  b: 'mathbf',
  bi: 'boldsymbol',
  p: 'mathrm',
});

const DELIMITERS = createMap({
  '{': '\\{',
  '}': '\\}',
  '‖': '\\|',
  '∥': '\\|',
  '\u2329': '⟨',
  '\u232a': '⟩',
  '\u3008': '⟨',
  '\u3009': '⟩',
  ...Object.fromEntries(Array.from('()[]|⟨⟩⌊⌋⌈⌉', (character) => [character, character])),
});

/** The result is valid in both math mode and text mode. */
function escapeTex(text: string): string {
  return text
    .replace(/\p{Cf}/gu, '')
    .replace(/[\\{}#$%&_^~]/g, (character) => `{\\char${character.charCodeAt(0)}}`)
    .replace(/\s/g, '\\ ');
}

function convertRun({ element }: MathNode): string {
  let text = findChildren(element, 't')
    .map(({ textContent }) => textContent)
    .join('');
  // In an equation array, `&` is an alignment mark.
  if (element.parentElement?.parentElement?.localName === 'eqArr') text = text.replaceAll('&', '');
  const properties = findChild(element, 'rPr');
  if (findChild(properties, 'nor')) return `\\text{${escapeTex(text)}}`;
  const font = FONTS.get(getValue(properties, 'scr')) ?? FONTS.get(getValue(properties, 'sty'));
  // Inside a font command, an operator would lose its spacing.
  return font && /\p{L}/u.test(text) ? `\\${font}{${escapeTex(text)}}` : escapeTex(text);
}

function convertFraction({ getArgument, getProperty }: MathNode): string {
  const [numerator, denominator] = [getArgument('num'), getArgument('den')];
  const type = getProperty('type');
  if (type === 'lin') return `${numerator}/${denominator}`;
  if (type === 'noBar') return `{${numerator}\\atop${denominator}}`;
  return `\\frac${numerator}${denominator}`;
}

function convertRadical({ getArgument }: MathNode): string {
  const degree = getArgument('deg');
  return `\\sqrt${degree === '{}' ? '' : `[${degree}]`}${getArgument('e')}`;
}

/** A character that KaTeX cannot stretch is set at its normal size. */
const convertDelimiter = (character: string): string =>
  DELIMITERS.get(character) ?? `.${escapeTex(character)}`;

function convertDelimited({ element, getProperty }: MathNode): string {
  const opening = convertDelimiter(getProperty('begChr') ?? '(');
  const closing = convertDelimiter(getProperty('endChr') ?? ')');
  const content = joinChildren(element, 'e', escapeTex(getProperty('sepChr') ?? '|'));
  return `\\left${opening} ${content}\\right${closing}`;
}

function attachMark(character: string, base: string, isAbove: boolean): string {
  const command = ACCENTS.get(character);
  if (command) return `\\${command}${base}`;
  return `\\${isAbove ? 'overset' : 'underset'}{${escapeTex(character)}}${base}`;
}

/** Keyed by the local name of an OMML element. */
const CONVERTERS = createMap<(node: MathNode) => string>({
  r: convertRun,
  f: convertFraction,
  d: convertDelimited,
  rad: convertRadical,
  del: () => '',
  sSub: ({ getArgument }) => `${getArgument('e')}_${getArgument('sub')}`,
  sSup: ({ getArgument }) => `${getArgument('e')}^${getArgument('sup')}`,
  sSubSup: ({ getArgument }) => `${getArgument('e')}_${getArgument('sub')}^${getArgument('sup')}`,
  sPre: ({ getArgument }) => `{}_${getArgument('sub')}^${getArgument('sup')}${getArgument('e')}`,
  func: ({ getArgument }) => `\\mathop${getArgument('fName')}${getArgument('e')}`,
  limLow: ({ getArgument }) => `\\underset${getArgument('lim')}${getArgument('e')}`,
  limUpp: ({ getArgument }) => `\\overset${getArgument('lim')}${getArgument('e')}`,
  borderBox: ({ getArgument }) => `\\boxed${getArgument('e')}`,
  nary: ({ getArgument, getProperty }) =>
    `${escapeTex(getProperty('chr') ?? '∫')}_${getArgument('sub')}^${getArgument('sup')}${getArgument('e')}`,
  bar: ({ getArgument, getProperty }) =>
    `\\${getProperty('pos') === 'top' ? 'overline' : 'underline'}${getArgument('e')}`,
  acc: ({ getArgument, getProperty }) =>
    attachMark(getProperty('chr') ?? '\u0302', getArgument('e'), true),
  groupChr: ({ getArgument, getProperty }) =>
    attachMark(getProperty('chr') ?? '⏟', getArgument('e'), getProperty('pos') === 'top'),
  eqArr: ({ element }) => `\\begin{darray}{l}${joinChildren(element, 'e', '\\\\{}')}\\end{darray}`,
  m: ({ element }) => `\\begin{matrix}${joinChildren(element, 'mr', '\\\\{}')}\\end{matrix}`,
  mr: ({ element }) => joinChildren(element, 'e', '&'),
});

function joinChildren(parent: Element, name: string, separator = ''): string {
  return findChildren(parent, name).map(convertEquation).join(separator);
}

/** Converts Office Math (OMML) to TeX. An element without a converter yields its children's TeX. */
export function convertEquation(element: Element): string {
  const convert = CONVERTERS.get(element.localName);
  if (!convert) return Array.from(element.children, convertEquation).join('');
  return convert({
    element,
    getArgument: (name) => `{${joinChildren(element, name)}}`,
    getProperty: (name) => getValue(element, `${element.localName}Pr`, name),
  });
}
