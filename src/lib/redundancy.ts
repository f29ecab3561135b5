import type { TagSet } from './models'
import { getSimilarityPercent, reachesSimilarity, type Overlap } from './similarity'
import { mapWithProgress, runTaskAsync, type Task, type TaskOptions } from './task'

export const REDUNDANT_SIMILARITY_PERCENT = 70

export type RedundancyKind = 'identical' | 'subset' | 'similar'

/** The first set has no more tags than the second, so in a subset pair it is the subset. */
export type RedundantPair = Overlap & {
  kind: RedundancyKind
  firstSetId: string
  secondSetId: string
}

type ScannedSet = Pick<TagSet, 'id' | 'tags'>

/** `tagIds[setIndex]` lists the tags of a set; `setIndexes[tagId]` the sets of a tag, ascending. */
type InvertedIndex = { tagIds: number[][]; setIndexes: number[][] }

function* buildInvertedIndex(sets: readonly ScannedSet[]): Task<InvertedIndex> {
  const idsByTag = new Map<string, number>()
  const setIndexes: number[][] = []
  const indexTag = (tag: string, setIndex: number): number => {
    let tagId = idsByTag.get(tag)
    if (tagId === undefined) {
      tagId = setIndexes.push([]) - 1
      idsByTag.set(tag, tagId)
    }
    setIndexes[tagId]!.push(setIndex)
    return tagId
  }
  const tagIds = yield* mapWithProgress(
    sets,
    (set, setIndex) => set.tags.map(tag => indexTag(tag, setIndex)),
    [0, 0.2],
  )
  return { tagIds, setIndexes }
}

/**
 * Returns the indexes below `setIndex` of the sets that can be redundant with it. Those sets are at
 * least as large, so the similarity threshold t needs 2t / (1 + t) of this set's tags to be shared.
 * Reading only the index entries of its rarest tags rules out nearly every other set.
 */
function findCandidates({ tagIds, setIndexes }: InvertedIndex, setIndex: number): number[] {
  const ownTagIds = tagIds[setIndex]!
  const maxMissingCount = Math.floor(
    (ownTagIds.length * (100 - REDUNDANT_SIMILARITY_PERCENT)) /
      (100 + REDUNDANT_SIMILARITY_PERCENT),
  )
  const rarestEntries = ownTagIds
    .map(tagId => setIndexes[tagId]!)
    .sort((first, second) => first.length - second.length)
    .slice(0, Math.ceil(maxMissingCount * 1.25) + 1)

  const requiredCount = rarestEntries.length - maxMissingCount
  const matchCounts = new Uint16Array(setIndex)
  const candidates: number[] = []
  for (const entry of rarestEntries) {
    // Each entry contains `setIndex` itself, which ends the loop.
    for (let index = 0; entry[index]! < setIndex; index++) {
      if (++matchCounts[entry[index]!]! === requiredCount) candidates.push(entry[index]!)
    }
  }
  return candidates
}

function classifyPair(
  first: ScannedSet,
  second: ScannedSet,
  sharedCount: number,
): RedundantPair | null {
  const unionCount = first.tags.length + second.tags.length - sharedCount
  const isSubset = sharedCount === first.tags.length
  if (!isSubset && !reachesSimilarity({ sharedCount, unionCount }, REDUNDANT_SIMILARITY_PERCENT)) {
    return null
  }
  const kind = sharedCount === unionCount ? 'identical' : isSubset ? 'subset' : 'similar'
  return { kind, firstSetId: first.id, secondSetId: second.id, sharedCount, unionCount }
}

function* scanSets(unsortedSets: readonly ScannedSet[]): Task<RedundantPair[]> {
  const sets = [...unsortedSets].sort((first, second) => second.tags.length - first.tags.length)
  const invertedIndex = yield* buildInvertedIndex(sets)
  const isOwnTag = new Uint8Array(invertedIndex.setIndexes.length)
  // A bucket for each percentage orders the pairs without a sort, which could not be suspended.
  const pairsByPercent = Array.from({ length: 101 }, (): RedundantPair[] => [])

  for (const [setIndex, set] of sets.entries()) {
    const progress = 0.2 + 0.8 * (setIndex / sets.length) ** 2
    const ownTagIds = invertedIndex.tagIds[setIndex]!
    for (const tagId of ownTagIds) isOwnTag[tagId] = 1
    for (const candidateIndex of findCandidates(invertedIndex, setIndex)) {
      const otherTagIds = invertedIndex.tagIds[candidateIndex]!
      let sharedCount = 0
      for (let index = 0; index < otherTagIds.length; index++) {
        sharedCount += isOwnTag[otherTagIds[index]!]!
      }
      const pair = classifyPair(set, sets[candidateIndex]!, sharedCount)
      if (pair) pairsByPercent[getSimilarityPercent(pair)]!.push(pair)
      if (candidateIndex % 100 === 0) yield progress
    }
    for (const tagId of ownTagIds) isOwnTag[tagId] = 0
    yield progress
  }
  return ([] as RedundantPair[]).concat(...pairsByPercent.reverse())
}

/**
 * Lists each identical, subset or similar pair of `sets` once, the most similar first. A set
 * without tags is in no pair. Rejects with an AbortError if `options.signal` aborts.
 */
export function findRedundantPairs(
  sets: readonly ScannedSet[],
  options?: TaskOptions,
): Promise<RedundantPair[]> {
  return runTaskAsync(scanSets(sets), options)
}
