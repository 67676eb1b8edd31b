import { expect, test, vi } from 'vitest';

import { createFakeScenario } from '../../../../test/support/app/createFakeScenario';
import {
  advanceSeconds,
  installSimulatedTime,
} from '../../../../test/support/app/simulatedTime';
import { startPhone } from '../../../../test/support/app/startPhone';
import { selectScanBlocker } from './selectors';
import {
  keepsScreenOnChanged,
  scanEnabledChanged,
  selectSightings,
} from './slice';

installSimulatedTime();

const SWITCHES = [
  [
    'the foreground',
    (phone, isOn) => phone.services.lifecycle.setForeground(isOn),
  ],
  [
    'the scan switch',
    (phone, isOn) => phone.dispatch(scanEnabledChanged(isOn)),
  ],
  [
    'Bluetooth',
    (phone, isOn) =>
      phone.services.bleCentral.setState(isOn ? 'PoweredOn' : 'PoweredOff'),
  ],
];

async function startScanningPhone() {
  const { phoneOptions, addFakeTag } = createFakeScenario();
  const phone = await startPhone(phoneOptions);
  await advanceSeconds(1);
  return { phone, addFakeTag };
}

test.each(SWITCHES)('finds no tag without %s', async (_name, setSwitch) => {
  const { phone, addFakeTag } = await startScanningPhone();

  setSwitch(phone, false);
  addFakeTag();
  await advanceSeconds(20);

  expect(selectSightings(phone.getState())).toEqual([]);
});

test.each(SWITCHES)('scans again when %s is back', async (_name, setSwitch) => {
  const { phone, addFakeTag } = await startScanningPhone();
  setSwitch(phone, false);
  addFakeTag();
  await advanceSeconds(20);

  setSwitch(phone, true);
  await advanceSeconds(1);

  expect(selectSightings(phone.getState())).toHaveLength(1);
});

test('does not construct the Bluetooth central before the permission is granted', async () => {
  const phone = await startPhone({
    ...createFakeScenario().phoneOptions,
    os: 'ios',
    prepareServices(services) {
      services.permissions.setGranted('bluetooth', false);
      vi.spyOn(services, 'createBleCentral');
    },
  });

  await advanceSeconds(20);

  expect(phone.services.createBleCentral).not.toHaveBeenCalled();
});

test('lets the screen turn off by default', async () => {
  const { phone } = await startScanningPhone();

  expect(phone.services.keepAwake.isScreenKeptOn).toBe(false);
});

test.each([true, false])(
  'with keepsScreenOn and isScanEnabled %s, the screen follows the scan',
  async isScanEnabled => {
    const { phone } = await startScanningPhone();

    phone.dispatch(keepsScreenOnChanged(true));
    phone.dispatch(scanEnabledChanged(isScanEnabled));

    expect(phone.services.keepAwake.isScreenKeptOn).toBe(isScanEnabled);
  },
);

test.each([
  [1, null],
  [Infinity, 'scanFailing'],
])(
  'after %d failed scan starts, the blocker is %s',
  async (failureCount, expectedBlocker) => {
    const phone = await startPhone({
      ...createFakeScenario().phoneOptions,
      prepareServices: ({ bleCentral }) =>
        bleCentral.enableFault('scanStartFailed', failureCount),
    });

    await advanceSeconds(30);

    expect(selectScanBlocker(phone.getState())).toBe(expectedBlocker);
  },
);
