import { AppText } from '@app/components/AppText'
import { Row } from '@app/components/Stack'
import { CARD_RADIUS } from '@app/constants/layout'
import { useColors } from '@app/hooks/useColors'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

const COLUMN_TITLES = ['Only in A', 'Shared', 'Only in B']
const SHARED_COLUMN_INDEX = 1

/** `cells` has the tag counts of the three columns in the header row, else one tag of each. */
type Props = { cells: (string | undefined)[]; isHeader: boolean; isLast: boolean }

/** One row of the three columns, so that 200 tags scroll as a virtualized list. */
export function ColumnRow({ cells, isHeader, isLast }: Props): ReactElement {
  const colors = useColors()
  return (
    <Row
      gap={0}
      style={[
        styles.row,
        isHeader && styles.header,
        isLast && styles.last,
        { backgroundColor: colors.surface },
      ]}
    >
      {COLUMN_TITLES.map((title, index) => {
        const text = cells[index]
        const isShared = index === SHARED_COLUMN_INDEX
        const color = isShared ? 'onPrimaryContainer' : undefined
        return (
          <View
            key={title}
            {...(text !== undefined && {
              accessible: true,
              role: 'group',
              'aria-label': `${title}: ${text}`,
            })}
            style={[
              styles.cell,
              isHeader && styles.headerCell,
              isLast && styles.lastCell,
              isShared && { backgroundColor: colors.primaryContainer },
            ]}
          >
            {isHeader && (
              <AppText variant="overline" color={color}>
                {title}
              </AppText>
            )}
            <AppText variant={isHeader ? 'statistic' : 'secondary'} color={color ?? 'onSurface'}>
              {text}
            </AppText>
          </View>
        )
      })}
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  header: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  last: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
  cell: { flex: 1, paddingLeft: 10, paddingRight: 4, paddingVertical: 5 },
  headerCell: { paddingTop: 12 },
  lastCell: { paddingBottom: 14 },
})
