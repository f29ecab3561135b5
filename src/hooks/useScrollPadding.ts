import { CARD_GAP, SCREEN_PADDING } from '@app/constants/layout'
import { useMemo } from 'react'
import type { ViewStyle } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useContentPadding } from './useContentPadding'

/** Returns the content container padding of a screen's scroll view or list. */
export function useScrollPadding(): ViewStyle {
  const paddingHorizontal = useContentPadding()
  const paddingBottom = SCREEN_PADDING + useSafeAreaInsets().bottom
  return useMemo(
    () => ({ paddingHorizontal, paddingTop: CARD_GAP + 2, paddingBottom }),
    [paddingHorizontal, paddingBottom],
  )
}
