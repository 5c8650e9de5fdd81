import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { exportPdf } from './src/device/exportPdf';
import { handOff } from './src/device/handOff';
import { newId } from './src/device/newId';
import type { DeviceParts } from './src/device/parts';
import { PdfView } from './src/device/PdfView';
import { dropOldPicks, pickFiles } from './src/device/pickFiles';
import { pickFolder } from './src/device/pickFolder';
import { keepOutOfCloudBackups, uriOf } from './src/device/sandbox';
import { storage } from './src/device/storage';
import { WebPage } from './src/device/WebPage';

const phone: DeviceParts = {
  storage,
  pickers: { files: pickFiles, folder: pickFolder },
  handOff,
  WebPage,
  PdfView,
  newId,
  exportPdf,
  addressOf: (path) => Promise.resolve({ uri: uriOf(path), release: () => undefined }),
};

// Neither may keep the app from starting, and both run again at the next launch.
void Promise.allSettled([keepOutOfCloudBackups(), dropOldPicks()]);

registerRootComponent(() => <App device={phone} />);
