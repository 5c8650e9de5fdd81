import { count, setCount } from './counters';
import { readFile } from './files';
import { openItem, openList } from './lists';
import { plainText, readName } from '../engine/expansion';
import { type Command, each, type Expander, type Family, mapped, rewrite } from '../engine/family';
import type { Interpreter } from '../engine/interpreter';
import { blankFor, type CitationForm, withoutBlanks } from '../engine/marks';
import { commaList } from '../engine/syntax';

const FORMS: Record<string, CitationForm> = {
  ...each<CitationForm>('cite Cite', 'plain'),
  ...each<CitationForm>(
    `citep Citep parencite Parencite autocite Autocite smartcite footcite supercite fullcite
    footfullcite citeyearpar shortcite`,
    'parenthetical',
  ),
  ...each<CitationForm>('citet Citet textcite Textcite citeA citeN', 'textual'),
  ...each<CitationForm>('citealt citealp citenum onlinecite', 'bare'),
  citeauthor: 'author',
  citeyear: 'year',
};

function readKeys(tex: Interpreter, namesAuthor: boolean): string[] {
  const keys = commaList(readName(tex));
  tex.marks.push({ kind: 'citation', at: tex.commandStart, keys, namesAuthor });
  return keys;
}

function readCitation(tex: Interpreter, form: CitationForm): string {
  const { input, inMath } = tex;
  input.flag('*');
  const [first, second] = [input.optional(), input.optional()];
  const keys = readKeys(tex, form === 'textual' || form === 'author' || form === 'year');
  const note = (source: string | null): string => (source ? withoutBlanks(tex.render(source)) : '');
  return blankFor({
    kind: 'citation',
    keys,
    form,
    before: note(second === null ? null : first),
    after: note(second ?? first),
    inMath,
  });
}

function writeHeading(tex: Interpreter): void {
  if (tex.get('class') !== 'beamer')
    tex.run(tex.get('chapters') ? '\\chapter*{\\bibname}' : '\\section*{\\refname}');
}

function listWorks(tex: Interpreter, databases: string): void {
  writeHeading(tex);
  for (const name of commaList(databases)) {
    const text = readFile(tex, name.endsWith('.bib') ? name : `${name}.bib`);
    if (text) tex.marks.push({ kind: 'database', at: tex.commandStart, text });
  }
  tex.block(blankFor({ kind: 'works' }));
}

export const citations: Family = {
  commands: {
    ...mapped(
      FORMS,
      (form): Command =>
        (tex) =>
          tex.inline(readCitation(tex, form)),
    ),
    bibitem(tex) {
      const own = plainText(tex, tex.input.optional() ?? '');
      const key = readName(tex);
      openItem(tex, own ? (/\(\d{4}/.test(own) ? '' : `[\\detokenize{${own}}]`) : null);
      tex.marks.push({
        kind: 'source',
        at: tex.commandStart,
        key,
        label: own || String(count(tex, 'bibitem')),
      });
    },
    newblock: rewrite('', ' '),
    natexlab: rewrite('m', '#1'),
    ...each('bibinfo bibfield', rewrite('mm', '{#2}')),
    nocite: (tex) => readKeys(tex, false),
    addbibresource(tex) {
      tex.input.optional();
      tex.set('databases', `${tex.get('databases')},${readName(tex)}`);
    },
    bibliography: (tex) =>
      tex.phase === 'body' ? listWorks(tex, readName(tex)) : tex.insert('\\addbibresource'),
    printbibliography(tex) {
      tex.input.optional();
      listWorks(tex, tex.get('databases'));
    },
  },
  environments: {
    thebibliography(tex) {
      if (tex.input.sees('{')) tex.input.argument();
      writeHeading(tex);
      setCount(tex, 'bibitem', 0);
      openList(tex, 'numbers', { counter: 'bibitem', label: '[\\arabic{bibitem}]' });
    },
  },
  math: mapped(
    FORMS,
    (form): Expander =>
      (tex) =>
        `\\text{${readCitation(tex, form)}}`,
  ),
};
