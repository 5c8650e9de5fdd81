import { skipOverlay } from './environments';
import { readName } from '../engine/expansion';
import { each, type Family, words } from '../engine/family';
import type { Interpreter } from '../engine/interpreter';

// An author's colour becomes the nearest tone of the theme, so it is legible in light and dark.
// Black and white have no tone: both mean the page's own ink.

/** Where each tone ends on the colour wheel. */
const HUES = Object.entries({
  red: 15,
  orange: 42,
  yellow: 70,
  green: 160,
  teal: 195,
  blue: 255,
  violet: 295,
  magenta: 340,
});

/** Colour names mostly end in the word that matters, as `ForestGreen` does. */
const NAMES: Record<string, string> = {
  red: 'red maroon crimson brick mahogany salmon tomato',
  orange: 'orange brown sepia sienna tan peach apricot coral chocolate bittersweet melon',
  yellow: 'yellow gold goldenrod dandelion olive khaki',
  green: 'green lime emerald',
  teal: 'teal cyan turquoise aquamarine',
  blue: 'blue navy cerulean periwinkle',
  violet: 'violet purple plum orchid indigo lavender',
  magenta: 'magenta pink fuchsia rhodamine mulberry',
  gray: 'gray grey silver',
};

function toneOfChannels([red = 0, green = 0, blue = 0]: number[]): string {
  const [most, least] = [Math.max(red, green, blue), Math.min(red, green, blue)];
  if (!(most - least > 0.06)) return most > 0.25 && most < 0.99 ? 'gray' : '';
  const radians = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  const hue = ((radians * 180) / Math.PI + 360) % 360;
  return HUES.find(([, end]) => hue < end)?.[0] ?? 'red';
}

function channelsOf(model: string, value: string): number[] {
  const numbers = value.split(/[, ]+/).map(Number);
  if (model === 'HTML') return (value.match(/../g) ?? []).map((pair) => parseInt(pair, 16) / 255);
  if (model === 'RGB') return numbers.map((channel) => channel / 255);
  if (model === 'cmyk') return numbers.map((ink) => (1 - ink) * (1 - (numbers[3] ?? 0)));
  return model === 'gray' ? [...numbers, ...numbers, ...numbers] : numbers;
}

/** The tone of a name, or of a mix such as `blue!20!white`. */
export function toneOf(tex: Interpreter, mix: string): string {
  const tones = mix.split('!').map((part) => {
    const name = part.trim().toLowerCase().replace(/\d$/, '');
    const named = Object.keys(NAMES).find((tone) =>
      words(NAMES[tone] ?? '').some((word) => name.endsWith(word)),
    );
    return (tex.get(`color ${part.trim()}`) || named || '').trim();
  });
  return tones.find(Boolean) ?? (/^black![1-6]?\d$/.test(mix) ? 'gray' : '');
}

/** Reads `[model]{colour}`. */
export function readTone(tex: Interpreter): string {
  skipOverlay(tex);
  const [model, value] = [tex.input.optional(), readName(tex)];
  return model && model !== 'named' ? toneOfChannels(channelsOf(model, value)) : toneOf(tex, value);
}

/** A space stands for a colour that is defined but has no tone. */
const remember = (tex: Interpreter, name: string, tone: string): void =>
  tex.set(`color ${name}`, tone || ' ');

export const colors: Family = {
  commands: {
    ...each('definecolor providecolor', (tex) =>
      remember(tex, readName(tex), toneOfChannels(channelsOf(readName(tex), readName(tex)))),
    ),
    colorlet: (tex) => remember(tex, readName(tex), readTone(tex)),
    color: (tex) => tex.restyle({ color: readTone(tex) }),
    normalcolor: (tex) => tex.restyle({ color: '' }),
    textcolor: (tex) => tex.openArgument({ style: { ...tex.scope.style, color: readTone(tex) } }),
  },
  math: {
    color: (tex) => `\\katex@{\\color{${readTone(tex) || 'black'}}}`,
    textcolor: (tex) => `\\katex@{\\textcolor{${readTone(tex) || 'black'}}}`,
  },
};
