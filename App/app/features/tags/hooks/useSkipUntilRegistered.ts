import { selectIsRegistrationPending } from '@app/features/uploads/selectors';
import { useAppSelector } from '@app/redux/hooks';

/** The query options for a tag's history: the server must know the tag first. */
export function useSkipUntilRegistered(tagId: string) {
  return {
    skip: useAppSelector(state => selectIsRegistrationPending(state, tagId)),
  };
}
