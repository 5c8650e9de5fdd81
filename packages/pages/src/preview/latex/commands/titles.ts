import { expanderOf } from '../engine/expansion';
import { type Command, each, type Expander, type Family, macro, rewrite } from '../engine/family';
import type { Interpreter } from '../engine/interpreter';
import { box } from '../engine/state';
import { literal } from '../engine/syntax';

const DATED_CLASSES = /^(?:|(?:ext)?(?:article|report|book)|scr\w+|beamer|memoir)$/;
const ABSTRACT_FIRST_CLASSES = /^(?:ams|acm|revtex|aas|emulateapj|elsarticle)/;

function field(tex: Interpreter, name: string): string {
  const meaning = expanderOf(tex, `@${name}`);
  return typeof meaning === 'object' ? meaning.body : '';
}

function readField(tex: Interpreter): string {
  tex.input.flag('*');
  tex.input.optional();
  return tex.input.argument();
}

const setField: Command = (tex, name) => {
  tex.define(`@${name}`, macro('', readField(tex)), true);
  const isDue = tex.phase === 'body' || ABSTRACT_FIRST_CLASSES.test(tex.get('class'));
  if (name === 'title') tex.set('title', isDue ? 'due' : '');
};

/** Journals list each author with a command of their own, followed by where they work. */
const addToByline =
  (style: string): Command =>
  (tex) =>
    tex.define(
      '@author',
      macro(
        '',
        [field(tex, 'author'), `{${style}${readField(tex)}}`].filter(Boolean).join('\\par'),
      ),
      true,
    );

function writeTitle(tex: Interpreter): void {
  const isDated = !tex.meaning('@date') && DATED_CLASSES.test(tex.get('class'));
  const part = (tag: string, classes: string, source: string): string => {
    const html = tex.render(literal(source).trim() && source);
    return html && `<${tag} class="${classes}">${html}</${tag}>`;
  };
  const parts = [
    part('h1', 'tex-title', field(tex, 'title')),
    part('div', 'tex-size-4', field(tex, 'subtitle')),
    part('div', 'tex-byline', field(tex, 'author')),
    part('div', 'tex-byline', isDated ? '\\today' : field(tex, 'date')),
    part('div', 'tex-byline', field(tex, 'titlegraphic')),
  ];
  tex.block(`<div class="tex-front">${parts.join('')}</div>`);
}

const KEYWORDS = '\\par\\textbf{Keywords:} ';

export const titles: Family = {
  commands: {
    ...each('title subtitle date titlegraphic', setField),
    author: addToByline(''),
    ...each('institute affiliation affil address dedicatory publishers', addToByline('\\small ')),
    email(tex, name) {
      const isOnItsOwn = tex.phase !== 'body' || (!tex.scope.bare && tex.get('title') === 'due');
      if (isOnItsOwn) addToByline('\\small\\ttfamily ')(tex, name);
      else tex.insert('\\texttt');
    },
    ...each('maketitle titlepage', (tex) => {
      if (tex.get('title') !== 'shown early') writeTitle(tex);
      tex.set('title', '');
    }),
    ...each('and And AND', rewrite('', '\\par')),
    ...each('inst altaffilmark IEEEauthorrefmark', rewrite('', '\\textsuperscript')),
    altaffiltext: rewrite('mm', '\\affil{\\textsuperscript{#1}#2}'),
    ...each(
      'IEEEauthorblockN IEEEauthorblockA institution department',
      rewrite('m', '\\par{#1}\\par'),
    ),
    ...each('streetaddress city state postcode country IEEEmembership', rewrite('m', '{#1} ')),
    ...each('IEEEPARstart lettrine', rewrite('omm', '#2\\textsc{#3}')),
    keywords: rewrite('m', `${KEYWORDS}{\\def\\and{\\unskip, }#1}\\par`),
    abstract: rewrite('m', '\\begin@{abstract}#1\\end@{abstract}'),
    ...each('acknowledgments acknowledgements', rewrite('', '\\section*{Acknowledgments}')),
  },
  environments: {
    abstract(tex) {
      if (tex.get('title') === 'due') {
        writeTitle(tex);
        tex.set('title', 'shown early');
      }
      tex.open({ box: box('div', 'tex-abstract') });
      tex.block(`<p class="tex-lead">${tex.render('\\abstractname')}</p>`);
    },
    titlepage: (tex) => tex.open({ box: box('div', 'tex-title-page', true) }),
    ...each('keywords keyword IEEEkeywords', rewrite('', `\\def\\sep{, }${KEYWORDS}`)),
    acks: rewrite('', '\\acknowledgments'),
  },
  macros: {
    ...each<Expander>('@title @subtitle @author', ''),
    '@date': '\\today',
    ...each<Expander>('thetitle inserttitle', '\\@title'),
    ...each<Expander>('theauthor insertauthor', '\\@author'),
    ...each<Expander>('thedate insertdate', '\\@date'),
  },
};
