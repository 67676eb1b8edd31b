import { useEffect, useState } from 'react';

import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '@haulfinch/data';

import type {
  ImageSource,
  PickedImage,
  PickFailure,
} from '@app/services/photoServices';
import { useServices } from '@app/services/ServicesContext';

export type ImageFailure = PickFailure | 'tooLarge' | 'missing';

/** A form's image. Its temporary file is deleted on replacement and on unmount. */
export function usePickedImage() {
  const { imagePicker } = useServices();
  const [image, setImage] = useState<PickedImage>();
  const [failure, setFailure] = useState<ImageFailure>();

  useEffect(() => {
    if (!image) return undefined;
    return () => void imagePicker.releaseImage(image);
  }, [image, imagePicker]);

  async function pickImage(source: ImageSource) {
    setFailure(undefined);
    const result = await imagePicker.pickImage(source);
    if (result.status === 'cancelled') return;
    if (result.status === 'failed') {
      setFailure(result.failure);
      return;
    }
    const { sizeBytes, pixelCount } = result.image;
    if (sizeBytes > MAX_PHOTO_BYTES || pixelCount > MAX_PHOTO_PIXELS) {
      setFailure('tooLarge');
      await imagePicker.releaseImage(result.image);
      return;
    }
    setImage(result.image);
  }

  return {
    image,
    failure,
    pickImage,
    reportMissingImage: () => setFailure('missing'),
  };
}
