import { parseInert } from './inert';
import { create, frameFor, type Piece } from './piece';
import { highlightedHtml } from '../../editor/highlight';
import type { BlockDocument } from '../format';

const codeOf = (pre: Element): string => pre.textContent.replace(/\n$/, '');

export function languageOf(pre: HTMLElement): string {
  const classes = pre.querySelector('code')?.className ?? '';
  return /(?:^|\s)language-(\S+)/.exec(classes)?.[1] ?? '';
}

export function codePiece(pre: HTMLElement): Piece {
  const language = languageOf(pre);
  const text = codeOf(pre);
  const element = frameFor(pre, `code-card ${pre.className}`.trim());
  return {
    element,
    signature: `${element.outerHTML} ${language} ${text}`,
    async finish() {
      const code = create('code', language && `language-${language}`, text);
      const strip = create('div', 'code-strip', language, create('button', 'code-copy', 'Copy'));
      element.dir = 'ltr';
      if (!element.matches('[data-continued]')) element.append(strip);
      element.append(create('pre', '', code));
      const coloured = language && (await highlightedHtml(text, language));
      if (coloured) code.innerHTML = coloured;
    },
  };
}

/** A card's code, with the rest of it from the blocks that start at `next`, mounted or not. */
export function wholeCode(card: Element, content: BlockDocument, next: number): string {
  const parts = [card.querySelector('code')?.textContent];
  let part: Element | null = card;
  while (part?.matches('[data-continues]') && next < content.length) {
    const block = content.blockAt(next);
    part = parseInert(block.html()).querySelector('pre');
    if (part) parts.push(codeOf(part));
    next = block.to;
  }
  return parts.join('\n');
}
