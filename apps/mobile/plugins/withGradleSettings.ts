import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

const SETTINGS = {
  // The default of 6 MB is too small for a long item list, which is stored twice while it changes.
  AsyncStorage_db_size_in_MB: '256',
  // React Native and react-native-pdf's PDFium each bring the C++ runtime.
  'android.packagingOptions.pickFirsts': '**/libc++_shared.so',
};

const withGradleSettings: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    for (const [name, value] of Object.entries(SETTINGS)) {
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(gradle.modResults, name, value);
    }
    return gradle;
  });

export default withGradleSettings;
