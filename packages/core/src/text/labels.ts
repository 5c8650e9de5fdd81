const UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

/** `48 KB`, `1.8 MB`. A kilobyte is 1,024 bytes, as in the limits. */
export function sizeLabel(bytes: number): string {
  let unit = 0;
  let amount = bytes;
  for (; Math.round(amount) >= 1024 && unit < UNITS.length - 1; unit++) amount /= 1024;
  return `${Number(amount.toFixed(amount < 10 ? 1 : 0))} ${UNITS[unit]}`;
}

const NUMBERS = new Intl.NumberFormat('en-US');

/** `2,399`. */
export const numberLabel = (count: number): string => NUMBERS.format(count);

/** `1 word`, `2,399 characters`. */
export function countLabel(count: number, one: string, many = `${one}s`): string {
  return `${numberLabel(count)} ${count === 1 ? one : many}`;
}
