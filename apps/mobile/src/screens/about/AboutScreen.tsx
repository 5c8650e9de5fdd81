import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Shortcuts } from './Shortcuts';
import { version } from '../../../package.json';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { Fox } from '../../components/Fox';
import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import type { ScreenProps } from '../../navigation/routes';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="About" />
      <Column>
        <View style={styles.emblem}>
          <Fox mood="welcoming" size={140} />
          <AppText variant="tabTitle">Foxleaf</AppText>
          <AppText variant="excerpt" tone="softInk">
            Version {version}
          </AppText>
        </View>

        <SectionLabel>Privacy</SectionLabel>
        <Group>
          <Row
            icon="privacy"
            label="Your words stay with you"
            detail="Foxleaf has no account, no tracking and no use for the network. A file leaves this device only when you share it or back it up."
          />
          <Row
            icon="offline"
            label="Your backup is the only one"
            detail="The system's cloud backup is turned off for Foxleaf. Use Backup in Settings before you change phones or remove the app."
          />
        </Group>

        <SectionLabel>Keyboard shortcuts</SectionLabel>
        <Shortcuts />

        <SectionLabel>Made with</SectionLabel>
        <Group>
          <Row
            icon="licences"
            label="Open-source licences"
            onPress={() => navigation.navigate('Licences')}
          />
        </Group>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: 'center' },
});
