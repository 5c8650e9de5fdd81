import { type ReactElement, useState } from 'react';
import { StyleSheet, type TextInputKeyPressEvent, View } from 'react-native';
import { useStore } from 'zustand';

import { countLabel } from '@foxleaf/core/text/labels';
import type { FindStatus } from '@foxleaf/pages/protocol/document';

import type { DocumentController } from './DocumentController';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { space } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';

function statusLabel({ current, total }: FindStatus): string {
  if (total === 0) return 'No matches';
  return current === 0 ? countLabel(total, 'match', 'matches') : `${current} of ${total}`;
}

interface Props {
  readonly controller: DocumentController;
  readonly editable: boolean;
}

export function FindBar({ controller, editable }: Props): ReactElement {
  const { store, tell } = controller;
  const [query, setQuery] = useState('');
  const [replacement, setReplacement] = useState('');
  const found = useStore(store, (state) => (query === '' ? null : state.found));
  const replaceable = useStore(store, ({ layout }) => editable && layout.mode !== 'preview');
  const unmatched = !found?.total;

  const find = (typed: string): void => {
    setQuery(typed);
    tell('find', typed);
  };
  const next = (): void => tell('stepFind', 1);
  const replaceCurrent = (): void => tell('replace', replacement, 'current');
  const close = (): void => {
    tell('find', '');
    store.setState({ finding: false, found: null });
    controller.focus();
  };
  useHardwareBack(true, close);

  const field = {
    autoCapitalize: 'none',
    autoCorrect: false,
    submitBehavior: 'submit',
    // The same for react-native-web, which does not know `submitBehavior`.
    blurOnSubmit: false,
    style: styles.field,
    onKeyPress: ({ nativeEvent }: TextInputKeyPressEvent) =>
      nativeEvent.key === 'Escape' && close(),
  } as const;

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <TextField
          {...field}
          autoFocus
          label="Find"
          placeholder="Find"
          returnKeyType="search"
          value={query}
          onChangeText={find}
          onSubmitEditing={next}
          trailing={
            <AppText aria-live="polite" variant="meta" tone="softInk" style={styles.status}>
              {found && statusLabel(found)}
            </AppText>
          }
        />
        <IconButton
          icon="up"
          label="Previous match"
          disabled={unmatched}
          onPress={() => tell('stepFind', -1)}
        />
        <IconButton icon="down" label="Next match" disabled={unmatched} onPress={next} />
        <IconButton icon="close" label="Close find" onPress={close} />
      </View>
      {replaceable && (
        <View style={styles.row}>
          <TextField
            {...field}
            label="Replace with"
            placeholder="Replace with"
            value={replacement}
            onChangeText={setReplacement}
            onSubmitEditing={replaceCurrent}
          />
          <Button
            label="Replace"
            variant="plain"
            disabled={unmatched}
            onPress={replaceCurrent}
            style={styles.replace}
          />
          <Button
            label="All"
            accessibleName="Replace all"
            variant="plain"
            disabled={unmatched}
            onPress={() => tell('replace', replacement, 'all')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The two rows share one line where there is room.
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingRight: space.xs,
  },
  row: {
    flexGrow: 1,
    flexBasis: 300,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
  },
  field: { flex: 1, marginRight: space.xs },
  status: { paddingRight: space.sm },
  replace: { minWidth: 88 },
});
