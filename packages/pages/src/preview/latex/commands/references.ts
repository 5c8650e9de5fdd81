import { count, nextNumber } from './counters';
import { readVerbatim } from './verbatim';
import { escapeHtml } from '../../markup';
import { expanded, readName } from '../engine/expansion';
import {
  type Command,
  each,
  type Expander,
  type Family,
  macro,
  mapped,
  rewrite,
} from '../engine/family';
import { linkHtml } from '../engine/html';
import type { Interpreter } from '../engine/interpreter';
import { blankFor, idOf, type ReferenceForm } from '../engine/marks';
import { commaList, literal } from '../engine/syntax';

const FORMS: Record<string, ReferenceForm> = {
  ...each<ReferenceForm>('ref vref subref labelcref', 'number'),
  ...each<ReferenceForm>('cref Cref autoref Autoref', 'named'),
  ...each<ReferenceForm>('pageref cpageref', 'page'),
  eqref: 'equation',
  nameref: 'title',
};

export function addLabel(tex: Interpreter, key: string): void {
  tex.marks.push({
    kind: 'label',
    at: tex.targetStart,
    key,
    target: tex.scope.target ?? { number: '', noun: '' },
  });
}

function readReferences(tex: Interpreter, form: ReferenceForm): string {
  tex.input.flag('*');
  const keys = form === 'named' ? commaList(readName(tex)) : [readName(tex)];
  return keys
    .map((key) => blankFor({ kind: 'reference', key, form, inMath: tex.inMath }))
    .join(', ');
}

function readAddress(tex: Interpreter): string {
  tex.input.skipGap();
  const typed = readVerbatim(tex).replace(/\\?%/g, '\\%');
  return literal(expanded(tex, typed))
    .replace(/\\([%#&_~$])(?:\{\})?/g, '$1')
    .trim();
}

function writeLink(tex: Interpreter, address: string, html: string): void {
  tex.inline(linkHtml(address.startsWith('www.') ? `https://${address}` : address, html));
}

function linkToLabel(tex: Interpreter, key: string): void {
  writeLink(tex, `#${idOf('label', key)}`, tex.render(tex.input.argument()));
}

const markHtml = (number: string): string =>
  `<sup class="tex-note-mark">${escapeHtml(number)}</sup>`;

/** A note is set under its own paragraph, since a phone has no foot of the page. */
function addNote(tex: Interpreter, number: string): void {
  const html = tex.render(tex.input.argument());
  if (tex.phase === 'body') tex.footnotes.push(`<div>${markHtml(number)} ${html}</div>`);
}

const footnote: Command = (tex, name) => {
  const { target } = tex.scope;
  const own = name === 'thanks' ? '*' : literal(tex.input.optional() ?? '');
  const number = /^[\d*]+$/.test(own) ? own : nextNumber(tex, 'footnote', 'Footnote');
  tex.inline(markHtml(number));
  if (name === 'sidenote') tex.input.optional();
  if (name !== 'footnotemark') addNote(tex, number);
  tex.change({ target });
};

export const references: Family = {
  commands: {
    label(tex) {
      tex.input.optional();
      addLabel(tex, readName(tex));
    },
    ...mapped(
      FORMS,
      (form): Command =>
        (tex) =>
          tex.inline(readReferences(tex, form)),
    ),
    ...each('crefrange Crefrange', rewrite('mm', '\\cref{#1}--\\ref{#2}')),
    url(tex) {
      const address = readAddress(tex);
      writeLink(tex, address, `<span class="tex-mono">${escapeHtml(address)}</span>`);
    },
    ...each('nolinkurl path', (tex) => tex.inline(`<code>${escapeHtml(readVerbatim(tex))}</code>`)),
    href(tex) {
      tex.input.optional();
      writeLink(tex, readAddress(tex), tex.render(tex.input.argument()));
    },
    doi: rewrite('m', '\\href{https://doi.org/#1}{doi:#1}'),
    hyperref: (tex) => linkToLabel(tex, literal(tex.input.optional() ?? '')),
    hyperlink: (tex) => linkToLabel(tex, readName(tex)),
    hypertarget: (tex) => addLabel(tex, readName(tex)),
    ...each(
      'footnote footnotemark thanks sidenote marginpar marginnote endnote tablefootnote',
      footnote,
    ),
    footnotetext: (tex) =>
      addNote(tex, literal(tex.input.optional() ?? String(count(tex, 'footnote')))),
  },
  math: {
    ...mapped(
      FORMS,
      (form): Expander =>
        (tex) =>
          `\\text{${readReferences(tex, form)}}`,
    ),
    href: macro('m', ''),
    url: (tex) => `\\verb{${readAddress(tex)}}`,
  },
};
