/** The AsyncStorage entry of a device that is signed in as `user`. */
export function buildStoredSession(user) {
  return ['store.session', JSON.stringify({user})];
}
