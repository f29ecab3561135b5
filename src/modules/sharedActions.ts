import type { AppData } from '@app/lib/models'
import { createAction } from '@reduxjs/toolkit'

// Each of these changes several slices in one action, so that one storage commit holds it whole.

/** The payload is the id of the set. */
export const deleteSet = createAction<string>('data/deleteSet')

/** Replaces all stored data: the result of an import, or EMPTY_APP_DATA for an erase. */
export const replaceData = createAction<AppData>('data/replaceData')

/** Renames `tag` in every set, or removes it if `replacement` is null. Posts do not change. */
export const replaceTagInSets = createAction<{
  tag: string
  replacement: { tag: string; spelling: string } | null
  updatedAt: string
}>('data/replaceTagInSets')
