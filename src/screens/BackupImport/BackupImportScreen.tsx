import { Button } from '@app/components/Button'
import { EmptyState } from '@app/components/EmptyState'
import { Notice } from '@app/components/Notice'
import { ProgressCard } from '@app/components/ProgressCard'
import { Screen } from '@app/components/Screen'
import { ScrollContent } from '@app/components/ScrollContent'
import { useAppDispatch } from '@app/hooks/storeHooks'
import { useToast } from '@app/hooks/useToast'
import type { ImportMode } from '@app/lib/backup/importPlan'
import { importBackup } from '@app/modules/storageThunks'
import type { StackProps } from '@app/navigation/routes'
import type { ReactElement } from 'react'
import { BackupPreviewView } from './BackupPreviewView'
import { useBackupPreview } from './useBackupPreview'

/** Checks a backup file, previews its effect, then merges it or replaces the data with it. */
export function BackupImportScreen({ navigation }: StackProps<'BackupImport'>): ReactElement {
  const dispatch = useAppDispatch()
  const showToast = useToast()
  const { preview, errorMessage, progress, chooseFile } = useBackupPreview()

  const renderContent = (): ReactElement => {
    if (progress !== null) {
      return (
        <ScrollContent>
          <ProgressCard label="Checking the file" progress={progress} />
        </ScrollContent>
      )
    }
    if (preview) {
      const applyImport = async (mode: ImportMode): Promise<void> => {
        navigation.popTo('MainTabs', { screen: 'Library' })
        if (await dispatch(importBackup(preview.plans[mode].data, mode)))
          showToast('Backup imported')
      }
      return (
        <BackupPreviewView
          preview={preview}
          onChooseFile={() => void chooseFile()}
          onImport={mode => void applyImport(mode)}
        />
      )
    }
    return (
      <ScrollContent>
        {errorMessage && (
          <Notice tone="error" title="Not imported. Nothing has changed." message={errorMessage} />
        )}
        <EmptyState
          illustration="tray-arrow-down"
          title="Choose a backup"
          message="Pick a file exported from Sharpset. You’ll see what it changes before anything happens."
        >
          <Button icon="file-outline" label="Choose a file" onPress={() => void chooseFile()} />
        </EmptyState>
      </ScrollContent>
    )
  }
  return <Screen title="Import a backup">{renderContent()}</Screen>
}
