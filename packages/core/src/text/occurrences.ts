export function countOccurrences(text: string, substring: string): number {
  let count = 0;
  let index = text.indexOf(substring);
  while (index >= 0) {
    count++;
    index = text.indexOf(substring, index + 1);
  }
  return count;
}
