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

/**
 * Opens text in the document page. `heard` collects what the page tells the app, and `linked`
 * maps references to their text or data URL.
 */
export async function openDocumentPage(page, text, options = {}) {
  const { language = 'markdown', mode = 'split', theme = 'light', linked = {}, ...rest } = options;
  const heard = Object.fromEntries(NOTICES.map((name) => [name, []]));
  const lookUp = async (reference) => linked[reference] ?? null;
  const channel = await connectPage(page, 'document', {
    ...Object.fromEntries(NOTICES.map((name) => [name, (value) => heard[name].push(value)])),
    linkedText: lookUp,
    linkedPicture: lookUp,
  });
  const { width, height } = page.viewportSize();
  channel.tell('setLook', {
    dark: theme === 'dark',
    colors: palettes[theme],
    fontSize: 16,
    reduceMotion: true,
  });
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
