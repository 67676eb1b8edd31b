import { expect, test, vi } from 'vitest';

import { endSession, startSession } from '@app/features/auth/session';
import { selectSession } from '@app/features/auth/slice';
import { refreshTagList } from '@app/features/tags/refreshTagList';
import { selectTagsByDeviceId } from '@app/features/tags/selectors';
import { selectPendingUploads } from '@app/features/uploads/selectors';

import { FakeOrganisation } from '../fakes/FakeOrganisation';
import {
  advanceSeconds,
  installSimulatedTime,
} from '../support/app/simulatedTime';
import { startUploadScenario } from './uploadScenario';

installSimulatedTime();

async function switchAccount(phone, session, serverUrl) {
  await phone.dispatch(endSession());
  await phone.dispatch(startSession({ ...session, serverUrl }));
  await advanceSeconds(2);
}

function switchOrganisation(phone, api) {
  return switchAccount(
    phone,
    api.createSession('driver', new FakeOrganisation()),
    api.url,
  );
}

function waitOneSecond() {
  return new Promise(resolve => setTimeout(resolve, 1000));
}

function delayNextCall(storage, methodName) {
  const method = storage[methodName].bind(storage);
  vi.spyOn(storage, methodName).mockImplementationOnce(key =>
    waitOneSecond().then(() => method(key)),
  );
}

test('a 401 ends the session', async () => {
  const { api, driver, phone, renameTag } = await startUploadScenario();
  api.revokeSession(driver.token);

  await renameTag('Insulin');

  expect(selectSession(phone.getState())).toBeNull();
});

test('after a 401, the queue is sent when its user signs in again', async () => {
  const { api, driver, phone, renameTag, getServerName } =
    await startUploadScenario();
  api.revokeSession(driver.token);
  await renameTag('Insulin');

  await switchAccount(phone, api.createUserSession(driver.user), api.url);

  expect(getServerName()).toBe('Insulin');
});

test('another user neither sees nor sends the queue', async () => {
  const { api, driver, manager, phone, renameTag, getServerName } =
    await startUploadScenario();
  api.revokeSession(driver.token);
  await renameTag('Insulin');

  await switchAccount(phone, manager, api.url);

  expect(selectPendingUploads(phone.getState())).toEqual([]);
  expect(getServerName()).toBe('Vaccines');
});

test('the same user id on another server has its own queue and cache', async () => {
  const { driver, phone, renameTag } = await startUploadScenario();
  phone.services.network.setAirplaneMode(true);
  await renameTag('Insulin');

  await switchAccount(phone, driver, 'https://other.haulfinch.example');

  expect(selectPendingUploads(phone.getState())).toEqual([]);
  expect(selectTagsByDeviceId(phone.getState()).size).toBe(0);
});

test('does not send an upload as a user who signed in while its row was read', async () => {
  const { api, manager, phone, renameTag, countEditRequests } =
    await startUploadScenario();
  delayNextCall(phone.services.storage, 'getItem');
  await renameTag('Insulin');

  await switchAccount(phone, manager, api.url);

  expect(countEditRequests()).toBe(0);
});

test("an upload that ends after a change of organisation adds no tag to the new one's cache", async () => {
  const { api, phone, renameTag } = await startUploadScenario();
  delayNextCall(phone.services.storage, 'removeItem');
  await renameTag('Insulin');

  await switchOrganisation(phone, api);

  expect(selectTagsByDeviceId(phone.getState()).size).toBe(0);
});

test('ignores a tag list that returns after a change of organisation', async () => {
  const { api, phone, registerTag } = await startUploadScenario();
  registerTag('Flowers');
  api.interceptor = (route, handleRequest) =>
    route === 'GET /tags'
      ? waitOneSecond().then(handleRequest)
      : handleRequest();
  phone.dispatch(refreshTagList());
  await advanceSeconds(0);

  await switchOrganisation(phone, api);

  expect(selectTagsByDeviceId(phone.getState()).size).toBe(0);
});
