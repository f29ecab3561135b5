import { AppText } from '@app/components/AppText'
import { Button } from '@app/components/Button'
import { CalendarSheet } from '@app/components/CalendarSheet'
import { CardGroup } from '@app/components/Card'
import { Icon } from '@app/components/Icon'
import { IconButton } from '@app/components/IconButton'
import { TabScreen } from '@app/components/Screen'
import { ScrollContent } from '@app/components/ScrollContent'
import { Row } from '@app/components/Stack'
import { Touchable } from '@app/components/Touchable'
import { useAppDispatch, useAppSelector } from '@app/hooks/storeHooks'
import { useClock } from '@app/hooks/useClock'
import { useDevice } from '@app/hooks/useDevice'
import { useToast } from '@app/hooks/useToast'
import { addDays, getWeekDates } from '@app/lib/calendar'
import { formatWeekRange, getWeekdayNames } from '@app/lib/dateFormat'
import { getLoggedSetIdsByDate } from '@app/lib/plan'
import { formatCount } from '@app/lib/text'
import { copyPreviousWeek } from '@app/modules/planThunks'
import { selectPosts } from '@app/modules/selectors'
import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { PlannerDayRow } from './PlannerDayRow'

/** One week of planned sets and notes, in the locale's weekday order. */
export function PlannerScreen(): ReactElement {
  const dispatch = useAppDispatch()
  const showToast = useToast()
  const firstWeekday = useDevice().getFirstWeekday()
  const { today } = useClock()
  const posts = useAppSelector(selectPosts)
  // Null follows today, also across midnight.
  const [chosenDate, setChosenDate] = useState<string | null>(null)
  const [isPickingWeek, setIsPickingWeek] = useState(false)
  const weekDates = getWeekDates(chosenDate ?? today, firstWeekday)
  const [firstDate = today] = weekDates
  const loggedSetIdsByDate = getLoggedSetIdsByDate(posts, firstDate, weekDates.length)
  const weekdayNames = getWeekdayNames(firstWeekday)
  const weekRange = formatWeekRange(firstDate, today)

  const fillFromPreviousWeek = (): void => {
    const dayCount = dispatch(copyPreviousWeek(weekDates))
    showToast(
      dayCount > 0
        ? `Filled ${formatCount(dayCount, 'empty day')}`
        : 'The previous week has nothing for the empty days',
    )
  }
  const thisWeekButton = !weekDates.includes(today) && (
    <IconButton
      icon="calendar-today-outline"
      color="onHeader"
      label="This week"
      onPress={() => setChosenDate(null)}
    />
  )
  return (
    <TabScreen title="Planner" startAction={thisWeekButton}>
      <ScrollContent>
        <Row gap={0} style={styles.weekRow}>
          <IconButton
            icon="chevron-left"
            color="primary"
            label="Previous week"
            onPress={() => setChosenDate(addDays(firstDate, -7))}
          />
          <Touchable
            aria-label={`Choose a week: ${weekRange}`}
            onPress={() => setIsPickingWeek(true)}
            style={styles.weekButton}
          >
            <AppText variant="title" style={styles.weekRange}>
              {weekRange}
            </AppText>
            <Icon name="menu-down" color="onSurface" />
          </Touchable>
          <IconButton
            icon="chevron-right"
            color="primary"
            label="Next week"
            onPress={() => setChosenDate(addDays(firstDate, 7))}
          />
        </Row>
        <CardGroup>
          {weekDates.map((date, index) => (
            <PlannerDayRow
              key={date}
              date={date}
              weekdayName={weekdayNames[index]}
              today={today}
              loggedSetIds={loggedSetIdsByDate.get(date)}
            />
          ))}
        </CardGroup>
        <Button
          mode="text"
          icon="calendar-refresh-outline"
          label="Copy previous week"
          onPress={fillFromPreviousWeek}
        />
      </ScrollContent>
      {isPickingWeek && (
        <CalendarSheet
          label="Choose a week"
          today={today}
          selectedDates={weekDates}
          onSelect={setChosenDate}
          onClose={() => setIsPickingWeek(false)}
        />
      )}
    </TabScreen>
  )
}

const styles = StyleSheet.create({
  weekRow: { marginVertical: -8, marginHorizontal: -8 },
  weekButton: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  weekRange: { flexShrink: 1, textAlign: 'center' },
})
