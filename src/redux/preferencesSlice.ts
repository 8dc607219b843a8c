import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  isSignOffReminderEnabled: boolean;
  documentLayout: 'grid' | 'list';
  /** Null until the user chooses; the phone's region decides until then. */
  unitSystem: 'metric' | 'imperial' | null;
}

const initialState: Preferences = {
  appearance: 'system',
  isSignOffReminderEnabled: true,
  documentLayout: 'grid',
  unitSystem: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(state, action: PayloadAction<Partial<Preferences>>) {
      return { ...state, ...action.payload };
    },
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
