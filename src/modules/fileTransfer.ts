import { BYTES_PER_MEGABYTE, MAX_BACKUP_BYTES } from '@app/constants/limits'
import type { Device, Files } from '@app/device/types'
import { getLocalDate } from '@app/lib/calendar'
import { writeExportFile } from '@app/lib/exportFile'
import { writeHistoryCsv } from '@app/lib/historyCsv'
import type { AppData } from '@app/lib/models'
import { runTaskAsync, type TaskOptions } from '@app/lib/task'
import type { AppThunk } from './rootReducer'
import { selectPostsNewestFirst, selectSetsById } from './selectors'
import { updateSettings } from './settingsSlice'

/** `errorMessage` is for the user. */
export type PickedText = { fileName: string; text: string } | { errorMessage: string }

export function formatByteLimit(maxBytes: number): string {
  return `${maxBytes / BYTES_PER_MEGABYTE} MB`
}

export function exceedsByteLimit(text: string, maxBytes: number): boolean {
  // A UTF-16 unit takes at most 3 bytes, so most texts need no encoding.
  return text.length * 3 > maxBytes && new TextEncoder().encode(text).length > maxBytes
}

/** Lets the user pick a UTF-8 file of at most `maxBytes`. Resolves to null if they cancel. */
export async function pickTextFile(files: Files, maxBytes: number): Promise<PickedText | null> {
  let fileName: string
  let bytes: Uint8Array
  try {
    const file = await files.pickFile()
    if (!file) return null
    if (file.byteCount > maxBytes) {
      return { errorMessage: `The file is over the limit of ${formatByteLimit(maxBytes)}.` }
    }
    fileName = file.name
    bytes = await file.readBytes()
  } catch {
    return { errorMessage: 'The file couldn’t be opened. Try again, or choose another.' }
  }
  try {
    return { fileName, text: new TextDecoder('utf-8', { fatal: true }).decode(bytes) }
  } catch {
    return { errorMessage: 'The file is not UTF-8 text. Save it as UTF-8, then try again.' }
  }
}

/** Opens the share sheet with a backup of `data`, which records this export as the latest. */
export async function shareBackup(
  device: Device,
  data: AppData,
  options?: TaskOptions,
): Promise<{ exportedAt: string; isImportable: boolean }> {
  const exportedAt = device.getCurrentTime().toISOString()
  const settings = { ...data.settings, lastExportedAt: exportedAt }
  const content = await runTaskAsync(writeExportFile({ ...data, settings }, exportedAt), options)
  const name = `sharpset-backup-${getLocalDate(exportedAt)}.json`
  await device.files.shareFile({ name, format: 'json', content })
  return { exportedAt, isImportable: !exceedsByteLimit(content, MAX_BACKUP_BYTES) }
}

export function exportBackup(options?: TaskOptions): AppThunk<Promise<{ isImportable: boolean }>> {
  return async (dispatch, getState, { device }) => {
    const { exportedAt, isImportable } = await shareBackup(device, getState(), options)
    dispatch(updateSettings({ lastExportedAt: exportedAt }))
    return { isImportable }
  }
}

export function exportHistoryCsv(options?: TaskOptions): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { device }) => {
    const state = getState()
    const task = writeHistoryCsv(
      selectPostsNewestFirst(state),
      selectSetsById(state),
      state.settings.showCapitals,
    )
    const content = await runTaskAsync(task, options)
    const name = `sharpset-history-${getLocalDate(device.getCurrentTime())}.csv`
    await device.files.shareFile({ name, format: 'csv', content })
  }
}
