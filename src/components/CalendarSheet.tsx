import { MIN_TOUCH_SIZE } from '@app/constants/layout'
import { useColors } from '@app/hooks/useColors'
import { useDevice } from '@app/hooks/useDevice'
import { addMonths } from '@app/lib/calendar'
import { formatLongDate, formatMonth, getWeekdayNames } from '@app/lib/dateFormat'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Calendar, type DateData } from 'react-native-calendars'
import { AppText } from './AppText'
import { IconButton } from './IconButton'
import { Sheet } from './Sheet'
import { Row } from './Stack'
import { Touchable } from './Touchable'

type Props = {
  label: string
  today: string
  /** One date, or the dates of a week. */
  selectedDates: readonly string[]
  onSelect: (date: string) => void
  onClose: () => void
}

type DayProps = {
  date: DateData
  today: string
  isSelected: boolean
  onSelect: (date: string) => void
}

// `dateString` is the local date. The `timestamp` of DateData is UTC, and unused.
function CalendarDay({
  date: { dateString, day },
  today,
  isSelected,
  onSelect,
}: DayProps): ReactElement {
  const { primary } = useColors()
  const isToday = dateString === today
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatLongDate(dateString, today)}
      onPress={() => onSelect(dateString)}
      style={styles.day}
    >
      <View
        style={[
          styles.circle,
          isToday && { borderColor: primary },
          isSelected && { backgroundColor: primary },
        ]}
      >
        <AppText
          variant={isToday ? 'label' : 'body'}
          color={isSelected ? 'onPrimary' : 'onSurface'}
        >
          {day}
        </AppText>
      </View>
    </Touchable>
  )
}

export function CalendarSheet({
  label,
  today,
  selectedDates,
  onSelect,
  onClose,
}: Props): ReactElement {
  const { surface } = useColors()
  const firstWeekday = useDevice().getFirstWeekday()
  const [monthDate, setMonthDate] = useState(selectedDates[0] ?? today)
  const selectDate = (date: string): void => {
    onClose()
    onSelect(date)
  }
  return (
    <Sheet label={label} onClose={onClose}>
      <Row style={styles.monthRow}>
        <IconButton
          icon="chevron-left"
          color="primary"
          label="Previous month"
          onPress={() => setMonthDate(addMonths(monthDate, -1))}
        />
        <AppText variant="title" role="heading">
          {formatMonth(monthDate)}
        </AppText>
        <IconButton
          icon="chevron-right"
          color="primary"
          label="Next month"
          onPress={() => setMonthDate(addMonths(monthDate, 1))}
        />
      </Row>
      <Calendar
        // The calendar reads its month and theme only when it mounts.
        key={monthDate + surface}
        current={monthDate}
        firstDay={firstWeekday}
        hideExtraDays
        style={styles.calendar}
        theme={{ calendarBackground: surface, weekVerticalMargin: 0 }}
        customHeader={() => <WeekdayNames firstWeekday={firstWeekday} />}
        dayComponent={({ date }: { date?: DateData }) =>
          date && (
            <CalendarDay
              date={date}
              today={today}
              isSelected={selectedDates.includes(date.dateString)}
              onSelect={selectDate}
            />
          )
        }
      />
    </Sheet>
  )
}

function WeekdayNames({ firstWeekday }: { firstWeekday: number }): ReactElement {
  return (
    <Row gap={0} aria-hidden style={styles.weekdays}>
      {getWeekdayNames(firstWeekday).map(name => (
        <AppText key={name} variant="overline" style={styles.weekday}>
          {name}
        </AppText>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  monthRow: { justifyContent: 'space-between', paddingHorizontal: 8 },
  // Room for the weekday names and six weeks, so that the arrows stay put from month to month.
  calendar: { minHeight: 7 * MIN_TOUCH_SIZE },
  weekdays: { paddingVertical: 8 },
  weekday: { flex: 1, textAlign: 'center' },
  day: { alignItems: 'center' },
  circle: {
    width: 40,
    height: 40,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: 'transparent',
    alignItems: 'center',
    justifyContent: 'center',
  },
})
