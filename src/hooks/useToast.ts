import { createContext, useCallback, useEffect, useState } from 'react'
import { useRequiredContext } from './useRequiredContext'

export type ToastAction = { label: string; onPress: () => void }
export type ShowToast = (message: string, action?: ToastAction) => void

export type ToastControls = {
  showToast: ShowToast
  /** Hides the toast if it is the one that offers `action`. */
  withdrawAction: (action: ToastAction) => void
}

export const ToastContext = createContext<ToastControls | null>(null)

/** Returns a function that shows a message in the app's one snackbar. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext').showToast
}

/** Like `useToast`, for an action on component state: its toast goes when the component unmounts. */
export function useLocalActionToast(): (message: string, action: ToastAction) => void {
  const { showToast, withdrawAction } = useRequiredContext(ToastContext, 'ToastContext')
  const [lastAction, setLastAction] = useState<ToastAction>()
  useEffect(() => () => lastAction && withdrawAction(lastAction), [lastAction, withdrawAction])
  return useCallback(
    (message, action) => {
      setLastAction(action)
      showToast(message, action)
    },
    [showToast],
  )
}
