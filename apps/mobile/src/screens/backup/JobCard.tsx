import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Progress, Stage } from '@foxleaf/core/backup/job';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { useTheme } from '../../hooks/useTheme';
import { radius, space } from '../../theme/metrics';

const DOING: Record<Stage, string> = {
  preparing: 'Getting ready',
  packing: 'Packing your library',
  checking: 'Checking the backup',
  delivering: 'Copying to your folder',
  fetching: 'Reading the backup',
  unpacking: 'Unpacking and checking',
  finishing: 'Putting it all in place',
};

interface JobCardProps {
  readonly progress: Progress;
  onCancel(): void;
}

export function JobCard({ progress: { stage, percent }, onCancel }: JobCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      <View style={styles.status}>
        <AppText variant="cardTitle" aria-live="polite">
          {DOING[stage]}
        </AppText>
        <ProgressBar label={DOING[stage]} fraction={percent / 100} />
        <AppText variant="excerpt" tone="softInk">
          {`${percent}% · Keep Foxleaf open`}
        </AppText>
      </View>
      <Button label="Cancel" variant="plain" disabled={stage === 'finishing'} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: 14,
    paddingRight: space.sm,
    borderRadius: radius.card,
  },
  status: { flex: 1, gap: 6 },
});
