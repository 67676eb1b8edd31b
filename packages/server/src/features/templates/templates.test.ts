import { afterAll, expect, test } from 'vitest';

import { signInAsNewManager } from '../../../../../test/support/server/apiFixtures';
import { startTestServer } from '../../../../../test/support/server/startTestServer';

const server = await startTestServer();
afterAll(server.stop);

test("lists the organisation's templates for a driver", async () => {
  const { orgId, driverEmail } = await server.createOrganisation();
  const template = await server.createTemplate(orgId, {
    name: 'Frozen',
    thresholds: { tempC: { enabled: true, max: -18 } },
    loggingIntervalS: 600,
  });
  const driver = await server.signIn(driverEmail);

  expect(await driver.get('/templates')).toEqual({
    items: [template],
    nextCursor: null,
  });
});

test.each([
  ['post', '/templates', 409],
  ['put', '/templates/:id', 404],
  ['delete', '/templates/:id', 404],
])(
  "%s %s answers %i for another organisation's template",
  async (method, path, status) => {
    const owner = await signInAsNewManager(server);
    const otherManager = await signInAsNewManager(server);
    const template = await owner.post('/templates', {
      name: 'Dry goods',
      thresholds: {},
      loggingIntervalS: 60,
    });

    const request = otherManager[method](path.replace(':id', template.id), {
      ...template,
      name: 'Renamed',
    });

    await expect(request).rejects.toMatchObject({ status });
    expect((await owner.get('/templates')).items).toEqual([template]);
  },
);
