import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { Sharer } from './services';

export const nativeSharer: Sharer = {
  async share(uri) {
    // expo-sharing never reports a cancel. React Native's Share does, but takes a file only on iOS.
    if (Platform.OS === 'ios') {
      const { action } = await Share.share({ url: uri });
      return action === Share.dismissedAction ? 'cancelled' : 'shared';
    }
    await shareAsync(uri, { mimeType: 'application/pdf', dialogTitle: 'Share PDF' });
    return 'shared';
  },
};
