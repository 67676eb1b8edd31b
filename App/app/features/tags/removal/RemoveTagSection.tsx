import type { Tag } from '@haulfinch/data';

import { ApiErrorNotice } from '@app/components/ApiErrorNotice';
import { DestructiveRow } from '@app/components/DestructiveRow';
import { ListSection } from '@app/components/ListSection';
import { useAppNavigation } from '@app/hooks/useAppNavigation';

import { useRemoveTagMutation } from './endpoints';

export function RemoveTagSection({ tag }: { tag: Tag }) {
  const navigation = useAppNavigation();
  const [removeTag, { error }] = useRemoveTagMutation();

  async function removeAndClose() {
    const result = await removeTag(tag.id);
    if (!result.error && navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <ApiErrorNotice error={error} />
      <ListSection>
        <DestructiveRow
          title="Remove tag"
          warning={`“${tag.name}” is no longer monitored, its open alerts are acknowledged in your name, and the tag can be set up again. Managers can open its history for 90 days.`}
          confirmLabel="Remove"
          onConfirm={removeAndClose}
        />
      </ListSection>
    </>
  );
}
