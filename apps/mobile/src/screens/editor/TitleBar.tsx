import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { type Item, shownNameOf } from '@foxleaf/core/items/item';

import { useTitleDraft } from './useTitleDraft';
import { AppText } from '../../components/AppText';
import type { DocumentController } from '../../components/document/DocumentController';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { Inert } from '../../components/Inert';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTheme } from '../../hooks/useTheme';
import { space, TARGET } from '../../theme/metrics';
import { textStyles } from '../../theme/type';

interface Props {
  readonly controller: DocumentController;
  readonly item: Item;
  readonly right: ReactNode;
  onBack(): unknown;
  /** Called after a typed title is committed. On a phone, a tap on More does not blur the field. */
  onMore(): void;
}

/** The Editor's screen header, whose title is a text input. */
export function TitleBar({ controller, item, right, onBack, onMore }: Props): ReactElement {
  const { colors, dark } = useTheme();
  const { title, error, setTitle, commitTitle } = useTitleDraft(item);
  const isFocused = useStore(controller.store, (state) => state.isTitleFocused);

  const handleBlur = (): void => {
    controller.store.setState({ isTitleFocused: false });
    void commitTitle();
  };

  const field = (
    <View>
      <TextInput
        aria-label="Title"
        value={title}
        onChangeText={setTitle}
        onFocus={() => controller.store.setState({ isTitleFocused: true })}
        onBlur={handleBlur}
        // An invalid title keeps the focus, because a blur would discard it.
        onSubmitEditing={error ? undefined : controller.focus}
        // Blurring would close the soft keyboard, which the page cannot reopen on Android.
        submitBehavior="submit"
        blurOnSubmit={false}
        selectTextOnFocus
        returnKeyType="next"
        disableFullscreenUI
        maxFontSizeMultiplier={1.5}
        keyboardAppearance={dark ? 'dark' : 'light'}
        cursorColor={colors.accent}
        selectionColor={colors.button}
        style={[styles.input, { color: error ? colors.danger : colors.ink }]}
      />
      {/* A TextInput has no ellipsis on Android, so a label covers it while it is blurred. */}
      {!isFocused && (
        <Inert when style={[styles.label, { backgroundColor: colors.page }]}>
          <AppText variant="title" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {shownNameOf({ ...item, name: title })}
          </AppText>
        </Inert>
      )}
    </View>
  );
  const actions = (
    <>
      {right}
      <IconButton icon="more" label="More" onPress={() => commitTitle().then(onMore)} />
    </>
  );
  return (
    <>
      <ScreenHeader title={field} right={actions} onBack={onBack} />
      <FieldError message={error} style={styles.error} />
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TARGET,
    padding: 0,
    fontFamily: textStyles.title.fontFamily,
    fontSize: textStyles.title.fontSize,
    textAlign: 'left',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  label: { position: 'absolute', inset: 0, justifyContent: 'center' },
  error: { marginLeft: TARGET + space.xs, marginRight: space.md, marginBottom: space.sm },
});
