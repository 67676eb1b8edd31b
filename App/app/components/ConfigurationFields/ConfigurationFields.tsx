import { useFormContext } from 'react-hook-form';

import { SENSORS } from '@haulfinch/data';

import { FieldRow } from '@app/components/FieldRow';
import { FormTextField } from '@app/components/FormTextField';
import { ListSection } from '@app/components/ListSection';

import type { ConfigurationFormValues } from './configurationForm';
import { SensorThresholdFields } from './SensorThresholdFields';

/** The threshold editor, for any form that extends `configurationFormSchema`. */
export function ConfigurationFields() {
  const { control } = useFormContext<ConfigurationFormValues>();
  return (
    <>
      <ListSection
        header="Limits"
        footer="A reading outside its limits alerts your managers."
      >
        {SENSORS.map(sensor => (
          <SensorThresholdFields key={sensor} sensor={sensor} />
        ))}
      </ListSection>
      <ListSection footer="How often the tag records a reading. A shorter interval uses more of its battery.">
        <FieldRow>
          <FormTextField
            control={control}
            name="loggingIntervalS"
            label="Logging interval"
            unit="seconds"
            keyboardType="number-pad"
          />
        </FieldRow>
      </ListSection>
    </>
  );
}
