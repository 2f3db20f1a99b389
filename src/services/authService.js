import {buildApiUrl, sendRequest} from './api';

/** @typedef {import('./schema').components['schemas']} Schemas */

function postPublic(url, data) {
  return sendRequest({method: 'POST', url, data, isPublic: true});
}

/** @param {string} email */
export function requestSignInCode(email) {
  return postPublic('/auth/code/request', {email});
}

/**
 * @param {{email: string, code: string}} credentials
 * @returns {Promise<Schemas['Session']>}
 */
export function verifySignInCode({email, code}) {
  return postPublic('/auth/code/verify', {email, code});
}

/** @returns {Promise<Schemas['Provider'][]>} */
export async function listProviders() {
  const {providers} = await sendRequest({
    url: '/auth/providers',
    isPublic: true,
  });
  return providers;
}

export function buildSocialLoginUrl(providerId, codeChallenge) {
  return buildApiUrl(
    `/auth/oauth/${providerId}/start?codeChallenge=${codeChallenge}`,
  );
}

/**
 * @param {{code: string, codeVerifier: string}} grant
 * @returns {Promise<Schemas['Session']>}
 */
export function exchangeSocialLoginCode({code, codeVerifier}) {
  return postPublic('/auth/oauth/exchange', {code, codeVerifier});
}

export function signOut() {
  return sendRequest({method: 'POST', url: '/auth/sign-out'});
}

/** @returns {Promise<Schemas['User']>} */
export function getUser() {
  return sendRequest({url: '/me'});
}

/**
 * @param {string} displayName
 * @returns {Promise<Schemas['User']>}
 */
export function updateDisplayName(displayName) {
  return sendRequest({method: 'PUT', url: '/me', data: {displayName}});
}

/** @param {string} confirmationEmail */
export function deleteAccount(confirmationEmail) {
  return sendRequest({method: 'DELETE', url: '/me', data: {confirmationEmail}});
}
