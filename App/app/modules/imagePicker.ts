import { Platform } from 'react-native';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { unlink } from '@dr.pogodin/react-native-fs';

import type { ImagePicker, PickResult } from '@app/services/photoServices';

const MAX_EDGE_PX = 2048;

/** The result is a JPEG, also for HEIC. A PNG from the gallery stays a PNG. */
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_EDGE_PX,
  maxHeight: MAX_EDGE_PX,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

export const imagePicker: ImagePicker = {
  async pickImage(source) {
    if (source === 'camera') return captureImage();
    return toPickResult(await launchImageLibrary(PICKER_OPTIONS));
  },

  // After a failure, the system deletes the temporary file later.
  releaseImage: ({ uri }) => unlink(uri).catch(() => {}),
};

async function captureImage(): Promise<PickResult> {
  // On iOS the picker does not check the permission, and opens a black
  // viewfinder. Android's camera app needs none while the manifest lacks CAMERA.
  if (Platform.OS === 'ios') {
    const permissionStatus = await request('ios.permission.CAMERA');
    if (permissionStatus === 'unavailable')
      return { status: 'failed', failure: 'cameraUnavailable' };
    if (permissionStatus !== 'granted')
      return { status: 'failed', failure: 'permissionDenied' };
  }
  return toPickResult(await launchCamera(PICKER_OPTIONS));
}

function toPickResult(response: ImagePickerResponse): PickResult {
  if (response.didCancel) return { status: 'cancelled' };
  if (response.errorCode === 'camera_unavailable')
    return { status: 'failed', failure: 'cameraUnavailable' };

  const { uri, fileSize, width = 0, height = 0 } = response.assets?.[0] ?? {};
  // A file that cannot be decoded is returned with a width of 0 or -1.
  if (!uri || !fileSize || width <= 0)
    return { status: 'failed', failure: 'unreadable' };
  return {
    status: 'picked',
    image: { uri, sizeBytes: fileSize, pixelCount: width * height },
  };
}
