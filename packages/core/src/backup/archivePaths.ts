import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';

import { fileNameOf, type Item } from '../items/item';
import { foldName, mendName } from '../items/names';
import { cutAt } from '../text/cut';

/** Windows Explorer gives up on a whole path of over 260 characters. */
const STEM_LENGTH = 100;
/** File systems allow 255, and a clash adds a number. */
const NAME_BYTES = 240;

const WINDOWS_DEVICE = /^(con|prn|aux|nul|(com|lpt)[\d¹²³]|con(in|out)\$) *(\.|$)/i;
/** Finder and Explorer take these for their own, and rewrite them or leave them out. */
const SYSTEM_FILE = /^(\._|(\.ds_store|__macosx|thumbs\.db|desktop\.ini)$)/i;

function safeFileName(item: Item, suffix: string): string {
  const { name, extension } = mendName(item);
  let stem = cutAt(name, STEM_LENGTH);
  const encoded = (name: string) => utf8fromStringLoose(fileNameOf({ name, extension }));
  while (encoded(stem).length > NAME_BYTES) stem = cutAt(stem, stem.length - 1);
  // By way of UTF-8, so that half a surrogate pair reads the same in the manifest as in the zip.
  const fileName = utf8toStringLoose(encoded(stem + suffix)).replace(/[. ]$/, '_');
  return WINDOWS_DEVICE.test(fileName) || SYSTEM_FILE.test(fileName) ? `_${fileName}` : fileName;
}

/** Gives each item a readable path in the archive that is safe and unique on any computer. */
export function createPathGiver(): (item: Item) => string {
  const uses = new Map<string, number>();
  // By way of upper case, as file systems compare: "ß" clashes with "ss", and "ı" with "i".
  const keyOf = (path: string): string => foldName(path.toUpperCase());
  return (item) => {
    const folder = item.kind === 'imported' ? 'files' : 'notes';
    let path = `${folder}/${safeFileName(item, '')}`;
    const plainKey = keyOf(path);
    let key = plainKey;
    while (uses.has(key)) {
      const number = (uses.get(plainKey) ?? 1) + 1;
      uses.set(plainKey, number);
      path = `${folder}/${safeFileName(item, ` (${number})`)}`;
      key = keyOf(path);
    }
    uses.set(key, 1);
    return path;
  };
}
