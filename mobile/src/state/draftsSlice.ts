import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Draft {
  key: string;
  /** Any value that is serializable as JSON. */
  value: unknown;
}

const initialState: Record<string, unknown> = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(state, action: PayloadAction<Draft>) {
      state[action.payload.key] = action.payload.value;
    },
    draftCleared(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
});

export const { draftChanged, draftCleared } = draftsSlice.actions;
