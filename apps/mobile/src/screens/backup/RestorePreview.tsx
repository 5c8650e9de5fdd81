import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { compareWithLibrary } from '@foxleaf/core/backup/comparison';
import type { OpenBackup } from '@foxleaf/core/backup/inspectBackup';
import type { RestoreMode } from '@foxleaf/core/backup/restoreBackup';
import { momentLabel } from '@foxleaf/core/text/dates';
import { countLabel } from '@foxleaf/core/text/labels';

import { ArchiveCard } from './ArchiveCard';
import { FigureTiles } from './FigureTiles';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { SectionLabel } from '../../components/SectionLabel';
import { useIsShort } from '../../hooks/useIsShort';
import { confirm, type Confirmation } from '../../stores/dialogStore';
import { useLibraryStore } from '../../stores/libraryStore';
import { chooseBackupFile, restore } from '../../stores/restoreStore';
import { space } from '../../theme/metrics';

function questionFor(mode: RestoreMode, { manifest }: OpenBackup): Confirmation {
  const current = useLibraryStore.getState().items;
  const { fresh, present, newerHere } = compareWithLibrary(manifest.items, current);
  if (mode === 'merge') {
    const skipping = ` ${countLabel(present, 'item is', 'items are')} here already and will be skipped.`;
    return {
      title: 'Merge this backup?',
      message: `${countLabel(fresh, 'item')} will be added.${present > 0 ? skipping : ''}`,
      verb: 'Merge',
    };
  }
  const deleting = `${countLabel(current.length, 'current item')} will be deleted. `;
  const losing = `${countLabel(newerHere, 'has', 'have')} changes that this backup lacks. `;
  const arriving = `You get the backup's ${countLabel(manifest.items.length, 'item')} and its settings.`;
  return {
    title: 'Replace your library?',
    message: `${current.length > 0 ? deleting : ''}${newerHere > 0 ? losing : ''}${arriving} This can't be undone.`,
    verb: 'Replace',
    destructive: true,
  };
}

interface RestorePreviewProps {
  readonly backup: OpenBackup;
  /** Takes the place of the choice while the restore runs. */
  readonly job: ReactNode;
}

export function RestorePreview({ backup, job }: RestorePreviewProps): ReactElement {
  const { items, createdAt } = backup.manifest;
  const sideways = useIsShort();
  const start = async (mode: RestoreMode): Promise<void> => {
    if (await confirm(questionFor(mode, backup))) await restore(mode);
  };
  return (
    <Column>
      <SectionLabel>Chosen backup</SectionLabel>
      <ArchiveCard
        title={`${countLabel(items.length, 'item')} · ${momentLabel(createdAt)}`}
        fileName={backup.fileName}
      />
      {!sideways && (
        <View style={styles.spaced}>
          <FigureTiles items={items} />
        </View>
      )}

      <SectionLabel>{job ? 'Restoring' : 'How to restore it'}</SectionLabel>
      {job || (
        <Group>
          <Row
            icon="merge"
            label="Merge"
            detail="Adds what your library lacks. Your items and settings stay as they are."
            onPress={() => start('merge')}
          />
          <Row
            icon="restore"
            label="Replace"
            detail="Swaps your whole library and your settings for those in the backup."
            onPress={() => start('replace')}
          />
        </Group>
      )}
      {!job && (
        <Button
          label="Choose another file"
          variant="plain"
          onPress={chooseBackupFile}
          style={styles.spaced}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  spaced: { marginTop: space.sm },
});
