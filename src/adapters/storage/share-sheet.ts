import Share from 'react-native-share';
import type { ShareSheet } from '@/lib/interfaces/storage';
import { toFileUri } from '@/lib/storage/paths';

export const shareSheet: ShareSheet = {
  async shareFile(path, mimeType) {
    await Share.open({ url: toFileUri(path), type: mimeType, failOnCancel: false });
  },
};
