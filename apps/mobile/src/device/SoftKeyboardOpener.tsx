import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

/** Android drops a pending request for the keyboard when the requesting view loses focus. */
const KEYBOARD_REQUEST_MS = 100;

interface Props {
  /** The keyboard is opening, and stays open if focus now moves to another editor. */
  onOpen(): void;
  onBlur(): void;
}

/**
 * An invisible input that opens the soft keyboard once it is attached to the window. Android's
 * WebView does not open it for a script's `focus()` until the user has touched the page.
 */
export function SoftKeyboardOpener({ onOpen, onBlur }: Props): ReactElement {
  const [hasFocus, setHasFocus] = useState(false);
  const notifyOpen = useEffectEvent(onOpen);

  useEffect(() => {
    if (!hasFocus) return;
    const timer = setTimeout(() => notifyOpen(), KEYBOARD_REQUEST_MS);
    return () => clearTimeout(timer);
  }, [hasFocus]);

  return (
    <TextInput
      testID="soft-keyboard-opener"
      autoFocus
      importantForAccessibility="no"
      importantForAutofill="no"
      disableFullscreenUI
      onFocus={() => setHasFocus(true)}
      onBlur={onBlur}
      style={styles.invisible}
    />
  );
}

const styles = StyleSheet.create({
  // A view of zero size cannot take focus.
  invisible: { position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0 },
});
