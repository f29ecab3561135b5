import { FormDialog } from '@app/components/FormDialog'
import { IconButton } from '@app/components/IconButton'
import { MAX_CONTENT_WIDTH } from '@app/constants/layout'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { en, registerTranslation, TimePicker } from 'react-native-paper-dates'

registerTranslation('en', en)

type Props = {
  initialTime: Date
  uses24HourClock: boolean
  onSelect: (hours: number, minutes: number) => void
  onClose: () => void
}

/** The library's own modal is wider than a small phone, and its buttons are under 44 points. */
export function TimeDialog({
  initialTime,
  uses24HourClock,
  onSelect,
  onClose,
}: Props): ReactElement {
  const [time, setTime] = useState({
    hours: initialTime.getHours(),
    minutes: initialTime.getMinutes(),
  })
  const [focusedField, setFocusedField] = useState<'hours' | 'minutes'>('hours')
  const [isTyping, setIsTyping] = useState(false)
  const confirmTime = (): void => {
    onClose()
    // The picker reports midnight as hour 24, which would move the post to the next day.
    onSelect(time.hours % 24, time.minutes)
  }
  return (
    <FormDialog
      title="Time posted"
      confirmLabel="Set time"
      maxWidth={MAX_CONTENT_WIDTH}
      extraAction={
        <IconButton
          icon={isTyping ? 'clock-outline' : 'keyboard-outline'}
          label={isTyping ? 'Use the clock' : 'Type the time'}
          onPress={() => setIsTyping(!isTyping)}
        />
      }
      onConfirm={confirmTime}
      onClose={onClose}
    >
      <View style={styles.picker}>
        <TimePicker
          {...time}
          locale="en"
          use24HourClock={uses24HourClock}
          inputType={isTyping ? 'keyboard' : 'picker'}
          focused={focusedField}
          onFocusInput={setFocusedField}
          onChange={({ hours, minutes, focused }) => {
            setTime({ hours, minutes })
            if (focused) setFocusedField(focused)
          }}
        />
      </View>
    </FormDialog>
  )
}

const styles = StyleSheet.create({ picker: { alignItems: 'center' } })
