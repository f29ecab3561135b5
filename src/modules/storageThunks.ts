import type { ImportMode } from '@app/lib/backup/importPlan'
import { EMPTY_APP_DATA, type AppData } from '@app/lib/models'
import type { AppThunk } from './rootReducer'
import { reportSaveResult } from './saveStatusSlice'
import { replaceData } from './sharedActions'

/** Commits `data`, or without it retries any unsaved change. Resolves to whether all is saved. */
export function saveData(data?: AppData): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { commitQueue }) => {
    const hasFailed = !(await commitQueue.commit(data))
    if (hasFailed !== getState().saveStatus.hasFailed) dispatch(reportSaveResult({ hasFailed }))
    return !hasFailed
  }
}

/** Applies the data of an ImportPlan. Resolves to whether it was saved. */
export function importBackup(data: AppData, mode: ImportMode): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    // "Export first" changes the settings after the plan was made.
    dispatch(replaceData(mode === 'merge' ? { ...data, settings: getState().settings } : data))
    return dispatch(saveData())
  }
}

/** Resolves to whether storage and the file cache are empty. A failed erase retries like a save. */
export function eraseAllData(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { commitQueue, device }) => {
    commitQueue.scheduleErase()
    dispatch(replaceData(EMPTY_APP_DATA))
    const [isSaved, isCacheCleared] = await Promise.all([
      dispatch(saveData()),
      device.files.clearCache().then(
        () => true,
        () => false,
      ),
    ])
    return isSaved && isCacheCleared
  }
}
