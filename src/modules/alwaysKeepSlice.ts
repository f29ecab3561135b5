import { MAX_ALWAYS_KEEP_TAG_COUNT } from '@app/constants/limits'
import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import uniq from 'lodash/uniq'
import without from 'lodash/without'
import { replaceData, replaceTagInSets } from './sharedActions'

const alwaysKeepSlice = createSlice({
  name: 'alwaysKeepTags',
  initialState: [] as string[],
  reducers: {
    addAlwaysKeepTag: (state, { payload: tag }: PayloadAction<string>) => {
      if (!state.includes(tag) && state.length < MAX_ALWAYS_KEEP_TAG_COUNT) state.push(tag)
    },
    removeAlwaysKeepTag: (state, { payload: tag }: PayloadAction<string>) => without(state, tag),
  },
  extraReducers: builder =>
    builder
      .addCase(replaceData, (_state, { payload }) => payload.alwaysKeepTags)
      .addCase(replaceTagInSets, (state, { payload: { tag, replacement } }) =>
        uniq(state.flatMap(item => (item === tag ? (replacement?.tag ?? []) : item))),
      ),
})

export const { addAlwaysKeepTag, removeAlwaysKeepTag } = alwaysKeepSlice.actions
export const alwaysKeepReducer = alwaysKeepSlice.reducer
