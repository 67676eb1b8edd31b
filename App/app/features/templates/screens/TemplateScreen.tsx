import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import type { AppScreenProps } from '@app/navigation/types';

import { ConfigurationSection } from '../components/ConfigurationSection';

/** A driver's read-only view. */
export function TemplateScreen({ route }: AppScreenProps<'Template'>) {
  const { template } = route.params;
  return (
    <ScreenLayout>
      <ScreenScrollView>
        <ListSection footer="Choose it when you set up or configure a tag.">
          <ListRow title={template.name} subtitle={template.description} />
        </ListSection>
        <ConfigurationSection configuration={template} />
      </ScreenScrollView>
    </ScreenLayout>
  );
}
