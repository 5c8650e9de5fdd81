import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { App } from '@foxleaf/mobile/src/App';
import type { DeviceParts } from '@foxleaf/mobile/src/device/parts';

import { addSamples } from './samples/addSamples';
import { exportPdf } from './standIns/exportPdf';
import { addressOf, handOff } from './standIns/handOff';
import { PdfView } from './standIns/PdfView';
import { pickers } from './standIns/pickers';
import { resendScrollEventsOnReveal } from './standIns/scrollEvents';
import { storage } from './standIns/storage';
import { WebPage } from './standIns/WebPage';

const browser: DeviceParts = {
  storage,
  pickers,
  handOff,
  WebPage,
  PdfView,
  newId: () => crypto.randomUUID(),
  exportPdf,
  addressOf,
};

async function start(): Promise<void> {
  if (new URLSearchParams(location.search).has('samples')) await addSamples(browser);
  resendScrollEventsOnReveal();
  registerRootComponent(() => <App device={browser} />);
}

void start();
