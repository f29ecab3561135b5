import { useKeyboardHeight } from '@app/hooks/useKeyboardHeight'
import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { Dialog } from 'react-native-paper'
import { AppText } from './AppText'
import { Button } from './Button'
import { Column, Row } from './Stack'

type Props = {
  title: string
  confirmLabel: string
  isDestructive?: boolean
  maxWidth?: number
  /** A control at the start of the row of buttons. */
  extraAction?: ReactNode
  onConfirm: () => void
  onClose: () => void
  children: ReactNode
}

/**
 * A dialog with Cancel and a confirmation, which stays above the keyboard. Render it in a Portal,
 * with the state of its fields inside: a value passed in through a Portal arrives one render late,
 * which moves the cursor of a native text field.
 */
export function FormDialog({
  title,
  confirmLabel,
  isDestructive,
  maxWidth = 420,
  extraAction,
  onConfirm,
  onClose,
  children,
}: Props): ReactElement {
  const marginBottom = useKeyboardHeight()
  return (
    <Dialog visible onDismiss={onClose} style={[styles.dialog, { maxWidth, marginBottom }]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        style={styles.scrollView}
      >
        <AppText variant="headline" role="heading">
          {title}
        </AppText>
        {children}
        <Row wraps gap={0} style={styles.actions}>
          {extraAction}
          <Column isFlexible />
          <Button mode="text" label="Cancel" onPress={onClose} />
          <Button
            mode={isDestructive ? 'destructive' : 'filled'}
            label={confirmLabel}
            onPress={onConfirm}
          />
        </Row>
      </ScrollView>
    </Dialog>
  )
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '94%',
    flexShrink: 1,
    borderRadius: 24,
    marginHorizontal: 0,
  },
  scrollView: { marginTop: 0 },
  content: { padding: 20, gap: 12 },
  actions: { justifyContent: 'flex-end' },
})
