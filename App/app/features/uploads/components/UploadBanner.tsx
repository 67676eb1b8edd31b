import { StyleSheet } from 'react-native';

import { AppText } from '@app/components/AppText';
import { Icon } from '@app/components/Icon';
import { Touchable } from '@app/components/Touchable';
import { useAppNavigation } from '@app/hooks/useAppNavigation';
import { useHasLasted } from '@app/hooks/useHasLasted';
import { selectIsServerReachable } from '@app/redux/deviceSlice';
import { useAppSelector } from '@app/redux/hooks';
import { MIN_TARGET_SIZE, SCREEN_MARGIN, useAppTheme } from '@app/theme';

import { selectPendingUploads, selectRejectedUploads } from '../selectors';
import { countQueuedItems } from './uploadText';

/** Online, an upload is gone sooner than this, and the banner does not flash. */
const DISPLAY_DELAY_MS = 1000;

export function UploadBanner() {
  const navigation = useAppNavigation();
  const { tones } = useAppTheme();
  const queuedCount = useAppSelector(state =>
    countQueuedItems(selectPendingUploads(state)),
  );
  const hasRejected = useAppSelector(selectRejectedUploads).length > 0;
  const isOffline = !useAppSelector(selectIsServerReachable);
  const isQueueSlow = useHasLasted(queuedCount > 0, DISPLAY_DELAY_MS);
  if (!isQueueSlow && !isOffline && !hasRejected) return null;

  const queueTone = queuedCount > 0 ? 'warning' : 'muted';
  const tone = hasRejected ? 'violation' : queueTone;
  const [title, ...details] = [
    queuedCount > 0 && `${queuedCount.toLocaleString('en')} queued`,
    hasRejected && 'Some items were not sent',
    isOffline && 'Offline',
  ].filter(Boolean);

  return (
    <Touchable
      onPress={() => navigation.navigate('Uploads')}
      style={[styles.banner, { backgroundColor: tones[tone].container }]}
    >
      <Icon
        name={isOffline ? 'cloud-off-outline' : 'cloud-upload-outline'}
        tone={tone}
      />
      <AppText variant="labelLarge" tone={tone} isTabular style={styles.title}>
        {title}
      </AppText>
      <AppText variant="bodyMedium" style={styles.detail}>
        {details.join(' · ')}
      </AppText>
      <Icon name="chevron-right" tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SCREEN_MARGIN,
  },
  title: { flexShrink: 1 },
  detail: { flex: 1 },
});
