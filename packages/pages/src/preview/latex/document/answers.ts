import type { Catalogue } from './catalogue';
import { escapeHtml } from '../../markup';
import { linkHtml, textOf } from '../engine/html';
import { fillBlanks, idOf, type Question, withoutBlanks } from '../engine/marks';
import { textInFormula } from '../formulas/text';

type Asking<Kind> = Extract<Question, { kind: Kind }>;

const PENDING = '…';
/** How natbib's entries are labelled: `Knuth(1984)`, perhaps followed by all the authors. */
const AUTHOR_AND_YEAR = /^(.+?)\s*\((\d{4}[^)]*)\)/;

/** Fills in references, citations and the contents. Without a catalogue they are still pending. */
export function answered(html: string, catalogue: Catalogue | null): string {
  return fillBlanks(html, (question) => {
    if (question.kind === 'contents') return catalogue ? contents(catalogue) : '';
    if (question.kind === 'works') return catalogue ? works(catalogue) : '';
    return inlineAnswer(question, catalogue);
  });
}

function inlineAnswer(question: Question, catalogue: Catalogue | null): string {
  if (question.kind === 'contents' || question.kind === 'works') return '';
  if (!catalogue) return PENDING;
  const html =
    question.kind === 'reference' ? reference(question, catalogue) : citation(question, catalogue);
  if (!question.inMath) return html;
  const text = textInFormula(textOf(html));
  const isLinked = question.kind === 'reference' && catalogue.labels.has(question.key);
  return escapeHtml(isLinked ? `\\href{#${idOf('label', question.key)}}{${text}}` : text);
}

/** The key says more than LaTeX's "??", above all when it is defined in another file. */
function unresolved(key: string): string {
  return `<span class="tex-key">${escapeHtml(key)}</span>`;
}

function reference({ key, form }: Asking<'reference'>, { labels }: Catalogue): string {
  const label = labels.get(key);
  if (!label) return form === 'equation' ? `(${unresolved(key)})` : unresolved(key);
  const title = withoutBlanks(label.title);
  const number = escapeHtml(label.number) || title || escapeHtml(key);
  const forms = {
    number,
    equation: `(${number})`,
    named: label.number
      ? `${escapeHtml(label.noun)}\u00A0${label.noun === 'Equation' ? `(${number})` : number}`
      : number,
    title: title || number,
    page: '↗',
  };
  return linkHtml(`#${idOf('label', key)}`, forms[form]);
}

function citation(
  { keys, form, before, after }: Asking<'citation'>,
  { sources }: Catalogue,
): string {
  const note = after && `, ${after}`;
  const isByAuthor = keys.some((key) => AUTHOR_AND_YEAR.test(sources.get(key) ?? ''));
  const isInSentence = isByAuthor && (form === 'textual' || form === 'plain');
  const entries = keys.map((key, index) => {
    const label = sources.get(key);
    if (label === undefined) return unresolved(key);
    const [, author, year = ''] = AUTHOR_AND_YEAR.exec(escapeHtml(label)) ?? [];
    const link = (html: string): string => linkHtml(`#${idOf('source', key)}`, html);
    if (!author) return link(escapeHtml(label));
    if (isInSentence) return link(`${author} (${year}${index === keys.length - 1 ? note : ''})`);
    return link(form === 'author' ? author : form === 'year' ? year : `${author}, ${year}`);
  });
  const list = (before && `${before} `) + entries.join(isByAuthor ? '; ' : ', ');
  if (isInSentence) return list;
  if (form === 'bare' || form === 'author' || form === 'year') return list + note;
  return isByAuthor ? `(${list}${note})` : `[${list}${note}]`;
}

function works(catalogue: Catalogue): string {
  const entries = catalogue.works.map(
    ({ label, html }) => `<li data-number="${Number(label) ? `[${label}]` : ''}">${html}</li>`,
  );
  return `<ol class="tex-list">${entries.join('')}</ol>`;
}

function contents(catalogue: Catalogue): string {
  const listed = catalogue.headings.filter(({ inContents }) => inContents);
  const top = listed.reduce((least, { level }) => Math.min(least, level), Infinity);
  const entries = listed.map(({ id, level, number, html }) => {
    const title = fillBlanks(html, (question) => inlineAnswer(question, catalogue));
    const line = `${number && `<span>${escapeHtml(number)}</span> `}<span>${title}</span>`;
    return `<li class="tex-indent-${level - top}">${linkHtml(`#${id}`, line)}</li>`;
  });
  return `<ul class="tex-contents">${entries.join('')}</ul>`;
}
