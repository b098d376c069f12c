import * as Linking from 'expo-linking';
import { Share } from 'react-native';

import type { LinkService } from '../systemServices';

export const links: LinkService = {
  openSettings: () => Linking.openSettings(),
  getInitialUrl: () => Linking.getInitialURL(),

  async openUrl(url) {
    await Linking.openURL(url);
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  onUrl(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
