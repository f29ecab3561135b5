import { AppText } from '@app/components/AppText'
import { Button } from '@app/components/Button'
import { Card } from '@app/components/Card'
import { Icon } from '@app/components/Icon'
import { Row } from '@app/components/Stack'
import { Touchable } from '@app/components/Touchable'
import { CARD_GAP } from '@app/constants/layout'
import { useSet } from '@app/hooks/useSets'
import type { TagSet } from '@app/lib/models'
import type { RedundancyKind, RedundantPair } from '@app/lib/redundancy'
import { getSimilarityPercent } from '@app/lib/similarity'
import { formatCount } from '@app/lib/text'
import { useNavigation } from '@react-navigation/native'
import { memo, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'

const KIND_TEXTS: Record<RedundancyKind, { label: string; relation: string }> = {
  identical: { label: 'Identical', relation: 'has the same tags as' },
  subset: { label: 'Subset', relation: 'is a subset of' },
  similar: { label: 'Similar', relation: 'is similar to' },
}

function SetLink({ set }: { set: TagSet }): ReactElement {
  const navigation = useNavigation()
  return (
    <Touchable
      aria-label={`Open ${set.name}`}
      onPress={() => navigation.navigate('SetDetail', { setId: set.id })}
      style={styles.link}
    >
      <AppText variant="title" color="primary" numberOfLines={2} style={styles.fill}>
        {set.name}
      </AppText>
      <AppText variant="secondary">{formatCount(set.tags.length, 'tag')}</AppText>
      <Icon name="chevron-right" />
    </Touchable>
  )
}

export const PairCard = memo(function PairCard({
  pair,
}: {
  pair: RedundantPair
}): ReactElement | null {
  const navigation = useNavigation()
  const { firstSetId, secondSetId, kind } = pair
  const firstSet = useSet(firstSetId)
  const secondSet = useSet(secondSetId)
  if (!firstSet || !secondSet) return null
  return (
    <Card style={styles.card}>
      <Row style={styles.heading}>
        <AppText variant="overline" style={styles.fill}>
          {KIND_TEXTS[kind].label} · {getSimilarityPercent(pair)}% overlap
        </AppText>
        <Button
          isSmall
          mode="text"
          label="Compare"
          aria-label={`Compare ${firstSet.name} with ${secondSet.name}`}
          onPress={() => navigation.navigate('Compare', { firstSetId, secondSetId })}
        />
      </Row>
      <SetLink set={firstSet} />
      <AppText variant="secondary" style={styles.relation}>
        {KIND_TEXTS[kind].relation}
      </AppText>
      <SetLink set={secondSet} />
    </Card>
  )
})

const styles = StyleSheet.create({
  card: { gap: 0, marginBottom: CARD_GAP, paddingTop: 0, paddingBottom: 6, paddingRight: 12 },
  heading: { marginBottom: -4 },
  link: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  fill: { flex: 1 },
  relation: { marginVertical: -3 },
})
