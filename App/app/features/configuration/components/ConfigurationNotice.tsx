import type { Tag } from '@haulfinch/data';

import { Notice } from '@app/components/Notice';
import { selectSighting } from '@app/features/scanning/selectors';
import { selectIsConfigurationUnconfirmed } from '@app/features/tag-operations/slice';
import { useAppSelector } from '@app/redux/hooks';

/** Says so when the tag may not hold the configuration that is displayed. */
export function ConfigurationNotice({ tag: { deviceId } }: { tag: Tag }) {
  const isUnconfigured = useAppSelector(
    state => selectSighting(state, deviceId)?.isUnconfigured,
  );
  const isUnconfirmed = useAppSelector(state =>
    selectIsConfigurationUnconfirmed(state, deviceId),
  );

  if (isUnconfigured) {
    return (
      <Notice
        tone="warning"
        message="This tag has lost its settings"
        detail="Read it out to write them again. Its history stays."
      />
    );
  }
  if (!isUnconfirmed) return null;
  return (
    <Notice
      tone="warning"
      message="The last change of settings wasn't confirmed"
      detail="Read out the tag to see which ones it holds."
    />
  );
}
