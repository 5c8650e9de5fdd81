import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { bundle } from './bundle';
import { cMaps } from './cMaps';
import { pageHtml } from './pageHtml';
import { getToolbars } from '../src/editor/commands/commandTable';

const ROOT = path.join(__dirname, '..');
const DIST = path.join(ROOT, 'dist');

async function bundleFolder(folder: string, globalName?: string) {
  const files = await readdir(path.join(ROOT, 'src', folder));
  return Promise.all(
    files.map(async (file) => ({
      name: path.parse(file).name,
      ...(await bundle(path.join(ROOT, 'src', folder, file), globalName)),
    })),
  );
}

/** Each result is a JSON module, which any bundler can hold without parsing what is inside. */
async function buildAll(): Promise<void> {
  const [parts, entries] = await Promise.all([
    bundleFolder('parts', 'foxleafPart'),
    bundleFolder('entries'),
  ]);
  const partScripts = parts.map(({ script }) => script);
  const results = [
    ...parts.map(({ name, script }) => ({ name, text: script })),
    ...entries.map((entry) => ({ name: entry.name, text: pageHtml(entry, partScripts) })),
    { name: 'cMaps', text: await cMaps() },
  ];

  await rm(DIST, { recursive: true, force: true });
  await mkdir(DIST);
  for (const { name, text } of results) {
    await writeFile(path.join(DIST, `${name}.json`), JSON.stringify({ text }));
    console.log(`${name.padEnd(16)}${String(Math.round(text.length / 1024)).padStart(6)} KB`);
  }
  const loaders = results.map(({ name }) => `  ${name}: () => import('./${name}.json'),`);
  await writeFile(
    path.join(DIST, 'index.js'),
    `const loaders = {\n${loaders.join('\n')}\n};\n` +
      'export const loadBuilt = async (name) => (await loaders[name]()).default.text;\n' +
      `export const toolbars = ${JSON.stringify(getToolbars())};\n`,
  );
}

void buildAll();
