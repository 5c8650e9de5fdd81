import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { handOff } from './handOff';
import { fileToWrite } from './sandbox';

/** In points. Only iOS reads the margins: Android takes them from the HTML's `@page`. */
const A4 = { width: 595, height: 842, margins: { top: 56, right: 56, bottom: 56, left: 56 } };

export async function exportPdf(html: string, path: string): Promise<void> {
  // Without `textZoom`, Android would print at the size of the system's font setting.
  const { uri } = await printToFileAsync({ html, ...A4, textZoom: 100 });
  await new File(uri).move(fileToWrite(path), { overwrite: true });
  await handOff.share(path, 'application/pdf');
}
