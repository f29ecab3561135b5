import { BottomBar } from '@app/components/BottomBar'
import { Button } from '@app/components/Button'
import { CardList } from '@app/components/CardList'
import { Notice } from '@app/components/Notice'
import { SectionHeader } from '@app/components/SectionHeader'
import { TextPromptDialog } from '@app/components/TextPromptDialog'
import { MAX_SET_COUNT } from '@app/constants/limits'
import { useAppSelector } from '@app/hooks/storeHooks'
import type { SetDraft } from '@app/lib/setDrafts'
import { getNameKeys, validateSetName } from '@app/lib/setNames'
import { formatCount, formatNumber } from '@app/lib/text'
import { selectSets } from '@app/modules/selectors'
import { useState, type ReactElement } from 'react'
import { DraftRow } from './DraftRow'
import { UnusedLinesCard } from './UnusedLinesCard'
import type { SetDocumentState } from './useSetDocument'

type Props = {
  drafts: SetDraft[]
  document: SetDocumentState
  onSave: (drafts: SetDraft[]) => void
}

export function DraftPreview({ drafts, document, onSave }: Props): ReactElement {
  const { unusedLines = [], updateDraft, reset } = document
  const library = useAppSelector(selectSets)
  const [renamedDraft, setRenamedDraft] = useState<SetDraft | null>(null)
  const includedDrafts = drafts.filter(draft => draft.isIncluded)
  const excessCount = library.length + includedDrafts.length - MAX_SET_COUNT

  const validateName = (name: string): string | null =>
    validateSetName(
      name,
      getNameKeys([...library, ...drafts.filter(draft => draft !== renamedDraft)]),
    )
  const header = (
    <>
      {excessCount > 0 && (
        <Notice
          tone="error"
          message={`The library holds up to ${formatNumber(MAX_SET_COUNT)} sets. Skip ${formatNumber(excessCount)} to save the rest.`}
        />
      )}
      {unusedLines.length > 0 && <UnusedLinesCard lines={unusedLines} />}
      <SectionHeader
        title={`${formatCount(drafts.length, 'set')} found`}
        action={<Button isSmall mode="text" label="Start over" onPress={reset} />}
      />
    </>
  )
  return (
    <>
      <CardList
        items={drafts}
        getKey={draft => draft.name}
        renderRow={(draft, index) => (
          <DraftRow
            draft={draft}
            onToggle={() => updateDraft(index, { isIncluded: !draft.isIncluded })}
            onRename={() => setRenamedDraft(draft)}
          />
        )}
        header={header}
      />
      <BottomBar>
        <Button
          label={`Save ${formatCount(includedDrafts.length, 'set')}`}
          disabled={includedDrafts.length === 0 || excessCount > 0}
          onPress={() => onSave(includedDrafts)}
        />
      </BottomBar>
      {renamedDraft && (
        <TextPromptDialog
          title="Rename set"
          fieldLabel="Name"
          initialValue={renamedDraft.name}
          confirmLabel="Rename"
          validate={validateName}
          onConfirm={name =>
            updateDraft(drafts.indexOf(renamedDraft), { name: name.trim(), nameNotice: undefined })
          }
          onClose={() => setRenamedDraft(null)}
        />
      )}
    </>
  )
}
