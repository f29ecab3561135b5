import type { IconName } from '@app/constants/icons'
import { CARD_PADDING, CARD_RADIUS } from '@app/constants/layout'
import { useAnnouncement } from '@app/hooks/useAnnouncement'
import { useColors } from '@app/hooks/useColors'
import type { ColorName } from '@app/theme'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Column, Row } from './Stack'

const TONES = {
  info: { fill: 'surface', content: 'onPrimaryContainer', icon: 'information-outline' },
  warning: { fill: 'warningContainer', content: 'onWarningContainer', icon: 'information-outline' },
  error: { fill: 'carriedContainer', content: 'onCarriedContainer', icon: 'alert-circle-outline' },
} satisfies Record<string, { fill: ColorName; content: ColorName; icon: IconName }>

type Props = { tone: keyof typeof TONES; title?: string; message: string }

/** A tinted message. An error is also announced. */
export function Notice({ tone, title, message }: Props): ReactElement {
  const { fill, content, icon } = TONES[tone]
  useAnnouncement(tone === 'error' ? message : null)
  return (
    <Row gap={10} style={[styles.notice, { backgroundColor: useColors()[fill] }]}>
      <Icon name={icon} size={20} color={content} />
      <Column isFlexible gap={2}>
        {title ? (
          <AppText variant="smallLabel" color={content}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="secondary" color={content}>
          {message}
        </AppText>
      </Column>
    </Row>
  )
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: CARD_RADIUS,
    paddingHorizontal: CARD_PADDING - 2,
    paddingVertical: 12,
    alignItems: 'flex-start',
  },
})
