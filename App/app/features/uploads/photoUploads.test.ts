import { expect, onTestFinished, test } from 'vitest';

import { createFakeScenario } from '../../../../test/support/app/createFakeScenario';
import {
  startPhone,
  stopPhones,
} from '../../../../test/support/app/startPhone';
import { enqueueUpload } from './enqueueUpload';
import { getQueuedPhotoFile } from './photoFiles';

const PHOTO = { id: 'a', caption: '', takenAt: '2026-01-07T10:00:00.000Z' };

/** A phone that has the photo's file, and whose requests all fail. */
async function startPhoneWithFile() {
  const { phoneOptions, registerTag } = createFakeScenario();
  const { tag } = registerTag('Insulin');
  const requests = [];
  async function httpAdapter(request) {
    requests.push(request);
    throw new Error('Network Error');
  }
  const phone = await startPhone({
    ...phoneOptions,
    transports: { ...phoneOptions.transports, httpAdapter },
  });
  onTestFinished(stopPhones);
  await phone.services.files.writeFile(
    getQueuedPhotoFile(PHOTO.id),
    Uint8Array.of(1),
  );
  return { phone, tag, requests };
}

test('gives an 800 kB photo a timeout of 115 s', async () => {
  const { phone, tag, requests } = await startPhoneWithFile();

  await phone.dispatch(
    enqueueUpload({ kind: 'photo', tag, photo: PHOTO, sizeBytes: 800_000 }),
  );

  await expect
    .poll(() => requests.find(({ url }) => url.endsWith('/photos'))?.timeout)
    .toBe(115_000);
});

test('start-up deletes a file that has no upload', async () => {
  const { phone } = await startPhoneWithFile();

  const { services } = await startPhone(phone.stop());

  await expect.poll(() => services.files.listFiles('uploads')).toEqual([]);
});
