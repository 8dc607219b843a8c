import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SiteLinkState {
  /** The code of a link that cannot be opened until the user has logged in and has a profile. */
  code: string | null;
}

const initialState: SiteLinkState = { code: null };

export const siteLinkSlice = createSlice({
  name: 'siteLink',
  initialState,
  reducers: {
    siteLinkReceived(state, action: PayloadAction<string>) {
      state.code = action.payload;
    },
    siteLinkOpened(state) {
      state.code = null;
    },
  },
});

export const { siteLinkReceived, siteLinkOpened } = siteLinkSlice.actions;
