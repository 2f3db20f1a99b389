import {
  CryptoDigestAlgorithm,
  CryptoEncoding,
  digestStringAsync,
  getRandomBytesAsync,
} from 'expo-crypto';
import {openAuthSessionAsync} from 'expo-web-browser';
import {convertToBase64Url, parseOAuthRedirect} from './oauthRedirect';

const REDIRECT_URL = 'podeir://auth';

async function createCodeVerifier() {
  const bytes = await getRandomBytesAsync(32);
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
}

export const socialLogin = {
  async authorize(buildStartUrl) {
    const codeVerifier = await createCodeVerifier();
    const digest = await digestStringAsync(
      CryptoDigestAlgorithm.SHA256,
      codeVerifier,
      {encoding: CryptoEncoding.BASE64},
    );
    const result = await openAuthSessionAsync(
      buildStartUrl(convertToBase64Url(digest)),
      REDIRECT_URL,
    );
    return result.type === 'success'
      ? parseOAuthRedirect(result.url, codeVerifier)
      : {error: 'cancelled'};
  },
};
