import { countMissingEvents, type Tag } from '@haulfinch/data';

import { ActionButton } from '@app/components/ActionButton';
import { EqualColumns } from '@app/components/EqualColumns';
import { Notice } from '@app/components/Notice';
import { ConfigurationNotice } from '@app/features/configuration/components/ConfigurationNotice';
import { selectSighting } from '@app/features/scanning/selectors';
import { TagSummary } from '@app/features/tags/components/TagSummary';
import { useAppNavigation } from '@app/hooks/useAppNavigation';
import { useAppSelector } from '@app/redux/hooks';
import { formatCount } from '@app/utils/formatCount';

export function TagDetailHeader({ tag }: { tag: Tag }) {
  const navigation = useAppNavigation();
  const sighting = useAppSelector(state => selectSighting(state, tag.deviceId));
  const missingCount = countMissingEvents(tag.storedSeqRanges);

  return (
    <>
      <TagSummary tag={tag} advertisement={sighting} />
      <ConfigurationNotice tag={tag} />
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
          onPress={() => navigation.navigate('Configure', { tagId: tag.id })}
        />
        <ActionButton
          variant="tonal"
          icon="axis-arrow"
          label="Calibrate"
          onPress={() => navigation.navigate('Calibrate', { tagId: tag.id })}
        />
      </EqualColumns>
    </>
  );
}
