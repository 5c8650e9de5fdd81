import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect } from 'react';

import { HomeScreen } from './HomeScreen';
import { closeScreen, stackRef } from './navigate';
import type { ItemParams, StackRoutes } from './routes';
import { useNavigationTheme } from './useNavigationTheme';
import { useIsWide } from '../hooks/useIsWide';
import { useTheme } from '../hooks/useTheme';
import { AboutScreen } from '../screens/about/AboutScreen';
import { LicencesScreen } from '../screens/about/LicencesScreen';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { RestoreScreen } from '../screens/backup/RestoreScreen';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { ViewerScreen } from '../screens/viewer/ViewerScreen';
import { useLibraryStore } from '../stores/libraryStore';
import { noteScreen, usePlaceStore } from '../stores/placeStore';
import { services } from '../stores/services';

/** Long enough for the first rows, or a closing screen, to have been drawn. */
const SETTLE_MS = 500;

const Stack = createNativeStackNavigator<StackRoutes>();

function reportScreen(): void {
  const route = stackRef.getCurrentRoute();
  const params: ItemParams | undefined = route?.params;
  if (route) noteScreen(route.name, params?.itemId);
}

/** Keeps an empty Editor loaded out of sight, so that a note opens on a page that is ready. */
function useWarmEditor(): void {
  const editing = usePlaceStore(({ screen }) => screen === 'Editor');
  useEffect(() => {
    if (editing) return;
    const timer = setTimeout(() => {
      if (stackRef.getCurrentRoute()?.name !== 'Editor') stackRef.current?.preload('Editor', {});
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [editing]);
}

function useCloseWhenDeleted(): void {
  const id = usePlaceStore(({ openItemId }) => openItemId);
  const deleted = useLibraryStore(() => id !== undefined && !services().library.item(id));
  useEffect(() => {
    if (deleted) closeScreen();
  }, [deleted]);
}

export function ScreenStack(): ReactElement {
  const { reduceMotion } = useTheme();
  const theme = useNavigationTheme();
  const wide = useIsWide();
  useWarmEditor();
  useCloseWhenDeleted();
  return (
    <NavigationContainer
      ref={stackRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onStateChange={reportScreen}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: reduceMotion || wide ? 'none' : 'default',
          // Only the edge swipes back: the rest of the screen selects text and turns pages.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Viewer" component={ViewerScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
