import { useEffect, useState } from 'react';

import type { Tag } from '@haulfinch/data';

import { ActionButton } from '@app/components/ActionButton';
import { AppText } from '@app/components/AppText';
import { Notice } from '@app/components/Notice';
import { OperationControls } from '@app/features/tag-operations/components/OperationControls';
import { selectUnavailableReason } from '@app/features/tag-operations/selectUnavailableReason';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { describeReadOutResult } from '../describeReadOutResult';
import { readOutTag } from '../readOutTag';
import {
  type ReadOutResult,
  selectReadOutResult,
  tagClosed,
  tagOpened,
} from '../slice';

/** The Read out button and the last result. It suspends automatic read-outs. */
export function ReadOutControls({ tag }: { tag: Tag }) {
  const { deviceId } = tag;
  const dispatch = useAppDispatch();
  const result = useAppSelector(state => selectReadOutResult(state, tag));
  const [dismissedResult, setDismissedResult] = useState<ReadOutResult>();
  const unavailableReason = useAppSelector(state =>
    selectUnavailableReason(state, deviceId),
  );

  useEffect(() => {
    dispatch(tagOpened(deviceId));
    return () => void dispatch(tagClosed(deviceId));
  }, [dispatch, deviceId]);

  return (
    <OperationControls deviceId={deviceId}>
      {result && result !== dismissedResult && (
        <Notice
          {...describeReadOutResult(result)}
          action={{ label: 'Hide', onPress: () => setDismissedResult(result) }}
        />
      )}
      {unavailableReason && (
        <AppText variant="bodySmall" tone="muted">
          {unavailableReason}
        </AppText>
      )}
      <ActionButton
        label={result?.failure ? 'Read out again' : 'Read out'}
        icon="download"
        isDisabled={unavailableReason !== null}
        onPress={() => dispatch(readOutTag(tag))}
      />
    </OperationControls>
  );
}
