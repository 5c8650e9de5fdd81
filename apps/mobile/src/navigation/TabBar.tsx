import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TabRoutes } from './routes';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Tappable } from '../components/Tappable';
import { useHasRail } from '../hooks/useHasRail';
import { useIsWide } from '../hooks/useIsWide';
import { useTheme } from '../hooks/useTheme';
import { foldList, usePlaceStore } from '../stores/placeStore';
import type { IconName } from '../theme/icons';
import { radius, space } from '../theme/metrics';

export const RAIL_WIDTH = 84;

const ICONS: Record<keyof TabRoutes, IconName> = {
  Library: 'library',
  Search: 'search',
  Settings: 'settings',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const wide = useIsWide();
  const rail = useHasRail();
  const frame = rail
    ? [styles.rail, { width: RAIL_WIDTH + insets.left, paddingTop: insets.top }]
    : [styles.bar, { paddingRight: insets.right }];
  const surface = {
    backgroundColor: colors.card,
    borderColor: colors.line,
    paddingLeft: insets.left,
    paddingBottom: insets.bottom,
  };

  return (
    <View style={[frame, surface]}>
      <View role="tablist" style={rail ? styles.railTabs : styles.barTabs}>
        {state.routes.map(({ key, name }, index) => {
          const selected = index === state.index;
          const tone = selected ? 'accent' : 'softInk';
          const choose = (): void => {
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            navigation.navigate(name);
            foldList(false);
          };
          return (
            <Tappable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={selected}
              onPress={choose}
              style={[styles.tab, !rail && styles.barTab]}
            >
              <View
                collapsable={false}
                style={[styles.pill, selected && { backgroundColor: colors.markdownTint }]}
              >
                <Icon name={ICONS[name as keyof TabRoutes]} color={colors[tone]} size={22} />
              </View>
              <AppText
                variant={selected ? 'badge' : 'meta'}
                tone={tone}
                maxFontSizeMultiplier={1.4}
              >
                {name}
              </AppText>
            </Tappable>
          );
        })}
      </View>
      {wide && <FoldButton />}
    </View>
  );
}

function FoldButton(): ReactElement | null {
  const { screen, listFolded } = usePlaceStore();
  if (screen === 'Home') return null;
  return (
    <View style={styles.fold}>
      <IconButton
        icon={listFolded ? 'unfoldList' : 'foldList'}
        label={listFolded ? 'Show list' : 'Hide list'}
        onPress={() => foldList(!listFolded)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  barTabs: { flexDirection: 'row' },
  barTab: { flex: 1 },
  rail: { justifyContent: 'space-between', borderRightWidth: StyleSheet.hairlineWidth },
  railTabs: { gap: space.sm, paddingTop: 20 },
  tab: {
    alignItems: 'center',
    gap: 2,
    paddingTop: space.sm,
    paddingBottom: 6,
    borderRadius: radius.card,
  },
  pill: { paddingHorizontal: 18, paddingVertical: space.xs, borderRadius: radius.full },
  fold: { padding: space.md },
});
