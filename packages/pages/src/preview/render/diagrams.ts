import { create, type Piece } from './piece';
import { RecentCache } from './recentCache';
import { sanitiseDrawing } from './sanitise';
import { loadPart } from '../../bridge/connect';
import type * as MermaidPart from '../../parts/mermaid';

export interface DiagramSetting {
  /** In the page's colours, or else black on white. */
  readonly themed: boolean;
  /** Calls `draw` at a good moment, if the figure is still wanted then. */
  schedule(draw: () => Promise<void>, figure: HTMLElement): Promise<void>;
}

const CACHED_CHARACTERS = 2_000_000;
const DRAWN_FONT_SIZE = 16;
const SMALLEST_SCALE = 0.45;

const drawings = new RecentCache<string>(CACHED_CHARACTERS, (svg) => svg.length);

const pageColour: MermaidPart.ColourOf = (name) =>
  getComputedStyle(document.documentElement).getPropertyValue(`--${name}`).trim();

/** It follows the font size, and shrinks to fit only while it stays legible. Then it scrolls. */
async function drawingOf(source: string, themed: boolean): Promise<string> {
  const { drawDiagram } = await loadPart<typeof MermaidPart>('mermaid');
  const { svg, width } = await drawDiagram(source, themed ? pageColour : null);
  const drawing = sanitiseDrawing(svg);
  const ems = width / DRAWN_FONT_SIZE;
  Object.assign(drawing.style, {
    width: `${ems}em`,
    minWidth: `${ems * SMALLEST_SCALE}em`,
    maxWidth: '100%',
  });
  if (!drawing.hasAttribute('aria-labelledby')) drawing.setAttribute('aria-label', 'Diagram');
  return drawing.outerHTML;
}

function formatErrorHtml(error: unknown): string {
  const reason = error instanceof Error ? error.message : '';
  const title = create('b', '', 'Can’t draw this diagram');
  return create('div', 'diagram-error', title, reason).outerHTML;
}

export function diagramPiece(pre: HTMLElement, setting: DiagramSetting): Piece {
  const source = pre.textContent;
  const key = (): string =>
    `diagram ${setting.themed && document.documentElement.dataset.theme} ${source}`;
  const signature = key();
  const element = create('div', 'diagram');
  pre.replaceWith(element);

  async function draw(): Promise<void> {
    const drawing = await drawingOf(source, setting.themed).catch(formatErrorHtml);
    // The theme may have changed meanwhile.
    if (key() === signature) drawings.set(signature, drawing);
    element.innerHTML = drawing;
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
      await setting.schedule(draw, element);
    },
  };
}
