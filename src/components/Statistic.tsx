import { useIsCompact } from '@app/hooks/useIsCompact'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { Row } from './Stack'
import { Touchable } from './Touchable'

type Props = {
  value: string
  label: string
  detail?: string
  /** With `onPress`, the statistic is one option of a choice. */
  isSelected?: boolean
  onPress?: () => void
}

export function Statistic({ value, label, detail, isSelected, onPress }: Props): ReactElement {
  const style = useIsCompact() ? styles.compactCell : styles.cell
  const color = isSelected ? 'primary' : undefined
  const spokenLabel = [`${label}: ${value === '—' ? 'none' : value}`, detail]
    .filter(Boolean)
    .join(', ')
  const content = (
    <>
      <AppText variant="statistic" color={color}>
        {value}
      </AppText>
      <AppText variant={isSelected ? 'smallLabel' : 'secondary'} color={color}>
        {label}
      </AppText>
      {detail ? <AppText variant="caption">{detail}</AppText> : null}
    </>
  )
  return onPress ? (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={spokenLabel}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={spokenLabel} style={style}>
      {content}
    </View>
  )
}

export function StatisticRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wraps gap={6} style={styles.row}>
      {children}
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', rowGap: 10 },
  cell: { flexGrow: 1, minWidth: '22%', justifyContent: 'flex-start' },
  compactCell: { flexGrow: 1, minWidth: '45%', justifyContent: 'flex-start' },
})
