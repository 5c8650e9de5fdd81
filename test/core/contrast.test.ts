import { palettes } from '../../apps/mobile/src/theme/colors';

const KINDS = ['markdown', 'text', 'latex', 'pdf', 'code', 'other'];
const INKS = [
  'ink',
  'softInk',
  'accent',
  'danger',
  'success',
  ...KINDS.map((kind) => `${kind}Ink`),
];

const PAIRS = [
  ...INKS.flatMap((ink) => ['page', 'card', 'well'].map((ground) => [ink, ground])),
  ...KINDS.map((kind) => [`${kind}Ink`, `${kind}Tint`]),
  ['accent', 'markdownTint'],
  ['onButton', 'button'],
  ['onMark', 'mark'],
  ['ink', 'line'],
];

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const levels = colors.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test('the measure agrees with the known WCAG figures', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#777777', '#FFFFFF')).toBeCloseTo(4.48);
});

test.each(Object.entries(palettes))('%s text has a contrast of 4.5:1 or more', (_, colors) => {
  expect(PAIRS.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual([]);
});
