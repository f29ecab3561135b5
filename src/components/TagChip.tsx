import type { IconName } from '@app/constants/icons'
import { CHIP_RADIUS } from '@app/constants/layout'
import { useColors } from '@app/hooks/useColors'
import type { ColorName } from '@app/theme'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Touchable, type TouchableProps } from './Touchable'

const TONE_COLORS = {
  tonal: { fill: 'primaryContainer', border: 'primaryContainer', content: 'onPrimaryContainer' },
  filled: { fill: 'primary', border: 'primary', content: 'onPrimary' },
  outlined: { fill: 'surface', border: 'outlineVariant', content: 'onSurface' },
  invalid: { fill: 'carriedContainer', border: 'carriedContainer', content: 'onCarriedContainer' },
  caution: { fill: 'warningContainer', border: 'warningContainer', content: 'onWarningContainer' },
} satisfies Record<string, Record<'fill' | 'border' | 'content', ColorName>>

export type ChipTone = keyof typeof TONE_COLORS

type Props = { label: string; tone?: ChipTone; icon?: IconName; numberOfLines?: number }

export function TagChip({ label, tone = 'tonal', icon, numberOfLines }: Props): ReactElement {
  const colors = useColors()
  const { fill, border, content } = TONE_COLORS[tone]
  return (
    <View style={[styles.chip, { backgroundColor: colors[fill], borderColor: colors[border] }]}>
      {icon && <Icon name={icon} size={16} color={content} />}
      <AppText variant="chip" color={content} numberOfLines={numberOfLines} style={styles.label}>
        {label}
      </AppText>
    </View>
  )
}

/** A TagChip inside a full-size touch area, which also spaces the rows of chips. */
export function TagChipButton({
  label,
  tone,
  icon,
  style,
  ...props
}: Props & TouchableProps): ReactElement {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <TagChip label={label} tone={tone} icon={icon} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: CHIP_RADIUS,
    borderWidth: 1,
    paddingHorizontal: 9,
    paddingVertical: 4,
  },
  label: { flexShrink: 1 },
  button: { maxWidth: '100%', paddingVertical: 4 },
})
