import { formatNumber } from '@app/lib/text'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from './AppText'
import { Row } from './Stack'

/** `detail` is a short text at the far end; `action` a small button there. */
type Props = { title: string; count?: number; detail?: string; action?: ReactNode }

export function SectionHeader({ title, count, detail, action }: Props): ReactElement {
  return (
    <Row wraps style={[styles.header, action ? styles.withAction : null]}>
      <AppText variant="title" role="heading">
        {title}
        {count !== undefined && <AppText color="onSurfaceVariant"> {formatNumber(count)}</AppText>}
      </AppText>
      {detail ? <AppText variant="secondary">{detail}</AppText> : null}
      {action}
    </Row>
  )
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', paddingHorizontal: 4, marginTop: 4, marginBottom: -4 },
  // The touch area of the action must not make this header taller than the others.
  withAction: { marginTop: -5, marginBottom: -12, paddingRight: 0 },
})
