import { CardGroup } from '@app/components/Card'
import { EraseDialog } from '@app/components/EraseDialog'
import { Icon } from '@app/components/Icon'
import { ListRow } from '@app/components/ListRow'
import { ExportProgressCard } from '@app/components/ProgressCard'
import { SectionHeader } from '@app/components/SectionHeader'
import { ICONS } from '@app/constants/icons'
import { useAppDispatch, useAppSelector } from '@app/hooks/storeHooks'
import { useClock } from '@app/hooks/useClock'
import { useExport } from '@app/hooks/useExport'
import { useToast } from '@app/hooks/useToast'
import { formatRelativeDate } from '@app/lib/dateFormat'
import { eraseAllData } from '@app/modules/storageThunks'
import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'

export function DataSection(): ReactElement {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const showToast = useToast()
  const { today } = useClock()
  const lastExportedAt = useAppSelector(state => state.settings.lastExportedAt)
  const hasPosts = useAppSelector(state => state.posts.length > 0)
  const { exportProgress, startBackupExport, startCsvExport } = useExport()
  const [isConfirmingErase, setIsConfirmingErase] = useState(false)

  const eraseData = async (): Promise<void> => {
    const erasure = dispatch(eraseAllData())
    // New screens also drop the searches and filters, which hold the user's text.
    navigation.reset({ index: 0, routes: [{ name: 'MainTabs' }] })
    showToast((await erasure) ? 'All data erased' : 'Couldn’t finish erasing; try again')
  }
  return (
    <>
      <SectionHeader title="Your data" />
      <ExportProgressCard progress={exportProgress} />
      <CardGroup>
        <ListRow
          leading={<Icon name={ICONS.export} color="primary" />}
          title="Export a backup"
          subtitle={
            lastExportedAt
              ? `Last export: ${formatRelativeDate(lastExportedAt, today)}`
              : 'No export yet'
          }
          onPress={startBackupExport}
        />
        <ListRow
          leading={<Icon name="tray-arrow-down" color="primary" />}
          title="Import a backup"
          subtitle="Merge it or replace what’s here"
          onPress={() => navigation.navigate('BackupImport')}
        />
        <ListRow
          leading={<Icon name={ICONS.bulkImport} color="primary" />}
          title="Bring in sets from notes"
          subtitle="Text, Markdown, CSV, TSV or JSON"
          onPress={() => navigation.navigate('BulkImport')}
        />
        <ListRow
          leading={<Icon name="table-large" color="primary" />}
          title="Export history as CSV"
          subtitle={hasPosts ? 'Opens in a spreadsheet' : 'No posts to export yet'}
          disabled={!hasPosts}
          onPress={startCsvExport}
        />
        <ListRow
          leading={<Icon name={ICONS.delete} color="error" />}
          title="Erase all data"
          titleColor="error"
          trailing={null}
          onPress={() => setIsConfirmingErase(true)}
        />
      </CardGroup>
      {isConfirmingErase && (
        <EraseDialog
          isExporting={exportProgress !== null}
          onExport={startBackupExport}
          onErase={() => void eraseData()}
          onClose={() => setIsConfirmingErase(false)}
        />
      )}
    </>
  )
}
