import type { ReactElement } from 'react';

import type { FinishedBackup } from '@foxleaf/core/backup/createBackup';
import { namesOf } from '@foxleaf/core/backup/problems';
import { countLabel, sizeLabel } from '@foxleaf/core/text/labels';

import { ArchiveCard } from './ArchiveCard';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { closeScreen } from '../../navigation/navigate';

export function BackupDone({ backup }: { readonly backup: FinishedBackup }): ReactElement {
  const { fileName, itemCount, size, unreadable } = backup;
  const words =
    unreadable.length === 0
      ? ({
          mood: 'proud',
          title: 'Backup complete',
          text: 'This is the only backup there is, so keep a copy off this device.',
        } as const)
      : ({
          mood: 'puzzled',
          title: `Backed up all but ${countLabel(unreadable.length, 'item')}`,
          text: `Foxleaf couldn't read ${namesOf(unreadable, Infinity)}. Keep your earlier backups.`,
        } as const);
  return (
    <EmptyState {...words}>
      <ArchiveCard
        title={`${countLabel(itemCount, 'item')} · ${sizeLabel(size)}`}
        fileName={fileName}
      />
      <Button label="Done" onPress={closeScreen} />
    </EmptyState>
  );
}
