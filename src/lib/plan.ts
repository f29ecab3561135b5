import { addDays, getLocalDate, getStartOfDate } from './calendar'
import type { PlanEntry, PostLog } from './models'

export function isEmptyPlanEntry(entry?: PlanEntry): boolean {
  return !entry || (entry.setIds.length === 0 && entry.note === '')
}

/** Groups the set ids of the posts in `dayCount` days from `firstDate` by local date. */
export function getLoggedSetIdsByDate(
  posts: readonly PostLog[],
  firstDate: string,
  dayCount: number,
): Map<string, Set<string>> {
  const start = getStartOfDate(firstDate)
  const end = getStartOfDate(addDays(firstDate, dayCount))
  const setIdsByDate = new Map<string, Set<string>>()
  for (const { postedAt, setId } of posts) {
    if (setId === null || postedAt < start || postedAt >= end) continue
    const date = getLocalDate(postedAt)
    setIdsByDate.set(date, (setIdsByDate.get(date) ?? new Set<string>()).add(setId))
  }
  return setIdsByDate
}
