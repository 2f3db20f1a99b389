export const MAX_PHOTO_SIZE = {width: 1600, height: 1600};

const MAX_BYTE_COUNT = 2 * 1000 * 1000;
const JPEG_QUALITIES = [0.8, 0.6, 0.4];

/**
 * Returns the URI of the best JPEG that fits `MAX_BYTE_COUNT`.
 * @param {(quality: number) => Promise<{uri: string, byteCount: number}>} encodeJpeg
 */
export async function encodeWithinByteLimit(encodeJpeg) {
  for (const quality of JPEG_QUALITIES) {
    const {uri, byteCount} = await encodeJpeg(quality);
    if (byteCount <= MAX_BYTE_COUNT) {
      return uri;
    }
  }
  throw new Error(`The photo exceeds ${MAX_BYTE_COUNT} bytes at every quality`);
}
