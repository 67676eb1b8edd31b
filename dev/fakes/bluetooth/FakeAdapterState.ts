import type { BleState } from '@haulfinch/tag-client';

import { type BleErrorName, FakeBleError } from './FakeBleError';
import { type FakeRadioOptions, scheduleTask } from './linkModel';

const IOS_STARTUP_DELAY_MS = 100;

const STATE_ERRORS: Record<Exclude<BleState, 'PoweredOn'>, BleErrorName> = {
  Unknown: 'bluetoothInUnknownState',
  Resetting: 'bluetoothResetting',
  Unsupported: 'bluetoothUnsupported',
  Unauthorized: 'bluetoothUnauthorized',
  PoweredOff: 'bluetoothPoweredOff',
};

type StateListener = (state: BleState) => void;

/** The state of the phone's Bluetooth adapter. */
export class FakeAdapterState {
  /** Null while iOS starts up, which it reports as `Unknown`. */
  private state: BleState | null;
  private readonly listeners = new Set<StateListener>();

  constructor(private readonly options: FakeRadioOptions) {
    this.state = options.os === 'ios' ? null : 'PoweredOn';
  }

  get listenerCount(): number {
    return this.listeners.size;
  }

  setState(state: BleState): void {
    if (state === this.state) return;
    this.state = state;
    [...this.listeners].forEach(listener => listener(state));
  }

  /** The error with which calls fail in the current state. */
  getError(): FakeBleError | null {
    const state = this.getState();
    return state === 'PoweredOn' ? null : new FakeBleError(STATE_ERRORS[state]);
  }

  addListener(listener: StateListener, emitCurrentState: boolean) {
    this.listeners.add(listener);
    void Promise.resolve().then(() => {
      const state = this.getState();
      if (emitCurrentState && this.listeners.has(listener)) listener(state);
    });
    return { remove: () => void this.listeners.delete(listener) };
  }

  /** Start-up begins on first use, so that an unused central holds no timer. */
  private getState(): BleState {
    if (this.state) return this.state;
    scheduleTask(this.options, IOS_STARTUP_DELAY_MS, () =>
      this.setState(this.state ?? 'PoweredOn'),
    );
    return 'Unknown';
  }
}
