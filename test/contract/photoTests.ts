import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { expect, test } from 'vitest';

import { MAX_PHOTO_BYTES, photoSchema } from '@haulfinch/data';

import { getAllItems, getTimeAfterSetup } from '../support/server/apiFixtures';
import {
  buildForm,
  JPEG_FILE,
  uploadPhoto,
} from '../support/server/photoFixtures';

const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
const DELETED_REFUSAL = { status: 410, body: { code: 'photoDeleted' } };

const listPhotos = (session, tag) =>
  getAllItems(session, `/tags/${tag.id}/photos`, 1);

export function definePhotoTests() {
  test.for([
    ['before', { caption: 'Dented pallet', file: JPEG_FILE }],
    ['after', { file: JPEG_FILE, caption: 'Dented pallet' }],
  ])('reads fields %s the file', async ([, parts], { driver, tag }) => {
    const photo = await driver.post(`/tags/${tag.id}/photos`, buildForm(parts));

    expect(photoSchema.parse(photo)).toMatchObject({
      caption: 'Dented pallet',
      tagId: tag.id,
      takenBy: driver.user.id,
    });
  });

  test("keeps a caption's accents and line breaks", async ({ driver, tag }) => {
    const photo = await uploadPhoto(driver, tag, { caption: 'Tür\n📦' });

    expect(photo.caption).toBe('Tür\n📦');
  });

  test('lists photos in pages, by takenAt, newest first', async ({
    driver,
    tag,
  }) => {
    await uploadPhoto(driver, tag, {
      caption: 'Later',
      takenAt: getTimeAfterSetup(2),
    });
    await uploadPhoto(driver, tag, {
      caption: 'Earlier',
      takenAt: getTimeAfterSetup(1),
    });

    expect(await listPhotos(driver, tag)).toMatchObject([
      { caption: 'Later' },
      { caption: 'Earlier' },
    ]);
  });

  test('stores a retried upload once', async ({ driver, tag }) => {
    const photo = await uploadPhoto(driver, tag);

    await uploadPhoto(driver, tag, { id: photo.id });

    expect(await listPhotos(driver, tag)).toEqual([photo]);
  });

  test.for(['file', 'thumbnail'])(
    'serves the %s',
    async (variant, { driver, tag }) => {
      const { id } = await uploadPhoto(driver, tag);

      const { data } = await driver.downloadFile(`/photos/${id}/${variant}`);

      expect(await sharp(data).metadata()).toMatchObject({
        format: 'jpeg',
        width: 40,
        height: 30,
      });
    },
  );

  test('a late retry does not restore a deleted photo', async ({
    driver,
    tag,
  }) => {
    const { id } = await uploadPhoto(driver, tag);

    await driver.delete(`/photos/${id}`);

    await expect(uploadPhoto(driver, tag, { id })).rejects.toMatchObject(
      DELETED_REFUSAL,
    );
    expect(await listPhotos(driver, tag)).toEqual([]);
  });

  test('refuses an upload whose deletion arrived first', async ({
    driver,
    tag,
  }) => {
    const id = randomUUID();

    await driver.delete(`/photos/${id}`);

    await expect(uploadPhoto(driver, tag, { id })).rejects.toMatchObject(
      DELETED_REFUSAL,
    );
  });

  test('answers a repeated deletion with 204', async ({ driver, tag }) => {
    const { id } = await uploadPhoto(driver, tag);
    await driver.delete(`/photos/${id}`);

    expect(await driver.delete(`/photos/${id}`)).toBeNull();
  });

  test.for([
    [
      'a text file',
      415,
      'invalidImage',
      new Blob(['Dented'], { type: 'text/plain' }),
    ],
    ['an SVG', 415, 'invalidImage', new Blob([SVG], { type: 'image/svg+xml' })],
    [
      'one byte over 15 MB',
      413,
      'photoTooLarge',
      new Blob([new Uint8Array(MAX_PHOTO_BYTES + 1)]),
    ],
    ['a form without a file', 400, 'invalidRequest', 'pallet.jpg'],
  ])(
    'refuses %s with %i %s',
    async ([, status, code, file], { driver, tag }) => {
      await expect(uploadPhoto(driver, tag, { file })).rejects.toMatchObject({
        status,
        body: { code },
      });
    },
  );
}
