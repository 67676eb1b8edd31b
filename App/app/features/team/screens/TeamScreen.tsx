import { ActionButton } from '@app/components/ActionButton';
import { ListRow } from '@app/components/ListRow';
import { QueryPlaceholder } from '@app/components/QueryPlaceholder';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScreenList } from '@app/components/ScreenList';
import { ROLE_LABELS } from '@app/consts/roleLabels';
import { selectSession } from '@app/features/auth/slice';
import type { AppScreenProps } from '@app/navigation/types';
import { useAppSelector } from '@app/redux/hooks';

import { useGetUsersQuery } from '../endpoints';

export function TeamScreen({ navigation }: AppScreenProps<'Team'>) {
  const query = useGetUsersQuery();
  const currentUserId = useAppSelector(selectSession)?.user.id;
  const users = [...(query.data ?? [])].sort(
    (left, right) =>
      Number(right.role === 'manager') - Number(left.role === 'manager') ||
      left.email.localeCompare(right.email),
  );

  return (
    <ScreenLayout
      footer={
        <ActionButton
          icon="account-plus"
          label="Add member"
          onPress={() => navigation.navigate('Member', {})}
        />
      }
    >
      <ScreenList
        items={users}
        getKey={user => user.id}
        getSectionTitle={user => `${ROLE_LABELS[user.role]}s`}
        renderRow={user => (
          <ListRow
            title={user.email}
            subtitle={user.id === currentUserId ? 'You' : undefined}
            onPress={() => navigation.navigate('Member', { user })}
          />
        )}
        emptyState={<QueryPlaceholder query={query} />}
        onRefresh={query.refetch}
      />
    </ScreenLayout>
  );
}
