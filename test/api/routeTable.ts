import { randomUUID } from 'node:crypto';

import {
  buildEvent,
  buildFix,
  buildTagBody,
  getTimeAfterSetup,
} from '../support/server/apiFixtures';
import { JPEG_FILE } from '../support/server/photoFixtures';
import { PUSH_TOKEN } from '../support/server/registerPushSocket';
import { CONFIGURATION, type Tenant } from './createTenant';
import type { RouteInput } from './sendRequest';

type Access = 'public' | 'member' | 'manager';

/** Authenticated by its first message: see pushSocket.test.ts. */
export const PUSH_SOCKET_ROUTE = 'GET /push';

const TIME = getTimeAfterSetup(60);
const RANGE = { from: '1970-01-01T00:00:00Z', to: '9999-12-31T00:00:00Z' };
const PAGE = { limit: 500, cursor: '' };
const FIRST_EVENT_KEY = { tagSeq: 1, occurredAt: getTimeAfterSetup(1) };

// The server skips a stored tagSeq, so each upload takes a new one.
let nextTagSeq = 2;

/** `buildInput` returns a valid request for the tenant's resources. */
function defineRoute(
  route: string,
  access: Access,
  buildInput: (tenant: Tenant) => RouteInput = () => ({}),
) {
  return { route, access, buildInput };
}

function defineTagRead(route: string, query?: object) {
  return defineRoute(route, 'member', ({ tag }) => ({ id: tag.id, query }));
}

function buildTemplateBody() {
  return { name: randomUUID(), description: 'For dairy', ...CONFIGURATION };
}

export const ROUTE_TABLE = [
  defineRoute('GET /health', 'public'),
  defineRoute('POST /auth/code', 'public', ({ driver }) => ({
    json: { email: driver.user.email },
  })),
  defineRoute('POST /auth/verify', 'public', tenant => ({
    json: { email: tenant.driver.user.email, code: tenant.driverSignInCode },
  })),
  defineRoute('POST /auth/sign-out', 'member'),
  defineRoute('GET /me', 'member'),
  defineRoute('PATCH /me', 'member', () => ({
    json: { hasNotificationsEnabled: true, timeZone: 'Europe/Berlin' },
  })),

  defineRoute('GET /users', 'manager', () => ({ query: PAGE })),
  defineRoute('POST /users', 'manager', () => ({
    json: { email: `${randomUUID()}@test.example`, role: 'driver' },
  })),
  defineRoute('PATCH /users/:id', 'manager', ({ driver }) => ({
    id: driver.user.id,
    json: { role: 'manager' },
  })),
  defineRoute('DELETE /users/:id', 'manager', ({ driver }) => ({
    id: driver.user.id,
  })),

  defineRoute('GET /tags', 'member', ({ tag }) => ({
    query: { ...PAGE, ids: tag.id, isRemoved: false },
  })),
  defineRoute('GET /tags/revisions', 'member', () => ({
    query: { digest: 'outdated' },
  })),
  defineRoute('GET /tags/availability', 'member', ({ tag }) => ({
    query: { deviceId: tag.deviceId, name: tag.name },
  })),
  defineRoute('POST /tags', 'member', ({ template }) => ({
    json: buildTagBody({
      id: randomUUID(),
      profileId: template.id,
      setupTagSeq: 5,
    }),
  })),
  defineRoute('PATCH /tags/:id', 'member', ({ tag, template }) => ({
    id: tag.id,
    json: buildTagBody({
      ...CONFIGURATION,
      profileId: template.id,
      calibration: { x: 0, y: 0, z: 1 },
      configuredAt: new Date().toISOString(),
      lastSeenAt: new Date().toISOString(),
      lastReadAt: TIME,
      dueAt: TIME,
      deliveredAt: TIME,
    }),
  })),
  defineRoute('DELETE /tags/:id', 'manager', ({ tag }) => ({ id: tag.id })),

  defineTagRead('GET /tags/:id'),
  defineTagRead('GET /tags/:id/events', { ...PAGE, sensor: 'tempC' }),
  defineTagRead('GET /tags/:id/events/detail', {
    ...FIRST_EVENT_KEY,
    sensor: 'tempC',
  }),
  defineTagRead('GET /tags/:id/chart', { ...RANGE, sensor: 'tempC' }),
  defineTagRead('GET /tags/:id/timeline', {
    ...PAGE,
    ...RANGE,
    excludesOrdinaryEvents: false,
  }),
  defineTagRead('GET /tags/:id/track', RANGE),
  defineTagRead('GET /tags/:id/photos', PAGE),

  defineRoute('POST /tags/:id/events', 'member', ({ tag }) => ({
    id: tag.id,
    json: {
      sequenceEpoch: 0,
      anchorEvent: FIRST_EVENT_KEY,
      events: [buildEvent(nextTagSeq++, 12, { lat: 52, lng: 13 })],
    },
  })),
  defineRoute('POST /tags/:id/fixes', 'member', ({ tag }) => ({
    id: tag.id,
    json: { fixes: [{ id: randomUUID(), ...buildFix(2, 53) }] },
  })),
  defineRoute('POST /sightings', 'member', ({ tag }) => ({
    json: {
      id: randomUUID(),
      seenAt: new Date().toISOString(),
      position: { lat: 48, lng: 11, accuracyM: 5 },
      sightings: [{ tagId: tag.id, batteryPct: 10 }],
    },
  })),

  defineRoute('POST /tags/:id/photos', 'member', ({ tag }) => ({
    id: tag.id,
    form: { id: randomUUID(), caption: 'Seal', takenAt: TIME, file: JPEG_FILE },
  })),
  defineRoute('GET /photos/:id/file', 'member', ({ photo }) => ({
    id: photo.id,
  })),
  defineRoute('GET /photos/:id/thumbnail', 'member', ({ photo }) => ({
    id: photo.id,
  })),
  defineRoute('DELETE /photos/:id', 'member', ({ photo }) => ({
    id: photo.id,
  })),

  defineRoute('GET /templates', 'member', () => ({ query: PAGE })),
  defineRoute('POST /templates', 'manager', () => ({
    json: { id: randomUUID(), ...buildTemplateBody() },
  })),
  defineRoute('PUT /templates/:id', 'manager', ({ template }) => ({
    id: template.id,
    json: buildTemplateBody(),
  })),
  defineRoute('DELETE /templates/:id', 'manager', ({ template }) => ({
    id: template.id,
  })),

  defineRoute('GET /alerts', 'member', ({ incident }) => ({
    query: { ...PAGE, incidentId: incident.id },
  })),
  defineRoute('GET /incidents', 'member', () => ({
    query: { ...PAGE, isOpen: true },
  })),
  defineRoute('POST /tags/:id/acknowledgements', 'manager', ({ tag }) => ({
    id: tag.id,
    json: { note: 'Driver called' },
  })),
  defineRoute('POST /push/test', 'member', () => ({
    json: { pushToken: PUSH_TOKEN },
  })),
];
