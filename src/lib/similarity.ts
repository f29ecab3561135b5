import { MAX_TAGS_PER_SET } from '@app/constants/limits'
import clamp from 'lodash/clamp'
import difference from 'lodash/difference'
import intersection from 'lodash/intersection'
import union from 'lodash/union'
import type { SpelledTags } from './models'
import { attachSpellings } from './spellings'

/** The Jaccard similarity as an exact fraction. */
export type Overlap = { sharedCount: number; unionCount: number }

export type Comparison = Overlap & { onlyInA: string[]; shared: string[]; onlyInB: string[] }

export function reachesSimilarity({ sharedCount, unionCount }: Overlap, percent: number): boolean {
  return unionCount > 0 && sharedCount * 100 >= unionCount * percent
}

/** Rounds for display. Only equal sets give 100, and only disjoint or empty sets give 0. */
export function getSimilarityPercent({ sharedCount, unionCount }: Overlap): number {
  if (sharedCount === 0) return 0
  if (sharedCount === unionCount) return 100
  return clamp(Math.round((sharedCount * 100) / unionCount), 1, 99)
}

export function compareTags(tagsA: readonly string[], tagsB: readonly string[]): Comparison {
  const shared = intersection(tagsA, tagsB)
  return {
    onlyInA: difference(tagsA, shared),
    shared,
    onlyInB: difference(tagsB, shared),
    sharedCount: shared.length,
    unionCount: tagsA.length + tagsB.length - shared.length,
  }
}

/** Returns the tags of `sets` in first-seen order, without repeats. */
export function uniteTags(sets: readonly SpelledTags[]): SpelledTags {
  return attachSpellings(union(...sets.map(set => set.tags)), sets)
}

/** Returns the first MAX_TAGS_PER_SET tags of the union, and the number of tags beyond them. */
export function blendSets(sets: readonly SpelledTags[]): SpelledTags & { droppedCount: number } {
  const allTags = uniteTags(sets)
  const tags = allTags.tags.slice(0, MAX_TAGS_PER_SET)
  return { ...attachSpellings(tags, [allTags]), droppedCount: allTags.tags.length - tags.length }
}
