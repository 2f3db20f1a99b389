import {createSlice} from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: {isOnline: true},
  reducers: {
    connectivityChanged(state, {payload: isOnline}) {
      state.isOnline = isOnline;
    },
  },
});

export const {connectivityChanged} = connectivitySlice.actions;
