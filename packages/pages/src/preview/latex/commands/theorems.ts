import { nextNumber, numberWithin } from './counters';
import { defineEnvironment } from './definitions';
import { isLength } from './lengths';
import { escapeHtml } from '../../markup';
import { readArguments } from '../engine/arguments';
import { plainText, readName } from '../engine/expansion';
import { type Command, each, type Family, pairs, rewrite, words } from '../engine/family';
import type { Interpreter } from '../engine/interpreter';
import { box } from '../engine/state';
import { keyValues } from '../engine/syntax';

interface Theorem {
  readonly title: string;
  /** Empty when it has no number. */
  readonly counter: string;
  /** One of amsthm's styles, or a name of the author's. */
  readonly style: string;
}

const END_OF_PROOF = '<span class="tex-qed">□</span>';
const SHARED_COUNTER = 'theorem@';
const ABBREVIATIONS = pairs(`
  thm=Theorem lem=Lemma prop=Proposition cor=Corollary conj=Conjecture defn=Definition
  dfn=Definition rem=Remark rmk=Remark`);

const titleOf = (name: string): string =>
  ABBREVIATIONS[name] ?? name.charAt(0).toUpperCase() + name.slice(1);

function writeHead(tex: Interpreter, html: string): void {
  tex.inline(`${html} `);
  tex.out.awaitsText = tex.phase === 'body';
}

function beginTheorem(tex: Interpreter, { title, counter, style }: Theorem): void {
  const option = tex.input.optional();
  // The option of an exam's solution is the space to leave for the answer.
  const note = option && !isLength(option) ? option : '';
  tex.open({ box: box('div', 'tex-theorem'), style: { ...tex.scope.style, italic: false } });
  const number = counter && nextNumber(tex, counter, plainText(tex, title));
  const tag = style === 'remark' ? 'em' : 'strong';
  const name = `${tex.render(title)} ${escapeHtml(number)}`.trim();
  writeHead(
    tex,
    note ? `<${tag}>${name}</${tag}> (${tex.render(note)}).` : `<${tag}>${name}.</${tag}>`,
  );
  tex.restyle({ italic: style === 'plain' });
}

function declare(
  tex: Interpreter,
  name: string,
  { title, counter, style }: Theorem,
  signature = '',
  rest = '',
): void {
  defineEnvironment(
    tex,
    name,
    signature,
    `\\begin@{theorem@}{${title}}{${counter}}{${style}}${rest}`,
    '\\end@{theorem@}',
  );
}

/** The counter of a theorem that shares another's, which may itself be shared or undeclared. */
function counterFor(
  tex: Interpreter,
  name: string,
  sibling: string | undefined,
  parent = '',
): string {
  const isUsual = sibling !== undefined && sibling in USUAL && !tex.meaning(`the${sibling}`);
  const counter = sibling
    ? tex.get(`theorem ${sibling}`) || (isUsual ? SHARED_COUNTER : sibling)
    : name;
  if (!sibling) numberWithin(tex, name, parent);
  tex.set(`theorem ${name}`, counter);
  return counter;
}

const currentStyle = (tex: Interpreter): string => tex.get('theoremstyle') || 'plain';

function usual(names: string, style: string, counter: string): Record<string, Command> {
  return each(names, (tex, name) =>
    beginTheorem(tex, {
      title: titleOf(name.replace('*', '')),
      counter: name.endsWith('*') ? '' : counter,
      style,
    }),
  );
}

/** These work undeclared, because a chapter or a quick note often comes without its preamble. */
const USUAL = {
  ...usual(
    'theorem lemma proposition corollary conjecture claim fact axiom thm lem prop cor conj',
    'plain',
    SHARED_COUNTER,
  ),
  ...usual(
    'definition example exercise problem question assumption situation defn dfn',
    'definition',
    SHARED_COUNTER,
  ),
  ...usual('remark remarks notation observation rem rmk', 'remark', SHARED_COUNTER),
  ...usual('solution answer note hint examples', 'definition', ''),
};

export const theorems: Family = {
  commands: {
    theoremstyle: (tex) => tex.set('theoremstyle', readName(tex)),
    ...each('newtheorem newmdtheoremenv', (tex) => {
      const { input } = tex;
      const isStarred = input.flag('*');
      input.optional();
      const [name, sibling, title, parent] = [
        readName(tex),
        input.optional(),
        input.argument(),
        input.optional(),
      ];
      const counter = isStarred ? '' : counterFor(tex, name, sibling?.trim(), parent?.trim());
      declare(tex, name, { title, counter, style: currentStyle(tex) });
    }),
    declaretheorem(tex) {
      const [before, name, after] = [tex.input.optional(), readName(tex), tex.input.optional()];
      const options = keyValues(before ?? after);
      const option = (keys: string): string | undefined =>
        words(keys)
          .map((key) => options.get(key))
          .find(Boolean);
      const counter =
        option('numbered') === 'no'
          ? ''
          : counterFor(
              tex,
              name,
              option('sibling numberlike sharenumber'),
              option('numberwithin within parent'),
            );
      declare(tex, name, {
        title: option('name title') ?? titleOf(name),
        counter,
        style: option('style') ?? currentStyle(tex),
      });
    },
    newtcbtheorem(tex) {
      const [options = '', name = '', title = '', , prefix] = readArguments(tex.input, 'O{}mmmm');
      const settings = keyValues(options);
      const counter = counterFor(
        tex,
        name,
        settings.get('use counter from'),
        settings.get('number within'),
      );
      declare(
        tex,
        name,
        { title, counter, style: 'definition' },
        'omm',
        `[#2]\\label{${prefix}:#3}`,
      );
      declare(tex, `${name}*`, { title, counter: '', style: 'definition' }, 'om', '[#2]');
    },
    spnewtheorem: rewrite(
      'smomO{}mm',
      '\\IfBooleanTF{#1}{\\newtheorem*{#2}{#4}}{\\IfValueTF{#3}{\\newtheorem{#2}[#3]{#4}}{\\newtheorem{#2}{#4}[#5]}}',
    ),
    newtheoremstyle: rewrite('mmmmmmmmm', ''),
    proof: rewrite('O{\\proofname}', '\\par\\textit{#1.} '),
    ...each('qed endproof', (tex) => tex.inline(END_OF_PROOF)),
    qedsymbol: (tex) => tex.text('□'),
  },
  environments: {
    ...USUAL,
    'theorem@': (tex) =>
      beginTheorem(tex, {
        title: tex.input.argument(),
        counter: readName(tex),
        style: readName(tex),
      }),
    restatable: rewrite('O{}mm', '\\begin{#2}[#1]'),
    ...each('proof IEEEproof', (tex) => {
      const title = tex.render(tex.input.optional() ?? '\\proofname');
      tex.open({
        box: box('div', 'tex-proof'),
        trailer: END_OF_PROOF,
        style: { ...tex.scope.style, italic: false },
      });
      writeHead(tex, `<em>${title}${/[.:!?]$/.test(title) ? '' : '.'}</em>`);
    }),
  },
};
