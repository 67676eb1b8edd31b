import type { PhotoServices } from '@app/services/photoServices';

import { files } from './files';
import { imagePicker } from './imagePicker';

export function createPhotoServices(): PhotoServices {
  return { imagePicker, files };
}
