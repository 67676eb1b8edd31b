import type { Database } from '@haulfinch/server';

import { FakeTag } from '../fakes/bluetooth';
import type { FakeTagStore } from '../server/FakeTagStore';
import type { SmtpInbox } from '../server/SmtpInbox';
import { DRIVER_EMAIL, MANAGER_EMAIL } from './demoAccounts';
import { DEMO_SHIPMENTS, UNCONFIGURED_DEMO_TAGS } from './demoShipments';
import { seedAccounts } from './seedAccounts';
import { seedShipment } from './seedShipment';
import { signInThroughInbox } from './signInThroughInbox';

interface SeedOptions {
  database: Database;
  apiUrl: string;
  inbox: SmtpInbox;
  tagStore: FakeTagStore;
}

/** Seeds once. The fake tags are saved last, so they mark a complete run. */
export async function seedDemoData({
  database,
  apiUrl,
  inbox,
  tagStore,
}: SeedOptions): Promise<void> {
  if (tagStore.getStates().length > 0) return;

  await seedAccounts(database);
  const driver = await signInThroughInbox(apiUrl, inbox, DRIVER_EMAIL);
  const manager = await signInThroughInbox(apiUrl, inbox, MANAGER_EMAIL);
  const clients = { driverApi: driver.api, managerApi: manager.api };
  // A stored time, so that the rerun of an interrupted run sends equal events.
  const nowMs = Date.parse(driver.user.createdAt);

  const registeredTags = await Promise.all(
    DEMO_SHIPMENTS.map(shipment => seedShipment(clients, shipment, nowMs)),
  );
  await tagStore.saveTags([
    ...registeredTags,
    ...UNCONFIGURED_DEMO_TAGS.map(state => new FakeTag(state)),
  ]);
}
