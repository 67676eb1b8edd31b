import { useEffect, useState } from 'react';

import type { Tag } from '@haulfinch/data';

import { ActionButton } from '@app/components/ActionButton';
import { ApiErrorNotice } from '@app/components/ApiErrorNotice';
import { ConfirmDialog } from '@app/components/ConfirmDialog';
import { EmptyState } from '@app/components/EmptyState';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { TagGuard } from '@app/features/tags/components/TagGuard';
import { useAppNavigation } from '@app/hooks/useAppNavigation';
import type { AppScreenProps } from '@app/navigation/types';

import { FullPhoto } from '../components/FullPhoto';
import { useDeletePhotoMutation } from '../endpoints';
import { useTagPhotos } from '../hooks/useTagPhotos';

export function PhotoScreen({ route }: AppScreenProps<'Photo'>) {
  const { tagId, photoId } = route.params;
  return (
    <TagGuard tagId={tagId}>
      {tag => <PhotoViewer tag={tag} photoId={photoId} />}
    </TagGuard>
  );
}

function PhotoViewer({ tag, photoId }: { tag: Tag; photoId: string }) {
  const navigation = useAppNavigation();
  const photo = useTagPhotos(tag.id).photos.find(({ id }) => id === photoId);
  const [deletePhoto, { isLoading, isSuccess, error }] =
    useDeletePhotoMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  if (!photo) {
    if (isLoading || isSuccess) return null;
    return (
      <ScreenScrollView>
        <EmptyState
          icon="image-off-outline"
          tone="muted"
          title="This photo was deleted"
        />
      </ScreenScrollView>
    );
  }

  const footer = !tag.removedAt && (
    <>
      <ApiErrorNotice error={error} />
      <ActionButton
        variant="text"
        tone="violation"
        icon="delete-outline"
        label="Delete photo"
        isBusy={isLoading}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );
  return (
    <ScreenLayout footer={footer}>
      <FullPhoto photo={photo} />
      {isConfirming && (
        <ConfirmDialog
          title="Delete this photo?"
          message="It is deleted for everyone, and can't be brought back."
          confirmLabel="Delete"
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => {
            setIsConfirming(false);
            void deletePhoto({ tag, photo });
          }}
        />
      )}
    </ScreenLayout>
  );
}
