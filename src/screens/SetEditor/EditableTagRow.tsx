import { AppText } from '@app/components/AppText'
import { CardSegment } from '@app/components/Card'
import { Icon } from '@app/components/Icon'
import { IconButton } from '@app/components/IconButton'
import { Row } from '@app/components/Stack'
import { Touchable } from '@app/components/Touchable'
import { memo, type ReactElement } from 'react'
import { StyleSheet, type AccessibilityActionEvent } from 'react-native'
import { useReorderableDrag } from 'react-native-reorderable-list'

type Props = {
  tag: string
  label: string
  index: number
  isLast: boolean
  onMove: (fromIndex: number, toIndex: number) => void
  onDelete: (tag: string, index: number) => void
}

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
]

/** Shorter than a long press, yet long enough that a scroll does not start a drag. */
export const DRAG_DELAY_MS = 150

export const EditableTagRow = memo(function EditableTagRow({
  tag,
  label,
  index,
  isLast,
  onMove,
  onDelete,
}: Props): ReactElement {
  const startDrag = useReorderableDrag()
  const moveByAction = ({ nativeEvent: { actionName } }: AccessibilityActionEvent): void => {
    if (actionName === 'moveUp' && index > 0) onMove(index, index - 1)
    if (actionName === 'moveDown' && !isLast) onMove(index, index + 1)
  }
  return (
    <CardSegment isFirst={index === 0} isLast={isLast}>
      <Row gap={0} style={styles.row}>
        <Touchable
          aria-label={`Reorder ${label}`}
          accessibilityActions={MOVE_ACTIONS}
          onAccessibilityAction={moveByAction}
          delayLongPress={DRAG_DELAY_MS}
          onLongPress={startDrag}
          style={styles.dragArea}
        >
          <Icon name="drag-horizontal-variant" />
          <AppText style={styles.label}>{label}</AppText>
        </Touchable>
        <IconButton icon="close" label={`Delete ${label}`} onPress={() => onDelete(tag, index)} />
      </Row>
    </CardSegment>
  )
})

const styles = StyleSheet.create({
  row: { paddingRight: 6 },
  dragArea: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 16,
    paddingVertical: 8,
  },
  label: { flex: 1 },
})
