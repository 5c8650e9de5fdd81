import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { version } from '../../../package.json';
import { AppText } from '../../components/AppText';
import { Fox } from '../../components/Fox';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { useTheme } from '../../hooks/useTheme';
import { openScreen } from '../../navigation/navigate';
import { radius } from '../../theme/metrics';

export function AboutCard(): ReactElement {
  const { colors } = useTheme();
  return (
    <Tappable
      aria-label={`About Foxleaf ${version}`}
      onPress={() => openScreen('About')}
      style={[styles.card, { backgroundColor: colors.card }]}
    >
      <Fox mood="welcoming" size={64} still />
      <View style={styles.words}>
        <AppText variant="cardTitle">Foxleaf {version}</AppText>
        <AppText variant="excerpt" tone="softInk">
          No account, no network. Your files stay here.
        </AppText>
      </View>
      <Icon name="forward" size={18} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
});
