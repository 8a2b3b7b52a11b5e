import { setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '../services/Clipboard';

export const clipboard: Clipboard = {
  async copyText(text): Promise<void> {
    await setStringAsync(text);
  },
};
