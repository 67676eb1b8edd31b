import type { PhotoServices } from '@app/services/photoServices';

import type { Persistence } from '../MemoryPersistence';
import { FakeFiles } from './FakeFiles';
import { FakeImagePicker } from './FakeImagePicker';

export interface FakePhotoServices extends PhotoServices {
  imagePicker: FakeImagePicker;
}

export function createFakePhotoServices({
  persistence,
}: {
  persistence: Persistence;
}): FakePhotoServices {
  return {
    imagePicker: new FakeImagePicker(),
    files: new FakeFiles(persistence),
  };
}
