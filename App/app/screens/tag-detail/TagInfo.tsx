import type { ReactNode } from 'react';

import {
  isSameConfiguration,
  type ProfileTemplate,
  type Tag,
} from '@haulfinch/data';

import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { Stack } from '@app/components/Stack';
import { selectIsManager } from '@app/features/auth/slice';
import { CalibrationSection } from '@app/features/calibration/components/CalibrationSection';
import { DeviceSection } from '@app/features/tags/components/DeviceSection';
import { DeliverySection } from '@app/features/tags/editing/DeliverySection';
import { RemoveTagSection } from '@app/features/tags/removal/RemoveTagSection';
import { ConfigurationSection } from '@app/features/templates/components/ConfigurationSection';
import { selectTemplates } from '@app/features/templates/slice';
import { useAppSelector } from '@app/redux/hooks';

export function TagInfo({ tag, header }: { tag: Tag; header: ReactNode }) {
  const isManager = useAppSelector(selectIsManager);
  const template = useAppSelector(selectTemplates).find(
    ({ id }) => id === tag.profileId,
  );

  return (
    <ScreenScrollView>
      <Stack>{header}</Stack>
      {!tag.removedAt && <DeliverySection tag={tag} />}
      <DeviceSection tag={tag} />
      <ConfigurationSection
        configuration={tag}
        profileName={describeProfile(tag, template)}
      />
      <CalibrationSection offset={tag.calibration} />
      {isManager && !tag.removedAt && <RemoveTagSection tag={tag} />}
    </ScreenScrollView>
  );
}

function describeProfile(
  tag: Tag,
  template: ProfileTemplate | undefined,
): string {
  if (!template) return 'Custom limits';
  return isSameConfiguration(tag, template)
    ? template.name
    : `${template.name} (earlier version)`;
}
