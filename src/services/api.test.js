import {AxiosError} from 'axios';
import {api, configureApi, sendRequest, setSessionToken} from './api';

let onUnauthorized;

function replyWith(response, onRequest = () => {}) {
  api.defaults.adapter = async config => {
    onRequest(config);
    throw new AxiosError('Refused', undefined, config, null, {
      headers: {},
      ...response,
    });
  };
}

beforeEach(() => {
  onUnauthorized = jest.fn();
  configureApi({apiUrl: 'http://127.0.0.1', language: 'en', onUnauthorized});
  setSessionToken('first-token');
});

afterEach(() => jest.useRealTimers());

test('a request without a reply times out after 15 s', async () => {
  jest.useFakeTimers();
  api.defaults.adapter = ({signal}) =>
    new Promise((resolve, reject) => signal.addEventListener('abort', reject));
  const onError = jest.fn();
  sendRequest({url: '/events'}).catch(onError);
  await jest.advanceTimersByTimeAsync(14999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError.mock.calls).toMatchObject([[{code: 'timeout'}]]);
});

test('a 401 ends the session', async () => {
  replyWith({status: 401});
  await expect(sendRequest({url: '/events'})).rejects.toThrow();
  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('a 401 for an earlier token does not end the current session', async () => {
  replyWith({status: 401}, () => setSessionToken('second-token'));
  await expect(sendRequest({url: '/events'})).rejects.toThrow();
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('a public request carries no token', async () => {
  const onRequest = jest.fn();
  replyWith({status: 404}, onRequest);
  await expect(sendRequest({url: '/media', isPublic: true})).rejects.toThrow();
  expect(onRequest.mock.calls[0][0].headers.has('Authorization')).toBe(false);
});

test('a rate limit carries its Retry-After', async () => {
  replyWith({status: 429, headers: {'retry-after': '90'}});
  await expect(sendRequest({url: '/events'})).rejects.toMatchObject({
    code: 'rate_limited',
    retryAfterSeconds: 90,
  });
});

test('a proxy’s HTML error page means that the service is unavailable', async () => {
  replyWith({status: 502, data: '<html>Bad Gateway</html>'});
  await expect(sendRequest({url: '/events'})).rejects.toMatchObject({
    code: 'unavailable',
  });
});
