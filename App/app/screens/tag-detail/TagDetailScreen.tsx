import { useLayoutEffect, useState } from 'react';

import type { Tag } from '@haulfinch/data';

import { ScreenLayout } from '@app/components/ScreenLayout';
import { SegmentedTabs } from '@app/components/SegmentedTabs';
import { EventList } from '@app/features/events/components/EventList';
import { PhotoGrid } from '@app/features/photos/components/PhotoGrid';
import { ReadOutControls } from '@app/features/read-out/components/ReadOutControls';
import { TagGuard } from '@app/features/tags/components/TagGuard';
import { TimelineList } from '@app/features/timeline/components/TimelineList';
import { UploadBanner } from '@app/features/uploads/components/UploadBanner';
import { useAppNavigation } from '@app/hooks/useAppNavigation';
import type { AppScreenProps } from '@app/navigation/types';

import { TagDetailHeader } from './TagDetailHeader';
import { TagInfo } from './TagInfo';

const TAB_TITLES = ['Timeline', 'Events', 'Info', 'Photos'] as const;

const TAB_COMPONENTS = {
  Timeline: TimelineList,
  Events: EventList,
  Info: TagInfo,
  Photos: PhotoGrid,
};

export function TagDetailScreen({ route }: AppScreenProps<'TagDetail'>) {
  return (
    <TagGuard tagId={route.params.tagId}>
      {tag => <TagDetail tag={tag} />}
    </TagGuard>
  );
}

function TagDetail({ tag }: { tag: Tag }) {
  const navigation = useAppNavigation();
  const [tabTitle, setTabTitle] =
    useState<(typeof TAB_TITLES)[number]>('Timeline');
  const TabComponent = TAB_COMPONENTS[tabTitle];

  useLayoutEffect(() => {
    navigation.setOptions({ title: tag.name });
  }, [navigation, tag.name]);

  // The header scrolls with each tab's list, which leaves room on a small phone.
  const header = (
    <>
      <TagDetailHeader tag={tag} />
      <SegmentedTabs
        titles={TAB_TITLES}
        selectedTitle={tabTitle}
        onChange={setTabTitle}
      />
    </>
  );
  return (
    <ScreenLayout footer={!tag.removedAt && <ReadOutControls tag={tag} />}>
      <TabComponent tag={tag} header={header} />
      {!tag.removedAt && <UploadBanner />}
    </ScreenLayout>
  );
}
