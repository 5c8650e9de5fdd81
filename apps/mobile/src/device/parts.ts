import type { ComponentType, Ref } from 'react';

import type { PickedFile, PickedFolder } from '@foxleaf/core/storage/picked';
import type { Storage } from '@foxleaf/core/storage/storage';

export interface Pickers {
  /** Several files of any type, one picture, or one backup. Empty when cancelled. */
  files(wanted: 'any' | 'picture' | 'backup'): Promise<PickedFile[]>;
  /** Null when cancelled. */
  folder(): Promise<PickedFolder | null>;
}

/** The receiving app sees the last segment of `path` as the file's name. */
export interface HandOff {
  openWith(path: string, mimeType: string): Promise<'opened' | 'no-app'>;
  share(path: string, mimeType: string): Promise<void>;
  openLink(url: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

export interface FocusOptions {
  /** The page is about to focus its editor, and the soft keyboard must open with no tap on it. */
  readonly openSoftKeyboard?: boolean;
}

export interface WebPageHandle {
  post(frame: string): void;
  /** Gives the page the keyboard. */
  focus(options?: FocusOptions): void;
  /** Blurs the page's active element, which closes a soft keyboard that the page opened. */
  blur(): void;
}

export interface WebPageProps {
  readonly ref: Ref<WebPageHandle>;
  /** Constant while mounted. The view fills its parent, and is see-through until the page paints. */
  readonly html: string;
  readonly title: string;
  onFrame(frame: string): void;
  /** The system killed the page. Mount a new one. */
  onGone(): void;
}

export interface PdfViewHandle {
  showPage(index: number): void;
}

/** Pages count from 0. The view fills its parent. */
export interface PdfViewProps {
  readonly ref: Ref<PdfViewHandle>;
  readonly path: string;
  /** Read at mount only. */
  readonly firstPage: number;
  onLoad(pageCount: number): void;
  onPage(index: number): void;
  onZoom(zoomed: boolean): void;
  /** A tapped link that leads out of the document. */
  onLink(url: string): void;
  onError(): void;
}

export interface FileAddress {
  readonly uri: string;
  release(): void;
}

/** Everything that differs between a phone and a browser. An entry point hands it to `<App>`. */
export interface DeviceParts {
  readonly storage: Storage;
  readonly pickers: Pickers;
  readonly handOff: HandOff;
  readonly WebPage: ComponentType<WebPageProps>;
  readonly PdfView: ComponentType<PdfViewProps>;
  /** A uuid. */
  newId(): string;
  /** Turns finished HTML into a PDF at a sandbox path, and offers that to the user. */
  exportPdf(html: string, path: string): Promise<void>;
  /** An address from which `<Image>` can show a sandbox file. */
  addressOf(path: string): Promise<FileAddress>;
}
