const REQUEST_TIMEOUT_MS = 15000;

/** `code` is the server's error code, `timeout` or `network_error`. */
export class RequestError extends Error {
  constructor(code, {fieldErrors = {}, retryAfterSeconds = 0} = {}) {
    super(`request failed with code ${code}`);
    this.code = code;
    this.fieldErrors = fieldErrors;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

async function createResponseError(response) {
  // A proxy or a captive portal answers with a page of its own.
  const isJson = response.headers.get('Content-Type')?.includes('json');
  const {code, fieldErrors} = isJson ? await response.json() : {};
  return new RequestError(code ?? 'unavailable', {
    fieldErrors: fieldErrors ?? {},
    retryAfterSeconds: Number(response.headers.get('Retry-After')) || 0,
  });
}

async function sendRequest(url, options, readBody) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      ...options,
      credentials: 'omit',
      signal: controller.signal,
    });
    if (!response.ok) {
      throw await createResponseError(response);
    }
    return await readBody(response);
  } catch (error) {
    if (error instanceof RequestError) {
      throw error;
    }
    throw new RequestError(
      controller.signal.aborted ? 'timeout' : 'network_error',
    );
  } finally {
    clearTimeout(timer);
  }
}

/** Uploads the PNG `image` and returns its media key. */
export async function uploadSignature(eventCode, image) {
  const body = new FormData();
  body.append('eventCode', eventCode);
  body.append('file', image, 'signature.png');
  const {key} = await sendRequest('/media', {method: 'POST', body}, response =>
    response.json(),
  );
  return key;
}

/** @returns {Promise<{receiptNo: string, receiptUrl: string, signedAt: string}>} */
export function postSubmission(eventCode, submission) {
  return sendRequest(
    `/public/events/${eventCode}/responses`,
    {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(submission),
    },
    response => response.json(),
  );
}

/** Returns the HTML of the event's page as the server renders it now. */
export function fetchEventPage(eventCode) {
  return sendRequest(`/e/${eventCode}`, {cache: 'no-cache'}, response =>
    response.text(),
  );
}
