/** Notices accidental damage. It takes four bytes a step, where a CRC takes one: Hermes has no JIT. */
export function checksum(bytes: Uint8Array): number {
  const words = new Int32Array(Math.ceil(bytes.length / 4));
  new Uint8Array(words.buffer).set(bytes);
  let sum = bytes.length;
  for (let at = 0, end = words.length; at < end; at++) sum = (sum * 65599 + words[at]!) | 0;
  return sum;
}
