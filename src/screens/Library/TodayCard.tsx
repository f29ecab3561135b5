import { AppText } from '@app/components/AppText'
import { Button } from '@app/components/Button'
import { Card } from '@app/components/Card'
import { IconButton } from '@app/components/IconButton'
import { Row } from '@app/components/Stack'
import { Touchable } from '@app/components/Touchable'
import { ICONS } from '@app/constants/icons'
import { useAppSelector } from '@app/hooks/storeHooks'
import { useCopyTags } from '@app/hooks/useCopyTags'
import { useIsCompact } from '@app/hooks/useIsCompact'
import { useSets } from '@app/hooks/useSets'
import { formatLongDate } from '@app/lib/dateFormat'
import type { TagSet } from '@app/lib/models'
import { formatCount } from '@app/lib/text'
import { selectPlanByDate } from '@app/modules/selectors'
import { useNavigation } from '@react-navigation/native'
import { memo, type ReactElement, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

const SHOWN_SET_COUNT = 5
const MAX_INLINE_NOTE_LENGTH = 40

function PlannedSetRow({ set, children }: { set: TagSet; children: ReactNode }): ReactElement {
  const navigation = useNavigation()
  const { copyWithToast } = useCopyTags()
  const echoCutLabel = `Echo Cut today’s set ${set.name}`
  const openEchoCut = (): void => navigation.navigate('EchoCut', { setId: set.id })
  return (
    <Row gap={6}>
      <Touchable
        accessibilityHint="Opens today’s set"
        onPress={() => navigation.navigate('SetDetail', { setId: set.id })}
        style={styles.name}
      >
        <AppText variant="title" color="primary" numberOfLines={2}>
          {set.name}
        </AppText>
        {children}
      </Touchable>
      <IconButton
        isTonal
        icon={ICONS.copy}
        label={`Copy today’s set ${set.name}`}
        disabled={set.tags.length === 0}
        onPress={() => void copyWithToast(set, set.id)}
      />
      {useIsCompact() ? (
        <IconButton isTonal icon={ICONS.echoCut} label={echoCutLabel} onPress={openEchoCut} />
      ) : (
        <Button
          isSmall
          icon={ICONS.echoCut}
          label="Echo Cut"
          aria-label={echoCutLabel}
          onPress={openEchoCut}
        />
      )}
    </Row>
  )
}

export const TodayCard = memo(function TodayCard({
  today,
}: {
  today: string
}): ReactElement | null {
  const navigation = useNavigation()
  const entry = useAppSelector(state => selectPlanByDate(state).get(today))
  const sets = useSets(entry?.setIds ?? [])
  if (sets.length === 0 && !entry?.note) return null

  const note = entry?.note ? (
    <AppText variant="secondary" numberOfLines={3}>
      {entry.note}
    </AppText>
  ) : null
  const hasInlineNote = sets.length === 1 && (entry?.note.length ?? 0) <= MAX_INLINE_NOTE_LENGTH
  return (
    <Card style={styles.card}>
      <AppText variant="overline" role="heading">
        Today · {formatLongDate(today, today)}
      </AppText>
      {sets.slice(0, SHOWN_SET_COUNT).map(set => (
        <PlannedSetRow key={set.id} set={set}>
          {hasInlineNote && note}
        </PlannedSetRow>
      ))}
      {sets.length > SHOWN_SET_COUNT && (
        <Button
          isSmall
          mode="text"
          label={`See all ${formatCount(sets.length, 'set')}`}
          onPress={() => navigation.navigate('PlanDay', { date: today })}
        />
      )}
      {!hasInlineNote && note}
    </Card>
  )
})

const styles = StyleSheet.create({ card: { gap: 4, paddingVertical: 12 }, name: { flex: 1 } })
