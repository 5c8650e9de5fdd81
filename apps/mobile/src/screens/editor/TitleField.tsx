import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { AppState, StyleSheet, TextInput, View } from 'react-native';

import type { Item } from '@foxleaf/core/items/item';

import { AppText } from '../../components/AppText';
import { useTheme } from '../../hooks/useTheme';
import { services } from '../../stores/services';
import { attempt } from '../../stores/toastStore';
import { space, TARGET } from '../../theme/metrics';
import { textStyles } from '../../theme/type';

interface Props {
  readonly item: Item;
  onSubmit(): void;
}

export function TitleField({ item: { id, name }, onSubmit }: Props): ReactElement {
  const { colors, dark } = useTheme();
  const [typed, setTyped] = useState<string>();
  const pending = useRef<string>(undefined);
  // An empty field is on its way to a new name, and needs no scolding yet.
  const problem = typed ? services().library.nameProblem(id, typed) : null;

  const commit = useCallback(async (): Promise<void> => {
    const { library } = services();
    const wanted = pending.current;
    pending.current = undefined;
    if (wanted === undefined || !library.item(id)) return;
    await attempt(() => library.rename(id, wanted), "Couldn't rename this file");
    setTyped(pending.current);
  }, [id]);

  // A name that is still being typed is kept too, however the writer leaves.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void commit());
    return () => {
      subscription.remove();
      void commit();
    };
  }, [commit]);

  return (
    <View>
      <TextInput
        aria-label="Title"
        value={typed ?? name}
        onChangeText={(text) => setTyped((pending.current = text))}
        onBlur={() => void commit()}
        onSubmitEditing={onSubmit}
        selectTextOnFocus
        returnKeyType="next"
        // Blurring would close the soft keyboard, which the page cannot reopen on Android.
        submitBehavior="submit"
        disableFullscreenUI
        maxFontSizeMultiplier={1.5}
        keyboardAppearance={dark ? 'dark' : 'light'}
        cursorColor={colors.accent}
        selectionColor={colors.button}
        style={[styles.title, { color: problem ? colors.danger : colors.ink }]}
      />
      {problem !== null && (
        <AppText
          role="alert"
          aria-live="polite"
          variant="meta"
          tone="danger"
          style={styles.problem}
        >
          {problem}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    minHeight: TARGET,
    padding: 0,
    fontFamily: textStyles.title.fontFamily,
    fontSize: textStyles.title.fontSize,
    textAlign: 'left',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  problem: { marginBottom: space.sm },
});
