import { AppText } from '@app/components/AppText'
import { Button } from '@app/components/Button'
import { Card } from '@app/components/Card'
import { IconButton } from '@app/components/IconButton'
import { Column, Row } from '@app/components/Stack'
import { useIsCompact } from '@app/hooks/useIsCompact'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

type Props = {
  heading: string
  message: string
  actionLabel: string
  dismissLabel: string
  onAction: () => void
  onDismiss: () => void
}

export function DismissibleCard({
  heading,
  message,
  actionLabel,
  dismissLabel,
  onAction,
  onDismiss,
}: Props): ReactElement {
  const isCompact = useIsCompact()
  const actionButton = (
    <Button
      isSmall
      mode="tonal"
      label={actionLabel}
      onPress={onAction}
      style={isCompact && styles.stackedButton}
    />
  )
  return (
    <Card style={styles.card}>
      <Row gap={0}>
        <Column isFlexible gap={3} style={styles.text}>
          <AppText variant="overline" role="heading">
            {heading}
          </AppText>
          <AppText variant="secondary" color="onSurface" numberOfLines={2}>
            {message}
          </AppText>
        </Column>
        {!isCompact && actionButton}
        <IconButton icon="close" label={dismissLabel} onPress={onDismiss} />
      </Row>
      {isCompact && actionButton}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 12, paddingRight: 0 },
  text: { paddingRight: 8 },
  stackedButton: { alignSelf: 'flex-start' },
})
