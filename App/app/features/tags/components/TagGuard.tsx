import type { ReactNode } from 'react';

import type { Tag } from '@haulfinch/data';

import { EmptyState } from '@app/components/EmptyState';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { useAppSelector } from '@app/redux/hooks';

import { selectTag } from '../selectors';

interface Props {
  tagId: string;
  children(tag: Tag): ReactNode;
}

/** Renders a tag's screen, or says that the tag is gone. */
export function TagGuard({ tagId, children }: Props) {
  const tag = useAppSelector(state => selectTag(state, tagId));
  if (tag) return children(tag);
  return (
    <ScreenScrollView>
      <EmptyState
        icon="tag-off-outline"
        tone="muted"
        title="This tag isn't available"
        message="It was removed, or it hasn't reached this phone yet."
      />
    </ScreenScrollView>
  );
}
