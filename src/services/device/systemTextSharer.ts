import { Share } from 'react-native';

import type { TextSharer } from '../textSharer';

export const systemTextSharer: TextSharer = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};
