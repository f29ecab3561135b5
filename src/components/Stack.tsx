import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

type Props = ViewProps & { gap?: number; isFlexible?: boolean }

/** Lays out children side by side, vertically centered. `isFlexible` fills the free space. */
export function Row({
  gap = 8,
  isFlexible,
  wraps,
  style,
  ...props
}: Props & { wraps?: boolean }): ReactElement {
  return (
    <View
      style={[
        styles.row,
        { columnGap: gap },
        isFlexible && styles.flexible,
        wraps && styles.wrapping,
        style,
      ]}
      {...props}
    />
  )
}

/** Lays out children one below the other. */
export function Column({ gap = 0, isFlexible, style, ...props }: Props): ReactElement {
  return <View style={[{ gap }, isFlexible && styles.flexible, style]} {...props} />
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1 },
  wrapping: { flexWrap: 'wrap' },
})
