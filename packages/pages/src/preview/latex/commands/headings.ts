import { closeHalfTyped } from './characters';
import { count, nextNumber, setCount, setTarget } from './counters';
import { skipOverlay } from './environments';
import { escapeHtml } from '../../markup';
import { readArguments } from '../engine/arguments';
import { plainText, readName } from '../engine/expansion';
import { type Command, each, type Family, macro, mapped, rewrite } from '../engine/family';
import type { Interpreter } from '../engine/interpreter';
import { Overflow, TEX_LIMITS } from '../engine/limits';
import { blankFor } from '../engine/marks';

const LEVELS = {
  part: -1,
  chapter: 0,
  section: 1,
  subsection: 2,
  subsubsection: 3,
  paragraph: 4,
  subparagraph: 5,
};

function depthLimit(tex: Interpreter, counter: string): number {
  if (tex.get(`count ${counter}`)) return count(tex, counter);
  if (tex.get('class').endsWith('cv')) return LEVELS.chapter;
  return tex.get('chapters') ? LEVELS.subsection : LEVELS.subsubsection;
}

/** CSS draws the number, so the heading's text and accessible name are the title alone. */
export function writeHeading(
  tex: Interpreter,
  level: number,
  html: string,
  number = '',
  inContents = false,
): void {
  if (tex.phase !== 'body') return;
  const tag = `h${Math.min(Math.max(level + 1, 1), 6)}`;
  const drawn =
    number &&
    `<span class="tex-number" aria-hidden="true" data-number="${escapeHtml(number)}"></span>`;
  tex.block(`<${tag}>${drawn}${html}</${tag}>`);
  tex.marks.push({ kind: 'heading', at: tex.commandStart, level, number, html, inContents });
}

const heading =
  (level: number): Command =>
  (tex, name) => {
    const { input } = tex;
    if (input.inSource) closeHalfTyped(tex);
    skipOverlay(tex);
    const isStarred = input.flag('*');
    input.optional();
    const title = input.argument();
    if (tex.phase !== 'body') return;
    if (name === 'chapter') tex.set('chapters', 'yes');
    if (tex.get('class') === 'beamer') tex.define(`insert${name}`, macro('', title), true);
    const isNumbered =
      !isStarred && level <= depthLimit(tex, 'secnumdepth') && !tex.get('unnumbered');
    const noun =
      tex.get('appendix') === name ? '\\appendixname' : level > 0 ? 'Section' : `\\${name}name`;
    const number = isNumbered ? nextNumber(tex, name, plainText(tex, noun)) : '';
    if (!isNumbered) setTarget(tex, '', '');
    const firstMark = tex.marks.length;
    const html = tex.render(title);
    const labelsInTitle = tex.marks.splice(firstMark);
    writeHeading(tex, level, html, number, !isStarred && level <= depthLimit(tex, 'tocdepth'));
    for (const mark of labelsInTitle) tex.marks.push(mark);
  };

function startAppendix(tex: Interpreter): void {
  const counter = tex.get('chapters') ? 'chapter' : 'section';
  setCount(tex, counter, 0);
  tex.set('appendix', counter);
  tex.define(`the${counter}`, macro('', `\\Alph{${counter}}`), true);
}

export const headings: Family = {
  commands: {
    ...mapped(LEVELS, heading),
    ...each('appendix appendices', startAppendix),
    ...each('frontmatter backmatter', (tex) => tex.set('unnumbered', 'yes')),
    mainmatter: (tex) => tex.set('unnumbered', ''),
    '@startsection'(tex) {
      const [name, level] = [readName(tex), parseInt(readName(tex)) || 0];
      readArguments(tex.input, 'mmmm');
      heading(level)(tex, name);
    },
    // Only an empty label matters here: that is how titlesec drops a heading's number.
    titleformat(tex) {
      const isShort = tex.input.flag('*');
      const [command, , , label] = readArguments(tex.input, isShort ? 'mm' : 'mommmmo');
      if (command?.trim() === '\\section' && label?.trim() === '') setCount(tex, 'secnumdepth', 0);
    },
    addchap: rewrite('som', '\\chapter*{#3}'),
    addsec: rewrite('som', '\\section*{#3}'),
    minisec: rewrite('m', '\\paragraph*{#1}'),
    tableofcontents(tex) {
      tex.input.optional();
      if (count(tex, 'contents@') >= TEX_LIMITS.contents) throw new Overflow('is used too often');
      setCount(tex, 'contents@', count(tex, 'contents@') + 1);
      if (tex.get('class') !== 'beamer')
        tex.block(`<p class="tex-lead">${tex.render('\\contentsname')}</p>`);
      tex.block(blankFor({ kind: 'contents' }));
    },
    addcontentsline(tex) {
      const [list] = [readName(tex), readName(tex), tex.input.argument()];
      if (list === 'toc') tex.marks.push({ kind: 'listing', at: tex.commandStart });
    },
  },
  environments: each('appendix appendices', startAppendix),
};
