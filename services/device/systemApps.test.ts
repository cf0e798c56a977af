import { Linking } from 'react-native';
import { logError } from './logError';
import { systemApps } from './systemApps';

jest.mock('./logError');

describe('systemApps.openDialer', () => {
  it.each([
    ['1-800-222-1222', 'tel:18002221222'],
    ['01202 509000', 'tel:01202509000'],
    ['000', 'tel:000'],
  ])('dials %s as %s', (phoneNumber, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

    systemApps.openDialer(phoneNumber);

    expect(openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  it('logs the rejection on a device that cannot make calls', async () => {
    const error = new Error('Unable to open URL');
    jest.spyOn(Linking, 'openURL').mockRejectedValue(error);

    systemApps.openDialer('111');
    await new Promise(setImmediate);

    expect(logError).toHaveBeenCalledWith(error);
  });
});
