import { AppText } from '@app/components/AppText'
import { Card } from '@app/components/Card'
import { Row } from '@app/components/Stack'
import { useColors } from '@app/hooks/useColors'
import { getSimilarityPercent, type Comparison } from '@app/lib/similarity'
import { formatCount } from '@app/lib/text'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

export function OverlapCard({ comparison }: { comparison: Comparison }): ReactElement {
  const { primary, outlineVariant } = useColors()
  const { onlyInA, sharedCount, onlyInB, unionCount } = comparison
  const segments = [
    { key: 'onlyInA', flex: onlyInA.length, backgroundColor: outlineVariant },
    { key: 'shared', flex: sharedCount, backgroundColor: primary },
    { key: 'onlyInB', flex: onlyInB.length, backgroundColor: outlineVariant },
  ].filter(segment => segment.flex > 0)
  return (
    <Card style={styles.card}>
      <Row gap={10}>
        <AppText variant="largeStatistic" color="primary">
          {getSimilarityPercent(comparison)}%
        </AppText>
        <AppText variant="secondary" style={styles.description}>
          overlap: {sharedCount} of {formatCount(unionCount, 'tag')} shared
        </AppText>
      </Row>
      <Row gap={3}>
        {segments.map(({ key, ...style }) => (
          <View key={key} style={[styles.segment, style]} />
        ))}
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingTop: 10 },
  description: { flex: 1, paddingTop: 8 },
  segment: { height: 10, borderRadius: 5 },
})
