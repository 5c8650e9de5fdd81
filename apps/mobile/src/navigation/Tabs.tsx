import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer, NavigationIndependentTree } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { enableScreens, screensEnabled } from 'react-native-screens';

import { CoveredEdges } from './CoveredEdges';
import { showLibrary, tabsRef } from './navigate';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { useNavigationTheme } from './useNavigationTheme';
import { Inert } from '../components/Inert';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { useHasRail } from '../hooks/useHasRail';
import { useIsWide } from '../hooks/useIsWide';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { noteTab, usePlaceStore } from '../stores/placeStore';

// Phones have this on already. Without it a browser leaves hidden tabs in reach of the Tab key.
if (!screensEnabled()) enableScreens();

const Tab = createBottomTabNavigator<TabRoutes>();

/** A navigation tree of its own, because it stands beside the stack in a wide window. */
export function Tabs(): ReactElement {
  const theme = useNavigationTheme();
  const rail = useHasRail();
  const [firstTab] = useState(() => usePlaceStore.getState().tab);
  const onOtherTab = usePlaceStore(({ tab, screen }) => screen === 'Home' && tab !== 'Library');
  useHardwareBack(onOtherTab, showLibrary);

  return (
    <NavigationIndependentTree>
      <NavigationContainer ref={tabsRef} theme={theme} documentTitle={{ enabled: false }}>
        <Tab.Navigator
          initialRouteName={firstTab}
          backBehavior="none"
          tabBar={(props) => <TabBar {...props} />}
          screenLayout={({ children }) => <Scene>{children}</Scene>}
          screenListeners={({ route }) => ({ focus: () => noteTab(route.name) })}
          screenOptions={{ headerShown: false, tabBarPosition: rail ? 'left' : 'bottom' }}
        >
          <Tab.Screen name="Library" component={LibraryScreen} />
          <Tab.Screen name="Search" component={SearchScreen} />
          <Tab.Screen name="Settings" component={SettingsScreen} />
        </Tab.Navigator>
      </NavigationContainer>
    </NavigationIndependentTree>
  );
}

function Scene({ children }: { readonly children: ReactNode }): ReactElement {
  const wide = useIsWide();
  const rail = useHasRail();
  const folded = usePlaceStore(({ listFolded }) => listFolded);
  return (
    <CoveredEdges left={rail} bottom={!rail} right={wide}>
      <Inert when={wide && folded}>{children}</Inert>
    </CoveredEdges>
  );
}
