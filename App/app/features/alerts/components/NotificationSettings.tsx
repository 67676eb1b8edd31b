import { ApiErrorNotice } from '@app/components/ApiErrorNotice';
import { ListSection } from '@app/components/ListSection';
import { SwitchRow } from '@app/components/SwitchRow';
import { useUpdateCurrentUserMutation } from '@app/features/auth/currentUserEndpoints';
import { selectIsManager } from '@app/features/auth/slice';
import { useAppSelector } from '@app/redux/hooks';

import { selectHasNotificationsEnabled } from '../selectors';
import { ReadinessSection } from './ReadinessSection';

export function NotificationSettings() {
  const isManager = useAppSelector(selectIsManager);
  const isEnabled = useAppSelector(selectHasNotificationsEnabled);
  const [updateCurrentUser, { error, isLoading }] =
    useUpdateCurrentUserMutation();
  const scopeText = isManager
    ? 'Phones and e-mail'
    : 'When this phone reads a violation';

  return (
    <>
      <ListSection header="Alerts">
        <SwitchRow
          icon="bell"
          title="Notifications"
          subtitle={isLoading ? 'Saving…' : scopeText}
          isOn={isEnabled}
          onChange={hasNotificationsEnabled =>
            updateCurrentUser({ hasNotificationsEnabled })
          }
        />
      </ListSection>
      <ApiErrorNotice error={error} />
      {isEnabled && <ReadinessSection />}
    </>
  );
}
