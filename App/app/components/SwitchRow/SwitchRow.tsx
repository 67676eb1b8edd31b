import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { ListRow, type ListRowProps } from '@app/components/ListRow';
import { useAppTheme } from '@app/theme';

interface Props extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch: a target for a gloved thumb. */
export function SwitchRow({ isOn, onChange, ...rowProps }: Props) {
  const { colors } = useAppTheme();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={isOn}
      iconTone={isOn ? 'primary' : 'muted'}
      onPress={() => onChange(!isOn)}
      accessory={
        <View aria-hidden style={styles.indicator}>
          <Switch value={isOn} trackColor={{ true: colors.inversePrimary }} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
