import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface AuthState {
  userId: string | null;
}

const initialState: AuthState = { userId: null };

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    loggedIn(state, action: PayloadAction<string>) {
      state.userId = action.payload;
    },
    loggedOut(state) {
      state.userId = null;
    },
  },
});

export const { loggedIn, loggedOut } = authSlice.actions;
