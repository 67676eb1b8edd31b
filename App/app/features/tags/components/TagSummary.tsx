import { StyleSheet, View } from 'react-native';

import type { Tag } from '@haulfinch/data';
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

/** The tag's name, and its condition with the reason and age. */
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
        accessory={
          !tag.removedAt && (
            <View style={styles.renameButton}>
              <IconButton
                icon="pencil-outline"
                label="Rename"
                onPress={() => navigation.navigate('Rename', { tagId: tag.id })}
              />
            </View>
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
  // Takes up the row's padding, so that the button does not heighten the row.
  renameButton: { margin: -10 },
  condition: { gap: 2, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 10 },
});
