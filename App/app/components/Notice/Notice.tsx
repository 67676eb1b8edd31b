import { StyleSheet, View } from 'react-native';

import { type Action, ActionButton } from '@app/components/ActionButton';
import { AppText } from '@app/components/AppText';
import { Icon, type IconName } from '@app/components/Icon';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useIsTextLarge } from '@app/hooks/useIsTextLarge';
import { CORNER_RADIUS, type Tone, useAppTheme } from '@app/theme';

export const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-outline',
  ok: 'check-circle',
  warning: 'alert',
  violation: 'alert-octagon',
  muted: 'information-outline',
};

interface Props {
  tone: Tone;
  message: string;
  detail?: string;
  icon?: IconName;
  action?: Action;
}

/** A result or a problem, in place. Screen readers announce it. */
export function Notice({ tone, message, detail, icon, action }: Props) {
  const { tones } = useAppTheme();
  const isTextLarge = useIsTextLarge();
  useAnnouncement(message);
  const button = action && (
    <ActionButton {...action} variant="text" tone={tone} />
  );

  return (
    <View style={[styles.notice, { backgroundColor: tones[tone].container }]}>
      <Icon name={icon ?? TONE_ICONS[tone]} tone={tone} />
      <View style={styles.text}>
        <AppText variant="labelLarge" tone={tone}>
          {message}
        </AppText>
        {detail ? <AppText variant="bodyMedium">{detail}</AppText> : null}
        {isTextLarge && button}
      </View>
      {!isTextLarge && button}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: 4,
    borderRadius: CORNER_RADIUS,
  },
  text: { flex: 1, gap: 2, paddingHorizontal: 10, paddingVertical: 12 },
});
