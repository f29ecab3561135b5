import { ICONS } from '@app/constants/icons'
import type { ReactElement } from 'react'
import { Button } from './Button'
import { TextPromptDialog } from './TextPromptDialog'

type Props = {
  isExporting: boolean
  onExport: () => void
  onErase: () => void
  onClose: () => void
}

const CONFIRMATION_WORD = 'ERASE'

export function EraseDialog({ isExporting, onExport, onErase, onClose }: Props): ReactElement {
  const validateConfirmation = (text: string): string | null => {
    if (isExporting) return 'Wait for the export to finish.'
    return text.trim().toUpperCase() === CONFIRMATION_WORD
      ? null
      : `Type ${CONFIRMATION_WORD} to go on.`
  }
  return (
    <TextPromptDialog
      title="Erase all data?"
      message="Every set, post, plan and setting on this phone will be gone for good."
      fieldLabel={`Type ${CONFIRMATION_WORD} to confirm`}
      confirmLabel="Erase"
      isDestructive
      validate={validateConfirmation}
      onConfirm={onErase}
      onClose={onClose}
    >
      <Button
        mode="tonal"
        icon={ICONS.export}
        label={isExporting ? 'Exporting…' : 'Export first'}
        disabled={isExporting}
        onPress={onExport}
      />
    </TextPromptDialog>
  )
}
