import {createHash} from 'node:crypto';
import {openAuthSessionAsync} from 'expo-web-browser';
import {socialLogin} from './socialLogin';

jest.mock('expo-web-browser', () => ({openAuthSessionAsync: jest.fn()}));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: {SHA256: 'sha256'},
    CryptoEncoding: {BASE64: 'base64'},
    getRandomBytesAsync: async count =>
      new Uint8Array(crypto.randomBytes(count)),
    digestStringAsync: async (algorithm, text, {encoding}) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

function authorizeWithResult(browserResult) {
  openAuthSessionAsync.mockResolvedValue(browserResult);
  return socialLogin.authorize(
    challenge => `https://podeir.example/start?${challenge}`,
  );
}

const authorizeWithRedirect = url =>
  authorizeWithResult({type: 'success', url});

test('the challenge is the base64url SHA-256 of the returned verifier', async () => {
  const {codeVerifier} = await authorizeWithRedirect('podeir://auth?code=abc');

  const challenge = createHash('sha256')
    .update(codeVerifier)
    .digest('base64url');
  expect(openAuthSessionAsync).toHaveBeenLastCalledWith(
    `https://podeir.example/start?${challenge}`,
    'podeir://auth',
  );
});

test('the code comes with a verifier of 256 bits', async () => {
  expect(await authorizeWithRedirect('podeir://auth?code=a-b_c#_=_')).toEqual({
    code: 'a-b_c',
    codeVerifier: expect.stringMatching(/^[0-9a-f]{64}$/),
  });
});

test.each([
  ['podeir://auth?error=denied', 'denied'],
  ['podeir://auth?error=unverified_email', 'unverified_email'],
  ['podeir://auth?error=unknown', 'failed'],
  ['podeir://auth', 'failed'],
])('%s gives the error %s', async (url, error) => {
  expect(await authorizeWithRedirect(url)).toEqual({error});
});

test.each(['cancel', 'dismiss'])(
  'the browser result %s is a cancellation',
  async type => {
    expect(await authorizeWithResult({type})).toEqual({error: 'cancelled'});
  },
);
