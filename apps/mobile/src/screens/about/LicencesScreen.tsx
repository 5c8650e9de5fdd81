import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import licences from '../../../assets/licences.json';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Tappable } from '../../components/Tappable';
import { useTheme } from '../../hooks/useTheme';
import { COLUMN_WIDTH, radius, space } from '../../theme/metrics';

export function LicencesScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Open-source licences" />
      <FlatList
        data={licences.packages}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => <Licence {...item} />}
        initialNumToRender={16}
        ListHeaderComponent={
          <AppText tone="softInk" style={styles.thanks}>
            Foxleaf is built on these projects, with thanks to the people who make them.
          </AppText>
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

function Licence({ name, licence, notice }: (typeof licences.packages)[number]): ReactElement {
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  const text = open && notice.map((number) => licences.paragraphs[number]).join('\n\n');
  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      <Tappable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.summary}>
        <View style={styles.words}>
          <AppText variant="cardTitle">{name}</AppText>
          <AppText variant="meta" tone="softInk">
            {licence}
          </AppText>
        </View>
        <Icon name={open ? 'up' : 'down'} size={18} />
      </Tappable>
      {open && (
        <AppText variant="excerpt" tone="softInk" selectable style={styles.notice}>
          {text || `Used under the ${licence} licence.`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'center', width: '100%', maxWidth: COLUMN_WIDTH, paddingHorizontal: space.md },
  thanks: { marginBottom: space.md },
  card: { marginBottom: space.sm, borderRadius: radius.card },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  words: { flex: 1 },
  notice: { paddingHorizontal: space.md, paddingBottom: space.md },
});
