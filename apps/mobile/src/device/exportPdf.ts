import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { Refusal } from '@foxleaf/core/refusal';
import { sizeLabel } from '@foxleaf/core/text/labels';

import { handOff } from './handOff';
import { fileToWrite } from './sandbox';

/** In points. Only iOS reads the margins: Android takes them from the HTML's `@page`. */
const A4 = { width: 595, height: 842, margins: { top: 56, right: 56, bottom: 56, left: 56 } };

/**
 * Android's WebView loads HTML as a base64 data URL, and loads an empty page, with no error, when
 * that URL exceeds 20 MiB. One kilobyte is left for the URL's header.
 */
const MAX_ANDROID_HTML_BYTES = 15 * 1024 * 1024 - 1024;

export async function exportPdf(html: string, path: string): Promise<void> {
  if (Platform.OS === 'android' && utf8fromStringLoose(html).length > MAX_ANDROID_HTML_BYTES) {
    const limit = sizeLabel(MAX_ANDROID_HTML_BYTES);
    throw new Refusal(`With its pictures this is over ${limit}, too large to make a PDF of`);
  }
  // Without `textZoom`, Android would print at the size of the system's font setting.
  const { uri } = await printToFileAsync({ html, ...A4, textZoom: 100 });
  await new File(uri).move(fileToWrite(path), { overwrite: true });
  await handOff.share(path, 'application/pdf');
}
