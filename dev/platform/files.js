// Cache Storage holds blobs across reloads, as a phone's cache directory does across launches.
const openCache = () => caches.open('podeIrPreview.files');

const isDataUri = path => path.startsWith('data:');

function buildPath({directory, fileName}) {
  return `/files/${directory}/${encodeURIComponent(fileName)}`;
}

export async function writeBlob({blob, ...destination}) {
  const path = buildPath(destination);
  const cache = await openCache();
  await cache.put(path, new Response(blob));
  return path;
}

export async function readBlob(path) {
  const cache = await openCache();
  const response = await (isDataUri(path) ? fetch(path) : cache.match(path));
  if (!response) {
    throw new Error(`No file exists at ${path}`);
  }
  return response.blob();
}

export function readDataUri(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const files = {
  async downloadFile({url, headers, directory, fileName}) {
    const response = await fetch(url, {headers});
    if (!response.ok) {
      const error = new Error(`Download failed with status ${response.status}`);
      throw Object.assign(error, {status: response.status});
    }
    return writeBlob({directory, fileName, blob: await response.blob()});
  },

  async getFileUri(destination) {
    const cache = await openCache();
    const response = await cache.match(buildPath(destination));
    return response ? readDataUri(await response.blob()) : null;
  },

  async moveFile({path, directory, fileName}) {
    const blob = await readBlob(path);
    const cache = await openCache();
    await cache.delete(path);
    return writeBlob({directory, fileName, blob});
  },

  async fileExists(path) {
    const cache = await openCache();
    return isDataUri(path) || Boolean(await cache.match(path));
  },

  async removeDirectory(directory) {
    const cache = await openCache();
    const requests = (await cache.keys()).filter(request =>
      new URL(request.url).pathname.startsWith(`/files/${directory}/`),
    );
    await Promise.all(requests.map(request => cache.delete(request)));
  },

  async createUploadPart({uri, mimeType, fileName}) {
    return new File([await readBlob(uri)], fileName, {type: mimeType});
  },
};
