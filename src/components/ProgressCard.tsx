import { useColors } from '@app/hooks/useColors'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { Card } from './Card'
import { Row } from './Stack'

/** `progress` is from 0 to 1. */
type Props = { label: string; progress: number; children?: ReactNode }

export function ProgressCard({ label, progress, children }: Props): ReactElement {
  const colors = useColors()
  const percent = Math.round(progress * 100)
  return (
    <Card>
      <Row>
        <AppText style={styles.label}>{label}</AppText>
        <AppText variant="secondary">{percent}%</AppText>
      </Row>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.bar, { backgroundColor: colors.outlineVariant }]}
      >
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
      </View>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({ label: { flex: 1 }, bar: { height: 8, borderRadius: 4 } })
