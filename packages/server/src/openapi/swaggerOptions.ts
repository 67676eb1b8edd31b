import type { FastifyDynamicSwaggerOptions } from '@fastify/swagger';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import { z } from 'zod';

import {
  alertSchema,
  errorResponseSchema,
  idSchema,
  incidentSchema,
  photoSchema,
  profileTemplateSchema,
  pushClientMessageSchema,
  pushServerMessageSchema,
  sensorEventSchema,
  tagSchema,
  thresholdsSchema,
  timestampSchema,
  userSchema,
} from '@haulfinch/data';

import { describeRoute } from './describeRoute';

const NAMED_SCHEMAS = {
  Alert: alertSchema,
  Error: errorResponseSchema,
  Id: idSchema,
  Incident: incidentSchema,
  Photo: photoSchema,
  ProfileTemplate: profileTemplateSchema,
  PushClientMessage: pushClientMessageSchema,
  PushServerMessage: pushServerMessageSchema,
  SensorEvent: sensorEventSchema,
  Tag: tagSchema,
  Thresholds: thresholdsSchema,
  Timestamp: timestampSchema,
  User: userSchema,
};

const schemaRegistry = z.registry<{ id?: string }>();
for (const [id, schema] of Object.entries(NAMED_SCHEMAS)) {
  schemaRegistry.add(schema, { id });
}

const convertToJsonSchema = createJsonSchemaTransform({ schemaRegistry });

export const swaggerOptions: FastifyDynamicSwaggerOptions = {
  openapi: {
    openapi: '3.1.0',
    info: {
      title: 'Haulfinch API',
      version: '1.0.0',
      description: [
        'Times are ISO 8601, and UTC in responses.',
        'To continue a list, pass its `nextCursor` as `cursor` until it is null.',
        'Where a body accepts an `id`, sending one makes a retry idempotent.',
        'The `message` of an error can be shown to users.',
      ].join(' '),
    },
    components: {
      securitySchemes: {
        bearerAuth: {
          type: 'http',
          scheme: 'bearer',
          description: 'The `token` from `POST /auth/verify`.',
        },
      },
    },
    security: [{ bearerAuth: [] }],
  },
  transform: input =>
    convertToJsonSchema({ ...input, schema: describeRoute(input.route) }),
  transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
};
