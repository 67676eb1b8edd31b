import { type KeyboardTypeOptions, Platform, View } from 'react-native';
import { useController, useFormContext } from 'react-hook-form';

import {
  type Sensor,
  SENSOR_LABELS,
  SENSOR_RANGES,
  SENSOR_UNITS,
} from '@haulfinch/data';

import { FieldRow } from '@app/components/FieldRow';
import { FormTextField } from '@app/components/FormTextField';
import { SwitchRow } from '@app/components/SwitchRow';
import { SENSOR_ICONS } from '@app/consts/sensorIcons';

import type { ConfigurationFormValues } from './configurationForm';

const BOUND_LABELS = { min: 'Min', max: 'Max' } as const;

export function SensorThresholdFields({ sensor }: { sensor: Sensor }) {
  const { control } = useFormContext<ConfigurationFormValues>();
  const minName = `thresholds.${sensor}.min` as const;
  const maxName = `thresholds.${sensor}.max` as const;
  // An error of the pair stands at min, so each change validates both.
  const rules = { deps: [minName, maxName] };
  const { value: isEnabled, onChange } = useController({
    control,
    name: `thresholds.${sensor}.enabled`,
    rules,
  }).field;

  function renderBoundField(bound: 'min' | 'max') {
    return (
      <FormTextField
        control={control}
        name={`thresholds.${sensor}.${bound}`}
        rules={rules}
        label={BOUND_LABELS[bound]}
        aria-label={`${SENSOR_LABELS[sensor]} ${bound}`}
        unit={SENSOR_UNITS[sensor]}
        placeholder="None"
        keyboardType={getKeyboardType(sensor)}
        autoCorrect={false}
      />
    );
  }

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
          {renderBoundField('min')}
          {renderBoundField('max')}
        </FieldRow>
      )}
    </View>
  );
}

function getKeyboardType(sensor: Sensor): KeyboardTypeOptions {
  if (SENSOR_RANGES[sensor].min >= 0) return 'decimal-pad';
  // The iOS number pads have no minus key.
  return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
}
