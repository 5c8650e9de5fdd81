import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { countLabel } from '@foxleaf/core/text/labels';
import { readMinutes } from '@foxleaf/core/text/words';

import { AppText } from '../../components/AppText';
import type { DocumentStore } from '../../stores/documentStore';
import { useSettingsStore } from '../../stores/settingsStore';
import { space } from '../../theme/metrics';

export function Counts({ store }: { readonly store: DocumentStore }): ReactElement {
  const counts = useStore(store, (state) => state.counts);
  const wpm = useSettingsStore(({ settings }) => settings.wpm);
  const figures = counts && [
    countLabel(counts.words, 'word'),
    countLabel(counts.chars, 'character'),
    countLabel(readMinutes(counts.words, wpm), 'min', 'min'),
  ];
  return (
    <AppText
      variant="meta"
      tone="softInk"
      centered
      maxFontSizeMultiplier={1.3}
      style={styles.counts}
    >
      {figures?.join(' · ') ?? 'Counting…'}
    </AppText>
  );
}

const styles = StyleSheet.create({
  counts: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
