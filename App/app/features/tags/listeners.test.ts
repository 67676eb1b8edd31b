import { expect, test, vi } from 'vitest';

import { endSession } from '@app/features/auth/session';
import { foregroundChanged } from '@app/redux/deviceSlice';

import { createFakeScenario } from '../../../../test/support/app/createFakeScenario';
import {
  advanceSeconds,
  installSimulatedTime,
} from '../../../../test/support/app/simulatedTime';
import { startPhone } from '../../../../test/support/app/startPhone';
import { buildTag } from '../../../../test/support/builders';
import { saveTagEdit, saveTagMetadata } from './saveTagUpdate';
import { selectTag, selectTagsByDeviceId } from './selectors';
import { selectIsTagListLoaded } from './slice';

installSimulatedTime();

async function startWithTags(tagCount) {
  const { api, manager, phoneOptions } = createFakeScenario();
  const tags = Array.from({ length: tagCount }, (_, index) =>
    api.organisation.saveTag(
      buildTag({
        id: crypto.randomUUID(),
        deviceId: String(index).padStart(12, '0'),
      }),
    ),
  );
  const phone = await startPhone(phoneOptions);
  await advanceSeconds(1);
  return { api, manager, phone, tag: tags[0] };
}

async function restartOffline(phone, overrides = {}) {
  const { getState } = await startPhone({
    ...phone.stop(),
    ...overrides,
    prepareServices: ({ network }) => network.setAirplaneMode(true),
  });
  await advanceSeconds(1);
  return getState();
}

function recordResponses(api, expectedRoute) {
  const responses = [];
  api.interceptor = (route, handleRequest) => {
    const response = handleRequest();
    if (route === expectedRoute) responses.push(response.data);
    return response;
  };
  return responses;
}

async function readRows({ services: { storage } }) {
  const keys = await storage.getAllKeys();
  return Promise.all(keys.map(key => storage.getItem(key)));
}

test('downloads no revisions when nothing has changed', async () => {
  const { api } = await startWithTags(3);
  const responses = recordResponses(api, 'GET /tags/revisions');

  await advanceSeconds(61);

  expect(responses).toMatchObject([{ revisions: null }]);
});

test('downloads only the tag that has changed', async () => {
  const { api, tag } = await startWithTags(3);
  const responses = recordResponses(api, 'GET /tags');
  api.organisation.updateTag(tag.id, { name: 'Insulin' });

  await advanceSeconds(61);

  expect(responses).toMatchObject([{ items: [{ name: 'Insulin' }] }]);
});

test('drops a tag that the server no longer lists', async () => {
  const { api, phone, tag } = await startWithTags(3);
  api.organisation.tags.delete(tag.id);

  await advanceSeconds(61);

  expect(selectTag(phone.getState(), tag.id)).toBeUndefined();
});

test('stores 5,000 tags in rows under 300 kB', async () => {
  const { phone } = await startWithTags(5000);

  const rows = await readRows(phone);

  expect(Math.max(...rows.map(row => row.length))).toBeLessThan(300_000);
});

test('restores 5,000 cached tags after an offline restart', async () => {
  const { phone } = await startWithTags(5000);

  expect(selectTagsByDeviceId(await restartOffline(phone)).size).toBe(5000);
});

test('writes one cache row for successive changes to a tag', async () => {
  const { phone, tag } = await startWithTags(100);
  const setItem = vi.spyOn(phone.services.storage, 'setItem');

  await phone.dispatch(saveTagMetadata(tag, { batteryPct: 50 }));
  await advanceSeconds(1);
  await phone.dispatch(saveTagMetadata(tag, { batteryPct: 50 }));
  await advanceSeconds(10);

  expect(
    setItem.mock.calls.filter(([key]) => key.startsWith('tagCache:')),
  ).toHaveLength(1);
});

test('writes a sent edit without throttling', async () => {
  const { phone, tag } = await startWithTags(1);

  await phone.dispatch(saveTagEdit(tag, { name: 'Insulin' }));
  await advanceSeconds(1);

  expect(selectTag(await restartOffline(phone), tag.id).name).toBe('Insulin');
});

test('writes a throttled change when the app goes to the background', async () => {
  const { phone, tag } = await startWithTags(1);
  await phone.dispatch(saveTagMetadata(tag, { firmware: '2.5.0' }));
  await advanceSeconds(1);

  phone.dispatch(foregroundChanged(false));
  await advanceSeconds(0);

  expect(selectTag(await restartOffline(phone), tag.id).firmware).toBe('2.5.0');
});

test('a complete cache counts as a loaded list', async () => {
  const { phone } = await startWithTags(3);

  expect(selectIsTagListLoaded(await restartOffline(phone))).toBe(true);
});

test('a cache with a missing row does not count as a loaded list', async () => {
  const { phone } = await startWithTags(3);
  await phone.services.storage.removeItem('tagCache:7');

  expect(selectIsTagListLoaded(await restartOffline(phone))).toBe(false);
});

test("ignores another account's cache", async () => {
  const { phone, manager } = await startWithTags(3);

  const state = await restartOffline(phone, { session: manager });

  expect(selectTagsByDeviceId(state).size).toBe(0);
});

test('erases the cached tags at sign-out', async () => {
  const { phone, tag } = await startWithTags(1);

  await phone.dispatch(endSession());
  await advanceSeconds(1);

  expect((await readRows(phone)).join()).not.toContain(tag.id);
});
