import type { Look } from '../protocol/document';

export function applyLook({ dark, colors, fontSize, reduceMotion }: Look): void {
  const { style, dataset } = document.documentElement;
  for (const [name, color] of Object.entries(colors)) {
    style.setProperty(`--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`, color);
  }
  style.setProperty('--font-size', `${fontSize}px`);
  style.colorScheme = dataset.theme = dark ? 'dark' : 'light';
  dataset.reduceMotion = String(reduceMotion);
}
