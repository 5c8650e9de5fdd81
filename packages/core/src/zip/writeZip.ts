import './globalBuffer';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import JSZip from 'jszip';

import { type ByteSink, CHUNK_BYTES, Gatherer } from './chunks';
import type { ByteSource } from './source';
import { createPacer } from '../async/pacing';

/** A local header, a data descriptor and a directory record, without their names. */
const ENTRY_BYTES = 30 + 16 + 46;
const UNICODE_FIELD_BYTES = 9;
const END_BYTES = 22;
const EARLIEST_DATE = Date.UTC(1980, 0, 1);

export interface ZipInput extends ByteSource {
  readonly name: string;
  readonly modifiedAt: number;
}

/** As much of a Node stream as jszip uses. */
class Feed {
  private readonly listeners = new Map<string, (chunk?: Uint8Array) => void>();

  constructor(
    readonly input: ZipInput,
    private readonly onWanted: (feed: Feed) => void,
  ) {}

  on(event: string, listener: (chunk?: Uint8Array) => void): this {
    this.listeners.set(event, listener);
    return this;
  }

  /** jszip pauses a feed only before its turn, when nothing is sent anyway. */
  pause(): void {}

  resume(): void {
    this.onWanted(this);
  }

  send(event: 'data' | 'end', chunk?: Uint8Array): void {
    this.listeners.get(event)?.(chunk);
  }
}

/** A zip holds the time on the wall clock, and jszip writes a date's UTC fields. */
function wallClock(time: number): Date {
  return new Date(Math.max(EARLIEST_DATE, time - new Date(time).getTimezoneOffset() * 60_000));
}

/** The exact size of what `writeZip` makes of these. */
export function zipSize(inputs: readonly ZipInput[]): number {
  return inputs.reduce((sum, { name, size }) => {
    const nameBytes = utf8fromStringLoose(name).length;
    const unicodeField = nameBytes === name.length ? 0 : UNICODE_FIELD_BYTES + nameBytes;
    return sum + ENTRY_BYTES + 2 * (nameBytes + unicodeField) + size;
  }, END_BYTES);
}

/**
 * Streams an archive of under 4 GiB into the sink. Nothing is compressed, which without a JIT would
 * take twenty times as long. The next chunk is read only when the sink has taken the last.
 */
export async function writeZip(inputs: readonly ZipInput[], sink: ByteSink): Promise<void> {
  let want: (feed: Feed | null) => void;
  let fail: (error: Error) => void;
  /** Takes a step, and gives the feed that jszip asks for next, or null when it has finished. */
  const feedAfter = (step: () => void): Promise<Feed | null> =>
    new Promise((resolve, reject) => {
      [want, fail] = [resolve, reject];
      step();
    });

  const pace = createPacer();
  const zip = new JSZip();
  const onWanted = (feed: Feed): void => want(feed);
  for (const input of inputs) {
    const stream = new Feed(input, onWanted) as unknown as NodeJS.ReadableStream;
    zip.file(input.name, stream, { date: wallClock(input.modifiedAt), createFolders: false });
    await pace();
  }

  const output = new Gatherer(sink);
  const archive = zip
    .generateInternalStream({
      type: 'uint8array',
      streamFiles: true,
      compression: 'STORE',
      platform: 'UNIX',
    })
    .on('data', (piece) => output.add(piece))
    .on('error', (error) => fail(error))
    .on('end', () => want(null));

  async function pour(feed: Feed): Promise<Feed | null> {
    const { input } = feed;
    for (let start = 0; start < input.size; start += CHUNK_BYTES) {
      const length = Math.min(CHUNK_BYTES, input.size - start);
      feed.send('data', await input.read({ start, length }));
      await output.passFullChunks();
    }
    return feedAfter(() => feed.send('end'));
  }

  let feed = await feedAfter(() => archive.resume());
  while (feed) feed = await pour(feed);
  await output.passAll();
}
