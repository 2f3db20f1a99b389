import {
  convertToBase64Url,
  parseOAuthRedirect,
} from '../../src/platform/oauthRedirect';

const CLOSE_POLL_INTERVAL_MS = 300;

const encodeBytes = bytes =>
  convertToBase64Url(btoa(String.fromCharCode(...bytes)));

/** Resolves with the URL of dev/public/oauth-return.html, or null when `popup` is closed first. */
function waitForRedirect(popup) {
  return new Promise(resolve => {
    const channel = new BroadcastChannel('podeIrPreview.oauth');
    const intervalId = setInterval(
      () => popup.closed && settle(null),
      CLOSE_POLL_INTERVAL_MS,
    );
    function settle(redirectUrl) {
      clearInterval(intervalId);
      channel.close();
      popup.close();
      resolve(redirectUrl);
    }
    channel.onmessage = event => settle(event.data);
  });
}

export const socialLogin = {
  async authorize(buildStartUrl) {
    const codeVerifier = encodeBytes(
      crypto.getRandomValues(new Uint8Array(32)),
    );
    const digest = await crypto.subtle.digest(
      'SHA-256',
      new TextEncoder().encode(codeVerifier),
    );
    const startUrl = buildStartUrl(encodeBytes(new Uint8Array(digest)));
    const popup = window.open(startUrl, 'oauth', 'width=420,height=640');
    const redirectUrl = await waitForRedirect(popup);
    return redirectUrl
      ? parseOAuthRedirect(redirectUrl, codeVerifier)
      : {error: 'cancelled'};
  },
};
