import { onTestFinished } from 'vitest';

import { PUSH_SOCKET_PATH, type VerifyCodeResponse } from '@haulfinch/data';
import type { Database } from '@haulfinch/server';

import { startPhone, type TestPhone } from '../app/startPhone';
import { buildEvent, registerTag, uploadEvents } from '../server/apiFixtures';
import { createJsonClient } from '../server/testServerClient';
import { waitUntil } from '../waitUntil';
import { createMemberSession, createOrganisationSession } from './sessions';
import { TcpProxy } from './TcpProxy';

interface AlertScenarioOptions {
  database: Database;
  /** Receives the driver's uploads. */
  uploadServerUrl: string;
  /** Serves the phones, through `proxy`. */
  socketServerUrl: string;
}

/** A new organisation with a driver, and two managers whose phones are connected. */
export async function createAlertScenario(options: AlertScenarioOptions) {
  const { database, uploadServerUrl, socketServerUrl } = options;
  const proxy = await TcpProxy.start(socketServerUrl);
  onTestFinished(() => proxy.close());

  const firstManager = await createOrganisationSession(database);
  const { orgId } = firstManager.user;
  const managers = [
    firstManager,
    await createMemberSession(database, orgId, 'manager'),
  ];
  const driverSession = await createMemberSession(database, orgId, 'driver');
  const driver = {
    ...driverSession,
    ...createJsonClient(uploadServerUrl, driverSession.token),
  };

  async function startManagerPhone(session: VerifyCodeResponse) {
    const phone = await startPhone({ serverUrl: proxy.url, session });
    await phone.waitForPushConnection();
    return phone;
  }

  function getDeliveries() {
    return database
      .selectFrom('alertDeliveries as delivery')
      .innerJoin('pushDevices as device', 'device.id', 'delivery.pushDeviceId')
      .innerJoin('alerts', 'alerts.id', 'delivery.alertId')
      .select(['device.userId', 'delivery.receivedAt'])
      .where('alerts.orgId', '=', orgId)
      .execute();
  }

  return {
    proxy,
    driver,
    managers,
    phones: await Promise.all(managers.map(startManagerPhone)),
    getDeliveries,
    getPushConnections: () => proxy.findConnections(`GET ${PUSH_SOCKET_PATH} `),
    /** Registers a tag with thresholds 2…8 °C, and uploads its `events`. */
    async uploadViolations(tagName: string, events = [buildEvent(1, 9.2)]) {
      const tag = await registerTag(driver, { name: tagName });
      await uploadEvents(driver, tag, events);
    },
    /** After the last receipt, the server has nothing left to send or resend. */
    waitForReceipts: () =>
      waitUntil(async () =>
        (await getDeliveries()).every(({ receivedAt }) => receivedAt !== null),
      ),
  };
}

/** The title of every notification that `phone` has displayed, updates included. */
export function getDisplayedTitles(phone: TestPhone): string[] {
  return phone.services.notifications.displayed.map(({ title }) => title);
}
