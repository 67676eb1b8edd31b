import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, readdir, rm, symlink } from 'node:fs/promises';
import { request as createHttpRequest } from 'node:http';
import path from 'node:path';

import sharp from 'sharp';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';

import { MAX_PHOTO_BYTES } from '@haulfinch/data';

import {
  registerTag,
  signInAsNewManager,
} from '../../../../../test/support/server/apiFixtures';
import {
  buildForm,
  createImage,
  JPEG_FILE,
  uploadPhoto,
} from '../../../../../test/support/server/photoFixtures';
import { startTestServer } from '../../../../../test/support/server/startTestServer';

const server = await startTestServer({ logLevel: 'silent' });
afterAll(server.stop);

let manager;
let tag;
let directory;
beforeEach(async () => {
  manager = await signInAsNewManager(server);
  tag = await registerTag(manager);
  directory = path.join(server.config.photoDirectory, tag.orgId);
  await mkdir(directory);
});

const getUploadUrl = () => `${server.serverUrl}/tags/${tag.id}/photos`;
const getHeaders = () => ({ authorization: `Bearer ${manager.token}` });
const uploadData = data =>
  uploadPhoto(manager, tag, { file: new Blob([data], { type: 'image/jpeg' }) });

async function getMetadata(photo, variant) {
  const response = await fetch(
    `${server.serverUrl}/photos/${photo.id}/${variant}`,
    { headers: getHeaders() },
  );
  return sharp(await response.arrayBuffer()).metadata();
}

test.each([
  ['file', 768, 1024],
  ['thumbnail', 384, 512],
])(
  'serves an upright %s of %i × %i without metadata',
  async (variant, width, height) => {
    const photo = await uploadData(
      await createImage(1024, 768)
        .withMetadata({ orientation: 6 })
        .jpeg()
        .toBuffer(),
    );

    const metadata = await getMetadata(photo, variant);

    expect(metadata).toMatchObject({ format: 'jpeg', width, height });
    expect(metadata.exif).toBeUndefined();
  },
);

test('converts a PNG to JPEG', async () => {
  const photo = await uploadData(await createImage(9, 9).png().toBuffer());

  expect((await getMetadata(photo, 'file')).format).toBe('jpeg');
});

test('accepts a file of exactly 15 MB', async () => {
  const padding = new Uint8Array(MAX_PHOTO_BYTES - JPEG_FILE.size);

  await uploadData(new Blob([JPEG_FILE, padding]));

  expect(await readdir(directory)).toHaveLength(2);
});

test('deletes the file and the thumbnail', async () => {
  const photo = await uploadPhoto(manager, tag);

  await manager.delete(`/photos/${photo.id}`);

  expect(await readdir(directory)).toEqual([]);
});

test('leaves nothing of uploads that run concurrently with their deletion', async () => {
  const ids = Array.from({ length: 10 }, () => randomUUID());

  await Promise.allSettled(
    ids.flatMap(id => [
      uploadPhoto(manager, tag, { id }).then(() =>
        manager.delete(`/photos/${id}`),
      ),
      uploadPhoto(manager, tag, { id }),
    ]),
  );

  expect(await readdir(directory)).toEqual([]);
  expect((await manager.get(`/tags/${tag.id}/photos`)).items).toEqual([]);
});

test('leaves no file or record when the thumbnail cannot be written', async () => {
  const id = randomUUID();
  await symlink('missing/target', path.join(directory, `${id}.thumbnail.jpg`));

  await expect(uploadPhoto(manager, tag, { id })).rejects.toMatchObject({
    status: 500,
  });

  expect(await readdir(directory)).toEqual([]);
  expect((await manager.get(`/tags/${tag.id}/photos`)).items).toEqual([]);
});

test.each([
  ['an empty file', 415, async () => ''],
  [
    'a truncated JPEG',
    415,
    async () =>
      (await createImage(800, 600).jpeg().toBuffer()).subarray(0, 1000),
  ],
  [
    'more than 50 megapixels',
    413,
    () => createImage(10_000, 5001).jpeg().toBuffer(),
  ],
])(
  'refuses %s with %i and stores no file',
  async (_name, status, createData) => {
    await expect(uploadData(await createData())).rejects.toMatchObject({
      status,
    });

    expect(await readdir(directory)).toEqual([]);
  },
);

test('names an invalid field', async () => {
  await expect(
    uploadPhoto(manager, tag, { caption: 'x'.repeat(5000) }),
  ).rejects.toMatchObject({
    status: 400,
    body: { fieldErrors: { caption: 'Use at most 200 characters' } },
  });
});

test.each([
  ['two files', buildForm({ file: JPEG_FILE, secondFile: JPEG_FILE })],
  ['a JSON body', { caption: 'Dented pallet' }],
])('refuses %s', async (_name, body) => {
  await expect(
    manager.post(`/tags/${tag.id}/photos`, body),
  ).rejects.toMatchObject({ status: 400 });
});

test('refuses a form that ends inside its file', async () => {
  const response = await fetch(getUploadUrl(), {
    method: 'POST',
    headers: {
      ...getHeaders(),
      'content-type': 'multipart/form-data; boundary=b',
    },
    body: '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc',
  });

  expect(response.status).toBe(400);
});

test('refuses an oversized Content-Length before the body is sent', async () => {
  const request = createHttpRequest(getUploadUrl(), {
    method: 'POST',
    headers: {
      ...getHeaders(),
      'content-type': 'multipart/form-data; boundary=b',
      'content-length': 2 * MAX_PHOTO_BYTES,
    },
  });
  onTestFinished(() => void request.destroy());

  request.flushHeaders();

  const [response] = await once(request, 'response');
  expect(response.statusCode).toBe(413);
});

test('refuses an oversized body without a Content-Length', async () => {
  const form = new Response(
    buildForm({ file: new Blob([new Uint8Array(2 * MAX_PHOTO_BYTES)]) }),
  );

  const response = await fetch(getUploadUrl(), {
    method: 'POST',
    headers: {
      ...getHeaders(),
      'content-type': form.headers.get('content-type'),
    },
    body: form.body,
    duplex: 'half',
  });

  expect(response.status).toBe(413);
});

test.each(['file', 'thumbnail'])(
  'answers 404 for a %s that is missing from the photo directory',
  async variant => {
    const photo = await uploadPhoto(manager, tag);
    await rm(directory, { recursive: true });

    const response = manager.get(`/photos/${photo.id}/${variant}`);

    await expect(response).rejects.toMatchObject({
      status: 404,
      body: { message: "This photo's file is missing from the server." },
    });
  },
);

test("refuses the id of another tag's photo", async () => {
  const { id } = await uploadPhoto(manager, tag);

  await expect(
    uploadPhoto(manager, await registerTag(manager), { id }),
  ).rejects.toMatchObject({ status: 409 });
});
