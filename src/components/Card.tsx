import { CARD_GAP, CARD_PADDING, CARD_RADIUS } from '@app/constants/layout'
import { useColors } from '@app/hooks/useColors'
import { Children, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

/** A padded surface for free content. */
export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.card, { backgroundColor: useColors().surface }, style]} {...props} />
}

type SegmentProps = { isFirst: boolean; isLast: boolean; children: ReactNode }

/** One row of a grouped card. Virtualized lists draw their card one segment at a time. */
export function CardSegment({ isFirst, isLast, children }: SegmentProps): ReactElement {
  const { surface, outlineVariant } = useColors()
  return (
    <View
      style={[
        { backgroundColor: surface, borderTopColor: outlineVariant },
        isFirst ? styles.first : styles.divided,
        isLast && styles.last,
      ]}
    >
      {children}
    </View>
  )
}

/** A grouped card with a divider between its children. */
export function CardGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children) as ReactElement[]
  return (
    <View>
      {rows.map((row, index) => (
        <CardSegment key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSegment>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, padding: CARD_PADDING, gap: CARD_GAP },
  first: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  last: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
  divided: { borderTopWidth: 1 },
})
