import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { Touchable } from '@app/components/Touchable';
import { NotSentBadge } from '@app/features/uploads/components/NotSentBadge';
import { useAppNavigation } from '@app/hooks/useAppNavigation';
import { useAppTheme } from '@app/theme';
import { formatDateTime } from '@app/utils/timeText';

import type { PhotoItem } from '../types';
import { PhotoImage } from './PhotoImage';

interface Props {
  tagId: string;
  photo: PhotoItem;
  size: number;
}

export function PhotoTile({ tagId, photo, size }: Props) {
  const navigation = useAppNavigation();
  const { tones } = useAppTheme();
  return (
    <Touchable
      onPress={() => navigation.navigate('Photo', { tagId, photoId: photo.id })}
      style={[styles.tile, { width: size }]}
    >
      <View
        style={[
          styles.frame,
          { height: size, backgroundColor: tones.muted.container },
        ]}
      >
        <PhotoImage photo={photo} variant="thumbnail" />
      </View>
      <AppText variant="labelMedium" numberOfLines={2}>
        {photo.caption || formatDateTime(photo.takenAt)}
      </AppText>
      <NotSentBadge uploadId={photo.uploadId} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 6 },
  frame: { borderRadius: 8, overflow: 'hidden' },
});
