import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import type { OutboxEntry } from './outboxEntry';

const adapter = createEntityAdapter({
  selectId: (entry: OutboxEntry) => entry.clientId,
  sortComparer: (first, second) => first.sequence - second.sequence,
});

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: adapter.getInitialState(),
  reducers: {
    entriesRestored: adapter.setAll,
    entryAdded: adapter.addOne,
    entryUpdated: adapter.updateOne,
    entryRemoved: adapter.removeOne,
  },
});

export const { entriesRestored, entryAdded, entryUpdated, entryRemoved } =
  outboxSlice.actions;

export const { selectAll: selectOutboxEntries, selectById: selectOutboxEntry } =
  adapter.getSelectors(outboxSlice.selectSlice);
