import { ActionButton } from '@app/components/ActionButton';
import { selectTagsByDeviceId } from '@app/features/tags/selectors';
import { useAppNavigation } from '@app/hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { startBulkReadOut } from '../bulkReadOut';
import { selectBulkItems, selectIsBulkReadOutRunning } from '../bulkSlice';

/** Reads out the tags of `deviceIds`, or leads back to the running read-out. */
export function BulkReadOutButton({ deviceIds }: { deviceIds: string[] }) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const tags = useAppSelector(selectTagsByDeviceId);
  const items = useAppSelector(selectBulkItems);
  const isRunning = useAppSelector(selectIsBulkReadOutRunning);
  const endedCount = items.filter(item => item.result).length;

  return (
    <ActionButton
      icon="download-multiple"
      variant={isRunning ? 'tonal' : 'filled'}
      label={
        isRunning
          ? `Reading out… ${endedCount} of ${items.length}`
          : `Read out all (${deviceIds.length})`
      }
      onPress={() => {
        void dispatch(
          startBulkReadOut(deviceIds.flatMap(id => tags.get(id) ?? [])),
        );
        navigation.navigate('BulkReadOut');
      }}
    />
  );
}
