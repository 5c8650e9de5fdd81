import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import type { DocumentStore } from '../../stores/documentStore';

/** The header, the toolbar and five lines of text. */
const MIN_HEIGHT_WITH_HEADER = 240;

/** On a phone in landscape, the text takes the header's height while the keyboard is visible. */
export function useIsHeaderHidden(store: DocumentStore): boolean {
  const { height } = useWindowDimensions();
  const keyboardHeight = useKeyboardHeight();
  // Preview has no "Hide keyboard" button to restore the header with.
  const isRequired = useStore(
    store,
    ({ isTitleFocused, layout }) => isTitleFocused || layout.mode === 'preview',
  );
  return !isRequired && keyboardHeight > 0 && height - keyboardHeight < MIN_HEIGHT_WITH_HEADER;
}
