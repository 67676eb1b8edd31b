import { StyleSheet, View } from 'react-native';

import { describeThresholds, type Tag } from '@haulfinch/data';
import type { Advertisement } from '@haulfinch/tag-client';

import { AppText } from '@app/components/AppText';
import { Icon } from '@app/components/Icon';
import { IconButton } from '@app/components/IconButton';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { Stack } from '@app/components/Stack';
import { useAppNavigation } from '@app/hooks/useAppNavigation';
import { useCurrentTimeMs } from '@app/hooks/useCurrentTimeMs';
import { SCREEN_MARGIN, useAppTheme } from '@app/theme';

import {
  CONDITION_DISPLAY,
  describeConditionReason,
  describeReadAge,
  getDisplayedCondition,
} from '../conditionDisplay';

interface Props {
  tag: Tag;
  advertisement: Advertisement | undefined;
}

/** The tag's name and limits, and its condition with the reason and age. */
export function TagSummary({ tag, advertisement }: Props) {
  const { tones } = useAppTheme();
  const navigation = useAppNavigation();
  const nowMs = useCurrentTimeMs();
  const condition = getDisplayedCondition(tag, advertisement);
  const { label, icon, tone } = CONDITION_DISPLAY[condition];

  return (
    <ListSection>
      <ListRow
        title={tag.name}
        subtitle={describeThresholds(tag.thresholds)}
        accessory={
          !tag.removedAt && (
            <IconButton
              icon="pencil-outline"
              label="Rename"
              onPress={() => navigation.navigate('Rename', { tagId: tag.id })}
            />
          )
        }
      />
      <View
        style={[styles.condition, { backgroundColor: tones[tone].container }]}
      >
        <Stack isHorizontal gap={8}>
          <Icon name={icon} tone={tone} size={24} />
          <AppText variant="titleLarge" tone={tone}>
            {label}
          </AppText>
          <AppText variant="bodyMedium">
            · {describeReadAge(tag, nowMs)}
          </AppText>
        </Stack>
        <AppText>{describeConditionReason(tag, condition)}</AppText>
      </View>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  condition: { gap: 4, padding: SCREEN_MARGIN },
});
