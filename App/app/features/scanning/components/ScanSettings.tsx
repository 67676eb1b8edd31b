import { ListSection } from '@app/components/ListSection';
import { SwitchRow } from '@app/components/SwitchRow';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import {
  keepsScreenOnChanged,
  scanEnabledChanged,
  selectIsScanEnabled,
  selectKeepsScreenOn,
} from '../slice';

export function ScanSettings() {
  const dispatch = useAppDispatch();
  return (
    <ListSection
      header="Scanning"
      footer="Scanning pauses when the screen turns off or you leave the app. Bluetooth and GPS shorten your phone's battery life."
    >
      <SwitchRow
        icon="access-point"
        title="Scan for tags"
        isOn={useAppSelector(selectIsScanEnabled)}
        onChange={isOn => dispatch(scanEnabledChanged(isOn))}
      />
      <SwitchRow
        icon="cellphone-dock"
        title="Keep screen on while scanning"
        subtitle="For a phone in the cab's cradle"
        isOn={useAppSelector(selectKeepsScreenOn)}
        onChange={isOn => dispatch(keepsScreenOnChanged(isOn))}
      />
    </ListSection>
  );
}
