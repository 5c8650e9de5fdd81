import { count, nextNumber, setCount, setTarget, theCommand } from './counters';
import { readBody, skipOverlay } from './environments';
import { inEms } from './lengths';
import { escapeHtml, pictureHtml } from '../../markup';
import { readArguments } from '../engine/arguments';
import { plainText, readName } from '../engine/expansion';
import { type Command, each, type Family, pairs, rewrite } from '../engine/family';
import { foldedHtml } from '../engine/html';
import type { Interpreter } from '../engine/interpreter';
import { box, findScope } from '../engine/state';
import { keyValues } from '../engine/syntax';

const NOUNS = pairs(
  String.raw`figure=\figurename table=\tablename algorithm=Algorithm lstlisting=Listing`,
);
const PART = 'subfigure';

/** Pictures made of drawing commands, with the name that each is folded under. */
export const DRAWINGS: Record<string, string> = {
  ...each<string>('tikzpicture pgfpicture', 'TikZ picture'),
  ...each<string>('tikzcd xy diagram', 'Commutative diagram'),
  ...each<string>('circuitikz quantikz', 'Circuit diagram'),
  ...each<string>(
    'picture pspicture asy overpic fmffile ganttchart venndiagram2sets venndiagram3sets',
    'Drawing',
  ),
  ...each<string>('forest prooftree', 'Tree diagram'),
};

export const float =
  (counter: string, signature: string, classes = 'tex-float'): Command =>
  (tex) => {
    readArguments(tex.input, signature);
    if (counter !== PART) setCount(tex, PART, 0);
    tex.open({
      box: box('figure', classes, true),
      float: counter,
      target: counter === PART ? tex.scope.target : null,
    });
  };

/** A part is numbered `2a`, even though its figure's own caption mostly comes after it. */
function numberPart(tex: Interpreter): string {
  const whole = findScope(tex.scope, (scope) => scope.float !== PART) ?? tex.scope;
  const before = count(tex, whole.float);
  setCount(tex, whole.float, before + (whole.target ? 0 : 1));
  const wholeNumber = plainText(tex, theCommand(whole.float));
  setCount(tex, whole.float, before);
  const letter = nextNumber(tex, PART, '');
  setTarget(tex, wholeNumber + letter, plainText(tex, NOUNS[whole.float] ?? ''));
  return `(${letter})`;
}

function numberFloat(tex: Interpreter, counter: string): string {
  if (counter === PART) return numberPart(tex);
  const noun = plainText(tex, NOUNS[counter] ?? counter);
  return `${noun} ${nextNumber(tex, counter, noun)}:`;
}

const caption: Command = (tex, name) => {
  const isStarred = tex.input.flag('*');
  const counter =
    name === 'captionof' ? readName(tex) : name === 'subcaption' ? PART : tex.scope.float;
  const [, text = ''] = readArguments(tex.input, 'om');
  const head = isStarred ? '' : `<strong>${escapeHtml(numberFloat(tex, counter))}</strong> `;
  // A link should show the picture too, which stands above its caption.
  tex.targetStart = 0;
  tex.block(`<figcaption>${head}${tex.render(text)}</figcaption>`);
};

/** A paper page's text width, so that half of it is still legible on a phone. */
const PAGE_LINE_EMS = 36;

function getPictureStyle(options: Map<string, string>): string {
  const width = inEms(options.get('width') ?? '', PAGE_LINE_EMS);
  const height = inEms(options.get('height') ?? '', PAGE_LINE_EMS);
  if (width) return `width:${width}em`;
  return height ? `max-height:${height}em` : '';
}

export const figures: Family = {
  commands: {
    ...each('caption captionof subcaption', caption),
    ...each('includegraphics includesvg includepdf plotone', (tex) => {
      skipOverlay(tex);
      const [, options = ''] = readArguments(tex.input, 'sO{}o');
      const reference = readName(tex).replace(/[{}"]/g, '');
      const fileName = reference.slice(reference.lastIndexOf('/') + 1);
      tex.inline(pictureHtml(reference, fileName, getPictureStyle(keyValues(options))));
    }),
    ...each(
      'subfloat subfigure',
      rewrite('O{}om', '\\begin@{subfigure}{}#3\\caption{#1}\\end@{subfigure}'),
    ),
    subcaptionbox: rewrite('moom', '\\subfloat[{#1}]{#4}'),
    tikz(tex) {
      const { input } = tex;
      input.optional();
      tex.block(
        foldedHtml('TikZ picture', input.sees('{') ? input.argument() : input.delimited(';')),
      );
    },
    diagram: (tex) => tex.block(foldedHtml('Diagram', tex.input.delimited('\\enddiagram'))),
    ...each('xymatrix Qcircuit chemfig feynmandiagram', (tex, name) => {
      tex.input.match(/[^{}\n]{0,60}/y);
      tex.block(
        foldedHtml(name === 'xymatrix' ? 'Commutative diagram' : 'Diagram', tex.input.argument()),
      );
    }),
  },
  environments: {
    ...each('figure sidewaysfigure marginfigure SCfigure teaserfigure', float('figure', 'o')),
    ...each('table sidewaystable margintable', float('table', 'o')),
    wrapfigure: float('figure', 'omom'),
    wraptable: float('table', 'omom'),
    listing: float('lstlisting', 'o'),
    ...each('subfigure subtable', float(PART, 'om')),
    ...each(Object.keys(DRAWINGS).join(' '), (tex, name) =>
      tex.block(foldedHtml(DRAWINGS[name] ?? 'Drawing', readBody(tex, name))),
    ),
  },
};
