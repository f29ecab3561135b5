import { CardGroup } from '@app/components/Card'
import { Icon } from '@app/components/Icon'
import { ListRow } from '@app/components/ListRow'
import { ICONS } from '@app/constants/icons'
import type { ReactElement } from 'react'

type Props = { onCopy: () => void; onLogAgain: () => void; onDelete: () => void; hasTags: boolean }

export function LoggedPostActions({ onCopy, onLogAgain, onDelete, hasTags }: Props): ReactElement {
  return (
    <CardGroup>
      <ListRow
        leading={<Icon name={ICONS.copy} color="primary" />}
        title="Copy tags"
        trailing={null}
        disabled={!hasTags}
        onPress={onCopy}
      />
      <ListRow
        leading={<Icon name={ICONS.logPost} color="primary" />}
        title="Log for another platform"
        onPress={onLogAgain}
      />
      <ListRow
        leading={<Icon name={ICONS.delete} color="error" />}
        title="Delete post"
        titleColor="error"
        trailing={null}
        onPress={onDelete}
      />
    </CardGroup>
  )
}
