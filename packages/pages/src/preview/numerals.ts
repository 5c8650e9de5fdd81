const ROMAN_DIGITS = Object.entries({
  m: 1000,
  cm: 900,
  d: 500,
  cd: 400,
  c: 100,
  xc: 90,
  l: 50,
  xl: 40,
  x: 10,
  ix: 9,
  v: 5,
  iv: 4,
  i: 1,
});

/** Lower case. A `value` from 5000 is written in decimal. */
export function formatRoman(value: number): string {
  if (value >= 5000) return String(value);
  const digit = ROMAN_DIGITS.find(([, digitValue]) => digitValue <= value);
  return digit ? digit[0] + formatRoman(value - digit[1]) : '';
}

/** Lower case. A `value` outside 1 to 26 is written in decimal. */
export function formatLetter(value: number): string {
  return 'abcdefghijklmnopqrstuvwxyz'[value - 1] ?? String(value);
}
