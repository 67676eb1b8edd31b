import { StyleSheet, View } from 'react-native';

import { CALIBRATION_DURATION_MS, SECOND_MS } from '@haulfinch/data';

import { AppText } from '@app/components/AppText';
import { Icon } from '@app/components/Icon';
import { ListSection } from '@app/components/ListSection';
import { ProgressBar } from '@app/components/ProgressBar';
import { Stack } from '@app/components/Stack';
import { useAnnouncement } from '@app/hooks/useAnnouncement';

interface Props {
  remainingMs: number;
  isStill: boolean;
}

export function SamplingCountdown({ remainingMs, isStill }: Props) {
  const tone = isStill ? 'ok' : 'warning';
  const statusText = isStill ? 'The tag is still' : 'The tag is moving';
  useAnnouncement(statusText);
  return (
    <ListSection>
      <View style={styles.card}>
        <AppText tone="muted">Don't touch the tag or the load</AppText>
        <AppText variant="displayLarge" isTabular>
          {Math.ceil(remainingMs / SECOND_MS)}
        </AppText>
        <ProgressBar
          tone={tone}
          fraction={1 - remainingMs / CALIBRATION_DURATION_MS}
        />
        <Stack isHorizontal gap={8}>
          <Icon name={isStill ? 'check-circle' : 'vibrate'} tone={tone} />
          <AppText variant="titleMedium" tone={tone}>
            {statusText}
          </AppText>
        </Stack>
      </View>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 20, padding: 28 },
});
