/** A document that cannot be made from the event's current data. */
export default class DocumentError extends Error {
  /** @param {'empty' | 'too_many' | 'signature_missing'} code */
  constructor(code, message) {
    super(message);
    this.name = 'DocumentError';
    this.code = code;
  }
}
