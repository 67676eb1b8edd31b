import { describeThresholds } from '@haulfinch/data';

import { ActionButton } from '@app/components/ActionButton';
import { EmptyState } from '@app/components/EmptyState';
import { ListRow } from '@app/components/ListRow';
import { QueryPlaceholder } from '@app/components/QueryPlaceholder';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScreenList } from '@app/components/ScreenList';
import { selectIsManager } from '@app/features/auth/slice';
import { useAppNavigation } from '@app/hooks/useAppNavigation';
import { useAppSelector } from '@app/redux/hooks';

import { useGetTemplatesQuery } from '../endpoints';
import { selectTemplates } from '../slice';

export function TemplatesScreen() {
  const navigation = useAppNavigation();
  const query = useGetTemplatesQuery();
  const templates = useAppSelector(selectTemplates);
  const isManager = useAppSelector(selectIsManager);

  const footer = isManager && (
    <ActionButton
      icon="plus"
      label="Create template"
      onPress={() => navigation.navigate('EditTemplate', {})}
    />
  );
  const emptyState = (
    <QueryPlaceholder query={query}>
      <EmptyState
        icon="clipboard-list-outline"
        title={isManager ? 'Create your first template.' : 'No templates yet'}
        message={
          isManager
            ? 'A template holds the limits for one kind of goods, so a tag is set up with one tap.'
            : 'Your managers create them. Until then, set up tags with custom limits.'
        }
      />
    </QueryPlaceholder>
  );

  return (
    <ScreenLayout footer={footer}>
      <ScreenList
        items={templates}
        getKey={template => template.id}
        renderRow={template => (
          <ListRow
            icon="clipboard-list-outline"
            title={template.name}
            subtitle={describeThresholds(template.thresholds)}
            onPress={() =>
              navigation.navigate(isManager ? 'EditTemplate' : 'Template', {
                template,
              })
            }
          />
        )}
        emptyState={emptyState}
        onRefresh={query.refetch}
      />
    </ScreenLayout>
  );
}
