import axios from 'axios';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { FakeApiServer } from '../fakes/FakeApiServer';
import { FakeOrganisation } from '../fakes/FakeOrganisation';
import { registerTag, signInAsNewTeam } from '../support/server/apiFixtures';
import { startTestServer } from '../support/server/startTestServer';
import { createContractClient } from './createContractClient';
import { defineHistoryTests } from './historyTests';
import { definePhotoTests } from './photoTests';
import { defineRemovalTests } from './removalTests';
import { defineSignInTests } from './signInTests';
import { defineTagTests } from './tagTests';
import { defineTemplateTests } from './templateTests';
import { defineTrackTests } from './trackTests';

const server = await startTestServer();
afterAll(server.stop);
const fake = new FakeApiServer();

const clients = {
  server: createContractClient({
    url: server.serverUrl,
    adapter: axios.getAdapter('fetch'),
    createOrganisation: server.createOrganisation,
    getSignInCode: server.waitForSignInCode,
  }),
  fake: createContractClient({
    url: fake.url,
    adapter: fake.httpAdapter,
    async createOrganisation() {
      const organisation = new FakeOrganisation();
      return {
        managerEmail: fake.createSession('manager', organisation).user.email,
        driverEmail: fake.createSession('driver', organisation).user.email,
      };
    },
    getSignInCode: async email => fake.signInCodes.get(email),
  }),
};

describe.each(Object.entries(clients))('the %s', (_name, client) => {
  beforeEach(async context => {
    const { manager, driver } = await signInAsNewTeam(client);
    const tag = await registerTag(driver, { name: 'Pallet 7' });
    Object.assign(context, {
      signedOut: client.signedOut,
      manager,
      driver,
      tag,
    });
  });

  describe('sign-in', defineSignInTests);
  describe('tags', defineTagTests);
  describe('removal', defineRemovalTests);
  describe('templates', defineTemplateTests);
  describe('history', defineHistoryTests);
  describe('track', defineTrackTests);
  describe('photos', definePhotoTests);
});

// Depends on the requests of all the tests above.
test('the suite calls every route that the fake serves', () => {
  const uncalledRoutes = fake.servedRoutes.filter(
    route => !fake.requestedRoutes.includes(route),
  );

  expect(uncalledRoutes).toEqual([]);
});
