import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@app/components/ActionButton';
import { AppText } from '@app/components/AppText';
import { EmptyState } from '@app/components/EmptyState';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScreenList } from '@app/components/ScreenList';
import { useAppDispatch } from '@app/redux/hooks';
import type { AppThunk } from '@app/redux/types';
import { useServices } from '@app/services/ServicesContext';
import { SCREEN_MARGIN } from '@app/theme';

/** Android limits an intent to 1 MB. */
const MAX_SHARED_LENGTH = 100_000;

function readLogLines(): AppThunk<string[]> {
  return (_dispatch, _getState, { logger }) => [...logger.getLines()];
}

export function LogScreen() {
  const dispatch = useAppDispatch();
  const { about, sharing } = useServices();
  const [lines] = useState(() => dispatch(readLogLines()));
  const heading = `Haulfinch ${about.appVersion} (${about.buildNumber}) on ${about.deviceModel}, ${about.osDescription}`;

  return (
    <ScreenLayout
      footer={
        <ActionButton
          icon="share-variant"
          label="Share"
          onPress={() =>
            sharing.shareText(
              `${heading}\n${lines.join('\n').slice(-MAX_SHARED_LENGTH)}`,
            )
          }
        />
      }
    >
      <ScreenList
        items={[...lines.entries()].reverse()}
        getKey={([lineIndex]) => String(lineIndex)}
        getSectionTitle={() => 'Since the app started, newest first'}
        renderRow={([, line]) => (
          <AppText variant="bodySmall" isTabular style={styles.line}>
            {line}
          </AppText>
        )}
        emptyState={
          <EmptyState
            icon="text-box-outline"
            tone="muted"
            title="The log is empty"
          />
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});
