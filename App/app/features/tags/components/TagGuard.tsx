import type { ReactNode } from 'react';

import type { Tag } from '@haulfinch/data';

import { QueryPlaceholder } from '@app/components/QueryPlaceholder';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { useAppSelector } from '@app/redux/hooks';

import { useGetTagQuery } from '../removal/endpoints';
import { selectTag } from '../selectors';

interface Props {
  tagId: string;
  children(tag: Tag): ReactNode;
}

/** Renders a tag's screen, after loading the tag if it is not in the cache. */
export function TagGuard({ tagId, children }: Props) {
  const cachedTag = useAppSelector(state => selectTag(state, tagId));
  const query = useGetTagQuery(tagId, { skip: cachedTag !== undefined });
  const tag = cachedTag ?? query.currentData;
  if (tag) return children(tag);
  return (
    <ScreenScrollView>
      <QueryPlaceholder query={query} />
    </ScreenScrollView>
  );
}
