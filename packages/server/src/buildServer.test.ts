import { afterAll, beforeEach, expect, test } from 'vitest';

import {
  buildEvent,
  buildTagBody,
  getAllItems,
  getTimeAfterSetup,
  registerTag,
  signInAsNewManager,
  uploadEvents,
} from '../../../test/support/server/apiFixtures';
import { startTestServer } from '../../../test/support/server/startTestServer';
import { createJsonClient } from '../../../test/support/server/testServerClient';

const server = await startTestServer();
afterAll(server.stop);

let manager;
let tag;
beforeEach(async () => {
  manager = await signInAsNewManager(server);
  tag = await registerTag(manager);
});

const TAG_ROUTES = [
  ['get', '/tags/:id'],
  ['patch', '/tags/:id', {}],
  ['get', '/tags/:id/events'],
  ['post', '/tags/:id/events', { events: [] }],
  ['post', '/tags/:id/fixes', { fixes: [] }],
  ['get', '/tags/:id/timeline'],
  ['get', '/tags/:id/track'],
  ['get', '/tags/:id/photos'],
  ['post', '/tags/:id/photos', new FormData()],
  ['delete', '/tags/:id'],
  ['post', '/tags/:id/acknowledgements', {}],
  [
    'get',
    '/tags/:id/chart?sensor=tempC&from=2024-06-10T08:00:00Z&to=2024-06-10T09:00:00Z',
  ],
];
const LIST_PATHS = ['/tags', '/templates', '/alerts', '/incidents'];

const EXTREME_VALUES = [
  null,
  [],
  {},
  '',
  '\0',
  '\ud800',
  'ﷺ'.repeat(40),
  'x'.repeat(5000),
  -1,
  5e-324,
  2 ** 31 - 1,
  2 ** 32 - 1,
  Number.MAX_VALUE,
  -Number.MAX_VALUE,
  '0000-01-01T00:00:00Z',
  '1970-01-01T00:00:00Z',
  '9999-12-31T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
];

/** Returns `body` once for each of its fields set to each extreme value. */
function buildVariants(body) {
  return Object.keys(body).flatMap(field =>
    EXTREME_VALUES.map(value => ({ ...body, [field]: value })),
  );
}

async function expectNoServerError(request) {
  const status = await request.then(
    () => 200,
    error => error.status,
  );
  expect(status).toBeLessThan(500);
}

test('reports its health without a session', async () => {
  expect(await createJsonClient(server.serverUrl).get('/health')).toEqual({
    status: 'ok',
  });
});

test.for(TAG_ROUTES)('%s %s needs a session', async ([method, path, body]) => {
  const request = createJsonClient(server.serverUrl)[method](
    path.replace(':id', tag.id),
    body,
  );

  await expect(request).rejects.toMatchObject({ status: 401 });
});

test.for(TAG_ROUTES)(
  "%s %s answers 404 for another organisation's tag",
  async ([method, path, body]) => {
    const otherManager = await signInAsNewManager(server);

    const request = otherManager[method](path.replace(':id', tag.id), body);

    await expect(request).rejects.toMatchObject({ status: 404 });
  },
);

test.each(LIST_PATHS)(
  '%s lists nothing of another organisation',
  async path => {
    await server.createTemplate(tag.orgId, {
      name: 'Dry goods',
      thresholds: {},
      loggingIntervalS: 60,
    });
    await uploadEvents(manager, tag, [buildEvent(1, 9)]);

    const otherManager = await signInAsNewManager(server);

    expect(await getAllItems(otherManager, path)).toEqual([]);
  },
);

test.each([
  ['/unknown', 404, 'notFound'],
  ['/tags/%E0', 400, 'invalidRequest'],
  ['/tags/7', 400, 'invalidInput'],
  ['/tags?limit=501', 400, 'invalidInput'],
  ['/alerts?cursor=%00', 400, 'invalidCursor'],
])('GET %s answers %i %s', async (path, status, code) => {
  await expect(manager.get(path)).rejects.toMatchObject({
    status,
    body: { code },
  });
});

test('no extreme value in a tag causes a 5xx', async () => {
  for (const [index, body] of buildVariants({
    ...buildTagBody(),
    id: null,
    profileId: null,
    setupTagSeq: null,
    lastReadAt: null,
    calibration: null,
    dueAt: null,
    deliveredAt: null,
  }).entries()) {
    const deviceId = String(index).padStart(12, '0');
    await expectNoServerError(manager.post('/tags', { ...body, deviceId }));
    await expectNoServerError(manager.patch(`/tags/${tag.id}`, body));
  }
});

test('no extreme value in an event or a fix causes a 5xx', async () => {
  const events = buildVariants(buildEvent(1, 9, { lat: 1, lng: 1 }));
  const fixes = buildVariants({
    id: null,
    lat: 1,
    lng: 1,
    accuracyM: 1,
    recordedAt: getTimeAfterSetup(1),
  });

  for (const [sequenceEpoch, event] of events.entries()) {
    await expectNoServerError(
      manager.post(`/tags/${tag.id}/events`, {
        sequenceEpoch,
        events: [event],
      }),
    );
  }
  await expectNoServerError(manager.post(`/tags/${tag.id}/fixes`, { fixes }));
  await expectNoServerError(getAllItems(manager, `/tags/${tag.id}/timeline`));
  await expectNoServerError(manager.get(`/tags/${tag.id}/track`));
  await expectNoServerError(getAllItems(manager, '/incidents'));
});
