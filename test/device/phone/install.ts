// Puts doubles in place of the native modules, so that each library's own JavaScript still runs.
// Import it before anything that loads one of those libraries.
import { getRandomValues } from 'node:crypto';

import { NativeModules } from 'react-native';

import { RNCAsyncStorage, rows } from './asyncStorage';
import { disk } from './disk';
import { ExponentFileSystem, FileSystem } from './fileSystem';
import {
  ExpoDocumentPicker,
  ExpoPrint,
  ExpoSharing,
  ReactNativeBlobUtil,
  system,
} from './otherApps';

jest.mock('expo-file-system', () => jest.requireActual('expo-file-system'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('expo-file-system/legacy'));
jest.mock('react-native-webview', () => jest.requireActual('./views'));
jest.mock('react-native-pdf', () => jest.requireActual('./views').Pdf);

const expoModules = {
  FileSystem,
  ExponentFileSystem,
  ExpoDocumentPicker,
  ExpoSharing,
  ExpoPrint,
  ExpoCrypto: { getRandomValues },
};

const core = jest.requireMock('expo-modules-core');
for (const lookUp of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const preset = core[lookUp];
  core[lookUp] = (name) => expoModules[name] ?? preset(name);
}
Object.assign(NativeModules, { RNCAsyncStorage, ReactNativeBlobUtil });

afterEach(() => {
  disk.erase();
  rows.clear();
  Object.assign(system, { hasViewer: true, received: [] });
});
