import {SaveFormat} from 'expo-image-manipulator';
import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {getByteCount, removePath} from './files';
import {encodeWithinByteLimit, MAX_PHOTO_SIZE} from './photoEncoding';
import {withResizedImage} from './resizedImage';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  selectionLimit: 1,
  assetRepresentationMode: 'compatible',
};

const STATUS_BY_ERROR_CODE = {
  permission: 'denied',
  camera_unavailable: 'unavailable',
};

/** A small photo is encoded too, which removes its GPS position. */
async function encodePhoto(sourceUri) {
  // The picker's copy and each attempt are files in the app's cache.
  const cachedUris = [sourceUri];
  let photoUri;
  try {
    photoUri = await withResizedImage(sourceUri, MAX_PHOTO_SIZE, image =>
      encodeWithinByteLimit(async compress => {
        const {uri} = await image.saveAsync({
          format: SaveFormat.JPEG,
          compress,
        });
        cachedUris.push(uri);
        return {uri, byteCount: await getByteCount(uri)};
      }),
    );
    return photoUri;
  } finally {
    await Promise.all(
      cachedUris.filter(uri => uri !== photoUri).map(removePath),
    );
  }
}

async function pickPhoto(source) {
  const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
  const {didCancel, errorCode, assets} = await launchPicker(PICKER_OPTIONS);
  if (didCancel) {
    // On iOS a denied camera shows a black view that can only be cancelled.
    const mayBeDenied = source === 'camera' && Platform.OS === 'ios';
    return {status: 'cancelled', mayBeDenied};
  }
  if (errorCode in STATUS_BY_ERROR_CODE) {
    return {status: STATUS_BY_ERROR_CODE[errorCode]};
  }
  if (!assets?.[0]?.uri) {
    throw new Error(`The picker returned no image (errorCode ${errorCode})`);
  }
  return {status: 'picked', uri: await encodePhoto(assets[0].uri)};
}

export const photos = {pickPhoto};
