import { EditorView, ViewPlugin } from '@codemirror/view';

/** A position, and how far down its pane it is shown: 0 at the top edge and 1 at the bottom. */
export interface Place {
  readonly position: number;
  readonly depth: number;
}

const clamp = (value: number): number => Math.min(1, Math.max(0, value));

/** Null when the cursor is off screen. */
export function cursorPlace(view: EditorView): Place | null {
  const position = view.state.selection.main.head;
  const cursor = view.coordsAtPos(position);
  const { top, bottom, height } = view.scrollDOM.getBoundingClientRect();
  if (!cursor || cursor.bottom <= top || cursor.top >= bottom) return null;
  return { position, depth: clamp((cursor.top - top) / height) };
}

/** Where the first row on screen begins. */
export function topPosition(view: EditorView): number {
  const y = view.scrollDOM.getBoundingClientRect().top + view.defaultLineHeight / 2;
  if (!view.lineWrapping) return view.lineBlockAtHeight(y - view.documentTop).from;
  return view.posAtCoords({ x: view.contentDOM.getBoundingClientRect().left, y }, false);
}

/** The top edge, which slides to the bottom over the last screen so that both panes reach the end. */
export function scrolledPlace(view: EditorView): Place {
  const { scrollTop, scrollHeight, clientHeight } = view.scrollDOM;
  const range = scrollHeight - clientHeight;
  const depth = range > 0 ? clamp(1 - (range - scrollTop) / Math.min(range, clientHeight)) : 0;
  const height = scrollTop + depth * clientHeight - view.documentPadding.top;
  const line = view.lineBlockAtHeight(height);
  const within = clamp((height - line.top) / line.height);
  return { position: line.from + Math.round(within * line.length), depth };
}

export function showPlace(view: EditorView, { position, depth }: Place): void {
  const lowest = depth && view.scrollDOM.clientHeight - 2 * view.defaultLineHeight;
  const yMargin = depth && Math.max(0, Math.min(lowest, depth * view.scrollDOM.clientHeight));
  const target = Math.min(position, view.state.doc.length);
  const edge = target === 0 ? { y: 'end' as const } : { y: 'start' as const, yMargin };
  view.dispatch({ effects: EditorView.scrollIntoView(target, edge) });
}

/** Puts a position at the top edge. Within the drawn text it moves by pixels and not by rows. */
export function glideTo(view: EditorView, position: number): void {
  if (position <= view.viewport.from || position > view.viewport.to) {
    return showPlace(view, { position, depth: 0 });
  }
  const line = view.lineBlockAt(position);
  const within = (position - line.from) / (line.length + 1);
  view.scrollDOM.scrollTop = view.documentPadding.top + line.top + within * line.height;
}

/** A cursor that was on screen stays there when the keyboard opens or the phone turns. */
export const keepCursorInView = ViewPlugin.fromClass(
  class {
    onScreen = true;
    private height = 0;
    private readonly observer: ResizeObserver;

    constructor(view: EditorView) {
      this.observer = new ResizeObserver(([entry]) => {
        const wasShown = this.height > 0;
        this.height = entry?.contentRect.height ?? 0;
        if (!wasShown) this.onScreen = cursorPlace(view) !== null;
        else if (this.onScreen && this.height > 0) view.dispatch({ scrollIntoView: true });
      });
      this.observer.observe(view.dom);
    }

    update({ selectionSet }: { selectionSet: boolean }): void {
      this.onScreen ||= selectionSet;
    }

    destroy(): void {
      this.observer.disconnect();
    }
  },
  {
    eventObservers: {
      scroll(_event, view) {
        this.onScreen = cursorPlace(view) !== null;
      },
    },
  },
);
