import type { PostLog } from '@app/lib/models'
import { createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit'
import { deleteSet, replaceData } from './sharedActions'

// Immer visits every element of a returned array unless the array is already frozen.
const postsSlice = createSlice({
  name: 'posts',
  initialState: [] as PostLog[],
  reducers: {
    appendPost: (state, { payload }: PayloadAction<{ post: PostLog; logsPendingCopy: boolean }>) =>
      freeze(original(state).concat(payload.post)),
    insertPost: (state, { payload }: PayloadAction<{ post: PostLog; index: number }>) => {
      const posts = original(state).slice()
      posts.splice(payload.index, 0, payload.post)
      return freeze(posts)
    },
    replacePost: (state, { payload }: PayloadAction<PostLog>) =>
      freeze(original(state).map(post => (post.id === payload.id ? payload : post))),
    removePost: (state, { payload: postId }: PayloadAction<string>) =>
      freeze(original(state).filter(post => post.id !== postId)),
  },
  extraReducers: builder =>
    builder
      .addCase(deleteSet, (state, { payload: setId }) =>
        freeze(
          original(state).map(post => (post.setId === setId ? { ...post, setId: null } : post)),
        ),
      )
      .addCase(replaceData, (_state, { payload }) => payload.posts),
})

export const { appendPost, insertPost, replacePost, removePost } = postsSlice.actions
export const postsReducer = postsSlice.reducer
