import type { Tag } from '@haulfinch/data';

import { FakeTag, type FakeTagState } from '../../../dev/fakes/bluetooth';
import { buildConfiguration } from '../builders';
import { createTestServerClient } from '../server/testServerClient';
import { buildCreateTagBody } from './createFakeScenario';

/** A new organisation on the real server, with an API session for each role. */
export async function createScenario(
  server = createTestServerClient({
    serverUrl: process.env.TEST_SERVER_URL,
    controlUrl: process.env.TEST_CONTROL_URL,
  }),
) {
  const { serverUrl } = server;
  const { orgId, driverEmail, managerEmail } =
    await server.createOrganisation();
  const [driver, manager] = await Promise.all([
    server.signIn(driverEmail),
    server.signIn(managerEmail),
  ]);

  /** A fake tag with tempC thresholds 2…8 that the organisation has registered. */
  async function registerTag(name: string, state: Partial<FakeTagState> = {}) {
    const configuration = buildConfiguration();
    const fakeTag = createFakeTag({ configuration, ...state });
    const tag = await manager.post<Tag>(
      '/tags',
      buildCreateTagBody(name, fakeTag),
    );
    return { tag, fakeTag };
  }

  return { server, serverUrl, orgId, driver, manager, registerTag };
}

/** Its `deviceId` is random, because one is unique across organisations. */
export function createFakeTag(state: Partial<FakeTagState> = {}) {
  const deviceId = crypto.randomUUID().slice(-12).toUpperCase();
  return new FakeTag({ deviceId, ...state });
}
