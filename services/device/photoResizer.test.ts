import { ImageManipulator } from 'expo-image-manipulator';
import { photoResizer } from './photoResizer';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

async function resizeImage(width, height) {
  const image = {
    width,
    height,
    saveAsync: jest.fn(async () => ({ uri: 'file:///out.jpg' })),
    release: jest.fn(),
  };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  await photoResizer.resizePhoto('file:///in.heic', 1280);
  return { image, context };
}

describe('photoResizer', () => {
  it.each([
    [4000, 3000, { width: 1280 }],
    [3000, 4000, { height: 1280 }],
  ])('passes only the longer side of %i × %i', async (width, height, expected) => {
    const { context } = await resizeImage(width, height);

    expect(context.resize).toHaveBeenCalledWith(expected);
  });

  it('does not enlarge a small image', async () => {
    const { context } = await resizeImage(640, 480);

    expect(context.resize).not.toHaveBeenCalled();
  });

  it('encodes a small image as JPEG at quality 0.7', async () => {
    const { image } = await resizeImage(640, 480);

    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
  });

  it('releases the native objects', async () => {
    const { image, context } = await resizeImage(640, 480);

    expect(image.release).toHaveBeenCalled();
    expect(context.release).toHaveBeenCalled();
  });
});
