import { afterAll, expect, test } from 'vitest';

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
