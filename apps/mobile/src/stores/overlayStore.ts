import type { ReactNode } from 'react';
import { create } from 'zustand';

interface Layer {
  readonly id: string;
  readonly content: ReactNode;
  /** False while it plays its exit. */
  readonly active: boolean;
}

/** What is drawn over the screens, lowest first. */
export const useOverlayStore = create<{ readonly layers: readonly Layer[] }>(() => ({
  layers: [],
}));

export function putLayer(layer: Layer): void {
  useOverlayStore.setState(({ layers }) => ({
    layers: layers.some(({ id }) => id === layer.id)
      ? layers.map((each) => (each.id === layer.id ? layer : each))
      : [...layers, layer],
  }));
}

export function removeLayer(id: string): void {
  useOverlayStore.setState(({ layers }) => ({ layers: layers.filter((each) => each.id !== id) }));
}
