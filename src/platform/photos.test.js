import manipulator from 'expo-image-manipulator';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {photos} from './photos';

jest.mock('react-native-blob-util', () =>
  require('../testing/nativeLibraryMocks').createBlobUtilMock(),
);
jest.mock('expo-image-manipulator', () =>
  require('../testing/nativeLibraryMocks').createImageManipulatorMock(),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

function arrangePhoto(size, byteCountByQuality = {0.8: 300000}) {
  launchImageLibrary.mockResolvedValue({
    assets: [{uri: 'file:///source.heic'}],
  });
  BlobUtil.reset();
  BlobUtil.contentByPath.set('/source.heic', 'original');
  manipulator.decodedSize = size;
  manipulator.saveImage.mockReset().mockImplementation(async ({compress}) => {
    const path = `/cache/${compress}.jpg`;
    BlobUtil.contentByPath.set(path, {length: byteCountByQuality[compress]});
    return {uri: `file://${path}`};
  });
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['a landscape photo is reduced', [4000, 3000], [1600, 1200]],
  ['a portrait photo is reduced', [3000, 4000], [1200, 1600]],
  ['a small photo is encoded but not enlarged', [640, 480], [640, 480]],
  ['a narrow photo keeps one pixel', [1, 9000], [1, 1600]],
])('%s', async (name, [sourceWidth, sourceHeight], [width, height]) => {
  arrangePhoto({width: sourceWidth, height: sourceHeight});

  await photos.pickPhoto('library');

  expect(manipulator.saveImage.mock.calls).toEqual([
    [{width, height, format: 'jpeg', compress: 0.8}],
  ]);
});

test('a photo over 2 MB is encoded at a lower quality', async () => {
  arrangePhoto({width: 1600, height: 1600}, {0.8: 2000001, 0.6: 2000000});

  expect(await photos.pickPhoto('library')).toEqual({
    status: 'picked',
    uri: 'file:///cache/0.6.jpg',
  });
});

test('only the returned photo stays in the cache', async () => {
  arrangePhoto({width: 1600, height: 1600}, {0.8: 2000001, 0.6: 2000000});

  await photos.pickPhoto('library');

  expect([...BlobUtil.contentByPath.keys()]).toEqual(['/cache/0.6.jpg']);
});

test('a photo over 2 MB at every quality is rejected', async () => {
  arrangePhoto({width: 1600, height: 1600}, {0.8: 5e6, 0.6: 4e6, 0.4: 3e6});

  await expect(photos.pickPhoto('library')).rejects.toThrow('exceeds');
});

test('the native bitmaps are released', async () => {
  arrangePhoto({width: 4000, height: 3000});

  await photos.pickPhoto('library');

  expect(manipulator.unreleasedCount).toBe(0);
});

test('an image that cannot be decoded is rejected', async () => {
  arrangePhoto(null);

  await expect(photos.pickPhoto('library')).rejects.toThrow('Loading bitmap');
});

test.each([
  ['permission', 'denied'],
  ['camera_unavailable', 'unavailable'],
])('the error code %s gives the status %s', async (errorCode, status) => {
  launchCamera.mockResolvedValue({errorCode});

  expect(await photos.pickPhoto('camera')).toEqual({status});
});

test.each([{errorCode: 'others'}, {assets: []}])(
  'the picker result %j is rejected',
  async result => {
    launchCamera.mockResolvedValue(result);

    await expect(photos.pickPhoto('camera')).rejects.toThrow('no image');
  },
);

test.each([
  ['ios', 'camera', true],
  ['ios', 'library', false],
  ['android', 'camera', false],
])(
  'on %s a cancelled %s has mayBeDenied %s',
  async (system, source, mayBeDenied) => {
    jest.replaceProperty(Platform, 'OS', system);
    launchCamera.mockResolvedValue({didCancel: true});
    launchImageLibrary.mockResolvedValue({didCancel: true});

    expect(await photos.pickPhoto(source)).toEqual({
      status: 'cancelled',
      mayBeDenied,
    });
  },
);
