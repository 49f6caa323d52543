import {
  combineSlices,
  configureStore,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { draftsSlice } from './draftsSlice';
import { outboxSlice } from './outbox/outboxSlice';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';

const slicesReducer = combineSlices(
  sessionSlice,
  preferencesSlice,
  draftsSlice,
  outboxSlice,
);

export type RootState = ReturnType<typeof slicesReducer>;

/** Holds no member's data while signed out, even if a closing screen dispatches late. */
function rootReducer(state: RootState | undefined, action: UnknownAction) {
  const nextState = slicesReducer(state, action);
  if (nextState.session.token !== null) {
    return nextState;
  }
  return {
    ...nextState,
    drafts: draftsSlice.getInitialState(),
    outbox: outboxSlice.getInitialState(),
  };
}

export function createAppStore() {
  return configureStore({ reducer: rootReducer });
}

export type AppStore = ReturnType<typeof createAppStore>;

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();
