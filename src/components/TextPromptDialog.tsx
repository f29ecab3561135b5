import { useState, type ReactElement, type ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { Dialog, Portal } from 'react-native-paper'
import { AppText } from './AppText'
import { Button } from './Button'
import { Row } from './Stack'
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

/** Asks for one line of text. It is open while it is mounted. */
export function TextPromptDialog({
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
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0))
  const errorMessage = validate(text)
  const submitText = (): void => {
    if (errorMessage) return setHasSubmitted(true)
    onClose()
    onConfirm(text)
  }
  return (
    <Portal>
      <Dialog visible onDismiss={onClose} style={[styles.dialog, { marginBottom: keyboardHeight }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          style={styles.scrollView}
        >
          <AppText variant="headline" role="heading">
            {title}
          </AppText>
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
          <Row wraps style={styles.actions}>
            <Button mode="text" label="Cancel" onPress={onClose} />
            <Button
              mode={isDestructive ? 'destructive' : 'filled'}
              label={confirmLabel}
              onPress={submitText}
            />
          </Row>
        </ScrollView>
      </Dialog>
    </Portal>
  )
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: 420,
    flexShrink: 1,
    borderRadius: 24,
    marginHorizontal: 0,
  },
  scrollView: { marginTop: 0 },
  content: { padding: 20, gap: 12 },
  actions: { justifyContent: 'flex-end' },
})
