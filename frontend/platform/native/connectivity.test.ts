import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { flushPromises } from '@/dev/testing/flushPromises';

import { connectivity } from './connectivity';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

function emitNetworkState(isConnected: boolean): void {
  jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected });
}

test('the listener receives the initial state and each change, but no repeat', async () => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: false });
  const listener = jest.fn();
  connectivity.subscribe(listener);
  await flushPromises();

  emitNetworkState(true);
  emitNetworkState(true);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('a late initial state does not replace a newer event', async () => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: false });
  const listener = jest.fn();
  connectivity.subscribe(listener);

  emitNetworkState(true);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[true]]);
});
