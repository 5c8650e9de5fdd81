import {
  type Channel,
  createChannel,
  type Methods,
  type PartSupplier,
  READY,
} from '../protocol/channel';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(frame: string): void };
    /** Where a part's script leaves its exports. */
    foxleafPart?: unknown;
  }
}

let supplier: Channel<PartSupplier> | undefined;
const parts = new Map<string, Promise<unknown>>();

export function connectToApp<Page extends Methods<Page>, Host extends Methods<Host>>(
  createPage: (app: Channel<Host>) => Page,
): void {
  const post = (frame: string): void => window.ReactNativeWebView.postMessage(frame);
  const page = {} as Page;
  const app = createChannel<Page, Host>(post, page);
  supplier = app;
  Object.assign(page, createPage(app));

  // Android dispatches on the document and iOS on the window. Capturing here hears each once.
  window.addEventListener(
    'message',
    ({ data }: MessageEvent<unknown>) => typeof data === 'string' && app.receive(data),
    { capture: true },
  );
  post(READY);
}

/** The script built from `parts/<name>.ts`. The page can read no file, so the app sends it. */
export function partSource(name: string): Promise<string> {
  if (!supplier) throw new Error('The page is not connected');
  return supplier.ask('loadPart', name);
}

/** Runs a heavy part once, when a document first needs it. The page's CSP lists its hash. */
export function loadPart<Exports>(name: string): Promise<Exports> {
  const part =
    parts.get(name) ??
    partSource(name).then((text) => {
      document.head.appendChild(Object.assign(document.createElement('script'), { text })).remove();
      return window.foxleafPart;
    });
  parts.set(name, part);
  return part as Promise<Exports>;
}
