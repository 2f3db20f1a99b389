/** An in-memory react-native-blob-util that rejects what either phone system rejects. */
export function createBlobUtilMock() {
  const contentByPath = new Map();
  const directories = new Set();
  const exists = path => contentByPath.has(path) || directories.has(path);

  function assertExists(path) {
    if (!exists(path)) {
      throw new Error(`${path} does not exist`);
    }
  }

  const fs = {
    dirs: {CacheDir: '/cache'},
    exists: async path => exists(path),
    stat: async path => ({size: contentByPath.get(path).length}),

    async mkdir(path) {
      if (exists(path)) {
        throw Object.assign(new Error(`${path} exists`), {code: 'EEXIST'});
      }
      for (
        let end = path.length;
        end > 0;
        end = path.lastIndexOf('/', end - 1)
      ) {
        directories.add(path.slice(0, end));
      }
    },
    async mv(sourcePath, destinationPath) {
      assertExists(sourcePath);
      assertExists(destinationPath.slice(0, destinationPath.lastIndexOf('/')));
      if (exists(destinationPath)) {
        throw new Error(`${destinationPath} exists`);
      }
      contentByPath.set(destinationPath, contentByPath.get(sourcePath));
      contentByPath.delete(sourcePath);
    },
    async unlink(removedPath) {
      assertExists(removedPath);
      for (const path of [...contentByPath.keys(), ...directories]) {
        if (`${path}/`.startsWith(`${removedPath}/`)) {
          contentByPath.delete(path);
          directories.delete(path);
        }
      }
    },
  };

  const respond = jest.fn();
  return {
    fs,
    config: ({path}) => ({
      async fetch(method, url, headers) {
        const {status, body} = await respond(url, headers);
        contentByPath.set(path, body);
        return {info: () => ({status})};
      },
    }),
    respond,
    contentByPath,
    reset() {
      contentByPath.clear();
      directories.clear();
    },
  };
}

/**
 * An expo-image-manipulator whose source images all have `decodedSize`.
 * `saveImage` receives the size and the options of each saved image.
 */
export function createImageManipulatorMock() {
  const mock = {
    SaveFormat: {JPEG: 'jpeg', PNG: 'png'},
    decodedSize: null,
    unreleasedCount: 0,
    saveImage: jest.fn(),
    ImageManipulator: {
      manipulate() {
        let size = mock.decodedSize;
        const context = createSharedObject({
          resize(nextSize) {
            size = nextSize;
            return context;
          },
          async renderAsync() {
            if (!size) {
              throw new Error('Loading bitmap failed');
            }
            const saveAsync = options => mock.saveImage({...size, ...options});
            return createSharedObject({...size, saveAsync});
          },
        });
        return context;
      },
    },
  };

  function createSharedObject(properties) {
    mock.unreleasedCount += 1;
    return {...properties, release: () => (mock.unreleasedCount -= 1)};
  }

  return mock;
}
