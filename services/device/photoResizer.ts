import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.7;

export interface PhotoResizer {
  /** Writes an upright JPEG with no metadata to a temporary file, and returns its URI. Never enlarges. */
  resizePhoto(uri: string, maxSidePixels: number): Promise<string>;
}

export const photoResizer: PhotoResizer = {
  async resizePhoto(uri, maxSidePixels) {
    const context = ImageManipulator.manipulate(uri);
    let original: ImageRef | undefined;
    let resized: ImageRef | undefined;
    try {
      // Rendering applies the EXIF rotation. The picker's own dimensions may be 0 or unrotated.
      original = await context.renderAsync();
      const { width, height } = original;
      if (Math.max(width, height) > maxSidePixels) {
        context.resize(width >= height ? { width: maxSidePixels } : { height: maxSidePixels });
        resized = await context.renderAsync();
      }
      const file = await (resized ?? original).saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      return file.uri;
    } finally {
      resized?.release();
      original?.release();
      context.release();
    }
  },
};
