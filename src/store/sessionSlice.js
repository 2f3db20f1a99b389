import {createSlice} from '@reduxjs/toolkit';
import {sessionEnded} from './actions';

// The token is not part of this state: it is stored only in the keychain.
export const sessionSlice = createSlice({
  name: 'session',
  initialState: {user: null, hasSkippedSignIn: false, expiredEmail: null},
  reducers: {
    sessionStarted: (state, {payload: user}) => ({
      user,
      hasSkippedSignIn: false,
      expiredEmail: null,
    }),
    userUpdated(state, {payload: user}) {
      if (state.user?.id === user.id) {
        state.user = user;
      }
    },
    signInSkipped(state) {
      state.hasSkippedSignIn = true;
      state.expiredEmail = null;
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, (state, {payload: {reason}}) => {
      state.expiredEmail = reason === 'expired' ? state.user.email : null;
      state.user = null;
    });
  },
});

export const {sessionStarted, userUpdated, signInSkipped} =
  sessionSlice.actions;

export const selectUser = state => state.session.user;
