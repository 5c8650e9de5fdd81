import { decodeHTML } from 'entities/decode';

import { childrenOf, type NoteToken } from './tokens';

function textOf(token: NoteToken): string {
  switch (token.type) {
    case 'text':
      return decodeHTML(token.text);
    case 'escape':
    case 'codespan':
      return token.text;
    case 'formula':
      return token.tex;
    case 'br':
      return ' ';
    case 'image':
      return '';
    default:
      return plainText(childrenOf(token));
  }
}

/** The words that a reader sees in inline tokens. */
export function plainText(tokens: readonly NoteToken[]): string {
  return tokens.map(textOf).join('');
}
