import {
  MAX_ALWAYS_KEEP_TAG_COUNT,
  MAX_PLAN_ENTRY_COUNT,
  MAX_POST_COUNT,
  MAX_SET_COUNT,
} from '@app/constants/limits'
import isEqual from 'lodash/isEqual'
import type { AppData } from '../models'
import { isEmptyPlanEntry } from '../plan'
import { mapWithProgress, type Task } from '../task'
import { formatNumber } from '../text'
import { mergeData } from './merge'

export type ImportMode = 'merge' | 'replace'
type ChangeCounts = { addedCount: number; updatedCount: number; removedCount: number }

export type ImportPlan = {
  data: AppData
  changes: Record<'sets' | 'posts' | 'plan', ChangeCounts>
  /** A message for the user if `data` exceeds a limit and must not be applied. */
  limitMessage: string | null
}

const MERGE_LIMITS = [
  { field: 'sets', maxCount: MAX_SET_COUNT, noun: 'sets' },
  { field: 'posts', maxCount: MAX_POST_COUNT, noun: 'posts' },
  { field: 'plan', maxCount: MAX_PLAN_ENTRY_COUNT, noun: 'planned days' },
  { field: 'alwaysKeepTags', maxCount: MAX_ALWAYS_KEEP_TAG_COUNT, noun: 'always-keep tags' },
] as const

function getLimitMessage(data: AppData): string | null {
  const limit = MERGE_LIMITS.find(({ field, maxCount }) => data[field].length > maxCount)
  if (!limit) return null
  const count = formatNumber(data[limit.field].length)
  return `Merging would make ${count} ${limit.noun}. The limit is ${formatNumber(limit.maxCount)}.`
}

function* countChanges<T>(
  previousRecords: readonly T[],
  nextRecords: readonly T[],
  getKey: (record: T) => string,
  progressRange: [number, number],
): Task<ChangeCounts> {
  const previousByKey = new Map<string, T>()
  const indexRecord = (record: T): unknown => previousByKey.set(getKey(record), record)
  yield* mapWithProgress(previousRecords, indexRecord, [progressRange[0], progressRange[0]])

  let addedCount = 0
  let updatedCount = 0
  const countRecord = (record: T): void => {
    const previousRecord = previousByKey.get(getKey(record))
    if (!previousRecord) addedCount++
    else if (!isEqual(previousRecord, record)) updatedCount++
  }
  yield* mapWithProgress(nextRecords, countRecord, progressRange)
  const removedCount = previousRecords.length - (nextRecords.length - addedCount)
  return { addedCount, updatedCount, removedCount }
}

/** Computes the data that importing `incoming` would leave, and how it differs from `local`. */
export function* planImport(local: AppData, incoming: AppData, mode: ImportMode): Task<ImportPlan> {
  const data = mode === 'merge' ? mergeData(local, incoming) : incoming
  const getPlannedDays = ({ plan }: AppData): AppData['plan'] =>
    plan.filter(entry => !isEmptyPlanEntry(entry))
  const changes = {
    sets: yield* countChanges(local.sets, data.sets, set => set.id, [0, 0.2]),
    posts: yield* countChanges(local.posts, data.posts, post => post.id, [0.2, 0.9]),
    plan: yield* countChanges(
      getPlannedDays(local),
      getPlannedDays(data),
      entry => entry.date,
      [0.9, 1],
    ),
  }
  return { data, changes, limitMessage: getLimitMessage(data) }
}
