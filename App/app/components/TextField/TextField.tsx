import {
  type ReactNode,
  type Ref,
  use,
  useEffect,
  useRef,
  useState,
} from 'react';
import {
  Keyboard,
  StyleSheet,
  TextInput,
  type TextInputProps,
  type TextStyle,
  View,
} from 'react-native';

import { AppText } from '@app/components/AppText';
import { ScrollIntoViewContext } from '@app/components/ScreenScrollView';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { FONTS, MIN_TARGET_SIZE, useAppTheme } from '@app/theme';

export const INPUT_STYLE: TextStyle = {
  ...FONTS.regular,
  flex: 1,
  minWidth: 0,
  minHeight: MIN_TARGET_SIZE,
  padding: 12,
  fontSize: 17,
  outlineStyle: 'solid',
  outlineWidth: 0,
};

export interface TextFieldProps extends Omit<
  TextInputProps,
  'onFocus' | 'style'
> {
  label: string;
  unit?: string;
  errorMessage?: string;
  /** The form's. Each submission scrolls the focused field's error into view. */
  submitCount?: number;
  /** Shown beside the input. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  unit,
  errorMessage,
  submitCount,
  accessory,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const boxStyle = {
    backgroundColor: colors.surface,
    borderColor: errorMessage ? colors.error : validBorderColor,
  };

  const fieldRef = useRef<View>(null);
  const scrollIntoView = use(ScrollIntoViewContext);
  // react-hook-form focuses the first invalid field of a submitted form.
  useEffect(() => {
    if (isFocused && errorMessage && fieldRef.current) {
      scrollIntoView?.(fieldRef.current);
    }
  }, [isFocused, errorMessage, submitCount, scrollIntoView]);

  // iOS would reveal the field above the keyboard, but behind the screen's footer.
  useEffect(() => {
    if (!isFocused) return;
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (fieldRef.current) scrollIntoView?.(fieldRef.current);
    });
    return () => subscription.remove();
  }, [isFocused, scrollIntoView]);
  useAnnouncement(errorMessage);

  return (
    <View ref={fieldRef} style={styles.field}>
      <AppText aria-hidden variant="labelMedium" tone="muted">
        {label}
      </AppText>
      <View style={styles.line}>
        <View style={[styles.box, boxStyle]}>
          <TextInput
            aria-label={label}
            placeholderTextColor={colors.onSurfaceVariant}
            {...inputProps}
            onFocus={() => setIsFocused(true)}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[INPUT_STYLE, { color: colors.onSurface }]}
          />
          {unit !== undefined && (
            <AppText tone="muted" style={styles.unit}>
              {unit}
            </AppText>
          )}
        </View>
        {accessory}
      </View>
      {errorMessage ? (
        <AppText role="alert" variant="bodyMedium" tone="violation">
          {errorMessage}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: 10,
  },
  unit: { paddingRight: 12 },
});
