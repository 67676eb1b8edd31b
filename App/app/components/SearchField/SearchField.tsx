import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '@app/components/Icon';
import { IconButton } from '@app/components/IconButton';
import { INPUT_STYLE } from '@app/components/TextField';
import { CORNER_RADIUS, useAppTheme } from '@app/theme';

interface Props {
  label: string;
  placeholder: string;
  text: string;
  onChange(text: string): void;
}

export function SearchField({ label, placeholder, text, onChange }: Props) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface }]}>
      <Icon name="magnify" />
      <TextInput
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.onSurfaceVariant}
        value={text}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[INPUT_STYLE, { color: colors.onSurface }]}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          tone="muted"
          label="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    minWidth: 200,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: CORNER_RADIUS,
  },
});
