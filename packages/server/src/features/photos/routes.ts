import multipart from '@fastify/multipart';
import { z } from 'zod';

import {
  createPageSchema,
  idParamsSchema,
  MAX_PHOTO_BYTES,
  pageQuerySchema,
  photoFieldsSchema,
  photoSchema,
} from '@haulfinch/data';

import { HttpError } from '../../http/errors';
import type { RoutePlugin } from '../../http/RoutePlugin';
import { getReadableTag, getTag } from '../tags/queries';
import { convertImage } from './convertImage';
import { deletePhoto } from './deletePhoto';
import { openPhotoFile, PHOTO_VARIANTS } from './photoFiles';
import { getReadablePhoto, listPhotos } from './queries';
import { readPhotoUpload } from './readPhotoUpload';
import { storePhoto } from './storePhoto';

const IMAGE_OPERATIONS = {
  file: { operationId: 'getPhotoFile', summary: 'Download a photo' },
  thumbnail: {
    operationId: 'getPhotoThumbnail',
    summary: 'Download the thumbnail of a photo',
  },
};

const JPEG_RESPONSE = {
  200: {
    description: 'The image.',
    content: { 'image/jpeg': { schema: z.file() } },
  },
};

export const photoRoutes: RoutePlugin<{ photoDirectory: string }> = async (
  server,
  { database, photoDirectory },
) => {
  await server.register(multipart);

  server.post(
    '/tags/:id/photos',
    {
      schema: {
        operationId: 'uploadPhoto',
        summary: 'Add a photo to a tag',
        consumes: ['multipart/form-data'],
        documentedBody: photoFieldsSchema.extend({
          file: z.file().max(MAX_PHOTO_BYTES),
        }),
        errors: {
          409: 'The id belongs to a photo of another tag.',
          410: 'The photo with this id has been deleted.',
          415: 'The file is not a readable image.',
        },
        params: idParamsSchema,
        response: { 200: photoSchema },
      },
    },
    async request => {
      const { user } = request.session;
      const tag = await getTag(database, user.orgId, request.params.id);
      const { fields, data } = await readPhotoUpload(request);
      return storePhoto(database, photoDirectory, user, {
        ...fields,
        tagId: tag.id,
        images: await convertImage(data),
      });
    },
  );

  server.get(
    '/tags/:id/photos',
    {
      schema: {
        operationId: 'listPhotos',
        summary: 'List the photos of a tag, newest first',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(photoSchema) },
      },
    },
    async ({ session, params, query }) => {
      const tag = await getReadableTag(database, session.user, params.id);
      return listPhotos(database, tag, query);
    },
  );

  for (const variant of PHOTO_VARIANTS) {
    server.get(
      `/photos/:id/${variant}`,
      {
        schema: {
          ...IMAGE_OPERATIONS[variant],
          errors: {
            404: 'The organisation has no photo with this id, or its file is missing.',
          },
          params: idParamsSchema,
          documentedResponse: JPEG_RESPONSE,
        },
      },
      async ({ session, params }, reply) => {
        const photo = await getReadablePhoto(database, session.user, params.id);
        const file = await openPhotoFile(photoDirectory, photo, variant);
        if (!file) {
          reply.log.error(
            { photoId: photo.id, variant },
            'A photo file is missing from PHOTO_DIRECTORY',
          );
          throw new HttpError(404, {
            code: 'notFound',
            message: "This photo's file is missing from the server.",
          });
        }
        const { size } = await file.stat();
        return reply
          .type('image/jpeg')
          .header('Content-Length', size)
          .header('Cache-Control', 'no-store')
          .send(file.createReadStream());
      },
    );
  }

  server.delete(
    '/photos/:id',
    {
      schema: {
        operationId: 'deletePhoto',
        summary: 'Delete a photo and its files',
        params: idParamsSchema,
      },
    },
    async ({ session, params }, reply) => {
      const key = { orgId: session.user.orgId, id: params.id };
      await deletePhoto(database, photoDirectory, key);
      return reply.code(204).send();
    },
  );
};
