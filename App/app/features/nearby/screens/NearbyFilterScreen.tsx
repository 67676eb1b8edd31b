import { ChipGroup } from '@app/components/ChipGroup';
import { TagFilterForm } from '@app/features/tags/list/TagFilterForm';
import { selectTemplates } from '@app/features/templates/slice';
import { useAppSelector } from '@app/redux/hooks';

import { useNearbyFilter } from '../hooks/useNearbyFilter';

export function NearbyFilterScreen() {
  const filterProps = useNearbyFilter();
  const templates = useAppSelector(selectTemplates);
  return (
    <TagFilterForm {...filterProps} templates={templates}>
      <ChipGroup
        header="Registration"
        options={[
          { value: 'registered', label: 'Registered' },
          { value: 'new', label: 'New' },
        ]}
        selectedValues={filterProps.filter.registrations}
        onChange={registrations => filterProps.onChange({ registrations })}
      />
    </TagFilterForm>
  );
}
