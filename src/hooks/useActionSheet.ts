import type { IconName } from '@app/constants/icons'
import { createContext } from 'react'
import { useRequiredContext } from './useRequiredContext'

export type SheetAction = {
  label: string
  icon?: IconName
  isDestructive?: boolean
  /** Marks one option of a choice. Leave it undefined for a command. */
  isSelected?: boolean
  onPress: () => void
}

export type ActionSheetRequest = {
  title: string
  message?: string
  icon?: IconName
  /** Shown as the rows of a menu. */
  options?: SheetAction[]
  /** Shown as buttons, the first one filled, above a button that only closes the sheet. */
  buttons?: SheetAction[]
  cancelLabel?: string
}

export type ShowActionSheet = (request: ActionSheetRequest) => void

export const ActionSheetContext = createContext<ShowActionSheet | null>(null)

/** Returns a function that opens the app's one sheet for menus and confirmations. */
export function useActionSheet(): ShowActionSheet {
  return useRequiredContext(ActionSheetContext, 'ActionSheetContext')
}
