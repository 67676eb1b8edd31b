import { ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { ActionButton } from '@app/components/ActionButton';
import { AppText } from '@app/components/AppText';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before a destructive action. It is open for as long as it is rendered. */
export function ConfirmDialog({ cancelLabel = 'Cancel', ...props }: Props) {
  return (
    <Portal>
      <Dialog visible onDismiss={props.onCancel} style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false}>
          <Dialog.Title style={styles.title}>{props.title}</Dialog.Title>
          <Dialog.Content>
            <AppText>{props.message}</AppText>
          </Dialog.Content>
        </ScrollView>
        <Dialog.Actions style={styles.actions}>
          <ActionButton
            variant="text"
            label={cancelLabel}
            onPress={props.onCancel}
          />
          <ActionButton
            variant="text"
            tone="violation"
            label={props.confirmLabel}
            onPress={props.onConfirm}
          />
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 420,
    maxHeight: '85%',
  },
  title: { marginTop: 0 },
  actions: { flexWrap: 'wrap', paddingBottom: 12, paddingHorizontal: 12 },
});
