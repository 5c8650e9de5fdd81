/** A part of a block that is costly to finish, and so is kept while its block is being edited. */
export interface Piece {
  /** Stands in the draft. `finish` fills it in, once it is part of the page. */
  readonly element: HTMLElement;
  /** Equal signatures promise equal results. */
  readonly signature: string;
  /** `replaced` is what stood in its place before an edit. */
  finish(replaced: Node | undefined): void | Promise<void>;
}

export function create<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  className: string,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), { className });
  element.append(...children);
  return element;
}

/** A long code block or table is cut over several blocks, and its frame has to show the cut ends. */
export function frameFor(element: HTMLElement, className: string): HTMLElement {
  const frame = create('div', className);
  for (const cutEnd of ['data-continued', 'data-continues']) {
    frame.toggleAttribute(cutEnd, element.hasAttribute(cutEnd));
  }
  element.replaceWith(frame);
  return frame;
}
