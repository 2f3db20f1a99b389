import {createSlice} from '@reduxjs/toolkit';

export const exportsSlice = createSlice({
  name: 'exports',
  initialState: {},
  reducers: {},
});
