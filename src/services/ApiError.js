/**
 * A failed request. `code` is the server's error code, or `timeout`, `network`
 * or `cancelled` when no reply arrived.
 */
export default class ApiError extends Error {
  /**
   * @param {{code: string, message: string, status?: number,
   *   fieldErrors?: Record<string, string>, retryAfterSeconds?: number}} details
   */
  constructor({code, message, status, fieldErrors, retryAfterSeconds}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fieldErrors = fieldErrors ?? {};
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
