import { crc32, deflateRawSync } from 'node:zlib';

const SEE_ZIP64 = 0xffffffff;

/** Little-endian fields. Each digit of `widths` is one value's size in bytes. */
const fields = (widths, ...values) =>
  Buffer.concat(
    values.map((value, index) =>
      Buffer.from(BigUint64Array.of(BigInt(value)).buffer, 0, Number(widths[index])),
    ),
  );

function endOf(count, size, offset, { zip64, comment = '' }) {
  const end = fields(
    '42222442',
    0x06054b50,
    0,
    0,
    count,
    count,
    size,
    zip64 ? SEE_ZIP64 : offset,
    comment.length,
  );
  const wide = [
    fields('4822448888', 0x06064b50, 44, 45, 45, 0, 0, count, count, size, offset),
    fields('4484', 0x07064b50, 0, offset + size, 1),
  ];
  return [...(zip64 ? wide : []), end, Buffer.from(comment)];
}

/**
 * Zips `{ name: content }` with the habits of some desktop tool. It shares no code with the app.
 * `spell` turns a name into what is stored, and `statedSize` lets the archive lie.
 */
export function zipWith(files, habits = {}) {
  const { method = 8, flags = 0, descriptors, zip64, unicodeField } = habits;
  const { spell = (name) => name, statedSize = (_, size) => size } = habits;
  const body = [];
  const records = [];
  let offset = 0;
  for (const [path, text] of Object.entries(files)) {
    const [name, content] = [Buffer.from(spell(path)), Buffer.from(text)];
    const packed = method === 8 ? deflateRawSync(content) : content;
    const [crc, size] = [crc32(content), statedSize(path, content.length)];
    const kind = fields('22222', 20, flags | (descriptors ? 8 : 0), method, 0, 33);
    const sums = fields('444', crc, packed.length, size);
    const trueName = Buffer.from(path);
    const extra = Buffer.concat([
      ...(unicodeField
        ? [fields('2214', 0x7075, 5 + trueName.length, 1, crc32(name)), trueName]
        : []),
      ...(zip64 ? [fields('2288', 1, 16, size, offset)] : []),
    ]);
    records.push(
      fields('42', 0x02014b50, 20),
      kind,
      zip64 ? fields('444', crc, packed.length, SEE_ZIP64) : sums,
      fields('2222244', name.length, extra.length, 0, 0, 0, 0, zip64 ? SEE_ZIP64 : offset),
      name,
      extra,
    );
    const entry = Buffer.concat([
      fields('4', 0x04034b50),
      kind,
      descriptors ? Buffer.alloc(12) : sums,
      fields('22', name.length, 4),
      name,
      fields('22', 0xcafe, 0),
      packed,
      ...(descriptors ? [fields('4', 0x08074b50), sums] : []),
    ]);
    body.push(entry);
    offset += entry.length;
  }
  const directory = Buffer.concat(records);
  return Buffer.concat([
    ...body,
    directory,
    ...endOf(body.length, directory.length, offset, habits),
  ]);
}
