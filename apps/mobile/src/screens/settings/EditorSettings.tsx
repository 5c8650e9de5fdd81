import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FONT_SIZE_RANGE, WPM_RANGE } from '@foxleaf/core/settings/settings';

import { Stepper } from './Stepper';
import { AppText } from '../../components/AppText';
import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { useTheme } from '../../hooks/useTheme';
import { useSettingsStore } from '../../stores/settingsStore';
import { radius, space } from '../../theme/metrics';

export function EditorSettings(): ReactElement {
  const { colors } = useTheme();
  const { settings, change } = useSettingsStore();
  return (
    <Group>
      <View>
        <Row icon="fontSize" label="Font size">
          <Stepper
            label="Font size"
            range={FONT_SIZE_RANGE}
            value={settings.fontSize}
            onChange={(fontSize) => change({ fontSize })}
          />
        </Row>
        <View style={[styles.sample, { backgroundColor: colors.page }]}>
          <AppText
            variant="mono"
            numberOfLines={1}
            style={[styles.sampleText, { fontSize: settings.fontSize }]}
          >
            The quick brown fox
          </AppText>
        </View>
      </View>
      <Row icon="timer" label="Reading speed">
        <Stepper
          label="Reading speed"
          unit="wpm"
          range={WPM_RANGE}
          value={settings.wpm}
          onChange={(wpm) => change({ wpm })}
        />
      </Row>
    </Group>
  );
}

const styles = StyleSheet.create({
  sample: {
    marginHorizontal: 12,
    marginBottom: 12,
    paddingHorizontal: 12,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  // One height for every size, so that nothing moves under the finger.
  sampleText: { lineHeight: FONT_SIZE_RANGE.max * 1.5 },
});
