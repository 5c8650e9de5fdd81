import { count, setCount, setTarget } from './counters';
import { defineEnvironment } from './definitions';
import { skipOverlay } from './environments';
import { escapeHtml } from '../../markup';
import { plainText, readName } from '../engine/expansion';
import { type Command, each, type Family, pairs, rewrite } from '../engine/family';
import type { Interpreter } from '../engine/interpreter';
import { withoutBlanks } from '../engine/marks';
import { type Box, box, findScope, type List } from '../engine/state';
import { keyValues } from '../engine/syntax';

const DEPTHS = ['i', 'ii', 'iii', 'iv'];
const TAGS = { bullets: 'ul', numbers: 'ol', terms: 'dl' };
const SHORT_NUMERALS = pairs('1=arabic a=alph A=Alph i=roman I=Roman');
const BARE_OPTIONS = /^(?:resume\*?|no(?:itemsep|listsep|sep)|wide|<.*>)$/;

export function openList(tex: Interpreter, kind: List['kind'], marks: Partial<List> = {}): void {
  const { bulletDepth = 0, numberDepth = 0 } = tex.scope.list ?? {};
  const list: List = {
    kind,
    label: '',
    reference: marks.label ?? '',
    counter: '',
    bulletDepth: bulletDepth + Number(kind === 'bullets'),
    numberDepth: numberDepth + Number(kind === 'numbers'),
    ...marks,
  };
  tex.open({ list, box: box(TAGS[kind], 'tex-list'), style: { ...tex.scope.style, align: '' } });
}

/** The label that enumitem's `label=(\alph*)` or the short form `(a)` asks for. */
function customLabel(options: Map<string, string>, counter: string): string | undefined {
  const label = options.get('label') ?? options.get('label*');
  if (label !== undefined)
    return label.replace(/(\\(?:arabic|[aA]lph|[rR]oman))\s*\*/g, `$1{${counter}}`);
  const [short] = [...options].find(([key, value]) => !value && !BARE_OPTIONS.test(key)) ?? [];
  if (!counter) return short;
  const numeral = (found: string): string => {
    const command = SHORT_NUMERALS[found];
    return command ? `\\${command}{${counter}}` : found;
  };
  return short?.replace(/\\[a-zA-Z]+\{?|\{[^{}]*\}|[a-zA-Z]+|1/g, numeral);
}

function readOptions(tex: Interpreter, name: string, depth: number): Map<string, string> {
  const preset = [tex.get(`list ${name}`), tex.get(`list ${name},${depth + 1}`)];
  const own = keyValues(tex.input.optional());
  return customLabel(own, '') === undefined ? new Map([...keyValues(preset.join()), ...own]) : own;
}

const itemize: Command = (tex, name) => {
  const depth = tex.scope.list?.bulletDepth ?? 0;
  const label = customLabel(readOptions(tex, name, depth), '');
  openList(tex, 'bullets', { label: label ?? `\\labelitem${DEPTHS[depth % 4]}` });
};

const enumerate: Command = (tex, name) => {
  const depth = tex.scope.list?.numberDepth ?? 0;
  const counter = `enum${DEPTHS[depth] ?? depth}`;
  const options = readOptions(tex, name, depth);
  const label =
    customLabel(options, counter) ?? (DEPTHS[depth] ? undefined : `\\arabic{${counter}}.`);
  if (!options.has('resume') && !options.has('resume*'))
    setCount(tex, counter, Number(options.get('start') ?? 1) - 1);
  const path = DEPTHS.slice(0, depth + 1).map((level) => `\\theenum${level}`);
  openList(tex, 'numbers', {
    counter,
    label: label ?? `\\label${counter}`,
    reference: label ?? path.join(''),
  });
};

const description: Command = (tex) => {
  tex.input.optional();
  openList(tex, 'terms');
};

const KINDS = new Map(Object.entries({ itemize, enumerate, description }));

/** CSS draws a plain bullet or number, which keeps it out of the item's text. */
function itemBox(kind: List['kind'], label: string, isAuthors: boolean): Box {
  if (kind === 'terms') return { open: `<dt>${label}</dt><dd>`, reopen: '<dd>', close: '</dd>' };
  const isDrawn = !isAuthors && withoutBlanks(escapeHtml(label)) === label;
  const open = isDrawn
    ? `<li data-number="${label}">`
    : `<li><span class="tex-label">${label} </span>`;
  return { open, reopen: '<li>', close: '</li>' };
}

export function openItem(tex: Interpreter, ownLabel: string | null): void {
  const findList = () => findScope(tex.scope, ({ list, parent }) => list !== parent?.list);
  if (!findList()) {
    tex.open({ name: 'itemize', unclosed: true });
    openList(tex, 'bullets', { label: '\\labelitemi' });
  }
  const { depth, list } = findList() ?? tex.scope;
  if (!list) return;
  const isInItem = findScope(tex.scope, (scope) => scope.depth === depth + 1)?.name === '';
  tex.close({ depth: depth + (isInItem ? 2 : 1) });
  // An item is no group in LaTeX, so what it declared holds for the next one too.
  const { macros, style } = tex.scope;
  tex.close({ depth: depth + 1 });
  tex.change({ macros, style });

  const isNumbered = list.counter !== '' && ownLabel === null;
  if (isNumbered) setCount(tex, list.counter, count(tex, list.counter) + 1);
  tex.open({ box: itemBox(list.kind, tex.render(ownLabel ?? list.label), Boolean(ownLabel)) });
  if (isNumbered) setTarget(tex, plainText(tex, list.reference).replace(/\.$/, ''), 'Item');
}

export const lists: Family = {
  commands: {
    item(tex) {
      skipOverlay(tex);
      const label = tex.input.optional();
      skipOverlay(tex);
      openItem(tex, label);
    },
    setlist(tex) {
      tex.input.flag('*');
      tex.set(`list ${tex.input.optional()?.replace(/\s/g, '')}`, tex.input.argument());
    },
    newlist(tex) {
      const [name, kind] = [readName(tex), readName(tex), readName(tex)];
      defineEnvironment(tex, name, '', `\\list@{${kind.replace('*', '')}}{${name}}`);
    },
    'list@': (tex) => KINDS.get(readName(tex))?.(tex, readName(tex)),
  },
  environments: {
    ...each('itemize compactitem inparaitem asparaitem', itemize),
    ...each('enumerate compactenum inparaenum asparaenum', enumerate),
    ...each('description compactdesc tablenotes acronym', description),
    trivlist: (tex) => openList(tex, 'terms'),
    list(tex) {
      const label = tex.input.argument();
      const counter = /\\usecounter\s*\{(\w+)\}/.exec(tex.input.argument())?.[1] ?? '';
      if (counter) setCount(tex, counter, 0);
      openList(tex, counter ? 'numbers' : 'bullets', { label, counter });
    },
    tasks: rewrite('od()', '\\let\\task\\item\\list@{enumerate}{tasks}[a)]'),
  },
  macros: pairs(String.raw`
    labelitemi=• labelitemii=– labelitemiii=∗ labelitemiv=· labelenumi=\theenumi.
    labelenumii=(\theenumii) labelenumiii=\theenumiii. labelenumiv=\theenumiv.`),
};
