import {createSlice} from '@reduxjs/toolkit';

export const guardianSlice = createSlice({
  name: 'guardian',
  initialState: {},
  reducers: {},
});
