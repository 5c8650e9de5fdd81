import { selectLanguage } from './languages';
import { escapeHtml } from '../../markup';
import { readName } from '../engine/expansion';
import { each, type Family, words } from '../engine/family';
import type { Interpreter } from '../engine/interpreter';
import { FENCE } from '../engine/state';
import { showError } from '../engine/step';
import { commaList } from '../engine/syntax';

/** Built in or of no effect here, so a copy in the library is neither asked for nor read. */
const STANDARD = new Set(
  words(`article report book letter beamer exam memoir amsart amsbook scrartcl scrreprt scrbook
  IEEEtran acmart llncs elsarticle emulateapj moderncv awesome-cv altacv
  amsmath amssymb amsfonts amsthm mathtools bm
  mathrsfs physics siunitx graphicx graphics color xcolor hyperref url cleveref natbib biblatex cite
  inputenc fontenc fontspec lmodern babel csquotes microtype geometry fancyhdr titlesec setspace
  enumitem enumerate multicol multirow booktabs array tabularx longtable float caption subcaption
  subfig subfigure listings minted verbatim algorithm algorithmic algorithmicx algpseudocode
  algorithm2e tikz tikz-cd pgfplots xy tcolorbox mdframed framed ifthen etoolbox xparse xspace`),
);

/** Packages and classes that select a language by their name alone. */
const LANGUAGE_PACKAGE = /^(?:n?german|polski|ctex(?:art|rep|book)?)$/;

const OWN_DOCUMENT = /^[ \t]*\\begin\{document\}/m;

/** A file's text. Null, with a notice in its place, while it loads or if the library lacks it. */
export function readFile(tex: Interpreter, reference: string): string | null {
  const text = tex.get(`file ${reference}`) || tex.surroundings.file(reference);
  tex.budget.spendOnFile(text?.length ?? 0);
  if (typeof text === 'string') return text;
  const note = text === null ? ' is not in your library' : '…';
  tex.block(`<p class="tex-absent"><code>${escapeHtml(reference)}</code>${note}</p>`);
  return null;
}

/** Takes the definitions from a piece of TeX, and shows none of it. */
function learnFrom(tex: Interpreter, text: string, reference: string): void {
  const { phase, scope } = tex;

  tex.phase = 'preamble';
  tex.open({ name: FENCE });
  tex.run(text, reference);
  tex.scope = { ...scope, macros: tex.scope.macros };
  tex.phase = phase;
}

function include(tex: Interpreter, name: string): void {
  if (!name) return;
  const reference = /\.[a-z]\w{1,7}$/i.test(name) ? name : `${name}.tex`;
  if (tex.input.openFiles.includes(reference))
    return showError(tex, `${reference} includes itself`);
  const text = readFile(tex, reference);
  if (text === null) return;
  const bodyStart = Math.max(0, text.search(OWN_DOCUMENT));
  if (bodyStart > 0) learnFrom(tex, text.slice(0, bodyStart), reference);

  // The last command keeps the file open while an `\input` at its very end is read.
  tex.input.push(`${text.slice(bodyStart).trimEnd()}\n\\relax`, reference);
}

function load(tex: Interpreter, name: string, extension: string): void {
  if (tex.get(`package ${name}`) === extension) return;
  tex.set(`package ${name}`, extension);
  const text = STANDARD.has(name) ? null : tex.surroundings.file(`${name}.${extension}`);
  if (text) learnFrom(tex, text, `${name}.${extension}`);
}

export const files: Family = {
  commands: {
    ...each('documentclass documentstyle LoadClass LoadClassWithOptions', (tex) => {
      selectLanguage(tex, tex.input.optional() ?? '');
      tex.set('class', readName(tex));
      if (LANGUAGE_PACKAGE.test(tex.get('class'))) selectLanguage(tex, tex.get('class'));
      load(tex, tex.get('class'), 'cls');
    }),
    ...each('usepackage RequirePackage', (tex) => {
      const [options, names] = [tex.input.optional(), commaList(readName(tex))];
      if (names.includes('babel')) selectLanguage(tex, options ?? '');
      selectLanguage(tex, names.filter((name) => LANGUAGE_PACKAGE.test(name)).join());
      for (const name of names) load(tex, name, 'sty');
    }),
    ...each('input include subfile', (tex) =>
      include(tex, tex.input.sees('{') ? readName(tex) : tex.input.match(/[\w./-]+/y)),
    ),
    ...each('import subimport', (tex) => {
      tex.input.flag('*');
      include(tex, `${readName(tex).replace(/\/$/, '')}/${readName(tex)}`);
    }),
    endinput({ input }) {
      if (!input.inSource && !input.inExpansion) input.take(Infinity);
    },
  },
};
