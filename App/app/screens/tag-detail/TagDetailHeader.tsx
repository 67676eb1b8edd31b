import { countMissingEvents, isTagDelayed, type Tag } from '@haulfinch/data';

import { ActionButton } from '@app/components/ActionButton';
import { EqualColumns } from '@app/components/EqualColumns';
import { Notice } from '@app/components/Notice';
import { ConfigurationNotice } from '@app/features/configuration/components/ConfigurationNotice';
import { selectSighting } from '@app/features/scanning/selectors';
import { selectUnavailableReason } from '@app/features/tag-operations/selectUnavailableReason';
import { TagSummary } from '@app/features/tags/components/TagSummary';
import { useAppNavigation } from '@app/hooks/useAppNavigation';
import { useCurrentTimeMs } from '@app/hooks/useCurrentTimeMs';
import { useAppSelector } from '@app/redux/hooks';
import { formatCount } from '@app/utils/formatCount';
import { formatDate, formatDateTime } from '@app/utils/timeText';

export function TagDetailHeader({ tag }: { tag: Tag }) {
  const navigation = useAppNavigation();
  const sighting = useAppSelector(state => selectSighting(state, tag.deviceId));
  const missingCount = countMissingEvents(tag.storedSeqRanges);
  const isUnavailable = useAppSelector(
    state => selectUnavailableReason(state, tag.deviceId) !== null,
  );
  const nowMs = useCurrentTimeMs();

  // No advertisement: the same `deviceId` can be registered as another tag.
  if (tag.removedAt) {
    return (
      <>
        <Notice
          tone="muted"
          icon="tag-off-outline"
          message={`Removed on ${formatDate(tag.removedAt)}`}
        />
        <TagSummary tag={tag} advertisement={undefined} />
      </>
    );
  }
  return (
    <>
      <TagSummary tag={tag} advertisement={sighting} />
      <ConfigurationNotice tag={tag} />
      {tag.dueAt && isTagDelayed(tag, nowMs) && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          message={`Delayed · was due ${formatDateTime(tag.dueAt)}`}
        />
      )}
      {missingCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(missingCount, 'reading')} ${missingCount === 1 ? 'is' : 'are'} missing`}
          detail="A read-out collects any that the tag still holds."
        />
      )}
      <EqualColumns>
        <ActionButton
          variant="tonal"
          icon="tune-variant"
          label="Configure"
          isDisabled={isUnavailable}
          onPress={() => navigation.navigate('Configure', { tagId: tag.id })}
        />
        <ActionButton
          variant="tonal"
          icon="axis-arrow"
          label="Calibrate"
          isDisabled={isUnavailable}
          onPress={() => navigation.navigate('Calibrate', { tagId: tag.id })}
        />
      </EqualColumns>
    </>
  );
}
