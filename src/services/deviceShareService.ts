import { Share } from 'react-native';

import type { ShareService } from './types';

export const deviceShareService: ShareService = {
  async shareMessage(message) {
    // Android ignores the `url` field, so links travel in `message` on both platforms.
    await Share.share({ message });
  },
};
