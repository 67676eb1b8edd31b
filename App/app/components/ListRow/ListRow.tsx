import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { Icon, type IconName } from '@app/components/Icon';
import { IconTile } from '@app/components/IconTile';
import { Touchable } from '@app/components/Touchable';
import { ROW_HEIGHT, SCREEN_MARGIN, type Tone } from '@app/theme';

export interface ListRowProps {
  title: string;
  titleTone?: Tone;
  subtitle?: string;
  icon?: IconName;
  iconTone?: Tone;
  /** Text at the trailing edge. */
  value?: string;
  /** Replaces the chevron of a row that can be pressed. */
  accessory?: ReactNode;
  /** Shown below the title and subtitle. */
  children?: ReactNode;
  onPress?(): void;
  role?: 'button' | 'radio' | 'checkbox' | 'switch';
  isChecked?: boolean;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, value, onPress } = props;
  const { accessory = onPress && <Icon name="chevron-right" /> } = props;

  const content = (
    <>
      {icon && <IconTile icon={icon} tone={props.iconTone} />}
      <View style={styles.body}>
        <View
          style={value === undefined ? styles.text : styles.textBesideValue}
        >
          <AppText variant="titleSmall" tone={props.titleTone}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="bodyMedium" tone="muted">
              {subtitle}
            </AppText>
          ) : null}
          {props.children}
        </View>
        {value !== undefined && (
          <AppText tone="muted" style={styles.value}>
            {value}
          </AppText>
        )}
      </View>
      {accessory}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={props.role}
      aria-checked={props.isChecked}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
  },
  // A value that does not fit beside the title wraps below it.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 2,
  },
  text: { width: '100%', gap: 2 },
  textBesideValue: { maxWidth: '100%', gap: 2 },
  value: { maxWidth: '100%' },
});
