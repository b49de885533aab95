import { Linking } from 'react-native';
import type { Links } from '../services';

export const links: Links = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSystemSettings: () => Linking.openSettings(),
};
