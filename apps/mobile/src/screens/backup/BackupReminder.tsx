import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isReminderDue } from '@foxleaf/core/backup/history';
import { dateLabel } from '@foxleaf/core/text/dates';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Tappable } from '../../components/Tappable';
import { useTheme } from '../../hooks/useTheme';
import { openScreen } from '../../navigation/navigate';
import { dismissReminder, useBackupStore } from '../../stores/backupStore';
import { useSystemStore } from '../../stores/systemStore';
import { radius, space } from '../../theme/metrics';

export function BackupReminder(): ReactElement | null {
  const { colors } = useTheme();
  const today = useSystemStore((system) => system.today);
  const due = useBackupStore((history) => isReminderDue(history, today));
  const lastBackupAt = useBackupStore((history) => history.lastBackupAt);
  if (!due) return null;
  return (
    <View style={[styles.reminder, { backgroundColor: colors.well }]}>
      <Tappable onPress={() => openScreen('Backup')} style={styles.link}>
        <Icon name="backup" color={colors.accent} />
        <View style={styles.words}>
          <AppText variant="label">Time for a backup</AppText>
          <AppText variant="meta" tone="softInk">
            {lastBackupAt === null
              ? 'Your library is only on this device.'
              : `Your last one was on ${dateLabel(lastBackupAt, today)}.`}
          </AppText>
        </View>
      </Tappable>
      <IconButton icon="close" label="Dismiss reminder" size={18} onPress={dismissReminder} />
    </View>
  );
}

const styles = StyleSheet.create({
  reminder: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.md,
    marginVertical: space.xs,
    borderRadius: radius.card,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
});
