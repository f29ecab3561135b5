import { MAX_TAG_LENGTH } from '@app/constants/limits'
import { MILLISECONDS_PER_DAY } from './calendar'
import type { PostLog, TagSet } from './models'
import { reachesSimilarity, type Overlap } from './similarity'
import { countCodePoints } from './text'

export const CAUTION_TAG_COUNT = 30
export const OVERLAP_SIMILARITY_PERCENT = 50

export type Cautions = {
  hasManyTags: boolean
  longTags: string[]
  digitOnlyTags: string[]
  flaggedTags: string[]
}

export type Reuse = { last7DaysCount: number; last30DaysCount: number; lastUsedAt?: string }

export function findCautions(tags: readonly string[], cautionTags: ReadonlySet<string>): Cautions {
  return {
    hasManyTags: tags.length > CAUTION_TAG_COUNT,
    longTags: tags.filter(tag => countCodePoints(tag.slice(1)) > MAX_TAG_LENGTH),
    digitOnlyTags: tags.filter(tag => /^#\p{Nd}+$/u.test(tag)),
    flaggedTags: tags.filter(tag => cautionTags.has(tag)),
  }
}

/** Counts the posts of `setId` up to the timestamp `now`. A day is 24 hours. */
export function measureReuse(setId: string, posts: readonly PostLog[], now: string): Reuse {
  const timestamps = posts
    .filter(post => post.setId === setId && post.postedAt <= now)
    .map(post => post.postedAt)
    .sort()
  const countUses = (dayCount: number): number => {
    const start = new Date(Date.parse(now) - dayCount * MILLISECONDS_PER_DAY).toISOString()
    return timestamps.filter(timestamp => timestamp >= start).length
  }
  return {
    last7DaysCount: countUses(7),
    last30DaysCount: countUses(30),
    lastUsedAt: timestamps.at(-1),
  }
}

/** Returns the other sets that reach OVERLAP_SIMILARITY_PERCENT, the most similar first. */
export function findOverlaps(set: TagSet, sets: readonly TagSet[]): (Overlap & { set: TagSet })[] {
  const ownTags = new Set(set.tags)
  return sets
    .filter(other => other.id !== set.id)
    .map(other => {
      const sharedCount = other.tags.filter(tag => ownTags.has(tag)).length
      return { set: other, sharedCount, unionCount: ownTags.size + other.tags.length - sharedCount }
    })
    .filter(overlap => reachesSimilarity(overlap, OVERLAP_SIMILARITY_PERCENT))
    .sort(
      (first, second) =>
        second.sharedCount / second.unionCount - first.sharedCount / first.unionCount,
    )
}
