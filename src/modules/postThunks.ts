import { MAX_POST_COUNT } from '@app/constants/limits'
import type { PostLog } from '@app/lib/models'
import type { PostContent } from '@app/lib/postForm'
import isEqual from 'lodash/isEqual'
import { appendPost, insertPost, removePost, replacePost } from './postsSlice'
import type { AppThunk, RootState } from './rootReducer'

export type DeletedPost = { post: PostLog; index: number }

function clearMissingSetId<T extends PostContent>(post: T, { sets }: RootState): T {
  return sets.some(set => set.id === post.setId) ? post : { ...post, setId: null }
}

/** Returns false and logs nothing if the history already has MAX_POST_COUNT posts. */
export function logPost(content: PostContent, { logsPendingCopy = false } = {}): AppThunk<boolean> {
  return (dispatch, getState, { device }) => {
    if (getState().posts.length >= MAX_POST_COUNT) return false
    const updatedAt = device.getCurrentTime().toISOString()
    const post = { ...clearMissingSetId(content, getState()), id: device.createId(), updatedAt }
    dispatch(appendPost({ post, logsPendingCopy }))
    return true
  }
}

/** Leaves the post, including `updatedAt`, unchanged if `content` equals its content. */
export function editPost(postId: string, content: PostContent): AppThunk {
  return (dispatch, getState, { device }) => {
    const post = getState().posts.find(({ id }) => id === postId)
    if (!post) return

    const updatedAt = device.getCurrentTime().toISOString()
    const editedPost = { ...clearMissingSetId(content, getState()), id: postId, updatedAt }
    if (!isEqual(editedPost, { ...post, updatedAt })) dispatch(replacePost(editedPost))
  }
}

/** Returns the argument for `restorePost`, or null if no post has `postId`. */
export function deletePost(postId: string): AppThunk<DeletedPost | null> {
  return (dispatch, getState) => {
    const { posts } = getState()
    const index = posts.findIndex(({ id }) => id === postId)
    const post = posts[index]
    if (!post) return null
    dispatch(removePost(postId))
    return { post, index }
  }
}

/** Undoes `deletePost`. The original index preserves the order of posts with equal `postedAt`. */
export function restorePost({ post, index }: DeletedPost): AppThunk {
  return (dispatch, getState) => {
    const { posts } = getState()
    if (posts.length >= MAX_POST_COUNT || posts.some(({ id }) => id === post.id)) return
    dispatch(insertPost({ post: clearMissingSetId(post, getState()), index }))
  }
}
