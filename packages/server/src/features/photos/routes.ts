import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';

import multipart from '@fastify/multipart';

import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  photoSchema,
} from '@haulfinch/data';

import type { RoutePlugin } from '../../http/RoutePlugin';
import { getReadableTag, getTag } from '../tags/queries';
import { convertImage } from './convertImage';
import { deletePhoto } from './deletePhoto';
import { getFilePath, PHOTO_VARIANTS } from './photoFiles';
import { getReadablePhoto, listPhotos } from './queries';
import { readPhotoUpload } from './readPhotoUpload';
import { storePhoto } from './storePhoto';

export const photoRoutes: RoutePlugin<{ photoDirectory: string }> = async (
  server,
  { database, photoDirectory },
) => {
  await server.register(multipart);

  server.post(
    '/tags/:id/photos',
    { schema: { params: idParamsSchema, response: { 200: photoSchema } } },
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
      { schema: { params: idParamsSchema } },
      async ({ session, params }, reply) => {
        const photo = await getReadablePhoto(database, session.user, params.id);
        const filePath = getFilePath(photoDirectory, photo, variant);
        const { size } = await stat(filePath);
        return reply
          .type('image/jpeg')
          .header('Content-Length', size)
          .header('Cache-Control', 'no-store')
          .send(createReadStream(filePath));
      },
    );
  }

  server.delete(
    '/photos/:id',
    { schema: { params: idParamsSchema } },
    async ({ session, params }, reply) => {
      const key = { orgId: session.user.orgId, id: params.id };
      await deletePhoto(database, photoDirectory, key);
      return reply.code(204).send();
    },
  );
};
