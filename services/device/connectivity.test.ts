import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

describe('connectivity', () => {
  it('turns the reachability poll off', () => {
    createConnectivity();

    expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  });

  it.each([
    [false, true],
    [null, false],
  ])('maps isConnected %s to isOffline %s', (isConnected, expected) => {
    const listener = jest.fn();
    NetInfo.addEventListener.mockImplementation((onChange) =>
      onChange({ isConnected, isInternetReachable: false }),
    );

    createConnectivity().addOfflineListener(listener);

    expect(listener).toHaveBeenCalledWith(expected);
  });
});
