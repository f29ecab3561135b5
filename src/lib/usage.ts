import type { PostLog, TagSet } from './models'

export type SetUsage = { set: TagSet; posts: PostLog[] }

/** Maps each set id to its latest `postedAt` that is not after the timestamp `now`. */
export function getLastUsedBySetId(posts: readonly PostLog[], now: string): Map<string, string> {
  const lastUsedBySetId = new Map<string, string>()
  for (const { setId, postedAt } of posts) {
    if (setId !== null && postedAt <= now && postedAt > (lastUsedBySetId.get(setId) ?? '')) {
      lastUsedBySetId.set(setId, postedAt)
    }
  }
  return lastUsedBySetId
}

/** Returns the latest `postedAt` that is not after the timestamp `now`. */
export function getLastPostedAt(
  postsNewestFirst: readonly PostLog[],
  now: string,
): string | undefined {
  return postsNewestFirst.find(post => post.postedAt <= now)?.postedAt
}

/** Pairs each set that has posts with them, the most used set first. */
export function listSetUsages(sets: readonly TagSet[], posts: readonly PostLog[]): SetUsage[] {
  const usages = sets.map((set): SetUsage => ({ set, posts: [] }))
  const usagesBySetId = new Map<string | null, SetUsage>(usages.map(usage => [usage.set.id, usage]))
  for (const post of posts) usagesBySetId.get(post.setId)?.posts.push(post)
  return usages
    .filter(usage => usage.posts.length > 0)
    .sort((first, second) => second.posts.length - first.posts.length)
}
