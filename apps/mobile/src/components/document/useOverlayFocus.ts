import { useEffect } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

import type { DocumentController } from './DocumentController';
import { useOverlayStore } from '../../stores/overlayStore';

/** Closes the page's soft keyboard under an overlay, and returns hardware keys to it afterwards. */
export function useOverlayFocus(controller: DocumentController): void {
  const hasOverlay = useOverlayStore(({ layers }) => layers.some(({ active }) => active));

  useEffect(() => {
    if (hasOverlay) {
      if (KeyboardController.isVisible()) controller.blur();
      return;
    }
    if (!controller.store.getState().shown) return;
    // Deferred, because a menu action may open a dialog or the find bar, which need the focus.
    const timer = setTimeout(controller.restoreKeyboardFocus);
    return () => clearTimeout(timer);
  }, [controller, hasOverlay]);
}
