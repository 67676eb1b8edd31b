import { addStateEffect } from '@app/redux/addStateEffect';
import type { AppStartListening } from '@app/redux/types';

import { selectCanUseBluetooth, selectIsScanning } from './selectors';
import { bluetoothStateChanged, selectKeepsScreenOn } from './slice';
import { startScan } from './startScan';

export function addScanningListeners(startListening: AppStartListening): void {
  addStateEffect(startListening, selectCanUseBluetooth, ({ dispatch, extra }) =>
    extra.tagClient.onBluetoothStateChange(bluetoothState =>
      dispatch(bluetoothStateChanged(bluetoothState)),
    ),
  );

  addStateEffect(startListening, selectIsScanning, startScan);

  addStateEffect(
    startListening,
    state => selectKeepsScreenOn(state) && selectIsScanning(state),
    ({ extra }) => extra.services.keepAwake.acquireLock(),
  );
}
