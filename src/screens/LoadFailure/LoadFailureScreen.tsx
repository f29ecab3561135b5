import { Button } from '@app/components/Button'
import { EmptyState } from '@app/components/EmptyState'
import { EraseDialog } from '@app/components/EraseDialog'
import { IconBadge } from '@app/components/IconBadge'
import { ExportProgressCard } from '@app/components/ProgressCard'
import { ScreenFrame } from '@app/components/Screen'
import { ScrollContent } from '@app/components/ScrollContent'
import { ICONS } from '@app/constants/icons'
import { useDevice } from '@app/hooks/useDevice'
import { useTaskRunner } from '@app/hooks/useTaskRunner'
import { useToast } from '@app/hooks/useToast'
import type { TaskOptions } from '@app/lib/task'
import { formatCount } from '@app/lib/text'
import { shareBackup } from '@app/modules/fileTransfer'
import { eraseStorage } from '@app/modules/persistence/commit'
import { salvageData } from '@app/modules/persistence/salvage'
import { useState, type ReactElement } from 'react'

/** `onRetry` resolves to whether the data loaded. */
type Props = { isNewerFormat: boolean; onRetry: () => Promise<boolean> }

/** Shown in place of the app when the stored data cannot be loaded. Only Erase writes. */
export function LoadFailureScreen({ isNewerFormat, onRetry }: Props): ReactElement {
  const device = useDevice()
  const showToast = useToast()
  const { progress, startTask } = useTaskRunner()
  const [isConfirmingErase, setIsConfirmingErase] = useState(false)

  const retryLoad = async (): Promise<void> => {
    if (!(await onRetry())) showToast('It still won’t open')
  }
  const shareReadableData = async (options: TaskOptions): Promise<void> => {
    const data = await salvageData(device.storage)
    if (data.sets.length + data.posts.length + data.plan.length === 0)
      return showToast('Nothing could be read')
    await shareBackup(device, data, options)
    showToast(
      `${formatCount(data.sets.length, 'set')} and ${formatCount(data.posts.length, 'post')} could be read`,
    )
  }
  const startExport = (): void =>
    void startTask(shareReadableData).catch(() => showToast('Couldn’t export; try again'))
  const eraseData = async (): Promise<void> => {
    await eraseStorage(device.storage)
    await device.files.clearCache()
    await retryLoad()
  }
  return (
    <ScreenFrame>
      <ScrollContent>
        <ExportProgressCard progress={progress} />
        <EmptyState
          illustration={<IconBadge icon="database-alert-outline" size={72} isWarning />}
          title="Couldn’t open your library"
          message={
            isNewerFormat
              ? 'A newer version of Sharpset saved this data. Update the app to open it. Nothing has been changed.'
              : 'Sharpset couldn’t read its data on this phone. Nothing has been changed.'
          }
        >
          <Button icon="refresh" label="Retry" onPress={() => void retryLoad()} />
          <Button
            mode="surface"
            icon={ICONS.export}
            label="Export what can be read"
            onPress={startExport}
          />
          <Button
            mode="destructiveText"
            label="Erase all data"
            onPress={() => setIsConfirmingErase(true)}
          />
        </EmptyState>
      </ScrollContent>
      {isConfirmingErase && (
        <EraseDialog
          isExporting={progress !== null}
          onExport={startExport}
          onErase={() =>
            void eraseData().catch(() => showToast('Couldn’t finish erasing; try again'))
          }
          onClose={() => setIsConfirmingErase(false)}
        />
      )}
    </ScreenFrame>
  )
}
