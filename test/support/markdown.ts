import { Text } from '@codemirror/state';
import { parseFragment, serialize } from 'parse5';

import { markdownFormat } from '../../packages/pages/src/preview/markdown/markdownFormat';
import { renderMarkdown } from '../../packages/pages/src/preview/markdown/renderMarkdown';

const textOf = (string) => Text.of(string.split('\n'));

/** A note in the Markdown format, with no engine around it. */
export function openNote(text, refresh = () => {}) {
  let source = textOf(text);
  const content = markdownFormat(source, { refresh, linkedText: async () => null });
  return {
    content,
    text: () => source.toString(),
    replace(from, to, inserted) {
      source = source.replace(from, to, textOf(inserted));
      content.edit(source, { from, oldTo: to, newTo: from + inserted.length });
    },
    /** Every block in its final form. Asking for the outline completes the deferred work. */
    blocks() {
      content.outline();
      const blocks = [];
      for (let at = 0; at < content.length; at = blocks.at(-1).to) {
        blocks.push(content.blockAt(at));
        if (blocks.at(-1).from !== at) throw new Error(`Blocks overlap at ${at}`);
      }
      return blocks;
    },
    html() {
      return this.blocks()
        .map((block) => block.html())
        .join('');
    },
  };
}

export const htmlOf = (text) => openNote(text).html();

const hasAttribute = (node, name) => node?.attrs?.some((attribute) => attribute.name === name);
const isFiller = (node) => node.nodeName === '#comment' || node.value?.trim() === '';

function joinChildren(parent) {
  const joined = [];
  for (const node of parent.childNodes ?? []) {
    const last = joined.findLast((earlier) => !isFiller(earlier));
    const isInnerHalf = /^(table tbody|pre code)$/.test(`${parent.tagName} ${node.tagName}`);
    const isHalf = hasAttribute(node, 'data-continued') && hasAttribute(last, 'data-continues');
    if ((isHalf || isInnerHalf) && last?.tagName === node.tagName) {
      if (/^(p|li)$/.test(node.tagName)) last.childNodes.push({ nodeName: '#text', value: ' ' });
      last.childNodes.push(...node.childNodes);
    } else if (node.tagName !== 'colgroup' && node.data !== '') joined.push(node);
  }
  joined.forEach(joinChildren);
  if (parent.childNodes) parent.childNodes = joined;
  if (hasAttribute(parent, 'data-continues')) {
    parent.attrs = parent.attrs.filter(({ name }) => !['data-continues', 'width'].includes(name));
  }
}

/** HTML as a browser reads it, with the pieces of huge blocks joined and spacing evened out. */
export function asOneDocument(html) {
  const fragment = parseFragment(html.replace(/ data-task="\d+"/g, ''));
  joinChildren(fragment);
  return serialize(fragment)
    .replace(/<pre[^]*?<\/pre>|\s+/g, (found) => (found.startsWith('<') ? found : ' '))
    .replace(
      / ?(<\/?(?:[ou]l|li|p|pre|h\d|hr|br|div|blockquote|t(?:able|head|body|[rhd]))\b[^>]*>) ?/g,
      '$1',
    )
    .trim();
}

/** The note's blocks put together, and the same text rendered in one go. */
export const blockwiseAndWhole = (note) => [
  asOneDocument(note.html()),
  asOneDocument(renderMarkdown(note.text()).html),
];

/** Each formula of a note, with the definitions that hold for it. */
export const formulasOf = (note) =>
  note.blocks().flatMap((block) =>
    [...block.html().matchAll(/<span data-math="(\w+)">([^<]+)/g)].map(([, kind, escaped]) => ({
      tex: parseFragment(escaped).childNodes[0].value,
      display: kind === 'display',
      prelude: block.mathPrelude,
    })),
  );

const INSERTIONS = [
  ...['', '', 'a', ' ', '  ', '    ', '\t', '\n', '\n', '\n\n', '*', '`', '$', '|', '[', ']', '"'],
  ...['- ', '1. ', '- [ ] ', '> ', '# ', '```\n', '$$\n', '\n---\n', '\n===\n', '\n-|-\n'],
  ...['[a]: /b\n', '[a]', '[^n]', '[^n]: ', '<div>\n', '</div>\n', '<!--', '-->', '\\[\n', '\\]\n'],
];

/** Types or deletes something that is likely to change the note's structure. */
export function editAtRandom(note, random) {
  const { length } = note.content;
  const from = random.between(0, length);
  const to = Math.min(length, from + random.pick([0, 0, 0, 1, 2, 12]));
  note.replace(from, to, random.pick(INSERTIONS));
}
