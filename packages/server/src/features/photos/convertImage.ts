import sharp from 'sharp';

import { MAX_PHOTO_PIXELS } from '@haulfinch/data';

import { HttpError } from '../../http/errors';
import type { PhotoImages } from './photoFiles';

const JPEG_QUALITY = 85;
const THUMBNAIL_SIZE_PX = 512;

// An SVG is a document to render, at a cost that its size does not limit.
sharp.block({ operation: ['VipsForeignLoadSvg'] });

/** Returns upright JPEGs without metadata, which can hold a position. */
export async function convertImage(data: Buffer): Promise<PhotoImages> {
  // Reads the header only.
  const { width, height } = await runDecoder(() =>
    sharp(data, { limitInputPixels: false }).metadata(),
  );
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new HttpError(413, {
      code: 'photoTooLarge',
      message: `This photo is too large. The limit is ${MAX_PHOTO_PIXELS / 1e6} megapixels.`,
    });
  }

  const file = await runDecoder(() =>
    // The default also fails on warnings, which some cameras' JPEGs cause.
    sharp(data, { failOn: 'error' })
      .autoOrient()
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer(),
  );
  const thumbnail = await sharp(file)
    .resize(THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .toBuffer();
  return { file, thumbnail };
}

async function runDecoder<Result>(
  decodeImage: () => Promise<Result>,
): Promise<Result> {
  try {
    return await decodeImage();
  } catch {
    throw new HttpError(415, {
      code: 'invalidImage',
      message: 'This file is not a photo, or it is damaged. Use a JPEG or PNG.',
    });
  }
}
