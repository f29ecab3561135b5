import union from 'lodash/union'
import type { AppData, TagSet } from '../models'
import { createUniqueName, getNameKey, getNameKeys } from '../setNames'

/** On a clash of keys the newer `updatedAt` wins. A missing one is oldest; a tie keeps local. */
function mergeRecords<T extends { updatedAt?: string }>(
  localRecords: readonly T[],
  incomingRecords: readonly T[],
  getKey: (record: T) => string,
): T[] {
  const recordsByKey = new Map(localRecords.map(record => [getKey(record), record]))
  for (const record of incomingRecords) {
    const localRecord = recordsByKey.get(getKey(record))
    if (!localRecord || (record.updatedAt ?? '') > (localRecord.updatedAt ?? '')) {
      recordsByKey.set(getKey(record), record)
    }
  }
  return Array.from(recordsByKey.values())
}

/** Adds a number to the name of each incoming set that clashes with a retained local set. */
function renameClashingSets(mergedSets: TagSet[], localSets: readonly TagSet[]): TagSet[] {
  const isLocal = new Set(localSets)
  const localNameKeys = getNameKeys(mergedSets.filter(set => isLocal.has(set)))
  const usedNameKeys = getNameKeys(mergedSets)
  return mergedSets.map(set => {
    if (isLocal.has(set) || !localNameKeys.has(getNameKey(set.name))) return set
    const name = createUniqueName(set.name, usedNameKeys)
    usedNameKeys.add(getNameKey(name))
    return { ...set, name }
  })
}

/** Merges `incoming` into `local`. Local settings stay, and retained records keep their identity. */
export function mergeData(local: AppData, incoming: AppData): AppData {
  const sets = mergeRecords(local.sets, incoming.sets, set => set.id)
  return {
    sets: renameClashingSets(sets, local.sets),
    posts: mergeRecords(local.posts, incoming.posts, post => post.id),
    plan: mergeRecords(local.plan, incoming.plan, entry => entry.date),
    settings: local.settings,
    alwaysKeepTags: union(local.alwaysKeepTags, incoming.alwaysKeepTags),
    pendingCopy: local.pendingCopy ?? incoming.pendingCopy,
  }
}
