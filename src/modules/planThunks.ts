import { addDays } from '@app/lib/calendar'
import type { PlanEntry } from '@app/lib/models'
import { isEmptyPlanEntry } from '@app/lib/plan'
import { upsertPlanEntries } from './planSlice'
import type { AppThunk } from './rootReducer'
import { selectPlanByDate, selectSetsById } from './selectors'

export function planDay({ date, setIds, note }: Omit<PlanEntry, 'updatedAt'>): AppThunk {
  return (dispatch, getState, { device }) => {
    const setsById = selectSetsById(getState())
    const updatedAt = device.getCurrentTime().toISOString()
    const existingSetIds = setIds.filter(setId => setsById.has(setId))
    dispatch(upsertPlanEntries([{ date, setIds: existingSetIds, note, updatedAt }]))
  }
}

/** Fills each empty day of `weekDates` from the day 7 days earlier. Returns the filled count. */
export function copyPreviousWeek(weekDates: readonly string[]): AppThunk<number> {
  return (dispatch, getState, { device }) => {
    const planByDate = selectPlanByDate(getState())
    const updatedAt = device.getCurrentTime().toISOString()
    const entries = weekDates.flatMap(date => {
      const source = planByDate.get(addDays(date, -7))
      const isCopyable =
        source && !isEmptyPlanEntry(source) && isEmptyPlanEntry(planByDate.get(date))
      return isCopyable ? { ...source, date, updatedAt } : []
    })
    if (entries.length > 0) dispatch(upsertPlanEntries(entries))
    return entries.length
  }
}
