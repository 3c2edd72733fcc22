import { CachesDirectoryPath, unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { Image } from 'react-native-compressor';
import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoLibrary } from '@/lib/interfaces/journal';
import { decodeBase64 } from './decode-base64';

const FILE_SCHEME = 'file://';
const MAXIMUM_SIDE_PX = 1600;
const JPEG_QUALITY = 0.8;

/** The system's picker runs outside the app, so it needs no permission. */
export const photoLibrary: PhotoLibrary = {
  async pickPhotos(maximumCount) {
    const response = await launchImageLibrary({ mediaType: 'photo', selectionLimit: maximumCount });
    if (response.errorCode !== undefined) {
      throw new Error(`launchImageLibrary failed: ${response.errorCode} ${response.errorMessage}`);
    }
    return (response.assets ?? []).map(({ uri }) => ({ readJpeg: () => readJpeg(uri) }));
  },
};

/** Always re-encodes, because iOS labels HEIC data as JPEG. */
async function readJpeg(uri: string | undefined): Promise<Uint8Array> {
  // On iOS, the compressor crashes the app on anything but a file URI.
  if (!uri?.startsWith(FILE_SCHEME)) throw new Error(`uri is not a file URI: ${uri}`);
  try {
    // With URI output, the compressor may return the input file unchanged.
    const base64 = await Image.compress(uri, {
      compressionMethod: 'manual',
      maxWidth: MAXIMUM_SIDE_PX,
      maxHeight: MAXIMUM_SIDE_PX,
      quality: JPEG_QUALITY,
      output: 'jpg',
      returnableOutputType: 'base64',
    });
    return decodeBase64(base64);
  } finally {
    await deleteTemporaryCopy(uri.slice(FILE_SCHEME.length));
  }
}

/** The picker's copy has GPS metadata. Android can also return the user's original, which must stay. */
async function deleteTemporaryCopy(path: string): Promise<void> {
  const isCopy = Platform.OS === 'ios' || path.startsWith(`${CachesDirectoryPath}/`);
  // The system purges a copy that cannot be deleted now.
  if (isCopy) await unlink(path).catch(() => undefined);
}
