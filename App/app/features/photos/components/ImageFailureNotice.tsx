import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '@haulfinch/data';

import { Notice } from '@app/components/Notice';
import { useServices } from '@app/services/ServicesContext';

import type { ImageFailure } from '../hooks/usePickedImage';

const FAILURE_TEXTS: Record<ImageFailure, { message: string; detail: string }> =
  {
    permissionDenied: {
      message: 'Camera access is off',
      detail: 'Allow it in Settings, or choose from the gallery.',
    },
    cameraUnavailable: {
      message: "The camera isn't available",
      detail: 'Choose a photo from the gallery.',
    },
    unreadable: {
      message: "Couldn't read this as a photo",
      detail: 'Take it again, or choose another.',
    },
    missing: {
      message: 'Add a photo first',
      detail: 'Use the camera, or choose from the gallery.',
    },
    tooLarge: {
      message: 'This photo is too large',
      detail: `Choose one of up to ${MAX_PHOTO_BYTES / 1024 ** 2} MB and ${MAX_PHOTO_PIXELS / 1e6} megapixels.`,
    },
  };

export function ImageFailureNotice({ failure }: { failure: ImageFailure }) {
  const { systemSettings } = useServices();
  const settingsAction = {
    label: 'Settings',
    onPress: () => void systemSettings.openPage('app'),
  };
  return (
    <Notice
      tone="warning"
      {...FAILURE_TEXTS[failure]}
      action={failure === 'permissionDenied' ? settingsAction : undefined}
    />
  );
}
