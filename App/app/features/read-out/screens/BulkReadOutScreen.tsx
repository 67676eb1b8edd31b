import { ActionButton } from '@app/components/ActionButton';
import { AppText } from '@app/components/AppText';
import { ProgressBar } from '@app/components/ProgressBar';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScreenList } from '@app/components/ScreenList';
import { selectTagsByDeviceId } from '@app/features/tags/selectors';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import type { AppScreenProps } from '@app/navigation/types';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { formatCount } from '@app/utils/formatCount';

import { retryBulkReadOut, stopBulkReadOut } from '../bulkReadOut';
import {
  isBulkItemRead,
  selectBulkItems,
  selectIsBulkReadOutRunning,
} from '../bulkSlice';
import { BulkItemRow } from '../components/BulkItemRow';

export function BulkReadOutScreen({
  navigation,
}: AppScreenProps<'BulkReadOut'>) {
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectBulkItems);
  const isRunning = useAppSelector(selectIsBulkReadOutRunning);
  const tags = useAppSelector(selectTagsByDeviceId);
  const readCount = items.filter(isBulkItemRead).length;
  const violatingTagCount = items.filter(
    ({ tag, result }) =>
      result?.violationCount ||
      tags.get(tag.deviceId)?.condition === 'violation',
  ).length;

  const progressText = `${readCount} of ${formatCount(items.length, 'tag')} read`;
  useAnnouncement(progressText);

  function renderAction() {
    if (isRunning) {
      return (
        <ActionButton
          variant="tonal"
          label="Cancel"
          onPress={() => dispatch(stopBulkReadOut())}
        />
      );
    }
    if (readCount === items.length) {
      return <ActionButton label="Done" onPress={navigation.goBack} />;
    }
    return (
      <ActionButton
        icon="refresh"
        label={`Retry ${formatCount(items.length - readCount, 'tag')}`}
        onPress={() => dispatch(retryBulkReadOut())}
      />
    );
  }

  const footer = (
    <>
      <AppText variant="titleMedium" isTabular>
        {progressText}
        {violatingTagCount > 0 && (
          <AppText variant="titleMedium" tone="violation">
            {` · ${violatingTagCount} outside the limits`}
          </AppText>
        )}
      </AppText>
      <ProgressBar fraction={readCount / Math.max(items.length, 1)} />
      {renderAction()}
    </>
  );

  return (
    <ScreenLayout footer={footer}>
      <ScreenList
        items={items}
        getKey={item => item.tag.deviceId}
        renderRow={item => <BulkItemRow {...item} />}
      />
    </ScreenLayout>
  );
}
