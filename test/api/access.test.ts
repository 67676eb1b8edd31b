import { afterAll, expect, test } from 'vitest';

import { signInAsNewManager } from '../support/server/apiFixtures';
import { registerPushSocket } from '../support/server/registerPushSocket';
import { createTenant } from './createTenant';
import { readTenantRows } from './readTenantRows';
import { PUSH_SOCKET_ROUTE, ROUTE_TABLE } from './routeTable';
import { encodeRequest, sendRequest } from './sendRequest';
import { startServerWithRouteList } from './startServerWithRouteList';

const server = await startServerWithRouteList();
afterAll(server.stop);

const SESSION_ROWS = ROUTE_TABLE.filter(row => row.access !== 'public');
const MANAGER_ROWS = ROUTE_TABLE.filter(row => row.access === 'manager');
const ID_ROWS = SESSION_ROWS.filter(row => row.route.includes('/:'));
const COLLECTION_ROWS = SESSION_ROWS.filter(row => !ID_ROWS.includes(row));
// A driver has no push device to send a test delivery to.
const DRIVER_ROWS = ROUTE_TABLE.filter(
  row => row.access === 'member' && row.route !== 'POST /push/test',
);

let sharedTenant;

/** For tests whose requests leave the tenant unchanged. */
function getSharedTenant() {
  sharedTenant ??= createTenant(server);
  return sharedTenant;
}

/** Sends the row's valid request for the resources of `tenant`. */
async function callRoute({ route, buildInput }, tenant, token?) {
  const request = await encodeRequest(route, buildInput(tenant));
  return sendRequest(server.serverUrl, request, token);
}

test('the route table has a row for each route of the server', () => {
  const tableRoutes = [...ROUTE_TABLE.map(row => row.route), PUSH_SOCKET_ROUTE];

  expect(tableRoutes.toSorted()).toEqual(server.routes.toSorted());
});

test.each(ROUTE_TABLE)(
  '$route succeeds for the lowest permitted role',
  async row => {
    const tenant = await createTenant(server);
    const session = DRIVER_ROWS.includes(row) ? tenant.driver : tenant.manager;
    const token = row.access === 'public' ? undefined : session.token;

    const { status, text } = await callRoute(row, tenant, token);

    expect(status, text).toBeOneOf([200, 204]);
  },
);

test.each(SESSION_ROWS)('$route returns 401 without a session', async row => {
  const { status } = await callRoute(row, await getSharedTenant());

  expect(status).toBe(401);
});

test.each(SESSION_ROWS)(
  '$route returns 401 for an unknown token',
  async row => {
    const { status } = await callRoute(row, await getSharedTenant(), 'unknown');

    expect(status).toBe(401);
  },
);

test.each(MANAGER_ROWS)('$route returns 403 for a driver', async row => {
  const tenant = await getSharedTenant();

  const { status } = await callRoute(row, tenant, tenant.driver.token);

  expect(status).toBe(403);
});

test('the list of removed tags returns 403 for a driver', async () => {
  const { driver } = await getSharedTenant();

  const response = driver.get('/tags?isRemoved=true');

  await expect(response).rejects.toMatchObject({ status: 403 });
});

test.each(ID_ROWS)(
  "$route returns 404 for another organisation's id, and changes nothing",
  async row => {
    const owner = await getSharedTenant();
    const otherManager = await signInAsNewManager(server);
    const expectedRows = await readTenantRows(server.database, owner.orgId);

    const { status } = await callRoute(row, owner, otherManager.token);

    expect(status).toBe(404);
    expect(await readTenantRows(server.database, owner.orgId)).toEqual(
      expectedRows,
    );
  },
);

test.each(COLLECTION_ROWS)(
  "$route neither returns nor changes another organisation's data",
  async row => {
    const owner = await getSharedTenant();
    const { orgId, manager, driver, template, tag, incident } = owner;
    const otherManager = await signInAsNewManager(server);
    await registerPushSocket(server.serverUrl, otherManager);
    const expectedRows = await readTenantRows(server.database, orgId);
    const ownerValues = [
      orgId,
      manager.user.id,
      driver.user.id,
      template.id,
      tag.name,
      incident.id,
    ];

    const { status, text } = await callRoute(row, owner, otherManager.token);

    expect(status, text).toBeOneOf([200, 204]);
    expect(ownerValues.filter(value => text.includes(value))).toEqual([]);
    expect(await readTenantRows(server.database, orgId)).toEqual(expectedRows);
  },
);
