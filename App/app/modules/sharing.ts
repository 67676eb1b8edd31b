import { Share } from 'react-native';

import type { Sharing } from '@app/services/types';

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};
