import { type ReactNode, useState } from 'react';
import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { Portal } from 'react-native-paper';

import { ConfirmDialog } from '@app/components/ConfirmDialog';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScreenScrollView } from '@app/components/ScreenScrollView';

interface Props {
  /** Makes Close, the back button and the swipe ask first. */
  hasUnsavedChanges: boolean;
  footer: ReactNode;
  children: ReactNode;
}

export function FormModal({ hasUnsavedChanges, footer, children }: Props) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    setBlockedAction(data.action),
  );

  // An iOS modal covers the app's own portal host, so dialogs need one here.
  return (
    <Portal.Host>
      <ScreenLayout footer={footer}>
        <ScreenScrollView>{children}</ScreenScrollView>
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
