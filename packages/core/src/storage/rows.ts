import type { KeyValueStore } from './storage';
import { KeyedSerial } from '../async/keyedSerial';
import { cutAt } from '../text/cut';

const ROW_BYTES = 512 * 1024;
/** A UTF-16 unit takes at most three bytes of UTF-8, so no row has to be measured. */
const ROW_LENGTH = Math.floor(ROW_BYTES / 3);
const HEAD = /^@rows:([ab]):(\d{1,5}):(\d+)$/;
const SLOTS = ['a', 'b'];

interface Head {
  readonly slot: string;
  readonly count: number;
  readonly length: number;
}

const rowKey = (key: string, slot: string, row: number): string => `${key}:${slot}:${row}`;

function parseHead(value: string | null): Head | null {
  const [, slot, count, length] = HEAD.exec(value ?? '') ?? [];
  return slot ? { slot, count: Number(count), length: Number(length) } : null;
}

/**
 * Android writes a row of over 2 MB and then cannot read it. A long value goes into rows of the
 * slot that is not in use, and one write of the key itself then switches to them.
 */
export function withContinuationRows(raw: KeyValueStore): KeyValueStore {
  const turns = new KeyedSerial();

  async function read(key: string): Promise<string | null> {
    const stored = await raw.get(key);
    const head = parseHead(stored);
    if (!head) return stored;
    const rows = await Promise.all(
      Array.from({ length: head.count }, (_, row) => raw.get(rowKey(key, head.slot, row))),
    );
    const value = rows.join('');
    return value.length === head.length ? value : null;
  }

  async function spread(key: string, value: string, slot: string): Promise<Head> {
    let count = 0;
    for (let start = 0; start < value.length; count++) {
      const row = cutAt(value.slice(start, start + ROW_LENGTH + 1), ROW_LENGTH);
      await raw.set(rowKey(key, slot, count), row);
      start += row.length;
    }
    await raw.set(key, `@rows:${slot}:${count}:${value.length}`);
    return { slot, count, length: value.length };
  }

  // Rows are written upwards and removed downwards, so whatever a crash leaves has no hole in it.
  async function removeStaleRows(key: string, old: Head | null, live: Head | null): Promise<void> {
    for (const slot of SLOTS) {
      const kept = live?.slot === slot ? live.count : 0;
      let end = old?.slot === slot ? old.count : kept;
      while ((await raw.get(rowKey(key, slot, end))) !== null) end++;
      while (end > kept) await raw.remove(rowKey(key, slot, --end));
    }
  }

  async function write(key: string, value: string | null): Promise<void> {
    const old = parseHead(await raw.get(key));
    let live: Head | null = null;
    if (value === null) await raw.remove(key);
    else if (value.length <= ROW_LENGTH && !HEAD.test(value)) await raw.set(key, value);
    else live = await spread(key, value, old?.slot === 'a' ? 'b' : 'a');
    // The value is stored by now. Rows that will not go are found again by the next write.
    await removeStaleRows(key, old, live).catch(() => undefined);
  }

  return {
    get: (key) => turns.run(key, () => read(key)),
    set: (key, value) => turns.run(key, () => write(key, value)),
    remove: (key) => turns.run(key, () => write(key, null)),
  };
}
