import type { IconName } from '@app/constants/icons'
import { useColors } from '@app/hooks/useColors'
import type { ColorName } from '@app/theme'
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { ReactElement } from 'react'

type Props = { name: IconName; size?: number; color?: ColorName }

/** Hidden from screen readers: the control around an icon has the label. */
export function Icon({ name, size = 22, color = 'onSurfaceVariant' }: Props): ReactElement {
  return <MaterialCommunityIcons name={name} size={size} color={useColors()[color]} aria-hidden />
}
