import { toBase64 } from '@exodus/bytes/base64.js';
import { create } from 'zustand';

import { createSerial } from '@foxleaf/core/async/serial';
import { awaitWithTimeout } from '@foxleaf/core/async/timeout';
import type { Channel } from '@foxleaf/pages/protocol/channel';
import type { ExtractionHost, ExtractionPage } from '@foxleaf/pages/protocol/extraction';

const DETECTION_TIMEOUT_MS = 45_000;
const IDLE_TIMEOUT_MS = 10_000;

type Page = Channel<ExtractionPage>;

interface EncodingState {
  /** Set while the hidden page must be mounted. A new `key` asks for a new WebView. */
  readonly pageRequest: { readonly key: number; onReady(page: Page): void } | null;
}

export const useEncodingStore = create<EncodingState>(() => ({ pageRequest: null }));

const runSerially = createSerial();
let mountCount = 0;
let readyPage: Promise<Page> | undefined;
let rejectReadyPage: ((error: Error) => void) | undefined;
let currentInput: Uint8Array = new Uint8Array();
let idleTimer: ReturnType<typeof setTimeout> | undefined;

export const encodingPageHost: ExtractionHost = {
  readRange: ({ start, length }) =>
    Promise.resolve(toBase64(currentInput.subarray(start, start + length))),
};

function mountEncodingPage(): Promise<Page> {
  readyPage ??= new Promise((onReady, reject) => {
    rejectReadyPage = reject;
    useEncodingStore.setState({ pageRequest: { key: ++mountCount, onReady } });
  });
  return readyPage;
}

export function unmountEncodingPage(): void {
  clearTimeout(idleTimer);
  rejectReadyPage?.(new Error('The encoding page was unmounted before it was ready'));
  readyPage = undefined;
  useEncodingStore.setState({ pageRequest: null });
}

async function requestDetection(byteCount: number): Promise<string> {
  try {
    const response = mountEncodingPage().then((page) => page.ask('detectEncoding', byteCount));
    return await awaitWithTimeout(response, DETECTION_TIMEOUT_MS);
  } catch (error) {
    unmountEncodingPage();
    throw error;
  }
}

/** Runs in a WebView: without a JIT, loading the detector's model blocks Hermes for seconds. */
export function detectEncoding(bytes: Uint8Array): Promise<string> {
  return runSerially(async () => {
    clearTimeout(idleTimer);
    currentInput = bytes;
    try {
      return await requestDetection(bytes.length);
    } catch {
      // The system may have killed the WebView, so retry once in a new one.
      return await requestDetection(bytes.length);
    } finally {
      currentInput = new Uint8Array();
      idleTimer = setTimeout(unmountEncodingPage, IDLE_TIMEOUT_MS);
    }
  });
}
