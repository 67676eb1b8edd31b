import { EmptyState } from '@app/components/EmptyState';
import { formatCount } from '@app/utils/formatCount';

import { EMPTY_TAG_FILTER } from './tagFilter';
import type { TagFilterProps } from './TagFilterBar';

export function NoMatchingTags({ items, onChange }: TagFilterProps) {
  return (
    <EmptyState
      icon="filter-variant-remove"
      tone="muted"
      title="No tags match"
      message={`Your search and filters hide ${formatCount(items.length, 'tag')}.`}
      action={{
        label: 'Clear filters',
        onPress: () => onChange(EMPTY_TAG_FILTER),
      }}
    />
  );
}
