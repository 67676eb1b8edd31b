import type { BleCentral, BleState } from './BleCentral';
import { TagError } from './TagError';
import type { BluetoothState, Unsubscribe } from './types';
import { rejectOnAbort, rejectOnTimeout } from './waiting';

const STATE_TIMEOUT_MS = 5000;

const BLUETOOTH_STATES: Record<BleState, BluetoothState> = {
  Unknown: 'unknown',
  Resetting: 'unknown',
  Unsupported: 'unsupported',
  Unauthorized: 'unauthorized',
  PoweredOff: 'poweredOff',
  PoweredOn: 'poweredOn',
};

/** Reports the current state first, asynchronously. */
export function observeBluetoothState(
  central: BleCentral,
  listener: (state: BluetoothState) => void,
): Unsubscribe {
  const subscription = central.onStateChange(
    state => listener(BLUETOOTH_STATES[state]),
    true,
  );
  return () => subscription.remove();
}

/** Waits while the state is unknown, as it is when iOS starts its central. */
export async function requirePoweredOn(
  central: BleCentral,
  signal: AbortSignal,
): Promise<void> {
  let unsubscribe: Unsubscribe;
  const knownState = new Promise<BluetoothState>(resolve => {
    unsubscribe = observeBluetoothState(central, state => {
      if (state !== 'unknown') resolve(state);
    });
  });
  const state = await rejectOnTimeout(
    rejectOnAbort(knownState, signal),
    STATE_TIMEOUT_MS,
    new TagError(
      'bluetoothOff',
      `Bluetooth state is unknown after ${STATE_TIMEOUT_MS} ms`,
    ),
  ).finally(() => unsubscribe());

  if (state === 'poweredOn') return;
  const code = state === 'unauthorized' ? 'bluetoothDenied' : 'bluetoothOff';
  throw new TagError(code, `Bluetooth state is ${state}`);
}
