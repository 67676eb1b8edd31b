import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { NotSentBadge } from '@app/features/uploads/components/NotSentBadge';
import { SCREEN_MARGIN } from '@app/theme';
import { formatDateTime } from '@app/utils/timeText';

import type { PhotoItem } from '../types';
import { PhotoImage } from './PhotoImage';

export function FullPhoto({ photo }: { photo: PhotoItem }) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.image}>
        <PhotoImage photo={photo} variant="file" />
      </View>
      <View style={styles.details}>
        {photo.caption !== '' && (
          <AppText variant="titleMedium">{photo.caption}</AppText>
        )}
        <AppText variant="bodyMedium" tone="muted" isTabular>
          Added {formatDateTime(photo.takenAt)}
        </AppText>
        <NotSentBadge uploadId={photo.uploadId} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  image: { flex: 1, minHeight: 240 },
  details: { gap: 4, padding: SCREEN_MARGIN },
});
