import type { Shortcut } from '../protocol/document';

type Action = Shortcut | 'link';

const BY_KEY: Record<string, Action> = {
  s: 'save',
  e: 'cycleMode',
  '\\': 'toggleSplit',
  k: 'link',
  f: 'find',
};

/** On a layout with no Latin letters or no plain backslash, the key's place stands in for it. */
function keyOf({ key, code }: KeyboardEvent): string {
  if (code === 'Backslash') return '\\';
  return (/^[ -~]+$/.test(key) ? key : code.replace('Key', '')).toLowerCase();
}

/** Captured on the window: they must work in Preview, and iOS acts on Ctrl+K before any keymap. */
export function listenForShortcuts(act: (action: Action) => void): void {
  const onKey = (event: KeyboardEvent): void => {
    // AltGr arrives as Ctrl with Alt, and types letters such as ś and ę.
    if (!(event.ctrlKey || event.metaKey) || event.altKey || event.shiftKey) return;
    const action = BY_KEY[keyOf(event)];
    if (!action) return;
    event.preventDefault();
    event.stopPropagation();
    if (!event.repeat) act(action);
  };
  window.addEventListener('keydown', onKey, { capture: true });
}
