import { trigger } from 'react-native-haptic-feedback';

import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['success', 'notificationSuccess'],
  ['failure', 'notificationError'],
])('plays %s as %s', (outcome, expectedType) => {
  haptics.playFeedback(outcome);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
