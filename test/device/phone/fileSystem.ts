import { Buffer } from 'node:buffer';
import { posix } from 'node:path';

import { CACHE, coded, disk, DOCUMENTS, IOS, pathAt, uriAt } from './disk';

/** What `java.net.URI` accepts in a path. The newer API parses every Android file URI with it. */
const JAVA_URI = /^[\w\-.!~*'():@&=+$,;/%]*$/;

const isDocument = (path) => path.startsWith('content:');
let documentIds = 0;

class NativePath {
  validatePath() {}
  get path() {
    if (!IOS && !JAVA_URI.test(this.uri)) throw new Error(`Illegal character in path: ${this.uri}`);
    return pathAt(this.uri);
  }
  delete() {
    if (!disk.remove(this.path)) throw coded('ERR_UNABLE_TO_DELETE');
  }
}

class FileSystemDirectory extends NativePath {
  constructor(uri) {
    super();
    this.uri = uri.replace(/\/?$/, '/');
  }
  get exists() {
    return disk.folders.has(this.path);
  }
  create({ intermediates, idempotent } = {}) {
    const placeable = intermediates || disk.folders.has(posix.dirname(this.path));
    if (this.exists ? !idempotent : !placeable) throw coded('ERR_UNABLE_TO_CREATE');
    disk.makeFolders(this.path);
  }
  listAsRecords() {
    return disk.children(this.path).map((path) => ({
      uri: isDocument(path) ? path : uriAt(path),
      isDirectory: disk.folders.has(path),
    }));
  }
}

class FileSystemFile extends NativePath {
  constructor(uri) {
    super();
    this.uri = uri;
  }
  get exists() {
    return disk.files.has(this.path);
  }
  get size() {
    return this.exists ? disk.read(this.path).length : null;
  }
  get type() {
    // Android's MimeTypeMap finds no extension in a name with a space.
    if (!IOS && posix.basename(this.path).includes(' ')) return null;
    return /(\.|%3D)zip$/.test(this.path) ? 'application/zip' : null;
  }
  create() {
    if (this.exists) throw coded('ERR_UNABLE_TO_CREATE');
    disk.write(this.path, '');
  }
  async bytes() {
    return Uint8Array.from(disk.read(this.path));
  }
  open(mode) {
    const { path } = this;
    if (IOS || mode === 'r') disk.read(path);
    if (mode === 'wt' || !this.exists) disk.write(path, '');
    return {
      offset: mode === 'wa' ? this.size : 0,
      readBytes(length) {
        return Uint8Array.from(disk.read(path).subarray(this.offset, this.offset + length));
      },
      writeBytes(bytes) {
        const old = disk.read(path);
        const after = old.subarray(this.offset + bytes.length);
        disk.write(path, Buffer.concat([old.subarray(0, this.offset), Buffer.from(bytes), after]));
      },
      close() {},
    };
  }
  targetIn(destination, { overwrite } = {}) {
    const { base, ext } = posix.parse(this.path);
    // A cloud provider addresses a document by an id, which does not hold its name.
    const child = isDocument(destination.path) ? `doc${++documentIds}%3D${ext.slice(1)}` : base;
    const isFolder = destination instanceof FileSystemDirectory;
    const target = isFolder ? `${destination.path}/${child}` : destination.path;
    if (disk.files.has(target) && !overwrite) throw coded('ERR_DESTINATION_ALREADY_EXISTS');
    return target;
  }
  async copy(destination, options) {
    disk.write(this.targetIn(destination, options), disk.read(this.path));
  }
  async move(destination, options) {
    const target = this.targetIn(destination, options);
    disk.move(this.path, target);
    this.uri = uriAt(target);
  }
}

const folders = { documentDirectory: `${uriAt(DOCUMENTS)}/`, cacheDirectory: `${uriAt(CACHE)}/` };

export const FileSystem = {
  ...folders,
  FileSystemFile,
  FileSystemDirectory,
  pickDirectoryAsync: jest.fn(async () => {
    throw coded(IOS ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED');
  }),
};

/** The legacy API. */
export const ExponentFileSystem = {
  ...folders,
  async getInfoAsync(uri) {
    const isDirectory = disk.folders.has(pathAt(uri));
    const file = disk.files.get(pathAt(uri));
    if (!file) return { exists: isDirectory, isDirectory };
    const modificationTime = 0.001 * file.modifiedAt;
    return { exists: true, isDirectory, size: file.bytes.length, modificationTime };
  },
  readDirectoryAsync: async (uri) => disk.children(pathAt(uri)).map((path) => posix.basename(path)),
  async writeAsStringAsync(uri, text) {
    // iOS writes a temporary file and renames it. Android writes in place.
    if (IOS && Buffer.byteLength(text) > disk.free()) throw coded('ERR_FILE_NOT_WRITABLE');
    disk.write(pathAt(uri), text);
  },
  async moveAsync({ from, to }) {
    if (IOS) disk.remove(pathAt(to));
    disk.move(pathAt(from), pathAt(to));
  },
  async deleteAsync(uri, { idempotent }) {
    if (!disk.remove(pathAt(uri)) && !idempotent) throw coded('ERR_FILE_CANNOT_DELETE');
  },
  getFreeDiskStorageAsync: async () => disk.free(),
};
