import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { hasCode } from './nativeError';
import type { HandOff } from './parts';
import { barePathOf, uriOf } from './sandbox';

export const handOff: HandOff = {
  async openWith(path, mimeType) {
    try {
      // iOS lists the apps that can open a file in its share sheet, and never says there are none.
      if (Platform.OS === 'ios') await handOff.share(path, mimeType);
      // With a chooser title, Android would not say so either.
      else await BlobUtil.android.actionViewIntent(barePathOf(uriOf(path)), mimeType);
      return 'opened';
    } catch (error) {
      if (hasCode(error, 'ENOAPP')) return 'no-app';
      throw error;
    }
  },
  share: (path, mimeType) => shareAsync(uriOf(path), { mimeType }),
  openLink: async (url) => void (await Linking.openURL(url)),
  copyText: async (text) => void (await setStringAsync(text)),
};
