import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { OperationProgress } from '@haulfinch/tag-client';

import { ActionButton } from '@app/components/ActionButton';
import { AppText } from '@app/components/AppText';
import { useAppDispatch } from '@app/redux/hooks';
import { CORNER_RADIUS, ROW_HEIGHT, useAppTheme } from '@app/theme';

import { describeProgress } from '../operationText';
import { cancelTagOperation } from '../runTagOperation';

interface Props {
  deviceId: string;
  progress: OperationProgress;
}

export function OperationProgressBar({ deviceId, progress }: Props) {
  const dispatch = useAppDispatch();
  const { color, container } = useAppTheme().tones.primary;
  // Once a write has started, only the read-back tells what the tag holds.
  const isCancellable =
    progress.step !== 'writing' && progress.step !== 'confirming';
  return (
    <View style={[styles.bar, { backgroundColor: container }]}>
      <ActivityIndicator color={color} />
      <AppText variant="titleSmall" isTabular style={styles.text}>
        {describeProgress(progress)}
      </AppText>
      {isCancellable && (
        <ActionButton
          variant="text"
          label="Cancel"
          onPress={() => dispatch(cancelTagOperation(deviceId))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: CORNER_RADIUS,
  },
  text: { flex: 1, paddingLeft: 12, paddingVertical: 6 },
});
