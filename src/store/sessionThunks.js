import {setSessionToken} from '../services/api';
import {getDraftsDirectory} from '../utils/accountFiles';
import {sessionEnded} from './actions';
import {selectUser, sessionStarted} from './sessionSlice';

/** Signs in with the `{token, user}` that the server issued. */
export function startSession({token, user}) {
  return async (dispatch, getState, {platform, accountCache}) => {
    await platform.tokenStore.setToken(token);
    await accountCache.open(user.id);
    setSessionToken(token);
    dispatch(sessionStarted(user));
  };
}

/** Removes the token and all of the account's cached data from the device. */
export function endSession(reason) {
  return async (dispatch, getState, {platform, accountCache}) => {
    const user = selectUser(getState());
    if (!user) {
      return;
    }
    setSessionToken(null);
    dispatch(sessionEnded({userId: user.id, reason}));
    await Promise.all([
      platform.tokenStore.clearToken(),
      accountCache.erase(),
      reason !== 'expired' &&
        platform.files.removeDirectory(getDraftsDirectory(user.id)),
    ]);
  };
}

/** Resumes the stored session at launch. */
export function restoreSession() {
  return async (dispatch, getState, {platform, accountCache}) => {
    const user = selectUser(getState());
    if (!user) {
      // The iOS keychain outlives an uninstall; the stored user does not.
      await platform.tokenStore.clearToken();
      return;
    }
    const token = await platform.tokenStore.getToken();
    if (!token) {
      await dispatch(endSession('expired'));
      return;
    }
    setSessionToken(token);
    await accountCache.open(user.id);
  };
}
