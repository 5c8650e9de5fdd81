import { delay } from '@foxleaf/core/async/pacing';
import { createSerial } from '@foxleaf/core/async/serial';
import { type BookFormat, fileTypeOf } from '@foxleaf/core/items/fileTypes';
import { fileNameOf, type Item } from '@foxleaf/core/items/item';
import { reasonFor } from '@foxleaf/core/refusal';
import type { Draft } from '@foxleaf/core/saving/draft';
import type { Channel } from '@foxleaf/pages/protocol/channel';
import type {
  DocumentHost,
  DocumentPage,
  Layout,
  Look,
  Mode,
} from '@foxleaf/pages/protocol/document';

import { BookLink } from './BookLink';
import { DraftLink } from './DraftLink';
import { isTooLongToPreview, modeAfter, openingMode, previewOf, tellLimit } from './modes';
import { follow, linkedPicture, linkedText } from '../../actions/linkedItems';
import { createDocumentStore, UNOPENED } from '../../stores/documentStore';
import { services } from '../../stores/services';
import { attempt, toast } from '../../stores/toastStore';
import type { PageChannel } from '../page/PageHost';

/** How long Back waits for a busy page to hand over its last edits. */
const LONGEST_SETTLE_MS = 3000;

function showEncodingNotice(item: Item): void {
  toast(`“${fileNameOf(item)}” isn't UTF-8, so its encoding is a guess. Check its accents.`);
}

type Page = PageChannel<DocumentPage>;

interface DocumentRequest {
  readonly itemId: string;
  readonly editable: boolean;
  readonly query?: string;
  readonly fresh?: boolean;
}

interface Session {
  readonly request: DocumentRequest;
  /** A book has none. */
  readonly draft?: Draft;
  /** Absent until a page is ready, and made anew when that page dies. */
  link?: DraftLink | BookLink;
  /** The preview has not yet said whether it shows what was searched for. */
  seeksHit?: boolean;
}

/** Shows one item at a time in a document page, whichever of the two is ready first. */
export class DocumentController {
  readonly store = createDocumentStore();
  private readonly inTurn = createSerial();
  private readonly waiting: ((page: Page) => void)[] = [];
  private page: Page | undefined;
  private look: Look | undefined;
  private session: Session | undefined;

  readonly host: DocumentHost = {
    edited: (change) => {
      if (this.session?.link instanceof DraftLink) this.session.link.take(change);
    },
    readRange: (range) => {
      if (this.session?.link instanceof BookLink) return this.session.link.read(range);
      throw new Error('No book is open');
    },
    counted: (counts) => this.store.setState({ counts }),
    found: (found) => {
      this.store.setState({ found });
      // A search hit that lies in markup, such as a link's address, shows only in the source.
      const { finding } = this.store.getState();
      if (this.session?.seeksHit && !finding && found.total === 0) this.arrange({ mode: 'source' });
      if (this.session) this.session.seeksHit = false;
    },
    moved: (position) => {
      if (this.session) services().library.rememberPosition(this.session.request.itemId, position);
    },
    shortcut: (name) => {
      if (!this.session) return;
      const { itemId, editable } = this.session.request;
      if (name === 'save') void services().drafts.save(itemId);
      else if (name === 'find') this.store.setState({ finding: true });
      else this.setMode(modeAfter(name, this.store.getState().layout.mode, editable));
    },
    passedLimit: (limit) => {
      if (limit === 'previewBytes') this.arrange({ mode: 'source' });
      tellLimit(limit);
    },
    copy: (text) => void attempt(() => services().device.handOff.copyText(text), "Couldn't copy"),
    follow,
    linkedText,
    linkedPicture,
  };

  readonly tell: Channel<DocumentPage>['tell'] = (name, ...args) => this.page?.tell(name, ...args);

  readonly ask: Channel<DocumentPage>['ask'] = (name, ...args) =>
    new Promise((resolve) => this.onceShown((page) => resolve(page.ask(name, ...args))));

  readonly attach = (page: Page): void => {
    this.page = page;
    if (this.look) page.tell('setLook', this.look);
    this.present();
  };

  readonly detach = (): void => {
    this.page = undefined;
    this.store.setState({ shown: false, finding: false });
  };

  /** Returns the call that closes the item again. */
  open(request: DocumentRequest): () => void {
    const { library, drafts } = services();
    const isBook = library.item(request.itemId)?.isTextual === false;
    // The file is read while the previous item is still closing. `begin` reports a failure.
    const pendingDraft = isBook ? undefined : drafts.open(request.itemId);
    pendingDraft?.catch(() => undefined);
    void this.inTurn(() => this.begin(request, pendingDraft));
    return () => void this.inTurn(() => this.end());
  }

  setLook(look: Look): void {
    this.tell('setLook', (this.look = look));
  }

  arrange(change: Partial<Layout>): void {
    const layout = { ...this.store.getState().layout, ...change };
    this.store.setState({ layout });
    if (this.session) this.tell('setLayout', layout);
  }

  readonly setMode = (mode: Mode): void =>
    this.onceShown((page) => {
      const request = this.session?.request;
      const item = request && services().library.item(request.itemId);
      if (!item || !previewOf(item, request.editable)) return;
      if (mode !== 'source' && isTooLongToPreview(item)) return tellLimit('previewBytes');
      page.focus();
      this.arrange({ mode });
    });

  readonly focus = (): void => {
    this.page?.focus();
    this.tell('focus');
  };

  readonly restoreKeyboardFocus = (): void => {
    const { shown, finding, isTitleFocused } = this.store.getState();
    if (shown && !finding && !isTitleFocused) this.page?.focus();
  };

  /** On Android, `KeyboardController.dismiss` closes only the keyboard of a native text input. */
  readonly blur = (): void => this.page?.blur();

  /** Leaving unmounts the page, and with it any edit that is still crossing the bridge. */
  async settle(): Promise<void> {
    await Promise.race([this.session?.link?.settle(), delay(LONGEST_SETTLE_MS)]);
  }

  /** The controls are drawn before the document is, and a tap on one must not go astray. */
  private onceShown(task: (page: Page) => void): void {
    if (this.page && this.store.getState().shown) task(this.page);
    else this.waiting.push(task);
  }

  private async begin(request: DocumentRequest, pendingDraft?: Promise<Draft>): Promise<void> {
    this.store.setState(UNOPENED);
    try {
      this.session = { request, draft: await pendingDraft };
    } catch (error) {
      const failure = reasonFor(error, "It couldn't be read just now. Nothing was changed.");
      return this.store.setState({ failure });
    }
    this.present();
  }

  private present(): void {
    const { page, session } = this;
    const item = session && services().library.item(session.request.itemId);
    if (!page || !item || this.store.getState().failure) return;
    const { book } = fileTypeOf(item);
    page.focus({ openSoftKeyboard: session.request.fresh });
    if (session.draft) this.presentText(page, session, item, session.draft);
    else if (book) void this.presentBook(page, session, item, book);
  }

  private async presentBook(page: Page, session: Session, item: Item, format: BookFormat) {
    const query = session.link ? null : (session.request.query ?? null);
    const failure = await (session.link = new BookLink(item, page)).open(format, query);
    if (this.session !== session) return;
    if (failure) this.store.setState({ failure });
    else this.markShown(page);
  }

  private presentText(page: Page, session: Session, item: Item, draft: Draft): void {
    const { editable, query = null, fresh = false } = session.request;
    const resumed = session.link !== undefined;
    const before = this.store.getState().layout;
    const mode = resumed ? before.mode : openingMode(item, session.request, before.mode);
    const layout = { ...before, mode };
    if (draft.isEncodingUncertain && !resumed) showEncodingNotice(item);
    session.link = new DraftLink(item.id, draft, page);
    session.seeksHit = !resumed && query !== null && mode === 'preview';

    page.tell('open', {
      text: session.link.text,
      crlf: draft.lineEnd === '\r\n',
      language: fileTypeOf(item).language ?? 'plain',
      format: previewOf(item, editable),
      editable,
      layout,
      position: item.lastPosition,
      query: resumed ? null : query,
      focus: fresh,
    });
    this.store.setState({ layout });
    this.markShown(page);
  }

  private markShown(page: Page): void {
    this.store.setState({ shown: true });
    for (const task of this.waiting.splice(0)) task(page);
  }

  private async end(): Promise<void> {
    const { session } = this;
    await session?.link?.settle();
    this.session = undefined;
    this.waiting.length = 0;
    // A failed save shows on the item's row, and its text stays in memory.
    session?.draft?.close().catch(() => undefined);
    // Closing a draft writes the reading position. A book has no draft.
    if (session?.link instanceof BookLink) void Promise.allSettled([services().library.flush()]);
  }
}
