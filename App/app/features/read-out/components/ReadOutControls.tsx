import { useEffect } from 'react';

import type { Tag } from '@haulfinch/data';

import { ActionButton } from '@app/components/ActionButton';
import { Notice } from '@app/components/Notice';
import { OperationControls } from '@app/features/tag-operations/components/OperationControls';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { describeReadOutResult } from '../describeReadOutResult';
import { readOutTag } from '../readOutTag';
import { selectReadOutResult, tagClosed, tagOpened } from '../slice';

/** The Read out button and the last result. It suspends automatic read-outs. */
export function ReadOutControls({ tag }: { tag: Tag }) {
  const { deviceId } = tag;
  const dispatch = useAppDispatch();
  const result = useAppSelector(state => selectReadOutResult(state, tag));

  useEffect(() => {
    dispatch(tagOpened(deviceId));
    return () => void dispatch(tagClosed(deviceId));
  }, [dispatch, deviceId]);

  return (
    <OperationControls deviceId={deviceId}>
      {result && <Notice {...describeReadOutResult(result)} />}
      <ActionButton
        label={result?.failure ? 'Read out again' : 'Read out'}
        icon="download"
        onPress={() => dispatch(readOutTag(tag))}
      />
    </OperationControls>
  );
}
