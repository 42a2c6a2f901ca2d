import type { ViewCapture } from '@/lib/platform/viewCapture';

export function createFakeViewCapture(): ViewCapture {
  return { captureJpeg: async () => 'memory://capture.jpg' };
}
