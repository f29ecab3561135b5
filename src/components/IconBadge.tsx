import type { IconName } from '@app/constants/icons'
import { useColors } from '@app/hooks/useColors'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { Icon } from './Icon'

type Props = {
  icon?: IconName
  letter?: string
  size?: number
  isWarning?: boolean
  isOnBackground?: boolean
}

/** An icon or a letter in a tinted circle. */
export function IconBadge({
  icon,
  letter,
  size = 40,
  isWarning,
  isOnBackground,
}: Props): ReactElement {
  const colors = useColors()
  const regularFill = isOnBackground ? colors.surface : colors.primaryContainer
  const backgroundColor = isWarning ? colors.carriedContainer : regularFill
  const color = isWarning ? 'onCarriedContainer' : 'onPrimaryContainer'
  return (
    <View
      style={[styles.badge, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}
    >
      {icon ? (
        <Icon name={icon} size={size * 0.53} color={color} />
      ) : (
        <AppText variant="label" color={color}>
          {letter}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } })
