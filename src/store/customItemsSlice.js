import { createSlice } from '@reduxjs/toolkit';

/** Definitions are `{ id, name, label, header, request, formula, referenceIds, unit, min, max }`. */
export const customItemsSlice = createSlice({
  name: 'customItems',
  initialState: { definitions: [] },
  reducers: {
    addCustomItems(state, { payload: definitions }) {
      state.definitions = state.definitions.concat(definitions);
    },
    /** `hasNewUnit` makes the dashboards drop settings that were typed in the old unit. */
    updateCustomItem(state, { payload: { definition } }) {
      state.definitions[state.definitions.findIndex(({ id }) => id === definition.id)] = definition;
    },
    deleteCustomItems(state, { payload: itemIds }) {
      const deletedIds = new Set(itemIds);
      state.definitions = state.definitions.filter(({ id }) => !deletedIds.has(id));
    },
  },
});

export const { addCustomItems, updateCustomItem, deleteCustomItems } = customItemsSlice.actions;

export const selectCustomItems = (state) => state.customItems.definitions;
