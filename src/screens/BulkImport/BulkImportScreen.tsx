import { Screen } from '@app/components/Screen'
import { SET_LIMIT_MESSAGE } from '@app/constants/messages'
import { useAppDispatch } from '@app/hooks/storeHooks'
import { useDevice } from '@app/hooks/useDevice'
import { useFormExit } from '@app/hooks/useFormExit'
import { useToast } from '@app/hooks/useToast'
import type { SetDraft } from '@app/lib/setDrafts'
import { formatCount } from '@app/lib/text'
import { createSets } from '@app/modules/setThunks'
import type { StackProps } from '@app/navigation/routes'
import { useState, type ReactElement } from 'react'
import { DraftPreview } from './DraftPreview'
import { SourceForm } from './SourceForm'
import { useSetDocument } from './useSetDocument'

/** Finds sets in pasted notes or a file, previews them and saves them all at once. */
export function BulkImportScreen({ navigation }: StackProps<'BulkImport'>): ReactElement {
  const dispatch = useAppDispatch()
  const device = useDevice()
  const showToast = useToast()
  const document = useSetDocument()
  const [text, setText] = useState('')
  const exitForm = useFormExit(text !== '' || document.drafts !== undefined)

  const saveDrafts = (drafts: SetDraft[]): boolean => {
    const createdSets = dispatch(createSets(drafts))
    showToast(createdSets ? `${formatCount(createdSets.length, 'set')} added` : SET_LIMIT_MESSAGE)
    if (!createdSets) return false
    device.playHaptic('success')
    navigation.popTo('MainTabs', { screen: 'Library' })
    return true
  }
  return (
    <Screen title="Bring in sets">
      {document.drafts ? (
        <DraftPreview
          drafts={document.drafts}
          document={document}
          onSave={drafts => exitForm(() => saveDrafts(drafts))}
        />
      ) : (
        <SourceForm text={text} onTextChange={setText} document={document} />
      )}
    </Screen>
  )
}
