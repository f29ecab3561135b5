import {
  BOTTOM_BAR_HEIGHT,
  CARD_RADIUS,
  MAX_TEXT_SCALE,
  MIN_TOUCH_SIZE,
} from '@app/constants/layout'
import { useContentPadding } from '@app/hooks/useContentPadding'
import { useKeyboardHeight } from '@app/hooks/useKeyboardHeight'
import { ToastContext, type ToastAction, type ToastControls } from '@app/hooks/useToast'
import { BOLD_FONT } from '@app/theme'
import uniqueId from 'lodash/uniqueId'
import { useMemo, useState, type ReactElement, type ReactNode } from 'react'
import { AccessibilityInfo, StyleSheet } from 'react-native'
import { Snackbar } from 'react-native-paper'

type Toast = { key: string; message: string; action?: ToastAction }

const MIN_DURATION_MS = 3_000
const ACTION_DURATION_MS = 8_000
const READING_MS_PER_CHARACTER = 80

export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null)
  const keyboardHeight = useKeyboardHeight()
  const paddingHorizontal = useContentPadding()
  const controls = useMemo<ToastControls>(
    () => ({
      showToast(message, action) {
        setToast({ key: uniqueId(), message, action })
        AccessibilityInfo.announceForAccessibility(message)
      },
      withdrawAction: action => setToast(current => (current?.action === action ? null : current)),
    }),
    [],
  )

  // An action may show another toast, which the dismissal of its own must not remove.
  const dismissToast = (): void => setToast(current => (current === toast ? null : current))
  return (
    <ToastContext value={controls}>
      {children}
      {toast && (
        <Snackbar
          key={toast.key}
          visible
          duration={
            toast.action
              ? ACTION_DURATION_MS
              : Math.max(MIN_DURATION_MS, toast.message.length * READING_MS_PER_CHARACTER)
          }
          onDismiss={dismissToast}
          action={
            toast.action && {
              ...toast.action,
              labelStyle: styles.actionLabel,
              contentStyle: styles.action,
            }
          }
          accessibilityLiveRegion="none"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          wrapperStyle={{ bottom: BOTTOM_BAR_HEIGHT + keyboardHeight, paddingHorizontal }}
          style={styles.snackbar}
        >
          {toast.message}
        </Snackbar>
      )}
    </ToastContext>
  )
}

const styles = StyleSheet.create({
  snackbar: { borderRadius: CARD_RADIUS, marginHorizontal: 0 },
  action: { minHeight: MIN_TOUCH_SIZE },
  actionLabel: { fontFamily: BOLD_FONT },
})
