import { AppText } from '@app/components/AppText'
import { Icon } from '@app/components/Icon'
import { Row } from '@app/components/Stack'
import { Touchable } from '@app/components/Touchable'
import type { IconName } from '@app/constants/icons'
import { BOTTOM_BAR_HEIGHT, SCREEN_PADDING } from '@app/constants/layout'
import { useColors } from '@app/hooks/useColors'
import { useContentPadding } from '@app/hooks/useContentPadding'
import { BOLD_FONT } from '@app/theme'
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { TabRoutes } from './routes'

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Library: 'pound',
  History: 'history',
  Planner: 'calendar-text-outline',
  Tools: 'toolbox-outline',
  Catalog: 'book-open-page-variant-outline',
}

/** Five labeled tabs fit a narrow phone only up to this text scale. */
const MAX_LABEL_SCALE = 1.3

export function MainTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors()
  const paddingHorizontal = useContentPadding() - SCREEN_PADDING
  return (
    <Row
      role="tablist"
      gap={0}
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderTopColor: colors.outlineVariant,
          paddingHorizontal,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map(({ key, name, params }, index) => {
        const isFocused = index === state.index
        const color = isFocused ? 'primary' : 'onSurfaceVariant'
        const openTab = (): void => {
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true })
          if (!isFocused) navigation.navigate(name, params)
        }
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isFocused}
            onPress={openTab}
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                { backgroundColor: isFocused ? colors.primaryContainer : colors.surface },
              ]}
            >
              <Icon name={TAB_ICONS[name as keyof TabRoutes]} size={23} color={color} />
            </View>
            <AppText
              variant="caption"
              color={color}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              style={isFocused && styles.focusedLabel}
            >
              {name}
            </AppText>
          </Touchable>
        )
      })}
    </Row>
  )
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tab: { flex: 1, minHeight: BOTTOM_BAR_HEIGHT - 1, alignItems: 'center', gap: 2 },
  indicator: {
    width: 56,
    height: 32,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
  },
  focusedLabel: { fontFamily: BOLD_FONT },
})
