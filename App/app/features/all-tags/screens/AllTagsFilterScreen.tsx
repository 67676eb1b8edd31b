import { TagFilterForm } from '@app/features/tags/list/TagFilterForm';
import { selectTemplates } from '@app/features/templates/slice';
import { useAppSelector } from '@app/redux/hooks';

import { useAllTagsFilter } from '../hooks/useAllTagsFilter';

export function AllTagsFilterScreen() {
  return (
    <TagFilterForm
      {...useAllTagsFilter()}
      templates={useAppSelector(selectTemplates)}
    />
  );
}
