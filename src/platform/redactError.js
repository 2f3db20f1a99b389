const ERROR_CODE_PATTERN = /^\w{1,40}$/;
const STACK_FRAME_PATTERN = /^\s+at /;

/**
 * Returns an Error with only the type, the code and the stack frames of
 * `thrown`. A message can quote a name, a phone number or a URL.
 */
export function redactError(thrown) {
  if (!(thrown instanceof Error)) {
    return new Error(`A value of type ${typeof thrown} was thrown`);
  }
  const hasCode = thrown.code && ERROR_CODE_PATTERN.test(thrown.code);
  const error = new Error(
    hasCode ? `${thrown.name} (${thrown.code})` : thrown.name,
  );
  const headerLineCount = thrown.message.split('\n').length;
  const frames = (thrown.stack ?? '')
    .split('\n')
    .slice(headerLineCount)
    .filter(line => STACK_FRAME_PATTERN.test(line));
  error.stack = [String(error), ...frames].join('\n');
  return error;
}
