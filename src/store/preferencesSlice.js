import {createSlice} from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {theme: 'system', areNotificationsEnabled: false},
  reducers: {
    themeChanged(state, {payload: theme}) {
      state.theme = theme;
    },
    notificationsToggled(state, {payload: isEnabled}) {
      state.areNotificationsEnabled = isEnabled;
    },
  },
});

export const {themeChanged, notificationsToggled} = preferencesSlice.actions;
