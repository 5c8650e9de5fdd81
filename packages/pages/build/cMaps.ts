import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

const FOLDER = path.join(path.dirname(require.resolve('pdfjs-dist/package.json')), 'cmaps');

/** pdf.js's character maps, as JSON from file name to base64. CJK text comes out empty without them. */
export async function cMaps(): Promise<string> {
  const maps: Record<string, string> = {};
  for (const name of await readdir(FOLDER)) {
    if (name.endsWith('.bcmap')) maps[name] = await readFile(path.join(FOLDER, name), 'base64');
  }
  return JSON.stringify(maps);
}
