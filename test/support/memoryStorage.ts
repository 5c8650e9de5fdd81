const WRITES = ['set', 'writeFile', 'append', 'copy'];

const toBytes = (content) => new Uint8Array(Buffer.from(content));
const firstHalf = (bytes) => bytes.slice(0, bytes.length >> 1);
const joined = (head, tail) => new Uint8Array(Buffer.concat([head, tail]));

/**
 * The storage interface in memory. A call that is made to fail does the worst that the platform's
 * own could: it leaves half a file, or on iOS a rename whose target is already gone.
 */
export class MemoryStorage {
  /** Key to string. */
  values = new Map();
  /** Path to `{ bytes, modifiedAt }`. */
  files = new Map();
  /** Every call so far, as `{ method, path, to }`. `path` is the key of a key-value call. */
  calls = [];
  /** Bytes that the files may take in all. */
  capacity = 64 * 1024 ** 3;
  stopped = false;
  atomicCall;
  faults = [];
  holds = [];

  constructor({ atomicCall = 'rename' } = {}) {
    this.atomicCall = atomicCall;
  }

  /** Fails each call that `matches({ method, path, to })`, until the returned function is run. */
  failWhen(matches) {
    this.faults.push(matches);
    return () => void (this.faults = this.faults.filter((fault) => fault !== matches));
  }

  failWrites() {
    return this.failWhen(({ method }) => WRITES.includes(method));
  }

  /** Fails the Nth call from now, counting from 1. */
  failAt(n) {
    const target = this.calls.length + n;
    return this.failWhen(({ number }) => number === target);
  }

  /** The app dies inside the Nth call from now. Later calls fail and change nothing. */
  stopAt(n) {
    const target = this.calls.length + n;
    this.failWhen(({ number }) => (this.stopped ||= number === target));
  }

  /** Keeps each matching call waiting until the returned function is run. */
  holdWhen(matches) {
    const hold = { matches };
    hold.released = new Promise((resolve) => (hold.release = resolve));
    this.holds.push(hold);
    return () => {
      this.holds = this.holds.filter((other) => other !== hold);
      hold.release();
    };
  }

  /** A separate, healthy storage with the same content. */
  clone() {
    const next = new MemoryStorage({ atomicCall: this.atomicCall });
    next.values = new Map(this.values);
    next.files = new Map(this.files);
    next.capacity = this.capacity;
    return next;
  }

  /** Stops this storage for good, and returns the one that the next launch finds. */
  restart() {
    this.stopped = true;
    return this.clone();
  }

  leaveFree(bytes) {
    this.capacity = this.usedBytes() + bytes;
  }

  usedBytes() {
    let used = 0;
    for (const { bytes } of this.files.values()) used += bytes.length;
    return used;
  }

  count(method, path) {
    return this.calls.filter((call) => call.method === method && (!path || call.path === path))
      .length;
  }

  /** Every file under a folder, at any depth. */
  paths(folder = '') {
    return [...this.files.keys()].filter((path) => !folder || path.startsWith(`${folder}/`));
  }

  bytesAt(path) {
    if (!this.files.has(path)) throw new Error(`No such file: ${path}`);
    return this.files.get(path).bytes;
  }

  textAt(path) {
    return Buffer.from(this.bytesAt(path)).toString();
  }

  get = (key) => this.run('get', [key], () => this.values.get(key) ?? null);
  set = (key, value) => this.run('set', [key], () => void this.values.set(key, value));
  remove = (key) => this.run('remove', [key], () => void this.values.delete(key));
  freeSpace = () => this.run('freeSpace', [''], () => this.capacity - this.usedBytes());

  list = (folder) =>
    this.run('list', [folder], () => {
      const start = folder ? folder.length + 1 : 0;
      return [...new Set(this.paths(folder).map((path) => path.slice(start).split('/')[0]))];
    });

  stat = (path) =>
    this.run('stat', [path], () => {
      const file = this.files.get(path);
      return file ? { size: file.bytes.length, modifiedAt: file.modifiedAt } : null;
    });

  read = (path, range) =>
    this.run('read', [path], () =>
      this.bytesAt(path).slice(range?.start, range && range.start + range.length),
    );

  writeFile = (path, content) => {
    const atomic = this.atomicCall === 'writeFile' && typeof content === 'string';
    const bytes = toBytes(content);
    return this.run(
      'writeFile',
      [path],
      () => this.put(path, bytes, atomic),
      () => atomic || this.put(path, firstHalf(bytes)),
    );
  };

  append = (path, bytes) => {
    const add = (tail) => this.put(path, joined(this.files.get(path)?.bytes ?? toBytes(''), tail));
    return this.run(
      'append',
      [path],
      () => add(bytes),
      () => add(firstHalf(bytes)),
    );
  };

  copy = (from, to) =>
    this.run(
      'copy',
      [from, to],
      () => this.put(to, this.bytesAt(from)),
      () => this.put(to, firstHalf(this.bytesAt(from))),
    );

  rename = (from, to) =>
    this.run(
      'rename',
      [from, to],
      () => {
        this.files.set(to, { ...this.files.get(from), bytes: this.bytesAt(from) });
        this.files.delete(from);
      },
      () => this.atomicCall === 'rename' || this.files.delete(to),
    );

  delete = (path) => {
    const remove = (paths) => paths.forEach((each) => this.files.delete(each));
    return this.run(
      'delete',
      [path],
      () => remove(this.files.has(path) ? [path] : this.paths(path)),
      () => remove(firstHalf(this.paths(path))),
    );
  };

  put(path, bytes, atomic = false) {
    const old = atomic ? 0 : (this.files.get(path)?.bytes.length ?? 0);
    const room = this.capacity < 1024 ** 3 ? this.capacity - this.usedBytes() + old : Infinity;
    const fits = bytes.length <= room;
    if (fits || !atomic) {
      const kept = fits ? bytes : bytes.slice(0, Math.max(room, 0));
      this.files.set(path, { bytes: kept, modifiedAt: Date.now() });
    }
    if (!fits) throw new Error('The volume is full');
  }

  async run(method, [path, to], succeed, breakOff = () => {}) {
    const call = { method, path, to, number: this.calls.length + 1 };
    this.calls.push(call);
    if (/^\/|(^|\/)\.\.(\/|$)/m.test(`${path}\n${to}`)) throw new Error('Outside the sandbox');
    await this.holds.find(({ matches }) => matches(call))?.released;
    if (this.stopped) throw new Error('The app has stopped');
    if (!this.faults.some((matches) => matches(call))) return succeed();
    breakOff();
    throw new Error(`${method} failed: ${path}`);
  }
}
