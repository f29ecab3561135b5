import { ExportProgressCard } from '@app/components/ProgressCard'
import { useAppDispatch, useAppSelector } from '@app/hooks/storeHooks'
import { useExport } from '@app/hooks/useExport'
import { EXPORT_REMINDER_DAY_COUNT, isExportReminderDue } from '@app/lib/exportReminder'
import { updateSettings } from '@app/modules/settingsSlice'
import type { ReactElement } from 'react'
import { DismissibleCard } from './DismissibleCard'

export function ExportReminderCard({ now }: { now: string }): ReactElement | null {
  const dispatch = useAppDispatch()
  const isDue = useAppSelector(state => isExportReminderDue(state, now))
  const { exportProgress, startBackupExport } = useExport()
  if (exportProgress !== null) return <ExportProgressCard progress={exportProgress} />
  if (!isDue) return null
  return (
    <DismissibleCard
      heading="Time for a backup"
      message={`No export in the last ${EXPORT_REMINDER_DAY_COUNT} days.`}
      actionLabel="Export"
      dismissLabel="Dismiss the backup reminder"
      onAction={startBackupExport}
      onDismiss={() => dispatch(updateSettings({ exportReminderDismissedAt: now }))}
    />
  )
}
