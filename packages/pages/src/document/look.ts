import type { Look } from '../protocol/document';

const VIEWPORT = 'width=device-width, initial-scale=1';

/** iOS zooms the page in when smaller text takes the focus, unless zooming is capped. */
const SMALLEST_UNZOOMED = 16;

export function applyLook({ dark, colors, fontSize, reduceMotion }: Look): void {
  const { style, dataset } = document.documentElement;
  for (const [name, color] of Object.entries(colors)) {
    style.setProperty(`--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`, color);
  }
  style.setProperty('--font-size', `${fontSize}px`);
  style.colorScheme = dataset.theme = dark ? 'dark' : 'light';
  dataset.reduceMotion = String(reduceMotion);
  const viewport = fontSize < SMALLEST_UNZOOMED ? `${VIEWPORT}, maximum-scale=1` : VIEWPORT;
  document.querySelector('meta[name=viewport]')?.setAttribute('content', viewport);
}
