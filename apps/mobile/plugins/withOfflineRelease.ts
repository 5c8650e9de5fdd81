import { AndroidConfig, type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

const RELEASE_MANIFEST: AndroidConfig.Manifest.AndroidManifest = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': [
      { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
    ],
    queries: [],
  },
};

/** Takes the network from release builds only, since a development build loads from Metro. */
const withOfflineRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (android) => {
      await AndroidConfig.Manifest.writeAndroidManifestAsync(
        `${android.modRequest.platformProjectRoot}/app/src/release/AndroidManifest.xml`,
        RELEASE_MANIFEST,
      );
      return android;
    },
  ]);

export default withOfflineRelease;
