import type { IconName } from '@app/constants/icons'
import type { ColorName } from '@app/theme'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Icon } from './Icon'
import { IconBadge } from './IconBadge'
import { Touchable, type TouchableProps } from './Touchable'

type Props = TouchableProps & {
  icon: IconName
  /** The spoken label, which names the object: "Copy Sourdough". */
  label: string
  color?: ColorName
  isTonal?: boolean
}

export function IconButton({ icon, label, color, isTonal, style, ...props }: Props): ReactElement {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      {isTonal ? <IconBadge icon={icon} /> : <Icon name={icon} size={24} color={color} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } })
