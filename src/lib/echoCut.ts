import difference from 'lodash/difference'
import type { PostLog } from './models'
import { sortNewestFirst } from './postOrder'

export type CarriedTag = { tag: string; postCount: number; lastSetId: string | null }

export type EchoCut = {
  carriedTags: CarriedTag[]
  leftoverTags: string[]
  /** The posts that were compared, newest first. */
  windowPosts: PostLog[]
}

/**
 * Splits `candidateTags` by whether the `windowSize` most recent posts used them. `posts` is in
 * logging order. Both tag lists keep the order of `candidateTags`.
 */
export function computeEchoCut(
  candidateTags: readonly string[],
  posts: readonly PostLog[],
  windowSize: number,
): EchoCut {
  const windowPosts = sortNewestFirst(posts).slice(0, windowSize)
  const usageByTag = new Map<string, CarriedTag>()
  for (const post of windowPosts) {
    for (const tag of post.tags) {
      const usage = usageByTag.get(tag)
      if (usage) usage.postCount++
      else usageByTag.set(tag, { tag, postCount: 1, lastSetId: post.setId })
    }
  }
  const carriedTags = candidateTags.flatMap(tag => usageByTag.get(tag) ?? [])
  const leftoverTags = difference(
    candidateTags,
    carriedTags.map(({ tag }) => tag),
  )
  return { carriedTags, leftoverTags, windowPosts }
}

/** Returns the largest window below `windowSize` that leaves a tag, or null if none does. */
export function findSmallerWindow(
  candidateTags: readonly string[],
  posts: readonly PostLog[],
  windowSize: number,
): number | null {
  const remainingTags = new Set(candidateTags)
  const exhaustingIndex = sortNewestFirst(posts)
    .slice(0, windowSize)
    .findIndex(post => {
      for (const tag of post.tags) remainingTags.delete(tag)
      return remainingTags.size === 0
    })
  return exhaustingIndex > 0 ? exhaustingIndex : null
}
