import {ImageManipulator} from 'expo-image-manipulator';
import {fitSize} from './imageSize';

/**
 * Decodes `uri`, reduces it to fit `maxSize` and returns the result of
 * `saveImage`. The native bitmaps are released afterwards.
 */
export async function withResizedImage(uri, maxSize, saveImage) {
  const context = ImageManipulator.manipulate(uri);
  let original;
  let resized;
  try {
    // The size after EXIF rotation is known only from a first render.
    original = await context.renderAsync();
    const {width, height} = fitSize(original, maxSize);
    if (width !== original.width || height !== original.height) {
      resized = await context.resize({width, height}).renderAsync();
    }
    return await saveImage(resized ?? original);
  } finally {
    resized?.release();
    original?.release();
    context.release();
  }
}
