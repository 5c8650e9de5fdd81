import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { dateLabel } from '@foxleaf/core/text/dates';

import { AboutCard } from './AboutCard';
import { EditorSettings } from './EditorSettings';
import { ThemeCards } from './ThemeCards';
import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { TabTitle } from '../../components/TabTitle';
import { openScreen } from '../../navigation/navigate';
import { useBackupStore } from '../../stores/backupStore';
import { space } from '../../theme/metrics';

export function SettingsScreen(): ReactElement {
  const lastBackupAt = useBackupStore((state) => state.lastBackupAt);
  return (
    <Screen>
      <TabTitle>Settings</TabTitle>
      <ScrollView contentContainerStyle={styles.content}>
        <SectionLabel>Theme</SectionLabel>
        <ThemeCards />

        <SectionLabel>Editor</SectionLabel>
        <EditorSettings />

        <SectionLabel>Your data</SectionLabel>
        <Group>
          <Row
            icon="backup"
            label="Backup"
            value={lastBackupAt === null ? 'None yet' : `Last: ${dateLabel(lastBackupAt)}`}
            onPress={() => openScreen('Backup')}
          />
          <Row icon="restore" label="Restore" onPress={() => openScreen('Restore')} />
        </Group>

        <SectionLabel>About</SectionLabel>
        <AboutCard />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingBottom: space.lg },
});
