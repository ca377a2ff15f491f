import { createSlice } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

const initialState = {};

export const listingFormSlice = createSlice({
  name: 'listingForm',
  initialState,
  reducers: {},
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});
