import { expect, test } from 'vitest';

import { readOutTag } from '@app/features/read-out/readOutTag';
import { selectIsConfigurationUnconfirmed } from '@app/features/tag-operations/slice';
import { selectTag } from '@app/features/tags/selectors';

import { buildEvents } from '../../../../dev/fakes/bluetooth/createTestClient';
import { createFakeScenario } from '../../../../test/support/app/createFakeScenario';
import {
  advanceSeconds,
  installSimulatedTime,
  runUntilSettled,
} from '../../../../test/support/app/simulatedTime';
import { startPhone } from '../../../../test/support/app/startPhone';
import { buildConfiguration } from '../../../../test/support/builders';
import { configureTag } from './configureTag';

installSimulatedTime();

async function startWithTag() {
  const { api, registerTag, phoneOptions } = createFakeScenario();
  const { tag, fakeTag } = registerTag('Vaccines');
  const { services, dispatch, getState } = await startPhone({
    ...phoneOptions,
    isInstantLink: false,
  });
  await advanceSeconds(5);
  const request = {
    configuration: buildConfiguration({ loggingIntervalS: 60 }),
    profileId: null,
    skipsReadOut: false,
  };

  return {
    central: services.bleCentral,
    fakeTag,
    loseTagAfterWrite: () =>
      fakeTag.onWrite(() => {
        fakeTag.update({ distanceM: 500 });
        services.bleCentral.dropConnections();
      }),
    configure: (overrides = {}) =>
      runUntilSettled(
        dispatch(configureTag(tag, { ...request, ...overrides })),
      ),
    getServerValues: () =>
      api.organisation.listEvents(tag.id).map(event => event.value),
    readOut: () => runUntilSettled(dispatch(readOutTag(tag))),
    getDisplayedState: () => ({
      loggingIntervalS: selectTag(getState(), tag.id).loggingIntervalS,
      isUnconfirmed: selectIsConfigurationUnconfirmed(getState(), tag.deviceId),
    }),
  };
}

test('keeps the old configuration when the connect call never settles', async () => {
  const { central, configure, getDisplayedState } = await startWithTag();
  central.enableFault('connectNeverSettles');

  expect(await configure()).toMatchObject({
    failure: 'tagLost',
    isBlockedByReadOut: false,
  });
  expect(getDisplayedState()).toEqual({
    loggingIntervalS: 300,
    isUnconfirmed: false,
  });
});

test('marks the configuration unconfirmed when the tag is lost after the write', async () => {
  const { loseTagAfterWrite, configure, getDisplayedState } =
    await startWithTag();
  loseTagAfterWrite();

  await configure();

  expect(getDisplayedState()).toEqual({
    loggingIntervalS: 300,
    isUnconfirmed: true,
  });
});

test('adopts an unconfirmed write at the next read-out', async () => {
  const { fakeTag, loseTagAfterWrite, configure, readOut, getDisplayedState } =
    await startWithTag();
  loseTagAfterWrite();
  await configure();
  fakeTag.update({ distanceM: 3 });

  await readOut();

  expect(getDisplayedState()).toEqual({
    loggingIntervalS: 60,
    isUnconfirmed: false,
  });
});

test('reads a violation that was logged between the read-out and the write', async () => {
  const { fakeTag, configure, getServerValues } = await startWithTag();
  fakeTag.update({ events: buildEvents(3000) });
  setTimeout(() => fakeTag.logEvent({ sensor: 'tempC', value: 9.2 }), 4000);

  await configure();
  await advanceSeconds(30);

  expect(getServerValues()).toContain(9.2);
});

test('reads a new violation at once after the same configuration was saved', async () => {
  const { fakeTag, configure, getServerValues } = await startWithTag();
  fakeTag.logEvent({ sensor: 'tempC', value: 9.2 });
  await configure({ configuration: buildConfiguration() });
  await advanceSeconds(40);

  fakeTag.logEvent({ sensor: 'tempC', value: 25 });
  await advanceSeconds(10);

  expect(getServerValues()).toEqual([25, 9.2]);
});
