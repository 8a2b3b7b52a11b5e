import Share from 'react-native-share';

import type { ShareSheet } from '../services/ShareSheet';
import { convertPathToFileUri } from './fileUri';

export const shareSheet: ShareSheet = {
  async shareFile(path, mimeType): Promise<void> {
    await Share.open({ url: convertPathToFileUri(path), type: mimeType, failOnCancel: false });
  },
};
