import { createSlice } from '@reduxjs/toolkit';

/** The imported command file, as parseCommandFile returned it, with its `fileName`. */
export const commandFileSlice = createSlice({
  name: 'commandFile',
  initialState: { file: null },
  reducers: {
    setCommandFile: (_, { payload }) => ({ file: payload }),
  },
});

export const { setCommandFile } = commandFileSlice.actions;

export const selectCommandFile = (state) => state.commandFile.file;
