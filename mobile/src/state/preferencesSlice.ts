import type { AppLocale } from '@homefolk/contract/rules/locales';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Appearance } from '../theme';

/** These belong to the phone, so they outlive a sign-out. */
export interface Preferences {
  /** Null until a language is chosen: the app then follows the phone's language. */
  locale: AppLocale | null;
  appearance: Appearance;
}

const initialState: Preferences = { locale: null, appearance: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(state, action: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
