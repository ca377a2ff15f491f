import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Session, User } from '../types/api';

export interface SessionState {
  token: string | null;
  user: User | null;
}

const initialState: SessionState = { token: null, user: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, { payload }: PayloadAction<Session>) => payload,
    /** Every slice that holds a member's data resets on this action. */
    sessionEnded: () => initialState,
    userUpdated(state, { payload }: PayloadAction<User>) {
      if (state.user?.id === payload.id) {
        state.user = payload;
      }
    },
  },
  selectors: {
    selectToken: state => state.token,
    selectUser: state => state.user,
  },
});

export const { sessionStarted, sessionEnded, userUpdated } = sessionSlice.actions;
export const { selectToken, selectUser } = sessionSlice.selectors;
