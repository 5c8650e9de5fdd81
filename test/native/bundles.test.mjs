// Reads the source maps that `npm run build:mobile` has just written.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

const BUNDLES = path.join(import.meta.dirname, '../../apps/mobile/dist/_expo/static/js');

const NOT_FOR_PHONES = /^\/(dev|test|bench)\/|\/node_modules\/(idb|react-dom|react-native-web)\//;

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle holds the real parts, and nothing from dev/ or test/`, () => {
    const folder = path.join(BUNDLES, platform);
    const sources = fs
      .readdirSync(folder)
      .filter((name) => name.endsWith('.map'))
      .flatMap((name) => JSON.parse(fs.readFileSync(path.join(folder, name), 'utf8')).sources);

    assert.ok(sources.includes('/apps/mobile/src/device/storage.ts'));
    assert.deepEqual(
      sources.filter((source) => NOT_FOR_PHONES.test(source)),
      [],
    );
  });
}
