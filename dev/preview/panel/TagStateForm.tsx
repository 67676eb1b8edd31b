import type { FakeTagState } from '../../fakes/bluetooth';
import type { ControlApi } from '../controlApi';
import { ActionForm } from './ActionForm';
import { NumberField } from './NumberField';

interface Props {
  controlApi: ControlApi;
  tag: FakeTagState;
}

export function TagStateForm({ controlApi, tag }: Props) {
  const { deviceId, batteryPct, distanceM, isShaking } = tag;
  const updateTag = (values: FormData) =>
    controlApi.updateTag(deviceId, {
      batteryPct: Number(values.get('batteryPct')),
      distanceM: Number(values.get('distanceM')),
    });

  return (
    <>
      {/* The key resets the fields when the tag changes, in any tab. */}
      <ActionForm
        key={[deviceId, batteryPct, distanceM].join()}
        submitLabel="Apply"
        onSubmit={updateTag}
      >
        <NumberField
          label="Battery (%)"
          name="batteryPct"
          defaultValue={batteryPct}
          min={0}
          max={100}
        />
        <NumberField
          label="Distance (m)"
          name="distanceM"
          defaultValue={distanceM}
          min={0.1}
          step="any"
        />
      </ActionForm>
      <ActionForm
        submitLabel={isShaking ? 'Stop shaking' : 'Shake'}
        onSubmit={() =>
          controlApi.updateTag(deviceId, { isShaking: !isShaking })
        }
      >
        <p className="field">
          Battery {batteryPct} %, {distanceM} m away,{' '}
          {isShaking ? 'shaking' : 'at rest'}
        </p>
      </ActionForm>
    </>
  );
}
