import { captureRef } from 'react-native-view-shot';
import type { ViewCapturer } from '@/lib/interfaces/journal';
import { decodeBase64 } from './decode-base64';

export const viewCapturer: ViewCapturer = {
  async captureView(view, { width, height }) {
    const base64 = await captureRef(view, {
      width,
      height,
      sizeUnit: 'px',
      format: 'jpg',
      quality: 0.92,
      result: 'base64',
      // The default strategy on iOS fails for views that are much taller than the screen.
      useRenderInContext: true,
    });
    return decodeBase64(base64);
  },
};
