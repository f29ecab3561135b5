import sortBy from 'lodash/sortBy'
import type { PostLog } from './models'

/**
 * Picks `count` of `candidateTags`: the always-keep tags, then the tags never posted, then the
 * least recently posted. Ties keep the order of `candidateTags`.
 */
export function pickTags(
  candidateTags: readonly string[],
  count: number,
  alwaysKeepTags: readonly string[],
  postsNewestFirst: readonly PostLog[],
): string[] {
  const unseenTags = new Set(candidateTags)
  const recencyByTag = new Map<string, number>()
  for (const [postIndex, post] of postsNewestFirst.entries()) {
    if (unseenTags.size === 0) break
    for (const tag of post.tags) {
      if (unseenTags.delete(tag)) recencyByTag.set(tag, postsNewestFirst.length - postIndex)
    }
  }
  const alwaysKeepTagSet = new Set(alwaysKeepTags)
  const getRank = (tag: string): number =>
    alwaysKeepTagSet.has(tag) ? -1 : (recencyByTag.get(tag) ?? 0)
  return sortBy(candidateTags, getRank).slice(0, count)
}
