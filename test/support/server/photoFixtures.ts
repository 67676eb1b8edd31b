import sharp from 'sharp';

import type { Photo, Tag } from '@haulfinch/data';

import type { TestSession } from './testServerClient';

export function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export const JPEG_FILE = new Blob(
  [await createImage(40, 30).jpeg().toBuffer()],
  { type: 'image/jpeg' },
);

/** The parts are in the order of the keys. */
export function buildForm(parts: Record<string, string | Blob>): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(parts)) form.append(name, value);
  return form;
}

export function uploadPhoto(
  session: TestSession,
  tag: Tag,
  parts: Record<string, string | Blob> = {},
) {
  return session.post<Photo>(
    `/tags/${tag.id}/photos`,
    buildForm({ file: JPEG_FILE, ...parts }),
  );
}
