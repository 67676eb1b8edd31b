import { memo } from 'react';

import { TagRow } from '@app/features/tags/list/TagRow';
import { useAppNavigation } from '@app/hooks/useAppNavigation';

import type { RegisteredTagItem } from '../toRegisteredTagItem';

export const RegisteredTagRow = memo(function RegisteredTagRow(
  item: RegisteredTagItem,
) {
  const navigation = useAppNavigation();
  return (
    <TagRow
      item={item}
      note={item.note}
      onPress={() => navigation.navigate('TagDetail', { tagId: item.tagId })}
    />
  );
});
