import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DoubleTapGuard } from './DoubleTapGuard';
import { useOverlayStore } from '../../stores/overlayStore';
import { Inert } from '../Inert';

/**
 * Draws sheets and dialogs over its children. They are plain views, because iOS shows no second
 * modal, picker or share sheet while a native `Modal` is still on its way out.
 */
export function OverlayHost({ children }: { readonly children: ReactNode }): ReactElement {
  const layers = useOverlayStore((state) => state.layers);
  const top = layers.filter(({ active }) => active).at(-1);
  return (
    <>
      <Inert when={top !== undefined}>{children}</Inert>
      <DoubleTapGuard isOverlayOpen={top !== undefined}>
        {layers.map((layer) => (
          <Inert key={layer.id} when={layer !== top} style={StyleSheet.absoluteFill}>
            {layer.content}
          </Inert>
        ))}
      </DoubleTapGuard>
    </>
  );
}
