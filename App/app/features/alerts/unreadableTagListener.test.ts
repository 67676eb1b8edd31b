import { expect, test } from 'vitest';

import {
  selectSession,
  sessionEnded,
  sessionStarted,
} from '@app/features/auth/slice';

import { createFakeScenario } from '../../../../test/support/app/createFakeScenario';
import {
  advanceSeconds,
  installSimulatedTime,
} from '../../../../test/support/app/simulatedTime';
import { startPhone } from '../../../../test/support/app/startPhone';

installSimulatedTime();

async function startBesideViolatingTag({ connectFailureCount }) {
  const { registerTag, phoneOptions } = createFakeScenario();
  const { fakeTag } = registerTag('Vaccines');
  const phone = await startPhone({
    ...phoneOptions,
    isInstantLink: false,
  });
  await advanceSeconds(5);
  phone.services.bleCentral.enableFault('gattError133', connectFailureCount);
  fakeTag.logEvent({ sensor: 'tempC', value: 9.2 });
  return { phone, notifications: phone.services.notifications };
}

test('tells the user once to move closer, however often the read-out fails', async () => {
  const { notifications } = await startBesideViolatingTag({
    connectFailureCount: Infinity,
  });

  await advanceSeconds(600);

  expect(notifications.displayed).toMatchObject([
    {
      title: 'Vaccines reports a violation',
      body: 'Move closer, so that Haulfinch can read the tag.',
    },
  ]);
});

test('cancels the notification once a retry has read the tag', async () => {
  const { notifications } = await startBesideViolatingTag({
    connectFailureCount: 3,
  });

  await advanceSeconds(120);

  expect(notifications.displayed[0].title).toBe('Vaccines reports a violation');
  expect(notifications.getTray()).toMatchObject([
    { title: 'Vaccines — Temperature 9.2 °C, above 8 °C' },
  ]);
});

test('tells the user again after a new sign-in', async () => {
  const { phone, notifications } = await startBesideViolatingTag({
    connectFailureCount: Infinity,
  });
  const session = selectSession(phone.getState());
  await advanceSeconds(120);

  phone.runtime.store.dispatch(sessionEnded());
  await advanceSeconds(1);
  phone.runtime.store.dispatch(sessionStarted(session));
  await advanceSeconds(120);

  expect(notifications.displayed).toHaveLength(2);
});
