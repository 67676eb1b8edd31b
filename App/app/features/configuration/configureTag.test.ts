import { expect, test } from 'vitest';

import { readOutTag } from '@app/features/read-out/readOutTag';
import { selectIsConfigurationUnconfirmed } from '@app/features/tag-operations/slice';
import { selectTag } from '@app/features/tags/selectors';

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
  const { registerTag, phoneOptions } = createFakeScenario();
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
    configure: () => runUntilSettled(dispatch(configureTag(tag, request))),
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
