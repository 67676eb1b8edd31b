import { AppState } from 'react-native';

import { lifecycle } from './lifecycle';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('maps the state %s to isForeground %s', (state, expected) => {
  AppState.currentState = state;

  expect(lifecycle.isForeground()).toBe(expected);
});

test('reports only transitions between foreground and background', () => {
  AppState.currentState = 'active';
  const listener = jest.fn();
  lifecycle.onForegroundChange(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  for (const state of ['inactive', 'background', 'inactive', 'active']) {
    emitState(state);
  }

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('removes the subscription on unsubscribe', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = lifecycle.onForegroundChange(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
