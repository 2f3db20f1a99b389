import {fitSize} from '../../src/platform/imageSize';
import {
  encodeWithinByteLimit,
  MAX_PHOTO_SIZE,
} from '../../src/platform/photoEncoding';
import {readDataUri} from './files';

function chooseImageFile() {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

async function encodePhoto(file) {
  const bitmap = await createImageBitmap(file);
  const {width, height} = fitSize(bitmap, MAX_PHOTO_SIZE);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
  return encodeWithinByteLimit(async quality => {
    const blob = await canvas.convertToBlob({type: 'image/jpeg', quality});
    return {uri: await readDataUri(blob), byteCount: blob.size};
  });
}

export function createPhotosStandIn(preview) {
  return {
    async pickPhoto() {
      if (preview.isPhotoPermissionDenied) {
        return {status: 'denied'};
      }
      const file = await chooseImageFile();
      return file
        ? {status: 'picked', uri: await encodePhoto(file)}
        : {status: 'cancelled', mayBeDenied: false};
    },
  };
}
