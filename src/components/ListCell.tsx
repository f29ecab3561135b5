import { useLayoutEffect, useRef, type ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'

/**
 * A FlashList cell that drops layout events for an index it no longer shows. FlashList 2.3 throws
 * "index out of bounds" on such an event after its data has shrunk, as it does during a search.
 */
export function ListCell({
  index,
  onLayout,
  ...props
}: ViewProps & { index: number }): ReactElement {
  const shownIndex = useRef<number | null>(null)
  useLayoutEffect(() => {
    shownIndex.current = index
    return () => {
      shownIndex.current = null
    }
  }, [index])
  return <View {...props} onLayout={event => shownIndex.current === index && onLayout?.(event)} />
}
