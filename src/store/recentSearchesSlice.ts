import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

const MAX_SEARCH_COUNT = 8;

const initialState = { searchTexts: [] as string[] };

/** The member's latest searches, newest first. They are stored on the phone only. */
export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {
    searchCompleted(state, { payload: searchText }: PayloadAction<string>) {
      const otherTexts = state.searchTexts.filter(
        text => text.toLowerCase() !== searchText.toLowerCase(),
      );
      state.searchTexts = [searchText, ...otherTexts].slice(0, MAX_SEARCH_COUNT);
    },
    recentSearchesCleared: () => initialState,
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
  selectors: { selectRecentSearches: state => state.searchTexts },
});

export const { searchCompleted, recentSearchesCleared } = recentSearchesSlice.actions;
export const { selectRecentSearches } = recentSearchesSlice.selectors;
