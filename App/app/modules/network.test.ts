import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('axios', () => ({ getAdapter: name => `${name} adapter` }));

test('disables the reachability probe', () => {
  createNetwork();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test('sends requests through XMLHttpRequest', () => {
  expect(createNetwork().httpAdapter).toBe('xhr adapter');
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetwork().onConnectionChange(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expected);
});

test('sends text through a WebSocket to the given URL', () => {
  const webSocket = { addEventListener: jest.fn(), send: jest.fn() };
  globalThis.WebSocket = jest.fn(() => webSocket);

  createNetwork().openSocket('wss://api.example.com/push', {}).send('hello');

  expect(WebSocket).toHaveBeenCalledWith('wss://api.example.com/push');
  expect(webSocket.send).toHaveBeenCalledWith('hello');
});
