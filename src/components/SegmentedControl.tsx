import { useColors } from '@app/hooks/useColors'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { Row } from './Stack'
import { Touchable } from './Touchable'

type Props<Value extends string> = {
  label: string
  options: Record<Value, string>
  value: Value
  onChange: (value: Value) => void
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const colors = useColors()
  return (
    <Row
      role="tablist"
      aria-label={label}
      gap={0}
      style={[styles.track, { backgroundColor: colors.surface }]}
    >
      {(Object.keys(options) as Value[]).map(option => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={styles.touchArea}
        >
          <View style={[styles.segment, option === value && { backgroundColor: colors.primary }]}>
            <AppText
              variant="smallLabel"
              color={option === value ? 'onPrimary' : 'onSurfaceVariant'}
            >
              {options[option]}
            </AppText>
          </View>
        </Touchable>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  track: { borderRadius: 22 },
  touchArea: { flex: 1, padding: 4 },
  segment: { minHeight: 36, borderRadius: 18, alignItems: 'center', justifyContent: 'center' },
})
