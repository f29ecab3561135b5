import chunk from 'lodash/chunk'
import { normalizeQuery } from './librarySearch'
import type { OutcomeField, PostLog, TagSet } from './models'
import { averageOutcome } from './outcomes'
import { mapWithProgress, type Task } from './task'
import { getLastPostedAt } from './usage'

/** `posts` is newest first. */
export type TagUsage = { tag: string; posts: PostLog[]; setCount: number }

export type TagOrder = 'postCount' | 'lastPosted' | 'name' | OutcomeField

const POSTS_PER_STEP = 50

/** Lists every tag that is in a post or a set.  */
export function* listTagUsages(
  postsNewestFirst: readonly PostLog[],
  sets: readonly TagSet[],
): Task<TagUsage[]> {
  const usagesByTag = new Map<string, TagUsage>()
  const addUsage = (tag: string): TagUsage => {
    const usage = { tag, posts: [], setCount: 0 }
    usagesByTag.set(tag, usage)
    return usage
  }
  const addPost = (post: PostLog): void =>
    post.tags.forEach(tag => (usagesByTag.get(tag) ?? addUsage(tag)).posts.push(post))
  const addSet = (set: TagSet): void =>
    set.tags.forEach(tag => (usagesByTag.get(tag) ?? addUsage(tag)).setCount++)
  yield* mapWithProgress(
    chunk(postsNewestFirst, POSTS_PER_STEP),
    posts => posts.forEach(addPost),
    [0, 0.6],
  )
  yield* mapWithProgress(sets, addSet, [0.6, 1])
  return Array.from(usagesByTag.values())
}

function getSortValue(
  { posts }: TagUsage,
  order: Exclude<TagOrder, 'name'>,
  now: string,
): number | null {
  if (order === 'postCount') return posts.length || null
  if (order !== 'lastPosted') return averageOutcome(posts, order).value
  const lastPostedAt = getLastPostedAt(posts, now)
  return lastPostedAt ? Date.parse(lastPostedAt) : null
}

/** Sorts names ascending and values descending. Tags without the value come last. */
export function sortTagUsages(
  usages: readonly TagUsage[],
  order: TagOrder,
  now: string,
): TagUsage[] {
  if (order === 'name')
    return [...usages].sort((first, second) => (first.tag < second.tag ? -1 : 1))

  const withValue: { usage: TagUsage; value: number }[] = []
  const withoutValue: TagUsage[] = []
  for (const usage of usages) {
    const value = getSortValue(usage, order, now)
    if (value === null) withoutValue.push(usage)
    else withValue.push({ usage, value })
  }
  return withValue
    .sort((first, second) => second.value - first.value)
    .map(({ usage }) => usage)
    .concat(withoutValue)
}

export function searchTagUsages(usages: readonly TagUsage[], query: string): TagUsage[] {
  const searchTerm = normalizeQuery(query)
  return usages.filter(({ tag }) => tag.includes(searchTerm))
}
