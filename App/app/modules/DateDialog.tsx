import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { ActionButton } from '@app/components/ActionButton';

interface Props {
  title: string;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
  children: ReactNode;
}

export function DateDialog(props: Props) {
  return (
    <Portal>
      <Dialog visible onDismiss={props.onCancel} style={styles.dialog}>
        <Dialog.Title>{props.title}</Dialog.Title>
        {props.children}
        <Dialog.Actions style={styles.actions}>
          <ActionButton
            variant="text"
            label="Cancel"
            onPress={props.onCancel}
          />
          <ActionButton
            variant="text"
            label={props.confirmLabel}
            onPress={props.onConfirm}
          />
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  // UIDatePicker is about 320 dp wide and does not shrink.
  dialog: { alignSelf: 'center', width: 344, maxWidth: '100%' },
  actions: { flexWrap: 'wrap', paddingBottom: 12, paddingHorizontal: 12 },
});
