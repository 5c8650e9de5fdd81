import { create, type Piece } from './piece';
import { highlightedHtml } from '../../editor/highlight';

export function languageOf(pre: HTMLElement): string {
  const classes = pre.querySelector('code')?.className ?? '';
  return /(?:^|\s)language-(\S+)/.exec(classes)?.[1] ?? '';
}

export function codePiece(pre: HTMLElement): Piece {
  const language = languageOf(pre);
  const text = pre.textContent.replace(/\n$/, '');
  const element = create('div', `code-card ${pre.className}`.trim());
  pre.replaceWith(element);
  return {
    element,
    signature: `${element.className} ${language} ${text}`,
    async finish() {
      const code = create('code', language && `language-${language}`, text);
      const strip = create('div', 'code-strip', language, create('button', 'code-copy', 'Copy'));
      element.dir = 'ltr';
      element.append(strip, create('pre', '', code));
      const coloured = language && (await highlightedHtml(text, language));
      if (coloured) code.innerHTML = coloured;
    },
  };
}
