import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../constants/defaultSettings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings: (settings, { payload }) => ({ ...settings, ...payload }),
  },
});

export const { updateSettings } = settingsSlice.actions;

export const selectSettings = (state) => state.settings;
export const selectUnitSystem = (state) => state.settings.unitSystem;
