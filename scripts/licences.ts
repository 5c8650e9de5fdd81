import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { bundle } from '../packages/pages/build/bundle';

const ROOT = path.join(__dirname, '..');
const OUTPUT = 'apps/mobile/assets/licences.json';
const SHIPPED_WORKSPACES = ['apps/mobile', 'packages/core', 'packages/pages'];
/** These ship as one file that already holds their own dependencies. */
const PREBUNDLED = ['jszip'];

const PACKAGE_FOLDER = /node_modules\/(?:.*node_modules\/)?(?:@[^/]+\/)?[^/]+/;
const NOTICE_FILE = /^(licen[cs]e|copying|notice)/i;

const read = (file: string): string => readFileSync(path.join(ROOT, file), 'utf8');
const manifestOf = (folder: string) => JSON.parse(read(`${folder}/package.json`));
const filesIn = (folder: string, recursive = false): string[] =>
  readdirSync(path.join(ROOT, folder), { recursive }).map((name) => `${folder}/${name}`);

const dependenciesOf = (folder: string): string[] =>
  Object.keys(manifestOf(folder).dependencies ?? {}).map((name) => `node_modules/${name}`);

function phoneSources(): string[] {
  const maps = filesIn('apps/mobile/dist', true).filter((file) => file.endsWith('.map'));
  return maps.flatMap((map) => JSON.parse(read(map)).sources);
}

async function pageSources(): Promise<string[]> {
  const entries = ['entries', 'parts'].flatMap((name) => filesIn(`packages/pages/src/${name}`));
  const bundles = await Promise.all(entries.map((entry) => bundle(path.join(ROOT, entry))));
  return bundles.flatMap(({ sources }) => sources);
}

/** Unwraps hard line breaks, so that the text fits any screen. */
function paragraphsOf(folder: string): string[] {
  return filesIn(folder)
    .filter((file) => NOTICE_FILE.test(path.basename(file)))
    .flatMap((file) => read(file).split(/\n\s*\n/))
    .map((paragraph) =>
      paragraph
        .replace(/[-=*]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean);
}

/** Lists every package with code in the phone bundles or the pages, and those with native code. */
async function writeLicences(): Promise<void> {
  const sources = [
    ...phoneSources(),
    ...(await pageSources()),
    ...SHIPPED_WORKSPACES.flatMap(dependenciesOf),
    ...PREBUNDLED.flatMap((name) => dependenciesOf(`node_modules/${name}`)),
  ];
  const folders = [...new Set(sources.flatMap((source) => PACKAGE_FOLDER.exec(source) ?? []))]
    .filter((folder) => existsSync(path.join(ROOT, folder, 'package.json')))
    .filter((folder) => !folder.includes('@foxleaf/'));
  const folderByName = new Map(folders.map((folder) => [manifestOf(folder).name, folder]));

  // Most notices differ only in their first lines, so each paragraph is stored once.
  const paragraphs: string[] = [];
  const numberOf = (text: string): number =>
    paragraphs.includes(text) ? paragraphs.indexOf(text) : paragraphs.push(text) - 1;
  const packages = [...folderByName]
    .sort(([one], [other]) => one.localeCompare(other, 'en'))
    .map(([name, folder]) => ({
      name,
      licence: manifestOf(folder).license ?? 'See its notice',
      notice: paragraphsOf(folder).map(numberOf),
    }));

  writeFileSync(path.join(ROOT, OUTPUT), `${JSON.stringify({ packages, paragraphs })}\n`);
  console.log(`${packages.length} packages written to ${OUTPUT}`);
}

void writeLicences();
