import { useState } from 'react';

import type { Acceleration, Tag } from '@haulfinch/data';

import { ActionButton } from '@app/components/ActionButton';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { Notice } from '@app/components/Notice';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { SuccessScreen } from '@app/components/SuccessScreen';
import { OperationControls } from '@app/features/tag-operations/components/OperationControls';
import { useCancelOnClose } from '@app/features/tag-operations/hooks/useCancelOnClose';
import { FAILURE_MESSAGES } from '@app/features/tag-operations/operationText';
import { selectOperationProgress } from '@app/features/tag-operations/slice';
import type { OperationResult } from '@app/features/tag-operations/types';
import { TagGuard } from '@app/features/tags/components/TagGuard';
import type { AppScreenProps } from '@app/navigation/types';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { calibrateTag } from '../calibrateTag';
import { CalibrationSection } from '../components/CalibrationSection';
import { SamplingCountdown } from '../components/SamplingCountdown';

export function CalibrateScreen({ route }: AppScreenProps<'Calibrate'>) {
  return (
    <TagGuard tagId={route.params.tagId}>
      {tag => <CalibrationFlow tag={tag} />}
    </TagGuard>
  );
}

function CalibrationFlow({ tag }: { tag: Tag }) {
  const { deviceId } = tag;
  const dispatch = useAppDispatch();
  const progress = useAppSelector(state =>
    selectOperationProgress(state, deviceId),
  );
  const [isCalibrating, setIsCalibrating] = useState(false);
  const [result, setResult] = useState<OperationResult<Acceleration>>();
  useCancelOnClose(deviceId, isCalibrating);

  async function startCalibration() {
    setIsCalibrating(true);
    setResult(await dispatch(calibrateTag(tag)));
    setIsCalibrating(false);
  }

  if (result?.value) {
    return (
      <SuccessScreen
        title="Calibrated"
        message="The tag has stored its mounting position."
      >
        <CalibrationSection offset={result.value} />
      </SuccessScreen>
    );
  }

  const footer = (
    <OperationControls deviceId={deviceId}>
      {result && (
        <Notice tone="warning" message={FAILURE_MESSAGES[result.failure]} />
      )}
      <ActionButton
        label={result ? 'Retry' : 'Start'}
        onPress={startCalibration}
      />
    </OperationControls>
  );

  return (
    <ScreenLayout footer={footer}>
      <ScreenScrollView>
        {progress?.step === 'sampling' ? (
          <SamplingCountdown {...progress} />
        ) : (
          <MountingInstructions tagName={tag.name} />
        )}
      </ScreenScrollView>
    </ScreenLayout>
  );
}

function MountingInstructions({ tagName }: { tagName: string }) {
  return (
    <ListSection
      header={tagName}
      footer="Shock and tilt are measured from this position. Calibrate again whenever you move the tag."
    >
      <ListRow
        icon="numeric-1"
        title="Mount the tag"
        subtitle="Fix it to the load in its final position."
      />
      <ListRow
        icon="numeric-2"
        title="Keep it still"
        subtitle="Set the load down, and turn off engines that shake it."
      />
      <ListRow
        icon="numeric-3"
        title="Tap Start"
        subtitle="The measurement takes 5 seconds."
      />
    </ListSection>
  );
}
