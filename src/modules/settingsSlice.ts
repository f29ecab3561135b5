import { DEFAULT_SETTINGS, type Settings } from '@app/lib/models'
import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { replaceData } from './sharedActions'

const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings: (state, { payload }: PayloadAction<Partial<Settings>>) => {
      Object.assign(state, payload)
    },
  },
  extraReducers: builder => builder.addCase(replaceData, (_state, { payload }) => payload.settings),
})

export const { updateSettings } = settingsSlice.actions
export const settingsReducer = settingsSlice.reducer
