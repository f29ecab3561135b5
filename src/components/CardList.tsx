import { CARD_GAP } from '@app/constants/layout'
import { useScrollPadding } from '@app/hooks/useScrollPadding'
import { useScrollToTop } from '@react-navigation/native'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { CardSegment } from './Card'
import { ListCell } from './ListCell'
import { Column } from './Stack'

type Props<Item> = {
  items: readonly Item[]
  getKey: (item: Item) => string
  renderRow: (item: Item, index: number) => ReactElement
  header?: ReactNode
  footer?: ReactNode
  emptyState?: ReactElement
  /** The list scrolls to its top when this changes, as it does for a new search. */
  scrollResetKey?: string
  onEndReached?: () => void
}

// Anchoring would hide a set that moves to the top, such as one that was just pinned.
const NO_SCROLL_ANCHOR = { disabled: true }

/**
 * The virtualized body of a screen. Each row draws its own surface. `items` must not come from a
 * deferred value or a transition: FlashList changes its layouts while it renders.
 */
export function VirtualList<Item>({
  items,
  getKey,
  renderRow,
  header,
  footer,
  emptyState,
  scrollResetKey,
  onEndReached,
}: Props<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null)
  useScrollToTop(listRef)
  useEffect(() => listRef.current?.scrollToTop(), [scrollResetKey])
  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      CellRendererComponent={ListCell}
      renderItem={({ item, index }) => renderRow(item, index)}
      ListHeaderComponent={
        header ? (
          <Column gap={CARD_GAP} style={styles.header}>
            {header}
          </Column>
        ) : null
      }
      ListFooterComponent={
        footer ? (
          <Column gap={CARD_GAP} style={styles.footer}>
            {footer}
          </Column>
        ) : null
      }
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      contentContainerStyle={useScrollPadding()}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      tabIndex={0}
    />
  )
}

/** A VirtualList whose rows form one grouped card. */
export function CardList<Item>({ renderRow, ...props }: Props<Item>): ReactElement {
  return (
    <VirtualList
      {...props}
      renderRow={(item, index) => (
        <CardSegment isFirst={index === 0} isLast={index === props.items.length - 1}>
          {renderRow(item, index)}
        </CardSegment>
      )}
    />
  )
}

const styles = StyleSheet.create({
  header: { paddingBottom: CARD_GAP },
  footer: { paddingTop: CARD_GAP },
})
