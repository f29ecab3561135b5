import { MAX_TEXT_SCALE } from '@app/constants/layout'
import { useColors } from '@app/hooks/useColors'
import { TEXT_STYLES, type ColorName } from '@app/theme'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, type TextProps } from 'react-native'
import { Text } from 'react-native-paper'

export type TextVariant = keyof typeof TEXT_STYLES

type Props = TextProps & { variant?: TextVariant; color?: ColorName; children: ReactNode }

const MUTED_VARIANTS: TextVariant[] = ['secondary', 'caption', 'overline']

export function AppText({ variant = 'body', color, style, ...props }: Props): ReactElement {
  const colors = useColors()
  const colorName = color ?? (MUTED_VARIANTS.includes(variant) ? 'onSurfaceVariant' : 'onSurface')
  return (
    <Text
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[styles.text, TEXT_STYLES[variant], { color: colors[colorName] }, style]}
      {...props}
    />
  )
}

// Lets a 100-character tag wrap inside a row.
const styles = StyleSheet.create({ text: { minWidth: 0 } })
