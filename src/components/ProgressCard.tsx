import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ProgressBar } from 'react-native-paper'
import { AppText } from './AppText'
import { Card } from './Card'
import { Row } from './Stack'

/** `progress` is from 0 to 1. */
type Props = { label: string; progress: number; children?: ReactNode }

export function ProgressCard({ label, progress, children }: Props): ReactElement {
  const percent = Math.round(progress * 100)
  return (
    <Card>
      <Row>
        <AppText style={styles.label}>{label}</AppText>
        <AppText variant="secondary">{percent}%</AppText>
      </Row>
      <View>
        <ProgressBar aria-label={label} progress={progress} style={styles.bar} />
      </View>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({ label: { flex: 1 }, bar: { height: 8, borderRadius: 4 } })

/** Shows nothing while `progress` is null, when no export is running. */
export function ExportProgressCard({ progress }: { progress: number | null }): ReactElement | null {
  return progress === null ? null : <ProgressCard label="Preparing your file" progress={progress} />
}
