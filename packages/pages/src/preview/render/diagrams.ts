import { createSerial } from '@foxleaf/core/async/serial';

import { create, type Piece } from './piece';
import { RecentCache } from './recentCache';
import { loadPart } from '../../bridge/connect';
import type * as MermaidPart from '../../parts/mermaid';

export interface DiagramSetting {
  /** Null for black on white. */
  colours(): MermaidPart.DiagramColours | null;
  /** Waits for a good moment to draw, and says whether the figure is still wanted. */
  mayDraw(figure: HTMLElement): Promise<boolean>;
}

const CACHED_CHARACTERS = 2_000_000;

const drawings = new RecentCache<string>(CACHED_CHARACTERS, (svg) => svg.length);
const inTurn = createSerial();

/** The page's colours as they are now. Mermaid cannot read CSS variables. */
export function themeColours(): MermaidPart.DiagramColours {
  const root = document.documentElement;
  const read = (name: string): string => getComputedStyle(root).getPropertyValue(name).trim();
  return {
    dark: root.dataset.theme === 'dark',
    ground: read('--card'),
    ink: read('--ink'),
    line: read('--soft-ink'),
    accent: read('--accent'),
    fills: [read('--markdown-tint'), read('--latex-tint'), read('--well')],
    note: read('--text-tint'),
  };
}

function problemOf(error: unknown): HTMLElement {
  const reason = error instanceof Error ? error.message : '';
  return create('div', 'diagram-error', create('b', '', 'Can’t draw this diagram'), reason);
}

export function diagramPiece(pre: HTMLElement, setting: DiagramSetting): Piece {
  const source = pre.textContent;
  const colours = setting.colours();
  const signature = `diagram ${colours?.ink} ${source}`;
  const element = create('div', 'diagram');
  pre.replaceWith(element);

  async function draw(): Promise<void> {
    if (!(await setting.mayDraw(element))) return;
    const { drawDiagram } = await loadPart<typeof MermaidPart>('mermaid');
    element.innerHTML = drawings.set(signature, await drawDiagram(source, colours));
  }

  return {
    element,
    signature,
    async finish(replaced) {
      element.dir = 'ltr';
      const known = drawings.get(signature);
      if (known) return void (element.innerHTML = known);
      // The last drawing stays until the new one is ready.
      const isDiagram = replaced instanceof Element && replaced.matches('.diagram');
      element.append(...(isDiagram ? replaced.childNodes : ['Drawing the diagram…']));
      await inTurn(draw).catch((error: unknown) => element.replaceChildren(problemOf(error)));
    },
  };
}
