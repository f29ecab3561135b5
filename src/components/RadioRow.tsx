import type { ReactElement } from 'react'
import { Icon } from './Icon'
import { ListRow } from './ListRow'

type Props = { title: string; subtitle?: string; isSelected: boolean; onPress: () => void }

export function RadioRow({ isSelected, ...props }: Props): ReactElement {
  const icon = isSelected ? (
    <Icon name="radiobox-marked" color="primary" />
  ) : (
    <Icon name="radiobox-blank" />
  )
  return <ListRow role="radio" aria-checked={isSelected} trailing={icon} {...props} />
}
