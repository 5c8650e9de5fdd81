export type FoxMood = 'welcoming' | 'sniffing' | 'puzzled' | 'proud';

/** The side of the square that every part is drawn in. */
export const FOX_CANVAS = 220;

const FUR = '#F08A3E';
const LIGHT_FUR = '#F79A4D';
const DARK_FUR = '#E8742C';
const CREAM = '#FFF8EF';
const SOCKS = '#4A3226';
const INK = '#33261F';
const BLUSH = '#FFC2B0';
const TONGUE = '#F0797B';
const LEAF = '#6DB57F';
const VEIN = '#3B8253';
const GLASS = '#BFE0F5';
const GOLD = '#F2B63C';

const shape = (path: string, fill: string): string => `<path d="${path}" fill="${fill}"/>`;

const line = (path: string, width: number, color = INK): string =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

const oval = (x: number, y: number, rx: number, ry: number, fill: string): string =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;

const placed = (transform: string, drawing: string): string =>
  `<g transform="${transform}">${drawing}</g>`;

const eye = (x: number, y = 97, scale = 1): string =>
  oval(x, y, 5 * scale, 6.5 * scale, INK) + oval(x + 2, y - 2.5, 1.8, 1.8, CREAM);

const leaf = (transform: string): string =>
  placed(
    transform,
    shape('M0 0c-13-7-13-23 0-34 13 11 13 27 0 34z', LEAF) +
      line('M0 5v-29M0-8l5-5M0-14l-4-4', 1.6, VEIN),
  );

const sparkle = (transform: string): string =>
  placed(transform, shape('M0-10q2 8 10 10-8 2-10 10-2-8-10-10 8-2 10-10z', GOLD));

const SMILE = line('M96 128q4 4 8-2 4 6 8 2', 1.8);

const TAIL =
  shape('M128 190c44 6 74-26 62-74-22 6-34 22-38 38-3 12-14 14-24 14z', DARK_FUR) +
  shape('M190 116c-14 4-24 12-30 21l11 0 3 11 8-6 9 8c3-10 2-22-1-34z', CREAM);

const BODY =
  shape('M68 192c-4-34 10-66 36-66s40 32 36 66z', FUR) +
  shape('M88 132h32c2 22-6 38-16 46-10-8-18-24-16-46z', CREAM) +
  line('M87 187h5M116 187h5', 14, SOCKS);

const HEAD =
  shape('M56 84c-7-20-6-40 1-54 16 4 30 16 37 30zM152 84c7-20 6-40-1-54-16 4-30 16-37 30z', FUR) +
  shape('M63 70c-3-10-3-20-1-29 9 4 16 11 20 18zM145 70c3-10 3-20 1-29-9 4-16 11-20 18z', SOCKS) +
  shape(
    'M104 52c30 0 48 20 54 42l10 12c-14 20-38 32-64 32s-50-12-64-32l10-12c6-22 24-42 54-42z',
    LIGHT_FUR,
  ) +
  shape('M40 106c22-10 50-4 64 16 14-20 42-26 64-16-12 22-38 34-64 34s-52-12-64-34z', CREAM) +
  oval(68, 114, 8, 4.5, BLUSH) +
  oval(140, 114, 8, 4.5, BLUSH) +
  shape('M97 117q7-4 14 0-2 7-7 7t-7-7z', INK);

interface Expression {
  /** Of the head, in degrees. */
  readonly tilt: number;
  readonly eyes: string;
  readonly face: string;
  readonly scenery: string;
}

const EXPRESSIONS: Record<FoxMood, Expression> = {
  welcoming: {
    tilt: 0,
    eyes: eye(81) + eye(127),
    face: SMILE + leaf('translate(101 56) rotate(24) scale(.9)'),
    scenery: '',
  },
  sniffing: {
    tilt: -13,
    eyes: eye(78, 99) + eye(124, 99),
    face:
      line('M72 86q5-4 11-3M119 83q6-1 11 3', 2.2, SOCKS) +
      line('M89 121l-6-1M89 126l-5 2M119 121l6-1M119 126l5 2', 1.5, DARK_FUR) +
      oval(104, 130, 2.4, 2.8, INK),
    scenery:
      line('M68 172l17 14', 6, SOCKS) +
      oval(56, 163, 16, 16, GOLD) +
      oval(56, 163, 12, 12, GLASS) +
      line('M49 162q1-5 6-6', 2.2, CREAM),
  },
  puzzled: {
    tilt: 9,
    eyes: eye(81, 96, 1.15) + eye(127, 98, 0.85),
    face: line('M73 82q7-7 15-3M121 87l12 1', 2.2, SOCKS) + line('M96 131q4-4 8-1t8-1', 1.8),
    scenery:
      line('M31 67c-2-12 15-15 16-4 .6 6-6 7-5 14', 4.5, DARK_FUR) +
      oval(43, 86, 2.8, 2.8, DARK_FUR),
  },
  proud: {
    tilt: -4,
    eyes: line('M74 99q7-10 14 0M120 99q7-10 14 0', 3.2),
    face: shape('M99 129l5-3 5 3c0 10-10 10-10 0z', TONGUE) + SMILE,
    scenery:
      sparkle('translate(178 72) scale(1.2)') +
      sparkle('translate(33 84) scale(.8)') +
      sparkle('translate(42 152)') +
      line('M90 141l14 15 14-16', 4, LEAF) +
      oval(104, 161, 9.5, 9.5, GOLD) +
      line('M99.5 161l3 3 6-6', 2.2, SOCKS),
  },
};

/** SVG fragments, back to front. The tail and the eyes are apart so that they can move. */
interface FoxParts {
  readonly tail: string;
  readonly body: string;
  readonly head: string;
  readonly eyes: string;
}

export function foxParts(mood: FoxMood): FoxParts {
  const { tilt, eyes, face, scenery } = EXPRESSIONS[mood];
  const tilted = `rotate(${tilt} 104 128)`;
  return {
    tail: TAIL,
    body: BODY + scenery,
    head: placed(tilted, HEAD + face),
    eyes: placed(tilted, eyes),
  };
}

/** The disc that the fox sits in, with its shadow. */
export function foxBackdrop(color: string): string {
  return oval(110, 112, 100, 100, color) + oval(110, 193, 54, 6, '#0000001A');
}

export function foxSvg(drawing: string, viewBox = `0 0 ${FOX_CANVAS} ${FOX_CANVAS}`): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${drawing}</svg>`;
}
