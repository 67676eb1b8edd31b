import { memo } from 'react';

import { ListRow, type ListRowProps } from '@app/components/ListRow';
import { describeProgress } from '@app/features/tag-operations/operationText';
import { selectOperationProgress } from '@app/features/tag-operations/slice';
import { CONDITION_DISPLAY } from '@app/features/tags/conditionDisplay';
import { selectTag } from '@app/features/tags/selectors';
import { useAppNavigation } from '@app/hooks/useAppNavigation';
import { useAppSelector } from '@app/redux/hooks';

import { type BulkItem, selectIsBulkReadOutRunning } from '../bulkSlice';
import { describeReadOutResult } from '../describeReadOutResult';

export const BulkItemRow = memo(function BulkItemRow({
  tag,
  result,
}: BulkItem) {
  const navigation = useAppNavigation();
  const isRunning = useAppSelector(selectIsBulkReadOutRunning);
  const progress = useAppSelector(state =>
    selectOperationProgress(state, tag.deviceId),
  );
  const isTagInViolation = useAppSelector(
    state => selectTag(state, tag.id)?.condition === 'violation',
  );

  function getStatusProps(): Partial<ListRowProps> {
    if (progress)
      return { icon: 'download', subtitle: describeProgress(progress) };
    if (!result) {
      const subtitle = isRunning ? 'Waiting' : 'Not read';
      return { icon: 'clock-outline', iconTone: 'muted', subtitle };
    }
    const { tone, icon, message, detail } = describeReadOutResult(result);
    const subtitle = detail ? `${message}\n${detail}` : message;
    // An automatic read-out has usually collected the violation already.
    if (isTagInViolation && result.violationCount === 0) {
      return {
        icon: CONDITION_DISPLAY.violation.icon,
        iconTone: 'violation',
        subtitle: `${subtitle}\nAn earlier reading was outside the limits`,
      };
    }
    return { icon, iconTone: tone, subtitle };
  }

  return (
    <ListRow
      {...getStatusProps()}
      title={tag.name}
      onPress={() => navigation.navigate('TagDetail', { tagId: tag.id })}
    />
  );
});
