import { formatCount } from '@app/utils/formatCount';

/** "200 tags", or "3 of 200 tags" when a filter hides some. */
export function describeMatchCount(matchCount: number, tagCount: number) {
  const allTags = formatCount(tagCount, 'tag');
  return matchCount === tagCount ? allTags : `${matchCount} of ${allTags}`;
}
