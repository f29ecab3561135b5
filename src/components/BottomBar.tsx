import { BOTTOM_BAR_HEIGHT } from '@app/constants/layout'
import { useColors } from '@app/hooks/useColors'
import { useContentPadding } from '@app/hooks/useContentPadding'
import { Children, type ReactElement, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Column, Row } from './Stack'

const PADDING = 10

/** Holds a screen's main actions at equal widths, and rises with the keyboard. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const { surface, outlineVariant } = useColors()
  const { bottom } = useSafeAreaInsets()
  const paddingHorizontal = useContentPadding()
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <Row
        gap={10}
        style={[
          styles.bar,
          {
            backgroundColor: surface,
            borderTopColor: outlineVariant,
            paddingHorizontal,
            paddingBottom: PADDING + bottom,
          },
        ]}
      >
        {Children.map(children, child => child && <Column isFlexible>{child}</Column>)}
      </Row>
    </KeyboardStickyView>
  )
}

const styles = StyleSheet.create({
  bar: { minHeight: BOTTOM_BAR_HEIGHT, borderTopWidth: 1, paddingTop: PADDING },
})
