import { MAX_TEXT_SCALE } from '@app/constants/layout'
import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_WIDTH = 350

/** True on a narrow phone or with large text, where side-by-side controls must stack. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / Math.min(fontScale, MAX_TEXT_SCALE) < MIN_REGULAR_WIDTH
}
