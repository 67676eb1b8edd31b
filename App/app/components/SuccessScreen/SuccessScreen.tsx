import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';

import { ActionButton } from '@app/components/ActionButton';
import { EmptyState } from '@app/components/EmptyState';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScreenScrollView } from '@app/components/ScreenScrollView';

interface Props {
  title: string;
  message: string;
  children?: ReactNode;
}

/** Replaces a modal's content once its task has succeeded. */
export function SuccessScreen({ title, message, children }: Props) {
  const navigation = useNavigation();
  return (
    <ScreenLayout
      footer={<ActionButton label="Done" onPress={navigation.goBack} />}
    >
      <ScreenScrollView>
        <EmptyState
          icon="check-circle"
          tone="ok"
          title={title}
          message={message}
        />
        {children}
      </ScreenScrollView>
    </ScreenLayout>
  );
}
