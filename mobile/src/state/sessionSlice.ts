import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface AccountRestriction {
  status: 'suspended' | 'banned';
  reason: string | null;
  /** When a suspension ends, as an ISO timestamp. */
  until: string | null;
}

export interface Session {
  /** Null while signed out. */
  token: string | null;
  /** Null while signed out, and after a sign-in that the server refused. */
  memberId: string | null;
  restriction: AccountRestriction | null;
}

const initialState: Session = {
  token: null,
  memberId: null,
  restriction: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged: (_state, action: PayloadAction<Session>) => action.payload,
    signedOut: () => initialState,
  },
});

export const { sessionChanged, signedOut } = sessionSlice.actions;
