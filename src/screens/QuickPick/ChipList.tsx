import { CardList } from '@app/components/CardList'
import { Row } from '@app/components/Stack'
import { CARD_PADDING, CHIP_GAP } from '@app/constants/layout'
import chunk from 'lodash/chunk'
import { useMemo, type ReactElement, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

type Props = {
  tags: readonly string[]
  renderChip: (tag: string) => ReactElement
  header: ReactNode
  emptyState: ReactElement
}

const CHIPS_PER_GROUP = 40

/** A virtualized card of chip buttons, which wrap in groups. */
export function ChipList({ tags, renderChip, ...props }: Props): ReactElement {
  const groups = useMemo(() => chunk(tags, CHIPS_PER_GROUP), [tags])
  return (
    <CardList
      {...props}
      items={groups}
      getKey={group => group[0] ?? ''}
      renderRow={group => (
        <Row wraps gap={CHIP_GAP} style={styles.group}>
          {group.map(renderChip)}
        </Row>
      )}
    />
  )
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: CARD_PADDING, paddingVertical: 10 },
})
