import * as ImagePicker from 'expo-image-picker';
import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  getPendingResultAsync: jest.fn(),
}));

describe('photoPicker', () => {
  it('reports a denied camera permission', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect((await photoPicker.pickPhoto('camera')).failure).toEqual({ kind: 'cameraDenied' });
  });

  it('does not treat the camera as denied while the system can still ask', async () => {
    ImagePicker.getCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

    expect(await photoPicker.isCameraDenied()).toBe(false);
  });

  it('opens the library without asking for a permission', async () => {
    await photoPicker.pickPhoto('library');

    expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  it('reports a cancelled picker', async () => {
    expect((await photoPicker.pickPhoto('library')).failure).toEqual({ kind: 'cancelled' });
  });

  it.each([
    [{ assets: [{ uri: 'file:///a.jpg' }] }, 'file:///a.jpg'],
    [{ code: 'ERR', message: 'Failed' }, null],
    [null, null],
  ])('recovers pending result %j as %s', async (pendingResult, expected) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

    expect(await photoPicker.recoverPhoto()).toBe(expected);
  });
});
