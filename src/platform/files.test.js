import BlobUtil from 'react-native-blob-util';
import {files} from './files';

jest.mock('react-native-blob-util', () =>
  require('../testing/nativeLibraryMocks').createBlobUtilMock(),
);

const destination = {directory: 'account/1', fileName: 'invite.jpg'};
const request = {url: 'https://podeir.example/media/key', ...destination};
const getStoredFiles = () => Object.fromEntries(BlobUtil.contentByPath);

function storeFile(content) {
  BlobUtil.contentByPath.set('/tmp/source', content);
  return files.moveFile({path: '/tmp/source', ...destination});
}

beforeEach(() => BlobUtil.reset());

test('a download leaves only the named file', async () => {
  BlobUtil.respond.mockResolvedValue({status: 200, body: 'image'});

  const path = await files.downloadFile(request);

  expect(getStoredFiles()).toEqual({[path]: 'image'});
  expect(path).toBe('/cache/account/1/invite.jpg');
});

test('a download sends its headers', async () => {
  BlobUtil.respond.mockResolvedValue({status: 200, body: 'image'});
  const headers = {Authorization: 'Bearer token'};

  await files.downloadFile({...request, headers});

  expect(BlobUtil.respond).toHaveBeenLastCalledWith(request.url, headers);
});

test.each([401, 404, 500])(
  'a download rejects with status %i',
  async status => {
    BlobUtil.respond.mockResolvedValue({status, body: 'error body'});

    await expect(files.downloadFile(request)).rejects.toMatchObject({status});
  },
);

test('a refused download keeps the earlier file', async () => {
  const path = await storeFile('earlier');
  BlobUtil.respond.mockResolvedValue({status: 500, body: 'error body'});

  await expect(files.downloadFile(request)).rejects.toThrow();

  expect(getStoredFiles()).toEqual({[path]: 'earlier'});
});

test('a move replaces the file at its destination', async () => {
  await storeFile('earlier');
  BlobUtil.contentByPath.set('/tmp/new.jpg', 'newer');

  const path = await files.moveFile({path: '/tmp/new.jpg', ...destination});

  expect(getStoredFiles()).toEqual({[path]: 'newer'});
});

test('a move onto the same path keeps the file', async () => {
  const path = await storeFile('content');

  await files.moveFile({path, ...destination});

  expect(getStoredFiles()).toEqual({[path]: 'content'});
});

test('a move of a missing file keeps the file at its destination', async () => {
  const path = await storeFile('earlier');

  await expect(
    files.moveFile({path: '/tmp/missing', ...destination}),
  ).rejects.toThrow('does not exist');

  expect(getStoredFiles()).toEqual({[path]: 'earlier'});
});

test('fileExists takes a percent-encoded file URI', async () => {
  BlobUtil.contentByPath.set('/cache/5º ano.jpg', 'image');

  expect(await files.fileExists('file:///cache/5%C2%BA%20ano.jpg')).toBe(true);
});

test('a stored file has a file URI', async () => {
  await storeFile('image');

  expect(await files.getFileUri(destination)).toBe(
    'file:///cache/account/1/invite.jpg',
  );
});

test('a missing file has no URI', async () => {
  expect(await files.getFileUri(destination)).toBeNull();
});

test('removing a directory removes the files under it', async () => {
  await storeFile('content');

  await files.removeDirectory('account');

  expect(getStoredFiles()).toEqual({});
});

test('removing a missing directory succeeds', async () => {
  await expect(files.removeDirectory('account')).resolves.toBeUndefined();
});

test('an upload part has the type that Android requires', async () => {
  const uri = 'data:image/png;base64,AAAA';

  const part = await files.createUploadPart({
    uri,
    mimeType: 'image/png',
    fileName: 'signature.png',
  });

  expect(part).toEqual({uri, type: 'image/png', name: 'signature.png'});
});
