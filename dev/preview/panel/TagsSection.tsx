import { useState, useSyncExternalStore } from 'react';

import { MAX_ADDED_TAG_COUNT } from '../../server/controlContract';
import type { ControlApi } from '../controlApi';
import type { TagReplicas } from '../TagReplicas';
import { ActionForm } from './ActionForm';
import { LogEventForm } from './LogEventForm';
import { NumberField } from './NumberField';
import { TagStateForm } from './TagStateForm';
import { usePolledValue } from './usePolledValue';

interface Props {
  controlApi: ControlApi;
  tagReplicas: TagReplicas;
}

export function TagsSection({ controlApi, tagReplicas }: Props) {
  const tags = useSyncExternalStore(
    tagReplicas.onChange,
    tagReplicas.getStates,
  );
  const tagNames = usePolledValue(controlApi.getTagNames).value;
  const [selectedDeviceId, setSelectedDeviceId] = useState<string>();
  const tag =
    tags.find(({ deviceId }) => deviceId === selectedDeviceId) ?? tags[0];

  async function addTags(values: FormData) {
    const [firstTag] = await controlApi.addTags(Number(values.get('count')));
    setSelectedDeviceId(firstTag?.deviceId);
  }

  return (
    <section className="tags">
      <h2>Tags</h2>
      <ActionForm submitLabel="Add tags" onSubmit={addTags}>
        <NumberField
          label="Number of new tags"
          name="count"
          defaultValue={1}
          min={1}
          max={MAX_ADDED_TAG_COUNT}
        />
      </ActionForm>
      {tag && (
        <>
          <label className="field">
            Selected tag
            <select
              value={tag.deviceId}
              onChange={({ target }) => setSelectedDeviceId(target.value)}
            >
              {tags.map(({ deviceId }) => (
                <option key={deviceId} value={deviceId}>
                  {tagNames?.[deviceId] ?? 'New tag'} · {deviceId}
                </option>
              ))}
            </select>
          </label>
          <p role="status">Readings on this tag: {tag.events.length}</p>
          <LogEventForm controlApi={controlApi} deviceId={tag.deviceId} />
          <TagStateForm controlApi={controlApi} tag={tag} />
        </>
      )}
    </section>
  );
}
