import { describeApiError } from '@app/api/describeApiError';
import { ListRow } from '@app/components/ListRow';
import { useAppSelector } from '@app/redux/hooks';

import { useSendTestNotificationMutation } from '../endpoints';
import { selectLastTestReceivedAtMs } from '../slice';

export function TestNotificationRow() {
  const [sendTestNotification, { error, startedTimeStamp }] =
    useSendTestNotificationMutation();
  const receivedAtMs = useAppSelector(selectLastTestReceivedAtMs);

  function describeStatus() {
    if (startedTimeStamp === undefined)
      return 'Through the server, like a real alert';
    if (receivedAtMs >= startedTimeStamp) return 'It arrived on this phone';
    return error ? describeApiError(error) : "It hasn't arrived yet…";
  }

  return (
    <ListRow
      icon="send"
      title="Send a test notification"
      titleTone="primary"
      subtitle={describeStatus()}
      accessory={null}
      onPress={() => sendTestNotification()}
    />
  );
}
