import { Button } from '@app/components/Button'
import { EmptyState } from '@app/components/EmptyState'
import { IconBadge } from '@app/components/IconBadge'
import { ExportProgressCard } from '@app/components/ProgressCard'
import { SaveFailureBanner } from '@app/components/SaveFailureBanner'
import { ScreenFrame } from '@app/components/Screen'
import { ScrollContent } from '@app/components/ScrollContent'
import { ICONS } from '@app/constants/icons'
import { useExport } from '@app/hooks/useExport'
import type { ReactElement } from 'react'

/** The error boundary's screen. The store outlives the error, so the data can still be exported. */
export function CrashScreen({ resetError }: { resetError: () => void }): ReactElement {
  const { exportProgress, startBackupExport } = useExport()
  return (
    <ScreenFrame>
      <SaveFailureBanner />
      <ScrollContent>
        <ExportProgressCard progress={exportProgress} />
        <EmptyState
          illustration={<IconBadge icon="alert-circle-outline" size={72} isWarning />}
          title="Something went wrong"
          message="That screen stopped working. Your saved sets and posts are still on this phone."
        >
          <Button icon="refresh" label="Try again" onPress={resetError} />
          <Button
            mode="surface"
            icon={ICONS.export}
            label="Export a backup"
            onPress={startBackupExport}
          />
        </EmptyState>
      </ScrollContent>
    </ScreenFrame>
  )
}
