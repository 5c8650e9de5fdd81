import fs from 'node:fs';
import path from 'node:path';

import { createChannel, READY } from '@foxleaf/pages/protocol/channel';

import { palettes } from '../../apps/mobile/src/theme/colors';

const DIST = path.join(__dirname, '../../packages/pages/dist');

const built = (name) => JSON.parse(fs.readFileSync(path.join(DIST, `${name}.json`), 'utf8')).text;

/** Loads a built page by itself, with `host` playing the app's side of the bridge. */
export async function connectPage(page, name, host = {}) {
  let delivered = Promise.resolve();
  const dispatch = (data) => document.dispatchEvent(new MessageEvent('message', { data }));
  const channel = createChannel(
    (frame) => {
      delivered = delivered.then(() => page.evaluate(dispatch, frame)).catch(channel.close);
    },
    { loadPart: async (part) => built(part), ...host },
  );
  let announce;
  const ready = new Promise((resolve) => (announce = resolve));
  await page.exposeFunction('toApp', (frame) =>
    frame === READY ? announce() : channel.receive(frame),
  );
  await page.evaluate('void (window.ReactNativeWebView = { postMessage: toApp })');
  await page.setContent(built(name));
  await ready;
  return channel;
}

const NOTICES = [
  'edited',
  'counted',
  'moved',
  'found',
  'shortcut',
  'passedLimit',
  'follow',
  'copy',
];

async function dressedPage(page, theme, host) {
  const heard = Object.fromEntries(NOTICES.map((name) => [name, []]));
  const channel = await connectPage(page, 'document', {
    ...Object.fromEntries(NOTICES.map((name) => [name, (value) => heard[name].push(value)])),
    ...host,
  });
  channel.tell('setLook', {
    dark: theme === 'dark',
    colors: palettes[theme],
    fontSize: 16,
    reduceMotion: true,
  });
  return { channel, heard };
}

/** Opens an EPUB's or a Word file's bytes. `opening` says whether that worked. */
export async function openBookPage(page, format, bytes, { theme = 'light', ...rest } = {}) {
  const readRange = async ({ start, length }) => bytes.toString('base64', start, start + length);
  const { channel, heard } = await dressedPage(page, theme, { readRange });
  const book = { format, size: bytes.length, position: 0, query: null, ...rest };
  return { channel, heard, opening: await channel.ask('openBook', book) };
}

/**
 * Opens text in the document page. `heard` collects what the page tells the app, and `linked`
 * maps references to their text or data URL.
 */
export async function openDocumentPage(page, text, options = {}) {
  const { language = 'markdown', mode = 'split', theme = 'light', linked = {}, ...rest } = options;
  const lookUp = async (reference) => linked[reference] ?? null;
  const host = { linkedText: lookUp, linkedPicture: lookUp };
  const { channel, heard } = await dressedPage(page, theme, host);
  const { width, height } = page.viewportSize();
  await channel.ask('open', {
    text,
    language,
    format: ['markdown', 'latex'].includes(language) ? language : null,
    editable: true,
    layout: { mode, sideBySide: width > height, wrap: true },
    position: 0,
    query: null,
    focus: mode !== 'preview',
    ...rest,
  });
  return { channel, heard, text: async () => (await channel.ask('snapshot')).text };
}
