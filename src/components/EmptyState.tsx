import type { IconName } from '@app/constants/icons'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { Button } from './Button'
import { IconBadge } from './IconBadge'
import { Column } from './Stack'

type Props = {
  /** An icon, or a picture drawn for this state. */
  illustration: IconName | ReactElement
  title: string
  message: string
  /** The actions, the main one first. */
  children?: ReactNode
}

export function EmptyState({ illustration, title, message, children }: Props): ReactElement {
  return (
    <Column gap={12} style={styles.container}>
      <View style={styles.illustration}>
        {typeof illustration === 'string' ? (
          <IconBadge icon={illustration} size={72} isOnBackground />
        ) : (
          illustration
        )}
      </View>
      <AppText variant="display" role="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" style={[styles.text, styles.message]}>
        {message}
      </AppText>
      {children}
    </Column>
  )
}

type NoMatchesProps = { message: string; actionLabel?: string; onReset: () => void }

/** The state of a list whose search or filter excludes everything. */
export function NoMatches({
  message,
  actionLabel = 'Clear search',
  onReset,
}: NoMatchesProps): ReactElement {
  return (
    <EmptyState illustration="magnify" title="No matches" message={message}>
      <Button mode="surface" label={actionLabel} onPress={onReset} />
    </EmptyState>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 380,
    paddingHorizontal: 16,
    paddingVertical: 28,
  },
  illustration: { alignItems: 'center', marginBottom: 4 },
  text: { textAlign: 'center' },
  message: { marginBottom: 8 },
})
