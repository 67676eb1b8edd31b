import type { ReactNode } from 'react';

import { LOW_BATTERY_PCT, type ProfileTemplate } from '@haulfinch/data';

import { ActionButton } from '@app/components/ActionButton';
import { ChipGroup } from '@app/components/ChipGroup';
import { EqualColumns } from '@app/components/EqualColumns';
import { ListSection } from '@app/components/ListSection';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { SwitchRow } from '@app/components/SwitchRow';
import { useAppNavigation } from '@app/hooks/useAppNavigation';
import { formatCount } from '@app/utils/formatCount';

import { CONDITION_DISPLAY } from '../conditionDisplay';
import { EMPTY_TAG_FILTER, filterTagItems } from './tagFilter';
import type { TagFilterProps } from './TagFilterBar';

const CONDITION_OPTIONS = (
  ['violation', 'warning', 'ok', 'unknown'] as const
).map(value => ({ value, ...CONDITION_DISPLAY[value] }));

interface Props extends TagFilterProps {
  templates: readonly ProfileTemplate[];
  /** The criteria that only this list has. */
  children?: ReactNode;
}

/** Every change applies at once; the button shows how many tags match. */
export function TagFilterForm(props: Props) {
  const { items, filter, templates, onChange } = props;
  const navigation = useAppNavigation();
  const matchCount = filterTagItems(items, filter).length;
  const models = new Set([...items.map(item => item.model), ...filter.models]);

  const footer = (
    <EqualColumns>
      <ActionButton
        variant="tonal"
        label="Clear filters"
        onPress={() => onChange(EMPTY_TAG_FILTER)}
      />
      <ActionButton
        label={`Show ${formatCount(matchCount, 'tag')}`}
        onPress={navigation.goBack}
      />
    </EqualColumns>
  );

  return (
    <ScreenLayout footer={footer}>
      <ScreenScrollView>
        <ChipGroup
          header="Status"
          options={CONDITION_OPTIONS}
          selectedValues={filter.conditions}
          onChange={conditions => onChange({ conditions })}
        />
        {props.children}
        <ChipGroup
          header="Model"
          options={[...models].sort().map(value => ({ value, label: value }))}
          selectedValues={filter.models}
          onChange={selectedModels => onChange({ models: selectedModels })}
        />
        <ChipGroup
          header="Profile"
          options={[
            ...templates.map(({ id, name }) => ({ value: id, label: name })),
            { value: null, label: 'Custom limits' },
          ]}
          selectedValues={filter.profileIds}
          onChange={profileIds => onChange({ profileIds })}
        />
        <ListSection>
          <SwitchRow
            icon="battery-alert"
            title={`Battery below ${LOW_BATTERY_PCT} %`}
            isOn={filter.requiresLowBattery}
            onChange={requiresLowBattery => onChange({ requiresLowBattery })}
          />
          <SwitchRow
            icon="clock-alert-outline"
            title="Delayed"
            isOn={filter.requiresDelay}
            onChange={requiresDelay => onChange({ requiresDelay })}
          />
        </ListSection>
      </ScreenScrollView>
    </ScreenLayout>
  );
}
