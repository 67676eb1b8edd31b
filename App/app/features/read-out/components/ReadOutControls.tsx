import type { Tag } from '@haulfinch/data';

import { ActionButton } from '@app/components/ActionButton';
import { Notice } from '@app/components/Notice';
import { OperationProgressBar } from '@app/features/tag-operations/components/OperationProgressBar';
import { selectOperationProgress } from '@app/features/tag-operations/slice';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { describeReadOutResult } from '../describeReadOutResult';
import { readOutTag } from '../readOutTag';
import { selectReadOutResult } from '../slice';

/** The Read out button with the last result, or the running read-out. */
export function ReadOutControls({ tag }: { tag: Tag }) {
  const { deviceId } = tag;
  const dispatch = useAppDispatch();
  const result = useAppSelector(state => selectReadOutResult(state, deviceId));
  const progress = useAppSelector(state =>
    selectOperationProgress(state, deviceId),
  );

  if (progress) {
    return <OperationProgressBar deviceId={deviceId} progress={progress} />;
  }
  return (
    <>
      {result && <Notice {...describeReadOutResult(result)} />}
      <ActionButton
        label="Read out"
        icon="download"
        onPress={() => dispatch(readOutTag(tag))}
      />
    </>
  );
}
