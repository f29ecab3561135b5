import { normalizeQuery } from './librarySearch'
import type { OutcomeField, PostLog, SpelledTags, Spellings, TagSet } from './models'
import { averageOutcome } from './outcomes'
import { getLastPostedAt } from './usage'

/** `posts` is newest first. */
export type TagUsage = { tag: string; posts: readonly PostLog[]; sets: readonly TagSet[] }

export type TagOrder = 'postCount' | 'lastPosted' | 'name' | OutcomeField

/** Lists every tag that is in a post or a set. */
export function listTagUsages(
  postsByTag: ReadonlyMap<string, PostLog[]>,
  setsByTag: ReadonlyMap<string, TagSet[]>,
): TagUsage[] {
  const usages: TagUsage[] = []
  postsByTag.forEach((posts, tag) => usages.push({ tag, posts, sets: setsByTag.get(tag) ?? [] }))
  setsByTag.forEach((sets, tag) => {
    if (!postsByTag.has(tag)) usages.push({ tag, posts: [], sets })
  })
  return usages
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

/** Returns the spellings of the first set, or else the newest post, that has capitals for the tag. */
export function findSpellings({ tag, sets, posts }: TagUsage): Spellings | undefined {
  const hasSpelling = (record: SpelledTags): boolean => record.spellings?.[tag] !== undefined
  return (sets.find(hasSpelling) ?? posts.find(hasSpelling))?.spellings
}
