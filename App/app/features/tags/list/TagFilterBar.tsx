import { Chip } from '@app/components/Chip';
import { ChipRow } from '@app/components/ChipRow';
import { SearchField } from '@app/components/SearchField';
import { Stack } from '@app/components/Stack';
import { toggleValue } from '@app/utils/toggleValue';

import { countActiveFilters, type TagFilter } from './tagFilter';
import { STATUS_DISPLAY, type TagListItem } from './tagListItem';

const SHORTCUT_CONDITIONS = ['violation', 'warning'] as const;

export interface TagFilterProps {
  /** The list before filtering. */
  items: readonly TagListItem[];
  filter: TagFilter;
  onChange(changes: Partial<TagFilter>): void;
}

/** The search field, the Filters button, and chips for the commonest filters. */
export function TagFilterBar(
  props: TagFilterProps & { onOpenFilters(): void },
) {
  const { items, filter, onChange } = props;
  const delayedCount = items.filter(item => item.isDelayed).length;
  const activeCount = countActiveFilters(filter);

  return (
    <Stack gap={6}>
      <Stack isHorizontal gap={8}>
        <SearchField
          label="Search by name or device ID"
          placeholder="Name or device ID"
          text={filter.searchText}
          onChange={searchText => onChange({ searchText })}
        />
        <Chip
          role="button"
          icon="filter-variant"
          iconTone="primary"
          label={activeCount > 0 ? `Filters · ${activeCount}` : 'Filters'}
          isSelected={activeCount > 0}
          onPress={props.onOpenFilters}
        />
      </Stack>
      <ChipRow>
        {SHORTCUT_CONDITIONS.map(condition => {
          const { label, icon, tone } = STATUS_DISPLAY[condition];
          const tagCount = items.filter(
            ({ status }) => status === condition,
          ).length;
          return (
            <Chip
              key={condition}
              icon={icon}
              iconTone={tagCount > 0 ? tone : 'muted'}
              label={`${label} ${tagCount}`}
              isSelected={filter.conditions.includes(condition)}
              onPress={() =>
                onChange({
                  conditions: toggleValue(filter.conditions, condition),
                })
              }
            />
          );
        })}
        {delayedCount > 0 && (
          <Chip
            icon="clock-alert-outline"
            iconTone="warning"
            label={`Delayed ${delayedCount}`}
            isSelected={filter.requiresDelay}
            onPress={() => onChange({ requiresDelay: !filter.requiresDelay })}
          />
        )}
      </ChipRow>
    </Stack>
  );
}
