import type { PlanEntry } from '@app/lib/models'
import { isEmptyPlanEntry } from '@app/lib/plan'
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit'
import without from 'lodash/without'
import { deleteSet, replaceData } from './sharedActions'

// An entry that the user empties is kept: its `updatedAt` stops a Merge from refilling the day.
const planSlice = createSlice({
  name: 'plan',
  initialState: [] as PlanEntry[],
  reducers: {
    upsertPlanEntries: (state, { payload }: PayloadAction<PlanEntry[]>) => {
      const entriesByDate = new Map(original(state).map(entry => [entry.date, entry]))
      for (const entry of payload) entriesByDate.set(entry.date, entry)
      return Array.from(entriesByDate.values())
    },
  },
  extraReducers: builder =>
    builder
      .addCase(deleteSet, (state, { payload: setId }) =>
        original(state).flatMap(entry => {
          if (!entry.setIds.includes(setId)) return entry
          const updatedEntry = { ...entry, setIds: without(entry.setIds, setId) }
          return isEmptyPlanEntry(updatedEntry) ? [] : updatedEntry
        }),
      )
      .addCase(replaceData, (_state, { payload }) => payload.plan),
})

export const { upsertPlanEntries } = planSlice.actions
export const planReducer = planSlice.reducer
