import type { DecodedText, Library } from './library';
import type { Item } from '../items/item';
import { LIMITS } from '../limits';
import { Refusal } from '../refusal';
import type { FileStore } from '../storage/storage';
import { decodeText, type EncodingDetector } from '../text/decode';
import { sizeLabel } from '../text/labels';
import { toStoredText } from '../text/lineEnds';

const MAX_CHARACTER_BYTES = 4;
/** The detector's statistics can pick the wrong code page for a shorter file. */
const MIN_RELIABLE_BYTES = 1000;
const NON_ASCII = /[\u0080-\uffff]/;

/** Runs `task` with the item's latest record, after earlier operations on its file. */
type RunOnFile = <Result>(id: string, task: (item: Item) => Promise<Result>) => Promise<Result>;

export function createTextReader(
  storage: FileStore,
  runOnFile: RunOnFile,
  detectEncoding: EncodingDetector,
): Library['readText'] {
  let lastDetection: { contentKey: string; encoding: Promise<string> } | undefined;

  /** A new import is often opened while it is being indexed. Both reads share one detection. */
  function getEncoding(item: Item, bytes: Uint8Array): Promise<string> {
    const contentKey = `${item.storagePath} ${item.updatedAt}`;
    if (lastDetection?.contentKey !== contentKey) {
      lastDetection = { contentKey, encoding: detectEncoding(bytes) };
      lastDetection.encoding.catch(() => (lastDetection = undefined));
    }
    return lastDetection.encoding;
  }

  function readBytes(item: Item, maxBytes: number, needsDetection: boolean): Promise<Uint8Array> {
    const isOpenable = item.sizeBytes <= LIMITS.editableBytes;
    if (!isOpenable && maxBytes > LIMITS.editableBytes) {
      throw new Refusal(`Text files over ${sizeLabel(LIMITS.editableBytes)} cannot be opened here`);
    }
    // Detection needs the whole file, whose first non-ASCII byte may come after `maxBytes`.
    if (maxBytes === Infinity || (needsDetection && isOpenable))
      return storage.read(item.storagePath);
    return storage.read(item.storagePath, { start: 0, length: maxBytes + MAX_CHARACTER_BYTES });
  }

  return async (id, maxBytes = Infinity, cachedEncoding): Promise<DecodedText> => {
    const { item, bytes, knownEncoding } = await runOnFile(id, async (item) => {
      const knownEncoding = item.kind === 'imported' ? cachedEncoding : 'utf-8';
      return { item, knownEncoding, bytes: await readBytes(item, maxBytes, !knownEncoding) };
    });
    const encoding = knownEncoding ?? (await getEncoding(item, bytes));
    const text = decodeText(bytes, encoding, maxBytes);
    const isEncodingUncertain =
      !encoding.startsWith('utf-') && item.sizeBytes < MIN_RELIABLE_BYTES && NON_ASCII.test(text);
    return { ...toStoredText(text), encoding, isEncodingUncertain };
  };
}
