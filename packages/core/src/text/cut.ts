/** The start of a text, at most `length` units long, never ending in half a surrogate pair. */
export function cutAt(text: string, length: number): string {
  const splitsPair = (text.codePointAt(length - 1) ?? 0) > 0xffff;
  return text.slice(0, splitsPair ? length - 1 : length);
}
