import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '@/lib/platform/viewCapture';

/** html2canvas, which view-shot uses in a browser, ignores object-fit and supports background-size. */
function copyImageToBackground(image: HTMLImageElement): void {
  if (!(image.offsetParent instanceof HTMLElement)) return;
  image.offsetParent.style.background = `url("${image.src}") center / cover no-repeat`;
  image.setAttribute('data-html2canvas-ignore', 'true');
}

/** A browser has no temporary files, so a capture is a data URI. */
export function createBrowserViewCapture(): ViewCapture {
  return {
    captureJpeg(view) {
      if (view instanceof HTMLElement) view.querySelectorAll('img').forEach(copyImageToBackground);
      return captureRef(view, { format: 'jpg', result: 'data-uri' });
    },
  };
}
