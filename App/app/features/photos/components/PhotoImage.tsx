import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { ActionButton } from '@app/components/ActionButton';
import { AppText } from '@app/components/AppText';
import { Icon } from '@app/components/Icon';
import { getQueuedPhotoFile } from '@app/features/uploads/photoFiles';
import { useServices } from '@app/services/ServicesContext';
import { useAppTheme } from '@app/theme';

import { useGetImageUriQuery } from '../endpoints';
import type { PhotoItem, PhotoVariant } from '../types';

interface Props {
  photo: PhotoItem;
  variant: PhotoVariant;
}

/** Fills its parent: cropped as a thumbnail, otherwise whole. */
export function PhotoImage({ photo, variant }: Props) {
  const { files } = useServices();
  const { colors } = useAppTheme();
  const isQueued = photo.uploadId !== undefined;
  const { currentData, isError, isFetching, refetch } = useGetImageUriQuery(
    { photoId: photo.id, variant },
    { skip: isQueued },
  );
  const uri = isQueued
    ? files.getUri(getQueuedPhotoFile(photo.id))
    : currentData;
  const isThumbnail = variant === 'thumbnail';

  if (uri) {
    return (
      <Image
        accessible={!isThumbnail}
        aria-label={isThumbnail ? 'Thumbnail' : 'Full photo'}
        source={{ uri }}
        resizeMode={isThumbnail ? 'cover' : 'contain'}
        style={styles.image}
      />
    );
  }
  if (!isError || isFetching) {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel="Loading"
        color={colors.primary}
        style={styles.image}
      />
    );
  }
  return (
    <View style={styles.placeholder}>
      <Icon name="image-off-outline" size={28} />
      {!isThumbnail && (
        <>
          <AppText tone="muted">Couldn't download this photo</AppText>
          <ActionButton variant="text" label="Retry" onPress={refetch} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1 },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
});
