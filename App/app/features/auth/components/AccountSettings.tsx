import type { ReactNode } from 'react';

import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { ROLE_LABELS } from '@app/consts/roleLabels';
import { useAppSelector } from '@app/redux/hooks';

import { useGetCurrentUserQuery } from '../currentUserEndpoints';
import { selectSession } from '../slice';

export function AccountSettings({ children }: { children: ReactNode }) {
  const user = useAppSelector(selectSession)?.user;
  const organisationName = useGetCurrentUserQuery().data?.organisation.name;
  if (!user) return null;

  const role = ROLE_LABELS[user.role];
  return (
    <ListSection header="Account">
      <ListRow
        icon="account"
        title={user.email}
        subtitle={organisationName ? `${role} at ${organisationName}` : role}
      />
      {children}
    </ListSection>
  );
}
