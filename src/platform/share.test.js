import Share from 'react-native-share';
import {share} from './share';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const getOptions = () => Share.open.mock.lastCall[0];

test.each([
  ['/cache/5º ano #1.jpg', 'file:///cache/5%C2%BA%20ano%20%231.jpg'],
  ['file:///cache/invite.jpg', 'file:///cache/invite.jpg'],
])('%s is shared as the file URI %s', async (path, url) => {
  await share.shareFile({path, mimeType: 'image/jpeg', message: 'Zoo'});

  expect(getOptions()).toMatchObject({url, type: 'image/jpeg', message: 'Zoo'});
});

test('a cancellation is not a failure', async () => {
  await share.shareText({message: 'Zoo'});

  expect(getOptions().failOnCancel).toBe(false);
});

test('a failure of the share sheet rejects', async () => {
  Share.open.mockRejectedValueOnce(new Error('not_available'));

  await expect(share.shareText({message: 'Zoo'})).rejects.toThrow(
    'not_available',
  );
});
