import type { PendingCopy } from '@app/lib/models'
import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import xor from 'lodash/xor'
import { appendPost } from './postsSlice'
import { deleteSet, replaceData } from './sharedActions'

const pendingCopySlice = createSlice({
  name: 'pendingCopy',
  initialState: null as PendingCopy | null,
  reducers: {
    recordCopy: (_state, { payload }: PayloadAction<PendingCopy>) => payload,
    dismissPendingCopy: () => null,
  },
  extraReducers: builder =>
    builder
      .addCase(appendPost, (state, { payload: { post, logsPendingCopy } }) => {
        const hasCopiedTags = state !== null && xor(post.tags, state.tags).length === 0
        return logsPendingCopy || hasCopiedTags ? null : state
      })
      .addCase(deleteSet, (state, { payload: setId }) => {
        if (state?.setId === setId) state.setId = null
      })
      .addCase(replaceData, (_state, { payload }) => payload.pendingCopy),
})

export const { recordCopy, dismissPendingCopy } = pendingCopySlice.actions
export const pendingCopyReducer = pendingCopySlice.reducer
