import { Buffer } from 'node:buffer';
import { posix } from 'node:path';

import { CACHE, coded, disk, IOS, pathAt, uriAt } from './disk';
import { FileSystem } from './fileSystem';

export const INBOX = '/tmp/app.foxleaf-Inbox';
const PROVIDER = 'content://com.example.cloud';

/** What lies outside the app. */
export const system = { hasViewer: true, received: [], notBackedUp: [] };

const receive = (way, path, mimeType) =>
  system.received.push({ way, name: posix.basename(path), mimeType, bytes: disk.read(path) });

export const ExpoDocumentPicker = {
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
};

/** The user will pick these: names mapped to content. Android's cloud apps may give no size. */
export function willPickFiles(files) {
  ExpoDocumentPicker.getDocumentAsync.mockImplementationOnce(async () => {
    const assets = Object.entries(files).map(([name, content], index) => {
      const path = IOS ? `${INBOX}/${name}` : `${PROVIDER}/document/id%3D${index}`;
      disk.makeFolders(posix.dirname(path));
      disk.write(path, content);
      if (!IOS) return { uri: path, name, size: null, mimeType: null };
      const size = Buffer.byteLength(content);
      return { uri: uriAt(path), name, size, mimeType: 'application/octet-stream' };
    });
    return { canceled: false, assets };
  });
}

/** The user will pick a cloud folder. Returns its place on the disk. */
export function willPickFolder() {
  const path = IOS ? '/Mobile Documents/Backups' : `${PROVIDER}/tree/id%3D7`;
  disk.makeFolders(path);
  FileSystem.pickDirectoryAsync.mockResolvedValueOnce({ uri: `${IOS ? uriAt(path) : path}/` });
  return path;
}

export const ExpoSharing = {
  async shareAsync(uri, { mimeType }) {
    if (!uri.startsWith('file:')) throw coded('ERR_SHARING_INVALID_ARGS');
    receive('share sheet', pathAt(uri), mimeType);
  },
};

const CHROMIUM_MAX_DATA_URL_LENGTH = 20 * 1024 * 1024;

export const ExpoPrint = {
  async printToFileAsync({ html }) {
    const dataUrl = `data:text/html;charset=utf-8;base64,${Buffer.from(html).toString('base64')}`;
    const loadedHtml = IOS || dataUrl.length <= CHROMIUM_MAX_DATA_URL_LENGTH ? html : '';
    disk.write(`${CACHE}/print.pdf`, `%PDF ${loadedHtml}`);
    return { uri: uriAt(`${CACHE}/print.pdf`), numberOfPages: 1 };
  },
};

function noNetwork() {
  throw new Error('Foxleaf fetches nothing');
}

/** It takes paths as they are, and decodes none. */
export const ReactNativeBlobUtil = {
  getConstants: () => ({ CacheDir: CACHE }),
  fetchBlob: noNetwork,
  fetchBlobForm: noNetwork,
  addListener() {},
  removeListeners() {},
  cp(from, to, done) {
    try {
      disk.write(to.replace('file://', ''), disk.read(from));
      done();
    } catch ({ message }) {
      done(message);
    }
  },
  async actionViewIntent(path, mimeType, chooserTitle) {
    if (!system.hasViewer && chooserTitle === null) throw coded('ENOAPP');
    receive('view intent', path, mimeType);
  },
  async excludeFromBackupKey(url) {
    // `NSURL` makes nothing of a string with a space, and the call then succeeds without effect.
    if (/^file:\/\/\/\S+$/.test(url)) system.notBackedUp.push(pathAt(url));
  },
};
