import { ActionButton } from '@app/components/ActionButton';
import { EmptyState } from '@app/components/EmptyState';
import { ListRow } from '@app/components/ListRow';
import { Notice } from '@app/components/Notice';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScreenList } from '@app/components/ScreenList';
import { selectIsServerReachable } from '@app/redux/deviceSlice';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { RejectedUploadRow } from '../components/RejectedUploadRow';
import { describeUploads, getUploadTitle } from '../components/uploadText';
import { selectPendingUploads, selectRejectedUploads } from '../selectors';
import { immediateRetryRequested } from '../slice';
import type { PendingUpload, RejectedUpload } from '../types';

/** One tag's pending uploads. */
interface UploadGroup {
  key: string;
  title: string;
  uploads: PendingUpload[];
}

export function UploadsScreen() {
  const dispatch = useAppDispatch();
  const groups = groupByTag(useAppSelector(selectPendingUploads));
  const rejectedUploads = useAppSelector(selectRejectedUploads);
  const isSending = useAppSelector(
    state => state.uploads.sendingIds.length > 0,
  );
  const isServerReachable = useAppSelector(selectIsServerReachable);

  const footer = groups.length > 0 && (
    <ActionButton
      icon="cloud-upload"
      label="Send now"
      isBusy={isSending}
      onPress={() => dispatch(immediateRetryRequested())}
    />
  );
  const header = !isServerReachable && (
    <Notice
      tone="muted"
      icon="cloud-off-outline"
      message="The server can't be reached"
      detail="Your work is saved on this phone, and is sent when the connection returns. Managers are alerted only then."
    />
  );

  return (
    <ScreenLayout footer={footer}>
      <ScreenList
        items={[...rejectedUploads, ...groups]}
        getKey={item => ('reason' in item ? item.upload.id : item.key)}
        getSectionTitle={item => ('reason' in item ? 'Not sent' : 'Waiting')}
        renderRow={renderRow}
        header={header}
        emptyState={
          <EmptyState
            icon="cloud-check-outline"
            title="Everything has been sent"
          />
        }
      />
    </ScreenLayout>
  );
}

function renderRow(item: RejectedUpload | UploadGroup) {
  if ('reason' in item) return <RejectedUploadRow {...item} />;
  return (
    <ListRow
      icon="cloud-upload-outline"
      title={item.title}
      subtitle={describeUploads(item.uploads)}
    />
  );
}

function groupByTag(uploads: readonly PendingUpload[]): UploadGroup[] {
  const groups = new Map<string, UploadGroup>();
  for (const upload of uploads) {
    const key = upload.kind === 'sightings' ? upload.kind : upload.tag.deviceId;
    const group = groups.get(key) ?? {
      key,
      title: getUploadTitle(upload),
      uploads: [],
    };
    group.uploads.push(upload);
    groups.set(key, group);
  }
  return [...groups.values()];
}
