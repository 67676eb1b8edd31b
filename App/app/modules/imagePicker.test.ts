import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => ({ request: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));

const ASSET = {
  uri: 'file:///tmp/a.jpg',
  fileSize: 900,
  width: 40,
  height: 30,
};

test('requests a resized photo in a compatible format', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  await imagePicker.pickImage('gallery');

  expect(launchImageLibrary).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    maxWidth: 2048,
    maxHeight: 2048,
    quality: 0.8,
    assetRepresentationMode: 'compatible',
  });
});

test.each([
  [
    { assets: [ASSET] },
    {
      status: 'picked',
      image: { uri: 'file:///tmp/a.jpg', sizeBytes: 900, pixelCount: 1200 },
    },
  ],
  [{ didCancel: true }, { status: 'cancelled' }],
  [
    { errorCode: 'camera_unavailable' },
    { status: 'failed', failure: 'cameraUnavailable' },
  ],
  [{ errorCode: 'others' }, { status: 'failed', failure: 'unreadable' }],
  [
    { assets: [{ ...ASSET, width: -1, height: -1 }] },
    { status: 'failed', failure: 'unreadable' },
  ],
])('maps the response %j', async (response, expectedResult) => {
  request.mockResolvedValue('granted');
  launchCamera.mockResolvedValue(response);

  expect(await imagePicker.pickImage('camera')).toEqual(expectedResult);
});

test('requires the camera permission on iOS only', async () => {
  request.mockResolvedValue('blocked');
  launchCamera.mockResolvedValue({ assets: [ASSET] });

  expect(await imagePicker.pickImage('camera')).toMatchObject(
    Platform.select({
      ios: { failure: 'permissionDenied' },
      android: { status: 'picked' },
    }),
  );
});
