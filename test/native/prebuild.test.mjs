// Generates the Android and iOS projects in a copy of the app, and reads what a build would get.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';

import plugins from 'expo/config-plugins.js';

const APP = path.join(import.meta.dirname, '../../apps/mobile');
// Beside the app, so that it finds the same packages.
const copy = fs.mkdtempSync(path.join(APP, '../.prebuild-'));

const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const run = (command) => execSync(command, { cwd: copy, env, encoding: 'utf8' });
const at = (file) => path.resolve(copy, file);
const textOf = (file) => fs.readFileSync(at(file), 'utf8');

const manifestOf = async (file) =>
  (await plugins.AndroidConfig.Manifest.readAndroidManifestAsync(at(file))).manifest;

async function permissionsOf(file) {
  if (!fs.existsSync(at(file)) || !textOf(file).includes('uses-permission')) return [];
  const manifest = await manifestOf(file);
  const entries = ['uses-permission', 'uses-permission-sdk-23'].flatMap(
    (tag) => manifest[tag] ?? [],
  );
  return entries.map(({ $ }) => ({
    name: $['android:name'],
    removed: $['tools:node'] === 'remove',
  }));
}

const appManifest = (variant) => `android/app/src/${variant}/AndroidManifest.xml`;

/** The Android folder of each library that gets linked, by Expo or by React Native. */
function linkedLibraries() {
  const linked = (command) =>
    JSON.parse(run(`npx expo-modules-autolinking ${command} --platform android --json`));
  return [
    ...linked('resolve').modules.flatMap(({ projects = [] }) => projects),
    ...Object.values(linked('react-native-config').dependencies).map(
      (each) => each.platforms.android,
    ),
  ].flatMap((project) => project?.sourceDir ?? []);
}

before(() => {
  for (const part of ['app.json', 'package.json', 'assets', 'plugins']) {
    fs.cpSync(path.join(APP, part), at(part), { recursive: true });
  }
  run('npx expo prebuild --no-install');
});

after(() => fs.rmSync(copy, { recursive: true }));

test('a release drops every permission that the template or a library asks for', async () => {
  const manifests = [
    appManifest('main'),
    appManifest('release'),
    ...linkedLibraries().flatMap((folder) =>
      ['AndroidManifest.xml', 'AndroidManifestNew.xml'].map((name) => `${folder}/src/main/${name}`),
    ),
  ];
  const all = (await Promise.all(manifests.map(permissionsOf))).flat();
  const asked = all.filter(({ removed }) => !removed).map(({ name }) => name);
  const kept = asked.filter((name) => !all.some((other) => other.name === name && other.removed));
  assert.ok(asked.includes('android.permission.WAKE_LOCK'), "blob-util's manifest was not read");
  assert.deepEqual(kept, []);
});

test('a development build can still reach Metro', async () => {
  const kept = (await permissionsOf(appManifest('main'))).filter(({ removed }) => !removed);
  assert.deepEqual(kept, [{ name: 'android.permission.INTERNET', removed: false }]);
});

test("Android's cloud backup is off", async () => {
  const { application } = await manifestOf(appManifest('main'));
  assert.equal(application[0].$['android:allowBackup'], 'false');
});

test('Gradle gets the raised storage cap and one C++ runtime', () => {
  const settings = textOf('android/gradle.properties');
  assert.match(settings, /^AsyncStorage_db_size_in_MB=256$/m);
  assert.match(settings, /^android\.packagingOptions\.pickFirsts=.*libc\+\+_shared\.so$/m);
  assert.match(textOf('android/app/build.gradle'), /"pickFirsts"[^]*android\.packagingOptions\./);
});

test("Gradle can find react-native-pdf's viewer, which is on JitPack", () => {
  assert.match(textOf('android/build.gradle'), /jitpack\.io/);
});

test('both platforms have the icon, and a splash for each theme', () => {
  const res = 'android/app/src/main/res';
  const catalogue = 'ios/Foxleaf/Images.xcassets';
  const [icon] = JSON.parse(textOf(`${catalogue}/AppIcon.appiconset/Contents.json`)).images;
  for (const picture of [
    `${res}/mipmap-xxxhdpi/ic_launcher_foreground.webp`,
    `${res}/drawable-xxxhdpi/splashscreen_logo.png`,
    `${res}/drawable-night-xxxhdpi/splashscreen_logo.png`,
    `${catalogue}/AppIcon.appiconset/${icon.filename}`,
    `${catalogue}/SplashScreenLogo.imageset/dark_image@3x.png`,
  ]) {
    assert.ok(fs.statSync(at(picture)).size > 2000, `${picture} is blank`);
  }
  assert.match(textOf(`${res}/values/colors.xml`), /splashscreen_background">#FBF3EA/);
  assert.match(textOf(`${res}/values-night/colors.xml`), /splashscreen_background">#000000/);
});

test('the app turns with the device, runs on tablets and follows the system theme', async () => {
  const { application } = await manifestOf(appManifest('main'));
  assert.equal(application[0].activity[0].$['android:screenOrientation'], 'unspecified');
  const plist = textOf('ios/Foxleaf/Info.plist');
  assert.match(plist, /UIInterfaceOrientationLandscapeLeft/);
  assert.match(plist, /UIUserInterfaceStyle<\/key>\s*<string>Automatic/);
  assert.match(textOf('ios/Foxleaf.xcodeproj/project.pbxproj'), /TARGETED_DEVICE_FAMILY = "1,2"/);
});

test('iOS adopts the scene life cycle, without which an Xcode 27 build aborts at launch', () => {
  assert.match(textOf('ios/Foxleaf/Info.plist'), /<string>EXExpoAppSceneDelegate<\/string>/);
  const appDelegate = textOf('ios/Foxleaf/AppDelegate.swift');
  assert.match(appDelegate, /ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(appDelegate, /startReactNative/);
});

test('iOS is asked for no permission', () => {
  assert.doesNotMatch(textOf('ios/Foxleaf/Info.plist'), /UsageDescription/);
});
