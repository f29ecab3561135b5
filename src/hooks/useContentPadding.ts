import { MAX_CONTENT_WIDTH, SCREEN_PADDING } from '@app/constants/layout'
import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** Returns the horizontal padding that centers content and keeps it inside the safe area. */
export function useContentPadding(): number {
  const { width } = useWindowDimensions()
  const { left, right } = useSafeAreaInsets()
  return Math.max(SCREEN_PADDING + Math.max(left, right), (width - MAX_CONTENT_WIDTH) / 2)
}
