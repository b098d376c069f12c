import NetInfo from '@react-native-community/netinfo';

import { createConnectivityService } from '../connectivity';
import { mockAppState } from './mockAppState';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const listener = jest.fn();
let setAppState;

function emitNetworkState(type, isConnected) {
  jest.mocked(NetInfo.addEventListener).mock.lastCall[0]({ type, isConnected });
}

beforeEach(() => {
  jest.clearAllMocks();
  setAppState = mockAppState();
});

test('disables the reachability probe', () => {
  createConnectivityService();

  expect(jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([null, false])(
  'reports an unknown network with isConnected %s as connected',
  (isConnected) => {
    createConnectivityService().onConnectionChange(listener);

    emitNetworkState('unknown', isConnected);

    expect(listener.mock.calls).toEqual([[true]]);
  },
);

test('reports only changes of the connection state', () => {
  createConnectivityService().onConnectionChange(listener);

  emitNetworkState('wifi', true);
  emitNetworkState('wifi', true);
  emitNetworkState('none', false);

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

test('refreshes the network state when the app returns to the foreground', () => {
  createConnectivityService().onConnectionChange(listener);

  setAppState('background');
  setAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('ignores the inactive state', () => {
  createConnectivityService().onForegroundChange(listener);

  ['inactive', 'active', 'inactive', 'background', 'inactive', 'active'].forEach(setAppState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('stops reporting after unsubscribing', () => {
  createConnectivityService().onForegroundChange(listener)();

  setAppState('background');

  expect(listener).not.toHaveBeenCalled();
});
