import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ImportStatus, isFinished } from '@foxleaf/core/importing/createImporter';
import { fileTypeOf, knownFileType } from '@foxleaf/core/items/fileTypes';
import { type Item, shownNameOf } from '@foxleaf/core/items/item';
import { splitFileName } from '@foxleaf/core/items/names';
import { sizeLabel } from '@foxleaf/core/text/labels';

import { AppText } from '../../components/AppText';
import { Badge, type BadgeTone } from '../../components/Badge';
import { Button } from '../../components/Button';
import { KindTile } from '../../components/KindTile';
import { ProgressBar } from '../../components/ProgressBar';
import { Tappable } from '../../components/Tappable';
import { useTheme } from '../../hooks/useTheme';
import { openItem, pushViewer } from '../../navigation/navigate';
import { type ImportJob, useImportStore } from '../../stores/importStore';
import { useItem } from '../../stores/libraryStore';
import { radius, space } from '../../theme/metrics';

const BADGES: Record<ImportStatus['state'], { label: string; tone: BadgeTone }> = {
  waiting: { label: 'Waiting', tone: 'neutral' },
  copying: { label: 'Copying', tone: 'info' },
  done: { label: 'Imported', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

const UNKNOWN_TYPE = { emblem: 'other', tint: 'other' } as const;

function detailOf({ file: { size }, status }: ImportJob): string {
  switch (status.state) {
    case 'failed':
      return status.reason;
    case 'done':
      return sizeLabel(status.item.sizeBytes);
    case 'copying':
      return `${sizeLabel(status.copiedBytes)} ${size ? `of ${sizeLabel(size)}` : 'so far'}`;
    default:
      return size === null ? 'Size unknown' : sizeLabel(size);
  }
}

/** Back returns to the Import screen only if it lists other files. */
function openImportedItem(item: Item): void {
  if (useImportStore.getState().jobs.length > 1) pushViewer(item);
  else openItem(item);
}

export const ImportCard = memo(function ImportCard({ job }: { job: ImportJob }): ReactElement {
  const { colors } = useTheme();
  const { file, status } = job;
  const item = useItem(status.state === 'done' ? status.item.id : undefined);
  const name = item ? shownNameOf(item) : file.name;
  const type = item ? fileTypeOf(item) : (knownFileType(splitFileName(name)) ?? UNKNOWN_TYPE);
  const card = [styles.card, { backgroundColor: colors.card }];

  const content = (
    <>
      <KindTile type={type} />
      <View style={styles.words}>
        <View style={styles.line}>
          <AppText variant="cardTitle" numberOfLines={2} style={styles.grows}>
            {name}
          </AppText>
          <Badge {...BADGES[status.state]} />
        </View>
        {status.state === 'copying' && file.size ? (
          <View style={styles.progress}>
            <ProgressBar label={`Copying ${name}`} fraction={status.copiedBytes / file.size} />
          </View>
        ) : null}
        <View style={styles.line}>
          <AppText
            variant="excerpt"
            tone={status.state === 'failed' ? 'danger' : 'softInk'}
            style={styles.grows}
          >
            {detailOf(job)}
          </AppText>
          {!isFinished(status) && (
            <Button
              label="Cancel"
              accessibleName={`Cancel ${name}`}
              variant="plain"
              onPress={job.cancel}
              style={styles.cancel}
            />
          )}
        </View>
      </View>
    </>
  );

  if (!item) return <View style={card}>{content}</View>;
  return (
    <Tappable onPress={() => openImportedItem(item)} style={card}>
      {content}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: 12,
    marginBottom: space.sm,
    padding: 14,
    borderRadius: radius.card,
  },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grows: { flex: 1 },
  progress: { paddingVertical: 6 },
  // Its tap target overlaps the card's padding, so that the card is no taller for it.
  cancel: { marginVertical: -12 },
});
