import type { z } from 'zod';

import {
  alertSchema,
  incidentSchema,
  sensorEventSchema,
  type Tag,
  type TagConfiguration,
} from '@haulfinch/data';

import { fetchAllPages } from '@app/api/sendApiRequest';
import { setUpTag } from '@app/features/configuration/setUpTag';
import { readOutTag } from '@app/features/read-out/readOutTag';
import { selectSighting } from '@app/features/scanning/selectors';
import { selectTag } from '@app/features/tags/selectors';

import {
  startPhone,
  stopPhones,
  type TestPhone,
} from '../../test/support/app/startPhone';
import { startTestServer } from '../../test/support/server/startTestServer';
import { waitUntil } from '../../test/support/waitUntil';
import { FakeTag } from '../fakes/bluetooth';
import type { TraceRow } from './parseTrace';

const DELIVERY_TIMEOUT_MS = 120_000;

/** Runs `rows` through a driver's app, a real server and a manager's app. */
export async function replayTrace(
  rows: TraceRow[],
  configuration: TagConfiguration,
) {
  const server = await startTestServer();
  try {
    const { serverUrl } = server;
    const { driverEmail, managerEmail } = await server.createOrganisation();
    const fakeTag = new FakeTag({ deviceId: 'A4C1380F2B7E' });
    const manager = await startPhone({
      serverUrl,
      session: await server.signIn(managerEmail),
    });
    const driver = await startPhone({
      serverUrl,
      session: await server.signIn(driverEmail),
      tags: [fakeTag],
    });
    await manager.waitForPushConnection();

    const tag = await setUpFakeTag(driver, fakeTag, configuration);
    for (const row of rows) fakeTag.logEvent(row);
    const { failure } = await driver.dispatch(readOutTag(tag));
    if (failure) throw new Error(`read-out failed with ${failure}`);
    await driver.waitForUploads(DELIVERY_TIMEOUT_MS);

    return await countResults(manager, tag.id);
  } finally {
    stopPhones();
    await server.stop();
  }
}

async function setUpFakeTag(
  phone: TestPhone,
  fakeTag: FakeTag,
  configuration: TagConfiguration,
): Promise<Tag> {
  const advertisement = await phone.waitForState(state =>
    selectSighting(state, fakeTag.state.deviceId),
  );
  const { value: tagId, failure } = await phone.dispatch(
    setUpTag({ advertisement, name: 'Replay', configuration, profileId: null }),
  );
  if (failure) throw new Error(`set-up failed with ${failure}`);
  return phone.waitForState(state => selectTag(state, tagId));
}

async function countResults(manager: TestPhone, tagId: string) {
  async function fetchList<Item>(path: string, itemSchema: z.ZodType<Item>) {
    const result = await manager.dispatch(fetchAllPages(path, itemSchema));
    if (result.error) throw new Error(`GET ${path} was ${result.error.kind}`);
    return result.data;
  }

  const alerts = await waitUntil(async () => {
    const currentAlerts = await fetchList('/alerts', alertSchema);
    return (
      currentAlerts.every(({ status }) => status === 'sent') && currentAlerts
    );
  }, DELIVERY_TIMEOUT_MS);
  const events = await fetchList(`/tags/${tagId}/events`, sensorEventSchema);
  const incidents = await fetchList('/incidents', incidentSchema);
  const { displayed } = manager.services.notifications;

  return {
    eventCount: events.length,
    violationCount: events.filter(event => event.isViolation).length,
    alertCount: alerts.length,
    incidentCount: incidents.length,
    audibleNotificationCount: displayed.filter(({ isAudible }) => isAudible)
      .length,
  };
}
