import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { useTheme } from '../../hooks/useTheme';
import { useSettingsStore } from '../../stores/settingsStore';
import { radius, space } from '../../theme/metrics';

const CHOICES = [
  { theme: 'light', label: 'Light' },
  { theme: 'dark', label: 'Dark' },
  { theme: 'system', label: 'System' },
] as const;

export function ThemeCards(): ReactElement {
  const { colors } = useTheme();
  const { settings, change } = useSettingsStore();
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.cards}>
      {CHOICES.map(({ theme, label }) => {
        const chosen = theme === settings.theme;
        const ink = chosen ? 'onButton' : 'ink';
        return (
          <Tappable
            key={theme}
            role="radio"
            aria-label={label}
            aria-checked={chosen}
            onPress={() => change({ theme })}
            style={[styles.card, { backgroundColor: chosen ? colors.button : colors.card }]}
          >
            <Icon name={theme} color={colors[ink]} size={22} />
            <AppText variant="cardTitle" tone={ink} maxFontSizeMultiplier={1.3}>
              {label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: space.sm },
  card: { flex: 1, alignItems: 'center', gap: 6, paddingVertical: 14, borderRadius: radius.card },
});
