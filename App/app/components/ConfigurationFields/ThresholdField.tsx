import {
  type KeyboardTypeOptions,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import Slider from '@react-native-community/slider';
import { useController } from 'react-hook-form';

import {
  parseTypedNumber,
  type Sensor,
  SENSOR_LABELS,
  SENSOR_RANGES,
  SENSOR_UNITS,
} from '@haulfinch/data';

import { TextField } from '@app/components/TextField';
import { MIN_TARGET_SIZE, useAppTheme } from '@app/theme';

import {
  type ConfigurationFormValues,
  getThresholdRules,
} from './configurationForm';

const BOUND_LABELS = { min: 'Min', max: 'Max' };

const SLIDER_STEPS: Record<Sensor, number> = {
  tempC: 1,
  humidityPct: 1,
  shockG: 0.5,
  tiltDeg: 5,
  lightLux: 500,
};

interface Props {
  sensor: Sensor;
  bound: 'min' | 'max';
}

/** One threshold as text and as a slider. Empty text means no threshold. */
export function ThresholdField({ sensor, bound }: Props) {
  const { colors } = useAppTheme();
  const name = `thresholds.${sensor}.${bound}` as const;
  const {
    field: { ref, value: text, onChange, onBlur },
    fieldState,
    formState,
  } = useController<ConfigurationFormValues, typeof name>({
    name,
    rules: getThresholdRules(sensor),
  });
  const range = SENSOR_RANGES[sensor];
  const parsedText = parseTypedNumber(text, range.max);
  const value = parsedText.isValid ? parsedText.value : undefined;
  const sliderValue = Math.min(
    Math.max(value ?? range[bound], range.min),
    range.max,
  );

  // Screen readers use the text field, which is exact.
  const slider = (
    <View aria-hidden style={styles.sliderColumn}>
      <Slider
        testID={`${name}.slider`}
        minimumValue={range.min}
        maximumValue={range.max}
        step={SLIDER_STEPS[sensor]}
        value={sliderValue}
        onValueChange={newValue => {
          if (newValue !== sliderValue) onChange(String(newValue));
        }}
        thumbTintColor={value === undefined ? colors.outline : colors.primary}
        minimumTrackTintColor={
          bound === 'max' ? colors.inversePrimary : colors.outlineVariant
        }
        maximumTrackTintColor={
          bound === 'min' ? colors.inversePrimary : colors.outlineVariant
        }
        style={styles.slider}
      />
    </View>
  );

  return (
    <TextField
      ref={ref}
      label={BOUND_LABELS[bound]}
      aria-label={`${SENSOR_LABELS[sensor]} ${bound}`}
      unit={SENSOR_UNITS[sensor]}
      placeholder="None"
      keyboardType={getKeyboardType(sensor)}
      autoCorrect={false}
      value={text}
      onChangeText={onChange}
      onBlur={onBlur}
      submitCount={formState.submitCount}
      errorMessage={fieldState.error?.message}
      accessory={slider}
    />
  );
}

function getKeyboardType(sensor: Sensor): KeyboardTypeOptions {
  if (SENSOR_RANGES[sensor].min >= 0) return 'decimal-pad';
  // The iOS number pads have no minus key.
  return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
}

const styles = StyleSheet.create({
  sliderColumn: { flex: 1.3 },
  slider: { height: MIN_TARGET_SIZE },
});
