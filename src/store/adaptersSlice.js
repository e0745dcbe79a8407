import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';

/** Adapters are `{ id, kind: 'bt' | 'wifi', radio, name, address, lastUsedAt }`, last used first. */
const entities = createEntityAdapter({
  sortComparer: (first, second) => (second.lastUsedAt ?? 0) - (first.lastUsedAt ?? 0),
});

export const adaptersSlice = createSlice({
  name: 'adapters',
  initialState: entities.getInitialState(),
  reducers: { saveAdapter: entities.upsertOne, forgetAdapter: entities.removeOne },
});

export const { saveAdapter, forgetAdapter } = adaptersSlice.actions;

export const { selectAll: selectAdapters } = entities.getSelectors((state) => state.adapters);
