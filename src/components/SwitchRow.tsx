import { useColors } from '@app/hooks/useColors'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { ListRow } from './ListRow'

type Props = { title: string; subtitle: string; isOn: boolean; onToggle: () => void }

/** The whole row is the switch. Paper's Switch would be a second control, under 44 points high. */
export function SwitchRow({ isOn, onToggle, ...props }: Props): ReactElement {
  const colors = useColors()
  const indicator = (
    <View
      style={[
        styles.track,
        isOn && styles.on,
        { backgroundColor: isOn ? colors.primary : colors.outline },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
    </View>
  )
  return (
    <ListRow role="switch" aria-checked={isOn} onPress={onToggle} trailing={indicator} {...props} />
  )
}

const styles = StyleSheet.create({
  track: { width: 48, borderRadius: 14, padding: 3 },
  on: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: 11 },
})
