import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'
import { useActionSheet } from './useActionSheet'

/** `action` saves and navigates away, or returns false to keep the form open. */
export type ExitForm = (action: () => boolean | void) => void

/**
 * Asks before any navigation discards the form while `isDirty`. The returned function leaves
 * without asking and runs at most one successful action, so a double tap saves once.
 */
export function useFormExit(isDirty: boolean): ExitForm {
  const navigation = useNavigation()
  const showActionSheet = useActionSheet()
  const isExiting = useRef(false)

  usePreventRemove(isDirty, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action)
    if (isExiting.current) return leaveScreen()
    showActionSheet({
      title: 'Discard changes?',
      message: 'What you entered here hasn’t been saved.',
      buttons: [{ label: 'Discard', isDestructive: true, onPress: leaveScreen }],
      cancelLabel: 'Keep editing',
    })
  })

  return action => {
    if (isExiting.current) return
    isExiting.current = true
    isExiting.current = action() !== false
  }
}
