import uniq from 'lodash/uniq'
import type { AppData } from '../models'

/** Clears every set id in `data` that refers to no set. Unaffected posts keep their identity. */
export function clearMissingSetIds(data: AppData): AppData {
  const setIds = new Set(data.sets.map(set => set.id))
  const clearSetId = <T extends { setId: string | null }>(record: T): T =>
    record.setId === null || setIds.has(record.setId) ? record : { ...record, setId: null }
  return {
    ...data,
    posts: data.posts.map(clearSetId),
    plan: data.plan.map(entry => ({
      ...entry,
      setIds: uniq(entry.setIds).filter(id => setIds.has(id)),
    })),
    pendingCopy: data.pendingCopy && clearSetId(data.pendingCopy),
  }
}
