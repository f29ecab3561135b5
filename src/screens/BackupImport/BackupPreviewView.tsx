import { AppText } from '@app/components/AppText'
import { BottomBar } from '@app/components/BottomBar'
import { Button } from '@app/components/Button'
import { CardGroup } from '@app/components/Card'
import { IconBadge } from '@app/components/IconBadge'
import { ListRow } from '@app/components/ListRow'
import { Notice } from '@app/components/Notice'
import { ExportProgressCard } from '@app/components/ProgressCard'
import { RadioRow } from '@app/components/RadioRow'
import { ScrollContent } from '@app/components/ScrollContent'
import { SectionHeader } from '@app/components/SectionHeader'
import { ICONS } from '@app/constants/icons'
import { useClock } from '@app/hooks/useClock'
import { useExport } from '@app/hooks/useExport'
import type { ImportMode } from '@app/lib/backup/importPlan'
import { formatRelativeDate } from '@app/lib/dateFormat'
import { useState, type ReactElement } from 'react'
import { ChangeTable } from './ChangeTable'
import type { BackupPreview } from './useBackupPreview'

type Props = {
  preview: BackupPreview
  onChooseFile: () => void
  onImport: (mode: ImportMode) => void
}

export function BackupPreviewView({ preview, onChooseFile, onImport }: Props): ReactElement {
  const { today } = useClock()
  const { exportProgress, startBackupExport } = useExport()
  const [mode, setMode] = useState<ImportMode>('merge')
  const { changes, limitMessage } = preview.plans[mode]
  const isReplacing = mode === 'replace'
  return (
    <>
      <ScrollContent>
        <CardGroup>
          <ListRow
            leading={<IconBadge icon="file-document-outline" />}
            title={preview.fileName}
            subtitle={`Exported ${formatRelativeDate(preview.exportedAt, today)}`}
            trailing={
              <AppText variant="smallLabel" color="primary">
                Change
              </AppText>
            }
            onPress={onChooseFile}
          />
        </CardGroup>
        <CardGroup>
          <RadioRow
            title="Merge"
            subtitle="Adds to what’s here and keeps the newer version of each record"
            isSelected={!isReplacing}
            onPress={() => setMode('merge')}
          />
          <RadioRow
            title="Replace"
            subtitle="Leaves only what’s in the file, settings included"
            isSelected={isReplacing}
            onPress={() => setMode('replace')}
          />
        </CardGroup>
        <SectionHeader title="What will change" />
        <ChangeTable changes={changes} />
        {limitMessage && <Notice tone="error" message={limitMessage} />}
        {isReplacing && exportProgress === null && (
          <Button
            mode="surface"
            icon={ICONS.export}
            label="Export first"
            onPress={startBackupExport}
          />
        )}
        <ExportProgressCard progress={exportProgress} />
      </ScrollContent>
      <BottomBar>
        <Button
          mode={isReplacing ? 'destructive' : 'filled'}
          label={isReplacing ? 'Replace my data' : 'Merge into my data'}
          disabled={limitMessage !== null || exportProgress !== null}
          onPress={() => onImport(mode)}
        />
      </BottomBar>
    </>
  )
}
