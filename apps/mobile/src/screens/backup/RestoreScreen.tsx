import type { ReactElement } from 'react';

import type { RestoreMode } from '@foxleaf/core/backup/restoreBackup';
import type { RestoreOutcome } from '@foxleaf/core/library/library';
import { countLabel } from '@foxleaf/core/text/labels';

import { JobCard } from './JobCard';
import { RestorePreview } from './RestorePreview';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { showLibrary } from '../../navigation/navigate';
import { cancelRestore, chooseBackupFile, useRestoreStore } from '../../stores/restoreStore';

export function RestoreScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Restore" />
      <Step />
    </Screen>
  );
}

function summaryOf(mode: RestoreMode, { added, skipped, renamed }: RestoreOutcome): string {
  return [
    `${countLabel(added.length, 'item')} restored${mode === 'replace' ? ', with your settings' : ''}.`,
    skipped > 0 && `${countLabel(skipped, 'item was', 'items were')} here already.`,
    renamed > 0 && `${countLabel(renamed, 'name was', 'names were')} taken, so look for “(copy)”.`,
  ]
    .filter(Boolean)
    .join(' ');
}

function Step(): ReactElement {
  const run = useRestoreStore((state) => state.run);
  const choose = <Button label="Choose backup file" icon="folder" onPress={chooseBackupFile} />;
  const job = run.step === 'working' && (
    <JobCard progress={run.progress} onCancel={cancelRestore} />
  );

  if (run.step === 'done') {
    return (
      <EmptyState mood="proud" title="Restore complete" text={summaryOf(run.mode, run.outcome)}>
        <Button label="Done" onPress={showLibrary} />
      </EmptyState>
    );
  }
  if (run.step === 'failed') {
    const { message, advice } = run.problem;
    return (
      <EmptyState mood="puzzled" title={message} text={`${advice} Nothing was changed.`}>
        {choose}
      </EmptyState>
    );
  }
  if (run.step !== 'idle' && run.backup) return <RestorePreview backup={run.backup} job={job} />;
  return (
    <EmptyState
      mood="sniffing"
      title="Bring your library back"
      text="Pick a zip that Foxleaf made. You'll see what it holds before anything changes."
    >
      {job || choose}
    </EmptyState>
  );
}
