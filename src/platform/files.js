import BlobUtil from 'react-native-blob-util';
import uuid from 'react-native-uuid';
import {convertToFileUri, convertToPath} from './fileUri';

const DOWNLOAD_TIMEOUT_MS = 15000;

const {fs} = BlobUtil;

const getCachePath = relativePath => `${fs.dirs.CacheDir}/${relativePath}`;

/** Creates `directory` and returns the path of `fileName` in it. */
async function prepareDestination(directory, fileName) {
  try {
    await fs.mkdir(getCachePath(directory));
  } catch (error) {
    if (error.code !== 'EEXIST') {
      throw error;
    }
  }
  return getCachePath(`${directory}/${fileName}`);
}

/** Removes a file or a directory. Android's `unlink` rejects a missing one. */
export async function removePath(pathOrUri) {
  const path = convertToPath(pathOrUri);
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

export async function getByteCount(pathOrUri) {
  const {size} = await fs.stat(convertToPath(pathOrUri));
  return size;
}

function fileExists(pathOrUri) {
  return fs.exists(convertToPath(pathOrUri));
}

async function moveFile({path, directory, fileName}) {
  const sourcePath = convertToPath(path);
  if (!(await fileExists(sourcePath))) {
    throw new Error(`The file to move into ${directory} does not exist`);
  }
  const destinationPath = await prepareDestination(directory, fileName);
  if (destinationPath !== sourcePath) {
    // On iOS, `mv` fails when the destination exists.
    await removePath(destinationPath);
    await fs.mv(sourcePath, destinationPath);
  }
  return destinationPath;
}

async function downloadFile({url, headers = {}, directory, fileName}) {
  // The body of an error is saved too, so it must not reach the destination.
  const path = await prepareDestination(directory, `${uuid.v4()}.download`);
  try {
    const response = await BlobUtil.config({
      path,
      timeout: DOWNLOAD_TIMEOUT_MS,
    }).fetch('GET', url, headers);
    const {status} = response.info();
    if (status < 200 || status > 299) {
      const error = new Error(`Download failed with status ${status}`);
      throw Object.assign(error, {status});
    }
    return await moveFile({path, directory, fileName});
  } finally {
    await removePath(path);
  }
}

async function getFileUri({directory, fileName}) {
  const path = getCachePath(`${directory}/${fileName}`);
  return (await fileExists(path)) ? convertToFileUri(path) : null;
}

export const files = {
  downloadFile,
  getFileUri,
  moveFile,
  fileExists,
  removeDirectory: directory => removePath(getCachePath(directory)),
  // XMLHttpRequest accepts this part; Expo's `fetch` rejects it.
  createUploadPart: async ({uri, mimeType, fileName}) => ({
    uri,
    type: mimeType,
    name: fileName,
  }),
};
