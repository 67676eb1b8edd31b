import {
  SENSOR_LABELS,
  SENSOR_UNITS,
  SENSORS,
  sensorSchema,
} from '@haulfinch/data';

import { MAX_EVENT_AGE_MINUTES } from '../../server/controlContract';
import type { ControlApi } from '../controlApi';
import { ActionForm } from './ActionForm';
import { NumberField } from './NumberField';

interface Props {
  controlApi: ControlApi;
  deviceId: string;
}

export function LogEventForm({ controlApi, deviceId }: Props) {
  const logEvent = (values: FormData) =>
    controlApi.logEvent(deviceId, {
      sensor: sensorSchema.parse(values.get('sensor')),
      value: Number(values.get('value')),
      ageMinutes: Number(values.get('ageMinutes')),
    });

  return (
    <ActionForm submitLabel="Log reading" onSubmit={logEvent}>
      <label className="field full-width">
        Sensor
        <select name="sensor">
          {SENSORS.map(sensor => (
            <option key={sensor} value={sensor}>
              {SENSOR_LABELS[sensor]} ({SENSOR_UNITS[sensor]})
            </option>
          ))}
        </select>
      </label>
      <NumberField label="Value" name="value" defaultValue={5} step="any" />
      <NumberField
        label="Age (min)"
        name="ageMinutes"
        defaultValue={0}
        min={0}
        max={MAX_EVENT_AGE_MINUTES}
      />
    </ActionForm>
  );
}
