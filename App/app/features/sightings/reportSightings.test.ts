import { expect, test, vi } from 'vitest';

import { selectTag } from '@app/features/tags/selectors';
import {
  enqueueUpload,
  toUploadTarget,
} from '@app/features/uploads/enqueueUpload';
import { selectPendingUploads } from '@app/features/uploads/selectors';

import {
  buildCreateTagBody,
  createFakeScenario,
} from '../../../../test/support/app/createFakeScenario';
import {
  advanceSeconds,
  installSimulatedTime,
} from '../../../../test/support/app/simulatedTime';
import { startPhone } from '../../../../test/support/app/startPhone';

installSimulatedTime();

const OUT_OF_RANGE_M = 500;

async function startWithTag() {
  const scenario = createFakeScenario();
  const { tag, fakeTag } = scenario.registerTag('Vaccines');
  const phone = await startPhone(scenario.phoneOptions);
  await advanceSeconds(1);
  const getFixTimes = (tagId = tag.id) =>
    scenario.api.organisation
      .listFixes(tagId)
      .map(fix => fix.recordedAt.slice(11, 19));
  return { ...scenario, phone, tag, fakeTag, getFixTimes };
}

test('records a fix in the first cycle and then every 5 min', async () => {
  const { getFixTimes } = await startWithTag();

  await advanceSeconds(660);

  expect(getFixTimes()).toEqual(['12:00:03', '12:05:10', '12:10:10']);
});

test('one position request and one upload serve all tags', async () => {
  const { api, registerTag, phoneOptions } = createFakeScenario();
  const tags = Array.from(
    { length: 200 },
    (_, index) => registerTag(`Pallet ${index}`).tag,
  );
  const phone = await startPhone(phoneOptions);
  const getPosition = vi.spyOn(phone.services.location, 'getCurrentPosition');

  await advanceSeconds(31);

  expect(tags.flatMap(({ id }) => api.organisation.listFixes(id))).toHaveLength(
    200,
  );
  expect(getPosition).toHaveBeenCalledTimes(1);
  expect(
    api.requestedRoutes.filter(route => route === 'POST /sightings'),
  ).toHaveLength(1);
});

test('a tag that arrives later gets a fix at once and then joins the periodic round', async () => {
  const { registerTag, getFixTimes } = await startWithTag();
  const { tag, fakeTag } = registerTag('Insulin', {
    distanceM: OUT_OF_RANGE_M,
  });
  await advanceSeconds(120);

  fakeTag.state.distanceM = 2;
  await advanceSeconds(800);

  expect(getFixTimes(tag.id)).toEqual(['12:02:10', '12:10:10', '12:15:10']);
});

test('a tag that has left the range gets no further fix', async () => {
  const { fakeTag, getFixTimes } = await startWithTag();
  await advanceSeconds(280);

  fakeTag.state.distanceM = OUT_OF_RANGE_M;
  await advanceSeconds(120);

  expect(getFixTimes()).toEqual(['12:00:03']);
});

test('keeps the interval across a restart', async () => {
  const { phone, getFixTimes } = await startWithTag();
  await advanceSeconds(59);

  await startPhone(phone.stop());
  await advanceSeconds(300);

  expect(getFixTimes()).toEqual(['12:00:03', '12:05:10']);
});

test('restarts the interval when the clock is set back', async () => {
  const { getFixTimes } = await startWithTag();
  await advanceSeconds(59);

  vi.setSystemTime(Date.UTC(2027, 0, 7, 11));
  await advanceSeconds(400);

  expect(getFixTimes()).toEqual(['12:00:03', '11:05:10']);
});

test('sends lastSeenAt and battery without a position', async () => {
  const { api, phone, tag, fakeTag } = await startWithTag();
  phone.services.location.setPosition(null);
  fakeTag.state.batteryPct = 41;

  await advanceSeconds(60);

  expect(api.organisation.getTag(tag.id)).toMatchObject({
    lastSeenAt: '2027-01-07T12:00:03.000Z',
    batteryPct: 41,
    lastLat: null,
  });
});

test('requests a missing position again after a minute', async () => {
  const { phone, getFixTimes } = await startWithTag();
  phone.services.location.setPosition(null);
  await advanceSeconds(30);

  phone.services.location.setPosition({ lat: 0, lng: 0 });
  await advanceSeconds(60);

  expect(getFixTimes()).toEqual(['12:01:10']);
});

test('discards a position that arrives long after the sighting', async () => {
  const { api, phone, tag } = await startWithTag();
  vi.spyOn(
    phone.services.location,
    'getCurrentPosition',
  ).mockImplementationOnce(async () => {
    vi.setSystemTime(Date.UTC(2027, 0, 7, 13));
    return {
      lat: 48,
      lng: 11,
      accuracyM: 5,
      recordedAt: '2027-01-07T13:00:00.000Z',
    };
  });

  await advanceSeconds(10);

  expect(api.organisation.getTag(tag.id)).toMatchObject({
    lastSeenAt: '2027-01-07T12:00:03.000Z',
    lastLat: null,
  });
});

test('shows the last queued position and sighting after an offline restart', async () => {
  const { phone, tag } = await startWithTag();
  phone.services.network.setAirplaneMode(true);
  await advanceSeconds(10);
  phone.services.location.setPosition(null);
  await advanceSeconds(300);

  const restartedPhone = await startPhone({
    ...phone.stop(),
    prepareServices: ({ network }) => network.setAirplaneMode(true),
  });
  await advanceSeconds(1);

  expect(selectTag(restartedPhone.getState(), tag.id)).toMatchObject({
    lastSeenAt: '2027-01-07T12:05:10.000Z',
    lastLat: 51.885,
  });
});

test('shows a sent position before the next refresh', async () => {
  const { phone, tag } = await startWithTag();

  await advanceSeconds(10);

  expect(selectPendingUploads(phone.getState())).toEqual([]);
  expect(selectTag(phone.getState(), tag.id).lastLat).toBe(51.885);
});

test('sends the fix of an offline set-up to the tag that a colleague registered', async () => {
  const { api, manager, phone, addFakeTag, getFixTimes } = await startWithTag();
  phone.services.network.setAirplaneMode(true);
  const setup = buildCreateTagBody('Insulin', addFakeTag());
  const body = { ...setup, id: crypto.randomUUID() };
  await phone.dispatch(
    enqueueUpload({ kind: 'registration', tag: toUploadTarget(body), body }),
  );
  await advanceSeconds(10);
  const serverTag = api.organisation.registerTag(setup, manager.user);

  phone.services.network.setAirplaneMode(false);
  await advanceSeconds(1);

  expect(getFixTimes(serverTag.id)).toEqual(['12:00:03']);
});
