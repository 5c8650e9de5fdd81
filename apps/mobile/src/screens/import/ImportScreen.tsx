import { type ReactElement, useEffect } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { isFinished } from '@foxleaf/core/importing/createImporter';

import { ImportCard } from './ImportCard';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { showLibrary } from '../../navigation/navigate';
import {
  announceUnfinishedImports,
  type ImportJob,
  useImportStore,
} from '../../stores/importStore';
import { space } from '../../theme/metrics';

const renderJob = ({ item }: { item: ImportJob }): ReactElement => <ImportCard job={item} />;

export function ImportScreen(): ReactElement {
  const jobs = useImportStore((state) => state.jobs);
  const imported = jobs.filter(({ status }) => status.state === 'done').length;

  useEffect(() => () => void announceUnfinishedImports(), []);

  return (
    <Screen>
      <ScreenHeader title="Import" />
      <View style={styles.column}>
        <AppText variant="label" tone="softInk" aria-live="polite" style={styles.summary}>
          {`${imported} of ${jobs.length} imported`}
        </AppText>
        <FlatList
          data={jobs}
          keyExtractor={({ id }) => id}
          renderItem={renderJob}
          windowSize={5}
          contentContainerStyle={styles.list}
        />
        <Button
          label="Done"
          disabled={!jobs.every(({ status }) => isFinished(status))}
          onPress={showLibrary}
          style={styles.done}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: 640 },
  summary: { paddingHorizontal: space.md, paddingVertical: space.sm },
  list: { paddingHorizontal: space.md },
  done: { margin: space.md, marginTop: space.sm },
});
