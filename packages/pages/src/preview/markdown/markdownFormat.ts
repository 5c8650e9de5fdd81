import type { Text } from '@codemirror/state';
import { Marked } from 'marked';

import type { Block, Format } from '../format';
import { formulaHtml } from '../markup';

const marked = new Marked({
  extensions: [
    {
      name: 'math',
      level: 'inline',
      start: (text) => text.indexOf('$'),
      tokenizer(text) {
        const [raw, display, inline] =
          /^(?:\$\$([^$]+)\$\$|\$(?!\s)([^$]*[^\s$])\$(?!\d))/.exec(text) ?? [];
        if (!raw) return undefined;
        return { type: 'html', raw, text: formulaHtml(display ?? inline ?? '', !inline) };
      },
    },
  ],
});

function blocksOf(source: Text): Block[] {
  let to = 0;
  return marked.lexer(source.toString()).map((token, index, tokens) => {
    const from = to;
    to = index === tokens.length - 1 ? source.length : to + token.raw.length;
    return { from, to, key: token.raw, html: () => marked.parser([token]) };
  });
}

export const markdownFormat: Format = (source) => {
  let blocks = blocksOf(source);
  return {
    get length() {
      return blocks.at(-1)?.to ?? 0;
    },
    blockAt: (position) => blocks.find(({ to }) => to > position) as Block,
    edit(edited) {
      blocks = blocksOf(edited);
    },
    outline: () => [],
    anchor: () => null,
    finish: () => Promise.resolve(),
    close() {},
  };
};
