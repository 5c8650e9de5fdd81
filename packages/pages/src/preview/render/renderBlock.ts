import { codePiece, languageOf } from './code';
import { diagramPiece, type DiagramSetting } from './diagrams';
import { formulaPiece } from './formulas';
import { patchChildren } from './patch';
import { patchText } from './patchText';
import { picturePiece, type PictureSource } from './pictures';
import { create, type Piece } from './piece';
import { sanitise } from './sanitise';
import { addStructure } from './structure';
import type { Block } from '../format';

export interface RenderSetting extends DiagramSetting {
  readonly pictures: PictureSource;
  readonly tickable: boolean;
}

interface RenderedBlock {
  readonly element: HTMLElement;
  /** Colouring, pictures and diagrams are all in place. */
  readonly finished: Promise<unknown>;
}

const signatures = new WeakMap<Node, string>();
const renderedInputs = new WeakMap<Element, { html: string; mathPrelude?: string }>();

/** A `pre` that holds other markup, such as links, is the author's own and is left alone. */
const isPlainCode = (pre: HTMLElement): boolean =>
  pre.childNodes.length === 1 &&
  pre.firstChild?.nodeName === 'CODE' &&
  !pre.querySelector('code *');

function pieceFor(element: HTMLElement, block: Block, setting: RenderSetting): Piece | null {
  if (element instanceof HTMLImageElement) return picturePiece(element, setting.pictures);
  if (element.dataset.math !== undefined) return formulaPiece(element, block.mathPrelude);
  if (!isPlainCode(element)) return null;
  const isDiagram = languageOf(element).toLowerCase() === 'mermaid';
  return isDiagram ? diagramPiece(element, setting) : codePiece(element);
}

/** Renders into `element`, keeping whatever is already right there. */
export function renderBlock(
  block: Block,
  setting: RenderSetting,
  element: HTMLElement = create('div', 'block'),
): RenderedBlock {
  const input = { html: block.html(), mathPrelude: block.mathPrelude };
  const previous = renderedInputs.get(element);
  renderedInputs.set(element, input);
  const hasSamePrelude = previous !== undefined && previous.mathPrelude === input.mathPrelude;
  if (hasSamePrelude && patchText(element, previous.html, input.html, signatures)) {
    return { element, finished: Promise.resolve() };
  }

  const draft = sanitise(input.html);
  addStructure(draft, setting.tickable);
  element.classList.toggle('floats', draft.querySelector('img[align], [style*=float]') !== null);
  const pieces: Piece[] = [];
  for (const candidate of draft.querySelectorAll<HTMLElement>('img, pre, span[data-math]')) {
    const piece = pieceFor(candidate, block, setting);
    if (!piece) continue;
    signatures.set(piece.element, piece.signature);
    pieces.push(piece);
  }

  const replaced = new Map<Node, Node>();
  patchChildren(element, draft, signatures, replaced);
  const work = pieces
    .filter((piece) => element.contains(piece.element))
    .map(async (piece) => piece.finish(replaced.get(piece.element)));
  return { element, finished: Promise.all(work) };
}
