import { Notice } from '@app/components/Notice';
import { useAppSelector } from '@app/redux/hooks';

import { tagsApi } from '../endpoints';
import { selectIsTagListLoaded } from '../slice';

export function TagListErrorNotice() {
  const { error } = tagsApi.endpoints.getTags.useQueryState();
  const isListLoaded = useAppSelector(selectIsTagListLoaded);
  if (!error || isListLoaded) return null;
  return (
    <Notice
      tone="muted"
      icon="cloud-off-outline"
      message="Names and conditions appear once you are online"
    />
  );
}
