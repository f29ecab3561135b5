import { CalendarSheet } from '@app/components/CalendarSheet'
import { Icon } from '@app/components/Icon'
import { ListRow } from '@app/components/ListRow'
import { useClock } from '@app/hooks/useClock'
import { getLocalDate, setLocalDate, setLocalTime } from '@app/lib/calendar'
import { formatDayHeading, formatTime } from '@app/lib/dateFormat'
import { useState, type ReactElement } from 'react'
import { Portal } from 'react-native-paper'
import { TimeDialog } from './TimeDialog'

type Props = { postedAt: string; onChange: (postedAt: string) => void }

export function DateRow({ postedAt, onChange }: Props): ReactElement {
  const { now, today } = useClock()
  const [isPicking, setIsPicking] = useState(false)
  const date = getLocalDate(postedAt)
  const dateText = formatDayHeading(date, today)
  const futureText =
    postedAt > now ? 'Future date: counts in Echo Cut, not yet as a use' : undefined
  return (
    <>
      <ListRow
        aria-label={[`Date: ${dateText}`, futureText].filter(Boolean).join('. ')}
        leading={<Icon name="calendar-outline" />}
        title={dateText}
        subtitle={futureText}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <CalendarSheet
          label="Choose the date"
          today={today}
          selectedDates={[date]}
          onSelect={nextDate => onChange(setLocalDate(postedAt, nextDate))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  )
}

export function TimeRow({ postedAt, onChange }: Props): ReactElement {
  const { uses24HourClock } = useClock()
  const [isPicking, setIsPicking] = useState(false)

  const timeText = formatTime(postedAt, uses24HourClock)
  return (
    <>
      <ListRow
        aria-label={`Time: ${timeText}`}
        leading={<Icon name="clock-outline" />}
        title={timeText}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <Portal>
          <TimeDialog
            initialTime={new Date(postedAt)}
            uses24HourClock={uses24HourClock}
            onSelect={(hours, minutes) => onChange(setLocalTime(postedAt, hours, minutes))}
            onClose={() => setIsPicking(false)}
          />
        </Portal>
      )}
    </>
  )
}
