import { MAX_BACKUP_BYTES } from '@app/constants/limits'
import { useAppStore } from '@app/hooks/storeHooks'
import { useDevice } from '@app/hooks/useDevice'
import { useTaskRunner } from '@app/hooks/useTaskRunner'
import { planImport, type ImportMode, type ImportPlan } from '@app/lib/backup/importPlan'
import { readExportFile } from '@app/lib/exportFile'
import { pickAppData, type AppData } from '@app/lib/models'
import { runTaskAsync, scaleProgress, type Task } from '@app/lib/task'
import { pickTextFile } from '@app/modules/fileTransfer'
import { useState } from 'react'

export type BackupPreview = {
  fileName: string
  exportedAt: string
  plans: Record<ImportMode, ImportPlan>
}

type PreviewResult = { preview?: BackupPreview; errorMessage?: string }

function* previewBackup(fileName: string, text: string, local: AppData): Task<PreviewResult> {
  const result = yield* scaleProgress(readExportFile(text), [0, 0.8])
  if (!result.success) return { errorMessage: result.message }
  const incoming = pickAppData(result.data)
  const plans = {
    merge: yield* scaleProgress(planImport(local, incoming, 'merge'), [0.8, 0.9]),
    replace: yield* scaleProgress(planImport(local, incoming, 'replace'), [0.9, 1]),
  }
  return { preview: { fileName, exportedAt: result.data.exportedAt, plans } }
}

/** Picks and checks a backup file without changing any data. */
export function useBackupPreview(): PreviewResult & {
  progress: number | null
  chooseFile: () => Promise<void>
} {
  const { files } = useDevice()
  const store = useAppStore()
  const { progress, startTask } = useTaskRunner()
  const [result, setResult] = useState<PreviewResult>({})

  const chooseFile = async (): Promise<void> => {
    const nextResult = await startTask(async options => {
      const file = await pickTextFile(files, MAX_BACKUP_BYTES)
      if (!file || 'errorMessage' in file) return file
      return runTaskAsync(previewBackup(file.fileName, file.text, store.getState()), options)
    })
    if (nextResult) setResult(nextResult)
  }
  return { ...result, progress, chooseFile }
}
