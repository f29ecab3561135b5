import { CARD_PADDING, MIN_ROW_HEIGHT } from '@app/constants/layout'
import type { ColorName } from '@app/theme'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText, type TextVariant } from './AppText'
import { Icon } from './Icon'
import { Column } from './Stack'
import { Touchable, type TouchableProps } from './Touchable'

type Props = Pick<
  TouchableProps,
  'onPress' | 'disabled' | 'role' | 'aria-label' | 'aria-checked' | 'aria-expanded'
> & {
  title: string
  subtitle?: string
  titleVariant?: TextVariant
  titleColor?: ColorName
  leading?: ReactNode
  /** Replaces the chevron of a pressable row. It must not contain a control if the row is one. */
  trailing?: ReactNode
}

/** A row of a grouped card. It is a button if it has `onPress`. */
export function ListRow({
  title,
  subtitle,
  titleVariant,
  titleColor,
  leading,
  trailing,
  ...pressProps
}: Props): ReactElement {
  const content = (
    <>
      {leading}
      <Column isFlexible gap={1}>
        <AppText variant={titleVariant} color={titleColor}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </Column>
      {trailing === undefined && pressProps.onPress ? <Icon name="chevron-right" /> : trailing}
    </>
  )
  return pressProps.onPress ? (
    <Touchable
      aria-label={[title, subtitle].filter(Boolean).join(', ')}
      style={styles.row}
      {...pressProps}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  )
}

/** A ListRow whose title is the name of a set. */
export function SetNameRow(props: Props): ReactElement {
  return <ListRow titleVariant="title" titleColor="primary" {...props} />
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
})
