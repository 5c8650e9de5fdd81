import { skipOverlay } from './environments';
import {
  type Command,
  each,
  type Expander,
  type Family,
  macro,
  mapped,
  pairs,
} from '../engine/family';
import type { Style } from '../engine/style';

type Change = Partial<Style>;

const NORMAL: Change = { bold: false, italic: false, caps: '', family: '' };

/** The command that takes an argument, the declaration, and what both do. */
const FONTS: [string, string, Change][] = [
  ['textbf', 'bfseries', { bold: true }],
  ['textmd', 'mdseries', { bold: false }],
  ['textit', 'itshape', { italic: true }],
  ['textsl', 'slshape', { italic: true }],
  ['textup', 'upshape', { italic: false, caps: '' }],
  ['textsc', 'scshape', { caps: 'small-caps' }],
  ['textrm', 'rmfamily', { family: '' }],
  ['textsf', 'sffamily', { family: 'sans' }],
  ['texttt', 'ttfamily', { family: 'mono' }],
  ['textnormal', 'normalfont', NORMAL],
];

/** Each of plain TeX's switches also undoes the others. */
const SWITCHES: Record<string, Change> = {
  bf: { bold: true },
  it: { italic: true },
  sl: { italic: true },
  sc: { caps: 'small-caps' },
  sf: { family: 'sans' },
  tt: { family: 'mono' },
  rm: {},
};

const SIZES = pairs(`
  tiny=size-1 scriptsize=size-1 footnotesize=size-2 small=size-3 normalsize= large=size-4
  Large=size-5 LARGE=size-6 huge=size-7 Huge=size-7`);

const declaration =
  (change: Change): Command =>
  (tex) =>
    tex.restyle(change);

export const withArgument =
  (change: Change): Command =>
  (tex) => {
    skipOverlay(tex);
    tex.openArgument({ style: { ...tex.scope.style, ...change } });
  };

const script =
  (tag: string): Command =>
  (tex) =>
    tex.inline(`<${tag}>${tex.render(tex.input.argument())}</${tag}>`);

export const fonts: Family = {
  commands: {
    ...Object.fromEntries(FONTS.map(([name, , change]) => [name, withArgument(change)])),
    ...Object.fromEntries(FONTS.map(([, name, change]) => [name, declaration(change)])),
    ...mapped(SWITCHES, (change) => declaration({ ...NORMAL, ...change })),
    ...mapped(SIZES, (size) => declaration({ size })),
    emph: (tex, name) => withArgument({ italic: !tex.scope.style.italic })(tex, name),
    em: (tex) => tex.restyle({ italic: !tex.scope.style.italic }),
    ...each('underline uline uuline uwave ul underbar', withArgument({ line: 'underline' })),
    ...each('sout st xout', withArgument({ line: 'strike' })),
    ...each('MakeUppercase MakeTextUppercase uppercase', withArgument({ caps: 'uppercase' })),
    ...each('MakeLowercase MakeTextLowercase lowercase', withArgument({ caps: 'lowercase' })),
    textsb: withArgument({ bold: true }),
    heiti: declaration({ bold: true }),
    newthought: withArgument({ caps: 'small-caps' }),
    textsuperscript: script('sup'),
    textsubscript: script('sub'),
    ...each('centering Centering center', declaration({ align: 'center' })),
    ...each('raggedright RaggedRight flushleft', declaration({ align: 'left' })),
    ...each('raggedleft RaggedLeft flushright', declaration({ align: 'right' })),
    ...each('justifying justify', declaration({ align: '' })),
  },
  math: {
    ...each<Expander>('mathpzc EuScript', '\\mathcal'),
    ...each<Expander>('mathlarger mathsmaller', macro('m', '{#1}')),
  },
};
