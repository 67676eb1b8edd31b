import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { Portal } from 'react-native-paper';

import { ConfirmDialog } from '@app/components/ConfirmDialog';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { Stack } from '@app/components/Stack';
import { SECTION_GAP } from '@app/theme';

interface Props {
  /** Makes Close, the back button and the swipe ask first. */
  hasUnsavedChanges: boolean;
  /** Locks the fields, because an edit made now would not be saved. */
  isSaving: boolean;
  footer: ReactNode;
  children: ReactNode;
}

export function FormModal({
  hasUnsavedChanges,
  isSaving,
  footer,
  children,
}: Props) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });
  useEffect(() => {
    if (isSaving) Keyboard.dismiss();
  }, [isSaving]);

  // An iOS modal covers the app's own portal host, so dialogs need one here.
  return (
    <Portal.Host>
      <ScreenLayout footer={footer}>
        <ScreenScrollView>
          <View collapsable={false} style={isSaving && styles.lockedFields}>
            <Stack gap={SECTION_GAP}>{children}</Stack>
          </View>
        </ScreenScrollView>
      </ScreenLayout>
      {blockedAction && (
        <ConfirmDialog
          title="Discard your changes?"
          message="What you entered hasn't been saved."
          cancelLabel="Keep editing"
          confirmLabel="Discard"
          onCancel={() => setBlockedAction(undefined)}
          onConfirm={() => navigation.dispatch(blockedAction)}
        />
      )}
    </Portal.Host>
  );
}

const styles = StyleSheet.create({
  lockedFields: { opacity: 0.6, pointerEvents: 'none' },
});
