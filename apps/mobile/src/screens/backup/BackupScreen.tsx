import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Progress } from '@foxleaf/core/backup/job';
import { momentLabel } from '@foxleaf/core/text/dates';

import { BackupDone } from './BackupDone';
import { FigureTiles } from './FigureTiles';
import { JobCard } from './JobCard';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { EmptyState } from '../../components/EmptyState';
import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { backUpNow, cancelBackup, useBackupStore } from '../../stores/backupStore';
import { useLibraryStore } from '../../stores/libraryStore';
import { space } from '../../theme/metrics';

export function BackupScreen(): ReactElement {
  const run = useBackupStore((state) => state.run);
  return (
    <Screen>
      <ScreenHeader title="Backup" />
      {run.step === 'done' ? (
        <BackupDone backup={run.backup} />
      ) : run.step === 'failed' ? (
        <EmptyState
          mood="puzzled"
          title={run.problem.message}
          text={`The backup failed. ${run.problem.advice}`}
        >
          <BackUpButton />
        </EmptyState>
      ) : (
        <Overview progress={run.step === 'working' ? run.progress : undefined} />
      )}
    </Screen>
  );
}

function BackUpButton(): ReactElement {
  return <Button label="Back up now" icon="backup" onPress={backUpNow} />;
}

function Overview({ progress }: { readonly progress?: Progress }): ReactElement {
  const items = useLibraryStore((library) => library.items);
  const lastBackupAt = useBackupStore((state) => state.lastBackupAt);
  return (
    <Column>
      <SectionLabel>In your library</SectionLabel>
      <FigureTiles items={items} />
      <View style={styles.action}>
        {progress ? <JobCard progress={progress} onCancel={cancelBackup} /> : <BackUpButton />}
      </View>

      <SectionLabel>Keeping it safe</SectionLabel>
      <Group>
        <Row
          icon="calendar"
          label="Last backup"
          detail={lastBackupAt === null ? 'None yet' : momentLabel(lastBackupAt)}
        />
        <Row
          icon="offline"
          label="The only backup there is"
          detail="Foxleaf has no cloud, and your phone's own backup leaves it out. Pick a synced folder, or copy the zip off this device."
        />
        <Row
          icon="folder"
          label="One zip that opens anywhere"
          detail="It holds every note and file under its own name. Earlier backups are never overwritten."
        />
      </Group>
    </Column>
  );
}

const styles = StyleSheet.create({
  action: { marginTop: space.md, marginBottom: space.sm },
});
