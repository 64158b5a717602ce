import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'storage',
  initialState: { loads: {}, hasUnsavedChanges: false, setAsideCount: 0 },
  reducers: {
    loadEnded(state, { payload: { name, isComplete } }) {
      state.loads[name] = isComplete ? 'loaded' : 'failed';
    },
    saveEnded(state, { payload: isSaved }) {
      state.hasUnsavedChanges = !isSaved;
    },
    recordsSetAside(state, { payload: count }) {
      state.setAsideCount += count;
    },
  },
});

export const statusReducer = slice.reducer;
export const { loadEnded, saveEnded, recordsSetAside } = slice.actions;

/** 'loading', 'loaded', or 'failed' while a collection is only partly read and the rest is being retried. */
export const selectLoadStatus = (state, name) => state.storage.loads[name] ?? 'loading';

/** True once the first screen can be drawn. It does not wait for history, favourites or drafts. */
export const selectIsLoaded = (state) =>
  selectLoadStatus(state, 'settings') !== 'loading' && selectLoadStatus(state, 'entitlement') !== 'loading';

/** True from a failed write until everything has been saved. A write that is merely under way does not count. */
export const selectHasUnsavedChanges = (state) => state.storage.hasUnsavedChanges;

/** How many damaged records have been set aside since launch. */
export const selectSetAsideCount = (state) => state.storage.setAsideCount;
