// Reads the source maps that `npm run build:mobile` has just written.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

const BUNDLES = path.join(import.meta.dirname, '../../apps/mobile/dist/_expo/static/js');

const NOT_FOR_PHONES = /^\/(dev|test|bench)\/|\/node_modules\/(idb|react-dom|react-native-web)\//;

function readSourcePaths(platform) {
  const directory = path.join(BUNDLES, platform);
  return fs
    .readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(fs.readFileSync(path.join(directory, name), 'utf8')).sources);
}

for (const platform of ['android', 'ios']) {
  const sources = readSourcePaths(platform);

  test(`the ${platform} bundle holds the real parts, and nothing from dev/ or test/`, () => {
    assert.ok(sources.includes('/apps/mobile/src/device/storage.ts'));
    assert.deepEqual(
      sources.filter((source) => NOT_FOR_PHONES.test(source)),
      [],
    );
  });

  // The browser variant calls `new TextDecoder('latin1')` on load, which Expo's decoder rejects.
  test(`the ${platform} bundle holds only the native variant of @exodus/bytes`, () => {
    assert.ok(sources.includes('/node_modules/@exodus/bytes/fallback/platform.native.js'));
    assert.deepEqual(
      sources.filter((source) => /@exodus\/bytes\/.*\.browser\.js$/.test(source)),
      [],
    );
  });
}
