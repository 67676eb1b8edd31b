import { selectIsRegistrationPending } from '@app/features/uploads/selectors';
import { useAppSelector } from '@app/redux/hooks';

import { useGetPhotosInfiniteQuery } from '../endpoints';
import { selectTagPhotos } from '../selectors';

export function useTagPhotos(tagId: string) {
  const isRegistrationPending = useAppSelector(state =>
    selectIsRegistrationPending(state, tagId),
  );
  const query = useGetPhotosInfiniteQuery(
    { tagId },
    { skip: isRegistrationPending },
  );
  const photos = useAppSelector(state =>
    selectTagPhotos(state, tagId, query.currentData?.pages),
  );
  return { query, photos };
}
