import { View } from 'react-native';
import { useController, useFormContext } from 'react-hook-form';

import { type Sensor, SENSOR_LABELS } from '@haulfinch/data';

import { FieldRow } from '@app/components/FieldRow';
import { SwitchRow } from '@app/components/SwitchRow';
import { SENSOR_ICONS } from '@app/consts/sensorIcons';

import {
  type ConfigurationFormValues,
  getThresholdRules,
} from './configurationForm';
import { ThresholdField } from './ThresholdField';

export function SensorThresholdFields({ sensor }: { sensor: Sensor }) {
  const { control } = useFormContext<ConfigurationFormValues>();
  const { value: isEnabled, onChange } = useController({
    control,
    name: `thresholds.${sensor}.enabled`,
    rules: getThresholdRules(sensor),
  }).field;

  return (
    <View>
      <SwitchRow
        title={SENSOR_LABELS[sensor]}
        icon={SENSOR_ICONS[sensor]}
        isOn={isEnabled}
        onChange={onChange}
      />
      {isEnabled && (
        <FieldRow>
          <ThresholdField sensor={sensor} bound="min" />
          <ThresholdField sensor={sensor} bound="max" />
        </FieldRow>
      )}
    </View>
  );
}
