import { create } from 'zustand';

import type { Unsubscribe } from '@foxleaf/core/async/emitter';
import { DEFAULT_SETTINGS, type Settings } from '@foxleaf/core/settings/settings';

import { services } from './services';
import { attempt } from './toastStore';

interface SettingsState {
  readonly settings: Settings;
  /** Shows at once, and goes back if it cannot be stored. */
  change(change: Partial<Settings>): void;
}

let unstoredChanges = 0;

function mirror(): void {
  if (unstoredChanges === 0) useSettingsStore.setState({ settings: services().library.settings() });
}

async function store(change: Partial<Settings>): Promise<void> {
  unstoredChanges++;
  await attempt(() => services().library.changeSettings(change), "Couldn't save this setting");
  unstoredChanges--;
  mirror();
}

export const useSettingsStore = create<SettingsState>((set) => ({
  settings: DEFAULT_SETTINGS,
  change(change) {
    set(({ settings }) => ({ settings: { ...settings, ...change } }));
    void store(change);
  },
}));

export function connectSettingsStore(): Unsubscribe {
  mirror();
  return services().library.subscribe(mirror);
}
