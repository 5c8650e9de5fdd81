import { Buffer } from 'node:buffer';

import { IOS } from './disk';

/** Android writes a longer row, and then cannot read it. */
const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;

export const rows = new Map();

export const RNCAsyncStorage = {
  multiGet(keys, done) {
    const found = keys.map((key) => [key, rows.get(key) ?? null]);
    const tooBig = found.some(([, value]) => Buffer.byteLength(value ?? '') > CURSOR_WINDOW_BYTES);
    if (tooBig && !IOS) done({ message: 'Row too big to fit into CursorWindow' });
    else done(null, found);
  },
  multiSet(pairs, done) {
    // Rows are UTF-8, which cannot hold half a surrogate pair.
    for (const [key, value] of pairs) rows.set(key, Buffer.from(value).toString());
    done(null);
  },
  multiRemove(keys, done) {
    keys.forEach((key) => rows.delete(key));
    done(null);
  },
};
