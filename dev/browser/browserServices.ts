import { createPhotoPicker } from '@/lib/platform/photoPicker';
import type { Services } from '@/lib/platform/services';
import { createFakeNotifications } from '@dev/fakes/fakeNotifications';

import { createBrowserFilePicker } from './browserFilePicker';
import { createBrowserPhotoStorage } from './browserPhotoStorage';
import { createBrowserSharing } from './browserSharing';
import { createBrowserViewCapture } from './browserViewCapture';

/** Replacements for the services that a browser lacks. */
export function createBrowserServices(): Partial<Services> {
  const photoStorage = createBrowserPhotoStorage();
  return {
    notifications: createFakeNotifications(),
    photoStorage,
    photoPicker: createPhotoPicker(photoStorage),
    filePicker: createBrowserFilePicker(),
    sharing: createBrowserSharing(),
    viewCapture: createBrowserViewCapture(),
  };
}
