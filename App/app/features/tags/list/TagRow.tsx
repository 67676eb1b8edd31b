import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isBatteryLow } from '@haulfinch/data';

import { AppText } from '@app/components/AppText';
import { Badge } from '@app/components/Badge';
import { Icon, type IconName } from '@app/components/Icon';
import { ListRow } from '@app/components/ListRow';
import { Stack } from '@app/components/Stack';

import { STATUS_DISPLAY, type TagListItem } from './tagListItem';

interface Props {
  item: TagListItem;
  /** Follows the model: "seen 2 h ago". */
  note?: string;
  isGreyedOut?: boolean;
  /** Shown above the battery level. */
  indicator?: ReactNode;
  onPress(): void;
}

export function TagRow({ item, note, isGreyedOut, indicator, onPress }: Props) {
  const { label, icon, tone: statusTone } = STATUS_DISPLAY[item.status];
  const tone = isGreyedOut ? 'muted' : statusTone;
  const batteryTone = isBatteryLow(item.batteryPct) ? 'warning' : 'muted';

  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={item.title}
      titleTone={isGreyedOut ? 'muted' : undefined}
      onPress={onPress}
      accessory={
        <View style={styles.indicators}>
          {indicator}
          <View style={styles.battery}>
            <AppText
              variant="bodySmall"
              aria-label={`Battery ${item.batteryPct} %`}
              tone={batteryTone}
              isTabular
            >
              {item.batteryPct} %
            </AppText>
            <Icon
              name={getBatteryIcon(item.batteryPct)}
              tone={batteryTone}
              size={18}
            />
          </View>
        </View>
      }
    >
      <Stack isHorizontal gap={6}>
        <Badge label={label} tone={tone} />
        {item.isDelayed && <Badge label="Delayed" tone="warning" />}
        <AppText variant="bodySmall" tone="muted">
          {item.statusDetail}
        </AppText>
      </Stack>
      <AppText variant="bodySmall" tone="muted">
        {note ? `${item.model} · ${note}` : item.model}
      </AppText>
    </ListRow>
  );
}

function getBatteryIcon(batteryPct: number): IconName {
  if (isBatteryLow(batteryPct)) return 'battery-alert-variant-outline';
  if (batteryPct < 45) return 'battery-low';
  return batteryPct < 75 ? 'battery-medium' : 'battery-high';
}

const styles = StyleSheet.create({
  indicators: { alignItems: 'flex-end', gap: 8 },
  battery: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
