import { MAX_BACKUP_BYTES } from '@app/constants/limits'
import { exportBackup, exportHistoryCsv, formatByteLimit } from '@app/modules/fileTransfer'
import { useAppDispatch } from './storeHooks'
import { useTaskRunner } from './useTaskRunner'
import { useToast } from './useToast'

export type Exporter = {
  /** From 0 to 1 during an export, else null. */
  exportProgress: number | null
  startBackupExport: () => void
  startCsvExport: () => void
}

/** The share sheet does not report a cancel, so an export shows no success message. */
export function useExport(): Exporter {
  const dispatch = useAppDispatch()
  const showToast = useToast()
  const { progress, startTask } = useTaskRunner()
  const reportFailure = (): void => showToast('Couldn’t export; try again')

  const runBackupExport = async (): Promise<void> => {
    const result = await startTask(options => dispatch(exportBackup(options)))
    if (result && !result.isImportable) {
      const limit = formatByteLimit(MAX_BACKUP_BYTES)
      showToast(
        `This backup is over ${limit}, the most that Sharpset imports. Keep your data here too.`,
      )
    }
  }
  return {
    exportProgress: progress,
    startBackupExport: () => void runBackupExport().catch(reportFailure),
    startCsvExport: () =>
      void startTask(options => dispatch(exportHistoryCsv(options))).catch(reportFailure),
  }
}
