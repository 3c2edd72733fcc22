import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import type { DocumentPicker } from '@/lib/interfaces/storage';
import { fromFileUri } from '@/lib/storage/paths';

/** The picked name comes from another app, so it never becomes part of a path. */
const LOCAL_FILE_NAME = 'picked-file';

export const documentPicker: DocumentPicker = {
  async pickFile() {
    try {
      // No `type` filter: providers report GPX and JSON files under many MIME types.
      const [{ uri, name }] = await pick();
      const [copy] = await keepLocalCopy({
        files: [{ uri, fileName: LOCAL_FILE_NAME }],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
      return { path: fromFileUri(copy.localUri), name: name ?? LOCAL_FILE_NAME };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
