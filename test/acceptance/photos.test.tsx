import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { signOut } from '@app/features/auth/session';

import { createScenario } from '../support/app/createScenario';
import { openTagDetail } from '../support/app/openTagDetail';
import { fillField, pressButton, pressText } from '../support/app/userActions';

/** 8 × 8 pixels of one colour. */
const IMAGE = {
  uri: 'data:image/jpeg;base64,/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAP/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAABQb/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCoCfNv/9k=',
  sizeBytes: 270,
  pixelCount: 64,
};
const OFFLINE = {
  prepareServices: ({ network }) => network.setAirplaneMode(true),
};

async function openPhotosTab() {
  fireEvent.press(await screen.findByRole('tab', { name: 'Photos' }));
}

async function openPhotos({ isOffline = false } = {}) {
  const scenario = await createScenario();
  const context = await openTagDetail(scenario);
  await openPhotosTab();
  await screen.findByText('No photos');
  const { services } = context.phone;
  act(() => services.network.setAirplaneMode(isOffline));

  async function getStoredCaptions() {
    const { items } = await scenario.driver.get(
      `/tags/${context.tag.id}/photos`,
    );
    return items.map(({ caption }) => caption);
  }
  return { ...scenario, ...context, ...services, getStoredCaptions };
}

async function restartToPhotos(phone, options = {}) {
  const restartedPhone = await phone.restart(options);
  await pressText('Vaccines pallet 7');
  await openPhotosTab();
  return restartedPhone;
}

async function takePhoto(phone, result = { status: 'picked', image: IMAGE }) {
  phone.services.imagePicker.setUserAction(async () => result);
  await pressButton('Add photo');
  await pressButton('Camera');
}

async function addPhoto(phone) {
  await takePhoto(phone);
  await screen.findByLabelText('Chosen photo');
  await fillField('Caption', 'Dented pallet');
  await pressButton('Save');
  await screen.findByText('Dented pallet');
}

async function deletePhoto() {
  await pressText('Dented pallet');
  await pressButton('Delete photo');
  await pressButton('Delete');
  await screen.findByRole('button', { name: 'Add photo' });
}

async function drainUploadQueue(phone) {
  await act(async () => {
    phone.services.network.setAirplaneMode(false);
    await phone.waitForUploads();
  });
}

async function deleteFiles(files, directory) {
  for (const file of await files.listFiles(directory))
    await files.deleteFile(file);
}

test('check 9: a photo appears in the grid, and is gone after deleting and refreshing', async () => {
  const { phone, getStoredCaptions } = await openPhotos();
  await addPhoto(phone);
  await drainUploadQueue(phone);
  expect(await getStoredCaptions()).toEqual(['Dented pallet']);

  await deletePhoto();
  await drainUploadQueue(phone);
  await restartToPhotos(phone);

  expect(await screen.findByText('No photos')).toBeVisible();
  expect(await getStoredCaptions()).toEqual([]);
});

test('uploads an offline rename and photo once after a restart and a reconnection', async () => {
  const { phone, files, getStoredTag, getStoredCaptions } = await openPhotos({
    isOffline: true,
  });
  await addPhoto(phone);
  await pressButton('Rename');
  await fillField('Name', 'Insulin');
  await pressButton('Save');
  await screen.findByText('2 queued');
  const restartedPhone = await phone.restart(OFFLINE);
  await pressText('Insulin');
  await openPhotosTab();
  await screen.findByText('Not sent yet');

  await drainUploadQueue(restartedPhone);

  await waitFor(() =>
    expect(screen.queryByText(/queued|Not sent yet/)).toBeNull(),
  );
  expect(screen.getAllByText('Dented pallet')).toHaveLength(1);
  expect((await getStoredTag()).name).toBe('Insulin');
  expect(await getStoredCaptions()).toEqual(['Dented pallet']);
  expect(await files.listFiles('uploads')).toEqual([]);
});

test('adds a photo from the gallery', async () => {
  const { phone, imagePicker, getStoredCaptions } = await openPhotos();
  const pickImage = jest
    .spyOn(imagePicker, 'pickImage')
    .mockResolvedValue({ status: 'picked', image: IMAGE });
  await pressButton('Add photo');

  await pressButton('Gallery');
  await screen.findByLabelText('Chosen photo');
  await pressButton('Save');
  await screen.findByLabelText('Thumbnail');
  await drainUploadQueue(phone);

  expect(pickImage).toHaveBeenCalledWith('gallery');
  expect(await getStoredCaptions()).toEqual(['']);
});

test('never sends a queued photo that was deleted', async () => {
  const { phone, files, getStoredCaptions } = await openPhotos({
    isOffline: true,
  });
  await addPhoto(phone);

  await deletePhoto();
  await drainUploadQueue(phone);

  expect(await files.listFiles('uploads')).toEqual([]);
  expect(await getStoredCaptions()).toEqual([]);
  expect(screen.queryByText('Some items were not sent')).toBeNull();
});

test('hides a photo deleted offline, and deletes it on the server afterwards', async () => {
  const { phone, getStoredCaptions } = await openPhotos();
  await addPhoto(phone);
  await drainUploadQueue(phone);
  const restartedPhone = await restartToPhotos(phone, OFFLINE);

  await deletePhoto();
  expect(screen.queryByText('Dented pallet')).toBeNull();
  await drainUploadQueue(restartedPhone);

  expect(await getStoredCaptions()).toEqual([]);
});

test('drops the retry of a photo that a colleague has deleted', async () => {
  const { phone, storage, manager, getStoredCaptions } = await openPhotos();
  jest
    .spyOn(storage, 'removeItem')
    .mockRejectedValueOnce(new Error('I/O error'));
  await addPhoto(phone);
  const { photo } = await phone.waitForState(({ uploads }) =>
    uploads.pendingUploads.find(
      ({ kind, attempts }) => kind === 'photo' && attempts === 1,
    ),
  );
  await manager.delete(`/photos/${photo.id}`);

  const restartedPhone = await phone.restart();
  await drainUploadQueue(restartedPhone);

  expect(await getStoredCaptions()).toEqual([]);
  expect(restartedPhone.getState().uploads.rejectedUploads).toEqual([]);
});

test('shows a downloaded thumbnail after an offline restart', async () => {
  const { phone, files } = await openPhotos();
  await addPhoto(phone);
  await drainUploadQueue(phone);
  await deleteFiles(files, 'cache');
  const restartedPhone = await restartToPhotos(phone);
  await screen.findByLabelText('Thumbnail');

  await restartToPhotos(restartedPhone, OFFLINE);

  expect(await screen.findByLabelText('Thumbnail')).toBeVisible();
});

test('sign-out clears the image cache, but keeps a queued photo', async () => {
  const { phone, files } = await openPhotos({ isOffline: true });
  await addPhoto(phone);

  await act(() => phone.dispatch(signOut()));
  await phone.restart(OFFLINE);

  expect(await files.listFiles('cache')).toEqual([]);
  expect(await files.listFiles('uploads')).toHaveLength(1);
});

test('reports a queued photo whose file is missing as not sent', async () => {
  const { phone, files } = await openPhotos({ isOffline: true });
  await addPhoto(phone);
  await deleteFiles(files, 'uploads');

  await drainUploadQueue(phone);
  await pressText('Some items were not sent');

  expect(await screen.findByText(/no longer on this phone/)).toBeVisible();
});

test('keeps the photo in the form when saving fails', async () => {
  const { phone, files, getStoredCaptions } = await openPhotos();
  jest.spyOn(files, 'copyFile').mockRejectedValueOnce(new Error('disk full'));
  await takePhoto(phone);
  await screen.findByLabelText('Chosen photo');
  await pressButton('Save');
  await screen.findByText(/Couldn't save on this phone/);

  await pressButton('Save');
  await screen.findByLabelText('Thumbnail');
  await drainUploadQueue(phone);

  expect(await getStoredCaptions()).toEqual(['']);
});

test.each([
  ['Camera access is off', { status: 'failed', failure: 'permissionDenied' }],
  [
    'This photo is too large',
    { status: 'picked', image: { ...IMAGE, sizeBytes: 15 * 1024 * 1024 + 1 } },
  ],
])('shows "%s" and attaches no photo', async (expectedMessage, result) => {
  const { phone } = await openPhotos();

  await takePhoto(phone, result);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(screen.queryByLabelText('Chosen photo')).toBeNull();
});
