import { useColors } from '@app/hooks/useColors'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Row } from './Stack'
import { Touchable, type TouchableProps } from './Touchable'

/** With the role "button", the chip opens a menu and shows its current choice. */
type Props = TouchableProps & {
  label: string
  isSelected: boolean
  role: 'radio' | 'checkbox' | 'button'
}

export function FilterChip({ label, isSelected, role, ...props }: Props): ReactElement {
  const colors = useColors()
  const color = isSelected ? 'onPrimary' : 'onSurfaceVariant'
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.touchArea}
      {...props}
    >
      <Row
        gap={0}
        style={[styles.chip, { backgroundColor: isSelected ? colors.primary : colors.surface }]}
      >
        <AppText variant="smallLabel" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {role === 'button' && <Icon name="menu-down" size={18} color={color} />}
      </Row>
    </Touchable>
  )
}

/** Wraps FilterChips without their touch areas adding to the gaps around the row. */
export function FilterChipRow({ children }: { children: ReactElement[] }): ReactElement {
  return (
    <Row wraps style={styles.row}>
      {children}
    </Row>
  )
}

const styles = StyleSheet.create({
  touchArea: { maxWidth: '100%' },
  chip: { minHeight: 34, borderRadius: 22, paddingHorizontal: 13 },
  label: { flexShrink: 1 },
  row: { marginVertical: -5 },
})
