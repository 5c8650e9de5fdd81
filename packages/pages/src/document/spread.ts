import type { ViewUpdate } from '@codemirror/view';

import type { Panes } from './panes';
import { bytesOver } from './size';
import type { Editor } from '../editor/createEditor';
import { editedSpan } from '../editor/editedSpan';
import {
  cursorPlace,
  glideTo,
  type Place,
  scrolledPlace,
  showPlace,
  topPosition,
} from '../editor/place';
import type { Preview } from '../preview/preview';
import type { Layout, Mode } from '../protocol/document';

interface SpreadOptions {
  readonly panes: Panes;
  readonly editor: Editor;
  readonly layout: Layout;
  readonly place: Place;
  /** Null for a document that has no rendered form. */
  readonly makePreview: ((onScroll: () => void) => Preview) | null;
  readonly previewBytes: number;
  onMove(): void;
  onTooLargeToPreview(): void;
}

/** CodeMirror scrolls in one frame, and may correct itself in the next. Each event comes a frame late. */
const ECHO_FRAMES = 3;

/** The start of a note stays in view in the next mode too, if the cursor fits above this depth. */
const UNSCROLLED_DEPTH = 0.9;

/** Which panes show a document, and the place that they share. */
export class Spread {
  mode: Mode = 'source';
  private layout: Layout;
  /** Where the panes were last put, until the reader moves the preview. */
  private shown: Place | null = null;
  private rendered: Preview | null = null;
  private tooLarge = false;
  private echoFrames = 0;

  constructor(private readonly options: SpreadOptions) {
    this.layout = options.layout;
    this.arrange(this.allowedMode(), options.place);
    options.editor.view.scrollDOM.addEventListener('scroll', () => this.sourceScrolled());
  }

  /** Made when first wanted. Null when the document has none, or is too large for one. */
  preview(): Preview | null {
    if (bytesOver(this.options.previewBytes, this.options.editor.view.state.doc)) return null;
    return (this.rendered ??= this.options.makePreview?.(() => this.previewScrolled()) ?? null);
  }

  place(): Place {
    const { view } = this.options.editor;
    if (this.mode === 'preview') {
      return this.shown ?? { position: this.rendered?.topPosition() ?? 0, depth: 0 };
    }
    const cursor = view.state.readOnly ? null : cursorPlace(view);
    if (!cursor) return { position: topPosition(view), depth: 0 };
    return view.scrollDOM.scrollTop > 0 ? cursor : { ...cursor, depth: UNSCROLLED_DEPTH };
  }

  show(place: Place): void {
    this.shown = place;
    this.ignoreEchoes();
    if (this.mode !== 'preview') showPlace(this.options.editor.view, place);
    if (this.mode !== 'source') this.rendered?.scrollTo(place.position, place.depth);
  }

  setLayout(layout: Layout): void {
    const rewraps = layout.wrap !== this.layout.wrap;
    this.layout = layout;
    const mode = this.allowedMode();
    if (rewraps || mode !== this.mode) this.arrange(mode, this.place());
    else this.options.panes.arrange(mode, layout.sideBySide);
  }

  edited({ state, changes, transactions }: ViewUpdate): void {
    const mode = this.allowedMode();
    this.rendered?.edit(state.doc, editedSpan(changes));
    if (mode !== this.mode) return this.arrange(mode, this.place());
    if (mode !== 'split' || !transactions.some(({ scrollIntoView }) => scrollIntoView)) return;
    this.ignoreEchoes();
    this.rendered?.keepInView(state.selection.main.head);
  }

  restyle(): void {
    this.rendered?.restyle();
  }

  close(): void {
    this.rendered?.close();
    this.rendered = null;
  }

  /** Also drops the preview of a text that has outgrown it, and says so once. */
  private allowedMode(): Mode {
    const wanted = this.options.makePreview ? this.layout.mode : 'source';
    const wasTooLarge = this.tooLarge;
    const refused = (wanted !== 'source' || this.rendered !== null) && !this.preview();
    if (refused) this.close();
    this.tooLarge = refused && wanted !== 'source';
    if (this.tooLarge && !wasTooLarge) this.options.onTooLargeToPreview();
    return refused ? 'source' : wanted;
  }

  private arrange(mode: Mode, place: Place): void {
    this.mode = mode;
    this.options.panes.arrange(mode, this.layout.sideBySide);
    this.options.editor.setWrap(this.layout.wrap);
    this.rendered?.setVisible(mode !== 'source');
    this.show(place);
  }

  private sourceScrolled(): void {
    this.options.onMove();
    if (this.mode !== 'split' || this.echoFrames > 0) return;
    const { position, depth } = scrolledPlace(this.options.editor.view);
    this.rendered?.scrollTo(position, depth);
  }

  private previewScrolled(): void {
    this.shown = null;
    this.options.onMove();
    if (this.mode !== 'split' || !this.rendered) return;
    this.ignoreEchoes();
    glideTo(this.options.editor.view, this.rendered.topPosition());
  }

  /** The editor is about to scroll without the reader's hand, and the preview must not follow. */
  private ignoreEchoes(): void {
    const countDown = (): void => {
      if (--this.echoFrames > 0) requestAnimationFrame(countDown);
    };
    if (this.echoFrames === 0) requestAnimationFrame(countDown);
    this.echoFrames = ECHO_FRAMES;
  }
}
