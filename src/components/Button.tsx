import type { IconName } from '@app/constants/icons'
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE } from '@app/constants/layout'
import { useColors } from '@app/hooks/useColors'
import type { ColorName } from '@app/theme'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Touchable, type TouchableProps } from './Touchable'

const MODE_COLORS = {
  filled: { fill: 'primary', content: 'onPrimary' },
  tonal: { fill: 'primaryContainer', content: 'onPrimaryContainer' },
  surface: { fill: 'surface', content: 'onPrimaryContainer' },
  destructive: { fill: 'error', content: 'onError' },
  text: { fill: null, content: 'primary' },
  destructiveText: { fill: null, content: 'error' },
  header: { fill: null, content: 'onHeader' },
} satisfies Record<string, { fill: ColorName | null; content: ColorName }>

type Props = TouchableProps & {
  label: string
  icon?: IconName
  mode?: keyof typeof MODE_COLORS
  /** For a button inside a row or beside a heading. */
  isSmall?: boolean
}

export function Button({
  label,
  icon,
  mode = 'filled',
  isSmall,
  style,
  ...props
}: Props): ReactElement {
  const colors = useColors()
  const { fill, content } = MODE_COLORS[mode]
  const smallStyle = fill ? styles.small : styles.smallText
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        isSmall && smallStyle,
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={20} color={content} />}
      <AppText
        variant={isSmall && mode === 'text' ? 'smallLabel' : 'label'}
        color={content}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    borderRadius: BUTTON_HEIGHT / 2,
    paddingHorizontal: 18,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 16 },
  smallText: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 4 },
  label: { flexShrink: 1, textAlign: 'center' },
})
