import type { FastifyRequest } from 'fastify';

import {
  MAX_PHOTO_BYTES,
  type PhotoFields,
  photoFieldsSchema,
} from '@haulfinch/data';

import { HttpError, parseInput } from '../../http/errors';

const FORM_LIMITS = {
  files: 1,
  fileSize: MAX_PHOTO_BYTES,
  fields: 8,
  fieldSize: 4096,
};

/** Allows for the text fields and the part headers. */
const MAX_REQUEST_BYTES = MAX_PHOTO_BYTES + 64 * 1024;

export async function readPhotoUpload(
  request: FastifyRequest,
): Promise<{ fields: PhotoFields; data: Buffer }> {
  if (Number(request.headers['content-length']) > MAX_REQUEST_BYTES) {
    throw createTooLargeError();
  }
  const { fields, data } = await readForm(request).catch((error: unknown) => {
    // Discards the rest of the body: a client reads no response until it is sent.
    request.raw.unpipe().resume();
    const { RequestFileTooLargeError } = request.server.multipartErrors;
    throw error instanceof RequestFileTooLargeError
      ? createTooLargeError()
      : createInvalidFormError();
  });
  if (!data) throw createInvalidFormError();
  return { fields: parseInput(photoFieldsSchema, fields), data };
}

async function readForm(request: FastifyRequest) {
  const fields: Record<string, string> = {};
  let data: Buffer | undefined;
  for await (const part of request.parts({ limits: FORM_LIMITS })) {
    if (part.type === 'file') {
      // `toBuffer` reports the limit only once the part ends.
      const { RequestFileTooLargeError } = request.server.multipartErrors;
      part.file.once('limit', () =>
        part.file.destroy(new RequestFileTooLargeError()),
      );
      data = await part.toBuffer();
    } else {
      // FormData sends every line break as CRLF.
      fields[part.fieldname] = String(part.value).replaceAll('\r\n', '\n');
    }
  }
  return { fields, data };
}

function createTooLargeError(): HttpError {
  return new HttpError(413, {
    code: 'photoTooLarge',
    message: `This photo is too large. The limit is ${MAX_PHOTO_BYTES / 2 ** 20} MB.`,
  });
}

function createInvalidFormError(): HttpError {
  return new HttpError(400, {
    code: 'invalidRequest',
    message: 'This upload must contain exactly one photo.',
  });
}
