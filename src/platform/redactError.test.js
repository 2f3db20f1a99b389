import {redactError} from './redactError';

const FRAME = '    at submitForm (address at index.android.bundle:1:4711)';

function createError(message, properties) {
  const stack = `TypeError: ${message}\n${FRAME}`;
  return Object.assign(new TypeError(message), {stack, ...properties});
}

test('the type, the code and the frames are kept', () => {
  const error = redactError(createError('timeout', {code: 'ECONNABORTED'}));

  expect(error.stack).toBe(`Error: TypeError (ECONNABORTED)\n${FRAME}`);
});

test('a message line that resembles a frame is removed', () => {
  const error = redactError(createError('Ana Souza\n  at Rua das Flores, 12'));

  expect(error.stack).toBe(`Error: TypeError\n${FRAME}`);
});

test('a code that is free text is removed', () => {
  const error = redactError(createError('failure', {code: 'Ana Souza'}));

  expect(error.message).toBe('TypeError');
});

test('other properties are removed', () => {
  const error = redactError(
    createError('failure', {config: {token: 'secret'}}),
  );

  expect(error).not.toHaveProperty('config');
});
