import axios from 'axios';
import ApiError from './ApiError';

const REQUEST_TIMEOUT_MS = 15000;

// Binary replies and proxies carry no error body, so the status decides.
const STATUS_ERROR_CODES = {
  401: 'unauthorized',
  404: 'not_found',
  413: 'payload_too_large',
  429: 'rate_limited',
};

// No default Content-Type: with one, axios would serialize FormData as JSON.
export const api = axios.create();

let sessionToken = null;
let handleUnauthorized;

/** @param {{apiUrl: string, language: string, onUnauthorized: () => void}} options */
export function configureApi({apiUrl, language, onUnauthorized}) {
  api.defaults.baseURL = apiUrl.replace(/\/$/, '');
  api.defaults.headers.common['Accept-Language'] = language;
  handleUnauthorized = onUnauthorized;
}

export function setSessionToken(token) {
  sessionToken = token;
}

export function getSessionToken() {
  return sessionToken;
}

/** Returns the absolute URL of a server `path`, such as `/privacy`. */
export function buildApiUrl(path) {
  return `${api.defaults.baseURL}${path}`;
}

function convertError(error, {isTimedOut}) {
  const {response, message} = error;
  if (response) {
    return new ApiError({
      code:
        response.data?.code ??
        STATUS_ERROR_CODES[response.status] ??
        'unavailable',
      message: response.data?.message ?? message,
      status: response.status,
      fieldErrors: response.data?.fieldErrors,
      retryAfterSeconds: Number(response.headers['retry-after']) || undefined,
    });
  }
  if (isTimedOut) {
    return new ApiError({
      code: 'timeout',
      message: `No reply within ${REQUEST_TIMEOUT_MS} ms`,
    });
  }
  const code = axios.isCancel(error) ? 'cancelled' : 'network';
  return new ApiError({code, message});
}

/**
 * Sends one request and resolves to the reply's body.
 * @param {import('axios').AxiosRequestConfig & {isPublic?: boolean}} config
 *   An `isPublic` request carries no session token.
 * @throws {ApiError}
 */
export async function sendRequest({isPublic, signal, headers, ...config}) {
  const token = isPublic ? null : sessionToken;
  // The native timeout counts only idle time on iOS, so a timer aborts instead.
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) {
    abortRequest();
  }
  try {
    const response = await api.request({
      ...config,
      headers: token ? {...headers, Authorization: `Bearer ${token}`} : headers,
      signal: controller.signal,
    });
    return response.data;
  } catch (error) {
    // A late refusal of an earlier token must not end the current session.
    if (error.response?.status === 401 && token && token === sessionToken) {
      handleUnauthorized();
    }
    const isTimedOut = controller.signal.aborted && !signal?.aborted;
    throw convertError(error, {isTimedOut});
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

/**
 * Saves the body of a GET request byte for byte.
 * @param {string} url A server path.
 * @param {{files: object, directory: string, fileName: string}} destination
 *   `files` is `platform.files`.
 * @returns {Promise<string>} The file's path.
 * @throws {ApiError}
 */
export async function downloadToFile(url, {files, ...destination}) {
  try {
    return await files.downloadFile({
      url: buildApiUrl(url),
      headers: {
        Authorization: `Bearer ${sessionToken}`,
        'Accept-Language': api.defaults.headers.common['Accept-Language'],
      },
      ...destination,
    });
  } catch ({message, status}) {
    const code = status ? 'unavailable' : 'network';
    throw new ApiError({code, message, status});
  }
}
