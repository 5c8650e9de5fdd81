import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { KindTile } from '../../components/KindTile';
import { useTheme } from '../../hooks/useTheme';
import { radius } from '../../theme/metrics';

interface ArchiveCardProps {
  readonly title: string;
  readonly fileName: string;
}

export function ArchiveCard({ title, fileName }: ArchiveCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible style={[styles.card, { backgroundColor: colors.card }]}>
      <KindTile type={{ emblem: 'archive', tint: 'code' }} />
      <View style={styles.words}>
        <AppText variant="cardTitle">{title}</AppText>
        <AppText variant="meta" tone="softInk" numberOfLines={2}>
          {fileName}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
});
