import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { Touchable } from '@app/components/Touchable';
import { MIN_TARGET_SIZE, useAppTheme } from '@app/theme';

interface Props<Title> {
  titles: readonly Title[];
  selectedTitle: Title;
  onChange(title: NoInfer<Title>): void;
}

export function SegmentedTabs<Title extends string>({
  titles,
  selectedTitle,
  onChange,
}: Props<Title>) {
  const { colors } = useAppTheme();
  return (
    <View role="tablist" style={styles.tabs}>
      {titles.map(title => {
        const isSelected = title === selectedTitle;
        return (
          <Touchable
            key={title}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(title)}
            style={[
              styles.tab,
              {
                borderBottomColor: isSelected
                  ? colors.primary
                  : colors.outlineVariant,
              },
            ]}
          >
            <AppText
              variant="labelLarge"
              tone={isSelected ? 'primary' : 'muted'}
            >
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap' },
  tab: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderBottomWidth: 2,
  },
});
