import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { describeThresholds, type ProfileTemplate } from '@haulfinch/data';

import { ChoiceRow } from '@app/components/ChoiceRow';
import {
  ConfigurationFields,
  toConfigurationFormValues,
} from '@app/components/ConfigurationFields';
import { Icon } from '@app/components/Icon';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { useGetTemplatesQuery } from '@app/features/templates/endpoints';
import { selectTemplates } from '@app/features/templates/slice';
import { useAppSelector } from '@app/redux/hooks';

import type { ProfileFormValues } from '../profileForm';

const AS_USER_EDIT = { shouldDirty: true, shouldValidate: true };

interface Props {
  /** A collapsed template list keeps the threshold editor in view. */
  isInitiallyCollapsed?: boolean;
}

/** A choice of template, or the threshold editor for custom limits. */
export function ProfileFields({ isInitiallyCollapsed = false }: Props) {
  useGetTemplatesQuery();
  const templates = useAppSelector(selectTemplates);
  const { control, setValue } = useFormContext<ProfileFormValues>();
  const profileId = useWatch({ control, name: 'profileId' });
  const isCustom = !templates.some(template => template.id === profileId);
  const [isCollapsed, setIsCollapsed] = useState(isInitiallyCollapsed);

  function selectCustomThresholds() {
    setValue('profileId', null, AS_USER_EDIT);
    setIsCollapsed(true);
  }

  function applyTemplate(template: ProfileTemplate) {
    const values = toConfigurationFormValues(template);
    setValue('thresholds', values.thresholds, AS_USER_EDIT);
    setValue('loggingIntervalS', values.loggingIntervalS, AS_USER_EDIT);
    setValue('profileId', template.id, AS_USER_EDIT);
  }

  return (
    <>
      {templates.length > 0 && (
        <ListSection header="Profile">
          <ChoiceRow
            title="Custom limits"
            subtitle="Set each sensor yourself"
            isChecked={isCustom}
            onPress={selectCustomThresholds}
          />
          {isCollapsed ? (
            <ListRow
              title="Use a template"
              titleTone="primary"
              accessory={<Icon name="chevron-down" tone="primary" />}
              onPress={() => setIsCollapsed(false)}
            />
          ) : (
            templates.map(template => (
              <ChoiceRow
                key={template.id}
                title={template.name}
                subtitle={describeThresholds(template.thresholds)}
                isChecked={template.id === profileId}
                onPress={() => applyTemplate(template)}
              />
            ))
          )}
        </ListSection>
      )}
      {isCustom && <ConfigurationFields />}
    </>
  );
}
