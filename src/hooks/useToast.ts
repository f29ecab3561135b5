import { createContext } from 'react'
import { useRequiredContext } from './useRequiredContext'

export type ToastAction = { label: string; onPress: () => void }
export type ShowToast = (message: string, action?: ToastAction) => void

export const ToastContext = createContext<ShowToast | null>(null)

/** Returns a function that shows a message in the app's one snackbar. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext')
}
