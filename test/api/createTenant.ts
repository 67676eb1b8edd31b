import type { IncidentPage, ProfileTemplate } from '@haulfinch/data';

import {
  buildEvent,
  buildFix,
  registerTag,
  signInAsNewTeam,
  uploadEvents,
  uploadFixes,
} from '../support/server/apiFixtures';
import { uploadPhoto } from '../support/server/photoFixtures';
import { registerPushSocket } from '../support/server/registerPushSocket';
import type { TestServerClient } from '../support/server/testServerClient';

export const CONFIGURATION = {
  thresholds: { tempC: { enabled: true, min: 0, max: 5 } },
  loggingIntervalS: 60,
};

/** A new organisation with one of each resource. Call it inside a test. */
export async function createTenant(server: TestServerClient) {
  const { manager, driver } = await signInAsNewTeam(server);
  await driver.post('/auth/code', { email: driver.user.email });
  const template = await manager.post<ProfileTemplate>('/templates', {
    name: 'Chilled',
    ...CONFIGURATION,
  });
  const tag = await registerTag(manager, { profileId: template.id });
  await uploadEvents(manager, tag, [buildEvent(1, 12, { lat: 52, lng: 13 })]);
  await uploadFixes(manager, tag, [buildFix(1, 52)]);
  const incidentPage = await manager.get<IncidentPage>('/incidents');

  return {
    orgId: manager.user.orgId,
    manager,
    driver,
    template,
    tag,
    incident: incidentPage.items[0],
    photo: await uploadPhoto(manager, tag),
    pushSocket: await registerPushSocket(server.serverUrl, manager),
    driverSignInCode: await server.waitForSignInCode(driver.user.email),
  };
}

export type Tenant = Awaited<ReturnType<typeof createTenant>>;
