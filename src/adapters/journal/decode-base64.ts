import { toByteArray } from 'base64-js';

/** Android's `Base64.DEFAULT` breaks lines, which `toByteArray` does not accept. */
export function decodeBase64(base64: string): Uint8Array {
  return toByteArray(base64.replace(/\s/g, ''));
}
