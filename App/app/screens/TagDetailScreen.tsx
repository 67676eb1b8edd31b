import { ScreenLayout } from '@app/components/ScreenLayout';
import { ReadOutControls } from '@app/features/read-out/components/ReadOutControls';
import { TagGuard } from '@app/features/tags/components/TagGuard';
import { TimelineList } from '@app/features/timeline/components/TimelineList';
import { UploadBanner } from '@app/features/uploads/components/UploadBanner';
import type { AppScreenProps } from '@app/navigation/types';

import { TagDetailHeader } from './TagDetailHeader';

export function TagDetailScreen({ route }: AppScreenProps<'TagDetail'>) {
  return (
    <TagGuard tagId={route.params.tagId}>
      {tag => (
        <ScreenLayout footer={<ReadOutControls tag={tag} />}>
          <TimelineList tag={tag} header={<TagDetailHeader tag={tag} />} />
          <UploadBanner />
        </ScreenLayout>
      )}
    </TagGuard>
  );
}
