import type { Mode } from '../protocol/document';

export interface Panes {
  /** Holds the focus when neither pane has it, so that shortcuts still reach the page. */
  readonly frame: HTMLElement;
  readonly source: HTMLElement;
  readonly preview: HTMLElement;
  arrange(mode: Mode, sideBySide: boolean): void;
}

function addBox(parent: HTMLElement, tag: string, className: string): HTMLElement {
  return parent.appendChild(Object.assign(document.createElement(tag), { className }));
}

export function createPanes(): Panes {
  const frame = addBox(document.body, 'main', 'panes');
  frame.tabIndex = -1;
  frame.dataset.mode = 'source';
  return {
    frame,
    source: addBox(frame, 'div', 'source-pane'),
    preview: addBox(frame, 'div', 'preview-pane'),
    arrange: (mode, sideBySide) => void Object.assign(frame.dataset, { mode, sideBySide }),
  };
}
