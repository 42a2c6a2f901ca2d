import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

const JPEG_QUALITY = 0.95;

export interface ViewCapture {
  /** Returns the URI of a temporary file at the screen's pixel density. Android needs `collapsable={false}` on `view`. */
  captureJpeg(view: View): Promise<string>;
}

export function createViewCapture(): ViewCapture {
  return { captureJpeg: (view) => captureRef(view, { format: 'jpg', quality: JPEG_QUALITY }) };
}
