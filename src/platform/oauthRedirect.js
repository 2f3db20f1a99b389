const SERVER_ERRORS = ['denied', 'unverified_email'];

/** Converts standard base64 to the unpadded URL-safe form that PKCE uses. */
export function convertToBase64Url(base64) {
  return base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/[=]/g, '');
}

/** Returns the result of `socialLogin.authorize` for the server's last redirect. */
export function parseOAuthRedirect(redirectUrl, codeVerifier) {
  const parameters = new URL(redirectUrl).searchParams;
  const code = parameters.get('code');
  if (code) {
    return {code, codeVerifier};
  }
  const error = parameters.get('error');
  return {error: SERVER_ERRORS.includes(error) ? error : 'failed'};
}
