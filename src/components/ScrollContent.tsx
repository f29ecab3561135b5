import { BOTTOM_BAR_HEIGHT, CARD_GAP } from '@app/constants/layout'
import { useScrollPadding } from '@app/hooks/useScrollPadding'
import type { ComponentProps, ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'

/** Keeps the focused field above the keyboard and above a bottom bar that has risen with it. */
export function FormScrollView(
  props: ComponentProps<typeof KeyboardAwareScrollView>,
): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={BOTTOM_BAR_HEIGHT + CARD_GAP}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  )
}

/** The scrolling body of a screen whose content is not a long list. */
export function ScrollContent({ children }: { children: ReactNode }): ReactElement {
  return (
    <FormScrollView tabIndex={0} contentContainerStyle={[styles.content, useScrollPadding()]}>
      {children}
    </FormScrollView>
  )
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: CARD_GAP } })
