import { AppText } from '@app/components/AppText'
import { Icon } from '@app/components/Icon'
import { Column } from '@app/components/Stack'
import { TagChip } from '@app/components/TagChip'
import { ChipWrap } from '@app/components/TagChips'
import { Touchable } from '@app/components/Touchable'
import { useAppSelector } from '@app/hooks/storeHooks'
import { useColors } from '@app/hooks/useColors'
import { useSets } from '@app/hooks/useSets'
import { formatLongDate } from '@app/lib/dateFormat'
import { isEmptyPlanEntry } from '@app/lib/plan'
import { formatNumber } from '@app/lib/text'
import { selectPlanByDate } from '@app/modules/selectors'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

type Props = {
  date: string
  weekdayName?: string
  today: string
  loggedSetIds?: ReadonlySet<string>
}

const SHOWN_SET_COUNT = 8

export function PlannerDayRow({ date, weekdayName, today, loggedSetIds }: Props): ReactElement {
  const navigation = useNavigation()
  const { primary } = useColors()
  const entry = useAppSelector(state => selectPlanByDate(state).get(date))
  const sets = useSets(entry?.setIds ?? [])
  const isToday = date === today
  const isEmpty = isEmptyPlanEntry(entry)
  const spokenParts = [
    formatLongDate(date, today),
    isToday && 'today',
    ...sets.map(set => (loggedSetIds?.has(set.id) ? `${set.name} (logged)` : set.name)),
    isEmpty ? 'nothing planned' : entry?.note,
  ]
  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('PlanDay', { date })}
      style={styles.row}
    >
      <Column style={styles.date}>
        <AppText variant="overline">{weekdayName}</AppText>
        <View style={[styles.dayNumber, isToday && { backgroundColor: primary }]}>
          <AppText
            variant="label"
            color={isToday ? 'onPrimary' : 'onSurface'}
            style={styles.dayNumberText}
          >
            {Number(date.slice(-2))}
          </AppText>
        </View>
      </Column>
      <Column isFlexible gap={4}>
        {isEmpty && <AppText color="onSurfaceVariant">Add a set</AppText>}
        {sets.length > 0 && (
          <ChipWrap>
            {sets.slice(0, SHOWN_SET_COUNT).map(set => (
              <TagChip
                key={set.id}
                label={set.name}
                icon={loggedSetIds?.has(set.id) ? 'check' : undefined}
                numberOfLines={1}
              />
            ))}
            {sets.length > SHOWN_SET_COUNT && (
              <TagChip
                tone="outlined"
                label={`${formatNumber(sets.length - SHOWN_SET_COUNT)} more`}
              />
            )}
          </ChipWrap>
        )}
        {entry?.note ? <AppText variant="secondary">{entry.note}</AppText> : null}
      </Column>
      <Icon name={isEmpty ? 'plus' : 'chevron-right'} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 9,
  },
  date: { minWidth: 46, alignItems: 'center' },
  dayNumber: {
    minWidth: 32,
    minHeight: 32,
    borderRadius: 24,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dayNumberText: { fontSize: 18 },
})
