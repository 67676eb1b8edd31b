import type { ReactNode } from 'react';

import { useAppSelector } from '@app/redux/hooks';

import { selectOperationProgress } from '../slice';
import { OperationProgressBar } from './OperationProgressBar';

interface Props {
  deviceId: string;
  children: ReactNode;
}

/** Shows `children`, or in their place the progress of the tag's operation. */
export function OperationControls({ deviceId, children }: Props) {
  const progress = useAppSelector(state =>
    selectOperationProgress(state, deviceId),
  );
  if (!progress) return children;
  return <OperationProgressBar deviceId={deviceId} progress={progress} />;
}
