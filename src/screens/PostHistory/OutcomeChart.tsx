import { AppText } from '@app/components/AppText'
import { Column, Row } from '@app/components/Stack'
import { useColors } from '@app/hooks/useColors'
import { formatShortDate } from '@app/lib/dateFormat'
import type { OutcomeField, PostLog } from '@app/lib/models'
import { OUTCOME_LABELS } from '@app/lib/outcomes'
import { formatNumber } from '@app/lib/text'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

/** `posts` is newest first. */
type Props = { posts: readonly PostLog[]; field: OutcomeField; today: string }

const MAX_BAR_COUNT = 20
const CHART_HEIGHT = 96
const MIN_BAR_HEIGHT = 3

/** One bar for each recent post, oldest first. A post without the outcome has a gray stub. */
export function OutcomeChart({ posts, field, today }: Props): ReactElement {
  const colors = useColors()
  const bars = posts
    .slice(0, MAX_BAR_COUNT)
    .reverse()
    .map(post => ({ id: post.id, value: post[field], date: formatShortDate(post.postedAt, today) }))
  const maxValue = Math.max(...bars.map(bar => bar.value ?? 0))
  const title = `${OUTCOME_LABELS[field]} per post${posts.length > MAX_BAR_COUNT ? `, last ${MAX_BAR_COUNT}` : ''}`
  const spokenValues = bars.map(
    ({ date, value }) => `${date}: ${value === null ? 'not logged' : formatNumber(value)}`,
  )
  return (
    <Column gap={4} accessible role="img" aria-label={`${title}. ${spokenValues.join('; ')}`}>
      <Row>
        <AppText variant="secondary" style={styles.title}>
          {title}
        </AppText>
        {maxValue > 0 && <AppText variant="secondary">highest {formatNumber(maxValue)}</AppText>}
      </Row>
      <Row
        gap={bars.length > 10 ? 4 : 8}
        style={[styles.bars, { borderBottomColor: colors.outlineVariant }]}
      >
        {bars.map(({ id, value }) => (
          <View
            key={id}
            style={[
              styles.bar,
              {
                height: Math.max(MIN_BAR_HEIGHT, value ? (CHART_HEIGHT * value) / maxValue : 0),
                backgroundColor: value === null ? colors.outlineVariant : colors.primary,
              },
            ]}
          />
        ))}
      </Row>
      <Row style={styles.axis}>
        <AppText variant="caption">{bars[0]?.date}</AppText>
        {bars.length > 1 && <AppText variant="caption">{bars.at(-1)?.date}</AppText>}
      </Row>
    </Column>
  )
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  bars: {
    height: CHART_HEIGHT + 1,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    borderBottomWidth: 1,
  },
  bar: { flex: 1, maxWidth: 72, borderTopLeftRadius: 5, borderTopRightRadius: 5 },
  axis: { justifyContent: 'space-between' },
})
