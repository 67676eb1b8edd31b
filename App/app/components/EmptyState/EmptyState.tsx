import { StyleSheet, View } from 'react-native';

import { type Action, ActionButton } from '@app/components/ActionButton';
import { AppText } from '@app/components/AppText';
import type { IconName } from '@app/components/Icon';
import { IconTile } from '@app/components/IconTile';
import { ListCell } from '@app/components/ListCell';
import type { Tone } from '@app/theme';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
}

/** A card that stands in place of a list and says what to do next. */
export function EmptyState(props: EmptyStateProps) {
  const { icon, title, message, tone, action } = props;
  return (
    <ListCell isFirst isLast>
      <View style={styles.card}>
        <IconTile icon={icon} tone={tone} size={56} />
        <AppText variant="titleMedium" style={styles.text}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="bodyMedium" tone="muted" style={styles.text}>
            {message}
          </AppText>
        )}
        {action && (
          <View style={styles.action}>
            <ActionButton {...action} />
          </View>
        )}
      </View>
    </ListCell>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 20,
    paddingVertical: 32,
  },
  text: { textAlign: 'center' },
  action: { alignSelf: 'stretch', paddingTop: 8 },
});
