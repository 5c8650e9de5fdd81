import type { NoteKind } from './item';
import { nameFromProse } from './names';
import { cutAt } from '../text/cut';

const OPENING_LENGTH = 4000;

type Rule = readonly [markup: RegExp, replacement: string];

const RULES: Record<NoteKind, readonly Rule[]> = {
  text: [],
  markdown: [
    [/^---\n(?:(?!---).*\n)*?title: *["']?(.+?)["']? *\n/, '$1\n'],
    [/^---\n[^]*?\n---$|<!--[^]*?-->/m, ''],
    [/^ *(```|~~~).*|^[-*_=|:$ ]+$/gm, ''],
    [/^[ \t]*(?:> ?|(?:#{1,6}|[-*+]|\d+[.)]|\[[ xX]\])(?: +|$))+| #+$/gm, ''],
    [/!?\[([^[\]\n]*)\]\([^)\n]*\)/g, '$1'],
    [/\[\[|\]\]|<\/?[a-z][^>\n]*>|[*`]|~~/gi, ''],
    [/\b_+([^_\n]+)_+\b/g, '$1'],
    [/\\([^\w\s])/g, '$1'],
  ],
  latex: [
    [/(^|[^\\])%.*/gm, '$1'],
    [/^[^]*?(?:\\title\b|\\begin\{document\})/, ''],
    [/^ *\\(documentclass|usepackage|(re)?newcommand|def)\b.*/gm, ''],
    [/\\(begin|end|label|input|include)\{[^}\n]*\}/g, ''],
    [/\\(La)?TeX\b/g, '$1TeX'],
    [/\\[a-z]+\*?(\[[^\]\n]*\])?|\\[[\]()]/gi, ''],
    [/\\([%&#_${}])|[{}$]/g, '$1'],
    [/~/g, ' '],
  ],
};

/** A note's first line that says something, without its markup. Empty when there is none. */
export function titleOf(text: string, kind: NoteKind): string {
  const prose = RULES[kind].reduce(
    (rest, [markup, replacement]) => rest.replace(markup, replacement),
    cutAt(text, OPENING_LENGTH),
  );
  return nameFromProse(prose.split('\n').find(nameFromProse) ?? '');
}
