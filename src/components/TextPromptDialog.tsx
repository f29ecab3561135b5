import { useState, type ReactElement, type ReactNode } from 'react'
import { Portal } from 'react-native-paper'
import { AppText } from './AppText'
import { FormDialog } from './FormDialog'
import { TAG_INPUT_PROPS, TextField } from './TextField'

type Props = {
  title: string
  message?: string
  fieldLabel: string
  initialValue?: string
  confirmLabel: string
  isDestructive?: boolean
  /** Returns a message for the user, or null if `text` is acceptable. */
  validate: (text: string) => string | null
  onConfirm: (text: string) => void
  onClose: () => void
  /** Shown between the message and the field. */
  children?: ReactNode
}

function TextPrompt({
  title,
  message,
  fieldLabel,
  initialValue = '',
  confirmLabel,
  isDestructive,
  validate,
  onConfirm,
  onClose,
  children,
}: Props): ReactElement {
  const [text, setText] = useState(initialValue)
  const [hasSubmitted, setHasSubmitted] = useState(false)
  const errorMessage = validate(text)
  const submitText = (): void => {
    if (errorMessage) return setHasSubmitted(true)
    onClose()
    onConfirm(text)
  }
  return (
    <FormDialog
      title={title}
      confirmLabel={confirmLabel}
      isDestructive={isDestructive}
      onConfirm={submitText}
      onClose={onClose}
    >
      {message ? (
        <AppText variant="chip" color="onSurfaceVariant">
          {message}
        </AppText>
      ) : null}
      {children}
      <TextField
        {...TAG_INPUT_PROPS}
        autoFocus
        label={fieldLabel}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        errorMessage={hasSubmitted ? errorMessage : null}
      />
    </FormDialog>
  )
}

/** Asks for one line of text. It is open while it is mounted. */
export function TextPromptDialog(props: Props): ReactElement {
  return (
    <Portal>
      <TextPrompt {...props} />
    </Portal>
  )
}
