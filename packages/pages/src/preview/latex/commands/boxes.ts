import { readTone, toneOf } from './colors';
import { numberWithin, theCommand } from './counters';
import { defineEnvironment, readCommandName, readSignature } from './definitions';
import { readArguments } from '../engine/arguments';
import { readName } from '../engine/expansion';
import { type Command, each, type Expander, type Family, macro, rewrite } from '../engine/family';
import { holdsBlocks, textOf } from '../engine/html';
import type { Interpreter } from '../engine/interpreter';
import { box, type Opening } from '../engine/state';
import type { Style } from '../engine/style';
import { keyValues } from '../engine/syntax';

function aligned({ scope }: Interpreter, align: Style['align']): Opening {
  return { box: box('div', `tex-${align || 'left'}`), style: { ...scope.style, align } };
}

/** A tinted panel, with a title if there is one. */
export function openPanel(tex: Interpreter, tone: string, title = ''): void {
  tex.open({ box: box('div', `tex-panel tex-on-${tone || 'page'}`, true) });
  const html = tex.render(title).replace(/<[bh]r>/g, ' ');
  if (textOf(html)) tex.block(`<div class="tex-panel-title">${html}</div>`);
}

const panelWithOptions: Command = (tex) => {
  const options = keyValues(tex.input.optional());
  const color = options.get('colback') ?? options.get('backgroundcolor') ?? 'gray';
  openPanel(tex, toneOf(tex, color), options.get('title') ?? options.get('frametitle'));
  if (options.has('label')) tex.insert(`\\label{${options.get('label')}}`);
};

/** Wraps the next argument, which may be a few words or whole paragraphs. */
function wrapArgument(tex: Interpreter, classes: string): void {
  const html = tex.render(tex.input.argument());
  if (holdsBlocks(html)) tex.block(`<div class="tex-panel ${classes}">${html}</div>`);
  else tex.inline(`<span class="${classes}">${html}</span>`);
}

const highlight: Command = (tex) =>
  wrapArgument(tex, `tex-marked tex-on-${readTone(tex) || 'page'}`);

export const boxes: Family = {
  commands: {
    centerline: (tex) => tex.openArgument(aligned(tex, 'center')),
    rightline: (tex) => tex.openArgument(aligned(tex, 'right')),
    leftline: (tex) => tex.openArgument(aligned(tex, 'left')),
    parbox(tex) {
      readArguments(tex.input, 'ooom');
      tex.openArgument(aligned(tex, ''));
    },
    ...each('fbox framebox ovalbox shadowbox doublebox tcbox', (tex) => {
      readArguments(tex.input, 'd()oo');
      wrapArgument(tex, 'tex-framed');
    }),
    colorbox: highlight,
    fcolorbox: rewrite('om', '\\colorbox'),
    hl: rewrite('', '\\colorbox{yellow}'),
    todo: rewrite('om', '\\colorbox{orange}{\\small #2}'),
    ...each('shortstack makecell thead', (tex) => {
      tex.input.optional();
      wrapArgument(tex, 'tex-stack');
    }),
    ...each('sbox savebox', rewrite('moom', '\\gdef#1{#4}')),
    blockquote: rewrite('O{}om', '\\begin@{quote}#3 #1\\end@{quote}'),
    epigraph: rewrite('mm', '\\begin@{quote}\\textit{#1}\\rightline{#2}\\end@{quote}'),
    usebox: rewrite('m', '{#1}'),
    ...each('newtcolorbox NewTColorBox DeclareTColorBox', (tex, command) => {
      const [settings, name] = [keyValues(tex.input.optional()), readName(tex)];
      const signature = command === 'newtcolorbox' ? readSignature(tex) : tex.input.argument();
      numberWithin(tex, name, settings.get('number within'));
      const numbering = settings.size
        ? `\\refstepcounter{${name}}\\def\\thetcbcounter{${theCommand(name)}}`
        : '';
      defineEnvironment(tex, name, signature, `${numbering}\\panel@[${tex.input.argument()}]`);
    }),
    newtcbox(tex) {
      tex.input.optional();
      tex.define(readCommandName(tex), macro(readSignature(tex), '\\fbox'));
      tex.input.argument();
    },
    newmdenv(tex) {
      const options = tex.input.optional() ?? '';
      defineEnvironment(tex, readName(tex), 'O{}', `\\panel@[${options},#1]`);
    },
    'panel@': panelWithOptions,
    // The author's own frame is not drawn, but any words on it become the panel's title.
    MakeFramed(tex) {
      tex.input.argument();
      openPanel(tex, '', tex.meaning('FrameCommand') ? '\\let\\fbox\\relax\\FrameCommand{}' : '');
    },
    endMakeFramed: rewrite('', ''),
  },
  environments: {
    center: (tex) => tex.open(aligned(tex, 'center')),
    flushleft: (tex) => tex.open(aligned(tex, 'left')),
    flushright: (tex) => tex.open(aligned(tex, 'right')),
    ...each('quote quotation verse displayquote leftbar', (tex) =>
      tex.open({ box: box('blockquote', 'tex-quote') }),
    ),
    ...each('minipage varwidth boxedminipage', (tex) => {
      readArguments(tex.input, 'ooom');
      tex.open(aligned(tex, ''));
    }),
    ...each('framed oframed', (tex) => openPanel(tex, '')),
    ...each('shaded snugshade', (tex) => openPanel(tex, toneOf(tex, 'shadecolor') || 'gray')),
    ...each('tcolorbox mdframed', panelWithOptions),
  },
  math: {
    ...each<Expander>('makebox shortstack', macro('oom', '\\text{#3}')),
    framebox: macro('oom', '\\fbox{#3}'),
    colorbox: macro('omm', '\\fbox{#3}'),
    fcolorbox: macro('mmm', '\\fbox{#3}'),
    parbox: macro('omm', '\\text{#3}'),
    raisebox: macro('moom', '\\text{#4}'),
    scalebox: macro('mom', '\\text{#3}'),
    rotatebox: macro('omm', '\\text{#3}'),
    resizebox: macro('smmm', '\\text{#4}'),
  },
};
