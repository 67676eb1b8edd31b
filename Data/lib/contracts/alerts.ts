import { z } from 'zod';

import { incidentSchema } from '../schemas/alert';
import { countSchema, createTextSchema, idSchema } from '../schemas/primitives';
import { createPageSchema, pageQuerySchema } from './common';

const MAX_NOTE_LENGTH = 500;

/** `GET /alerts` */
export const alertPageQuerySchema = pageQuerySchema.extend({
  incidentId: idSchema.optional(),
});
export type AlertPageQuery = z.infer<typeof alertPageQuerySchema>;

/** `GET /incidents` */
export const incidentPageQuerySchema = pageQuerySchema.extend({
  isOpen: z.stringbool().optional(),
});
export type IncidentPageQuery = z.infer<typeof incidentPageQuerySchema>;

export const incidentPageSchema = createPageSchema(incidentSchema).extend({
  /** The organisation's open incidents, whatever the filter and the page. */
  openCount: countSchema,
});
export type IncidentPage = z.infer<typeof incidentPageSchema>;

/** `POST /tags/:id/acknowledgements`: acknowledges the tag's open incidents. */
export const acknowledgeBodySchema = z.object({
  note: createTextSchema(MAX_NOTE_LENGTH).nullish(),
});
export type AcknowledgeBody = z.infer<typeof acknowledgeBodySchema>;

export const acknowledgeResponseSchema = z.object({
  acknowledgedCount: countSchema,
});
