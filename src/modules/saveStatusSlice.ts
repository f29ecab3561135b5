import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

/** Whether the most recent storage commit failed. Not persisted. */
const saveStatusSlice = createSlice({
  name: 'saveStatus',
  initialState: { hasFailed: false },
  reducers: {
    reportSaveResult: (state, { payload }: PayloadAction<{ hasFailed: boolean }>) => {
      state.hasFailed = payload.hasFailed
    },
  },
})

export const { reportSaveResult } = saveStatusSlice.actions
export const saveStatusReducer = saveStatusSlice.reducer
