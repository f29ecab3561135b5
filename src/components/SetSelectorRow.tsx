import type { TagSet } from '@app/lib/models'
import { formatCount } from '@app/lib/text'
import { useState, type ReactElement } from 'react'
import { Icon } from './Icon'
import { IconBadge } from './IconBadge'
import { SetNameRow } from './ListRow'
import { MultiSetPicker, SetPicker } from './SetPicker'

type Props = {
  set: TagSet | undefined
  /** Tells apart the selectors of one screen. */
  letter?: string
  onSelect: (setId: string) => void
}

/** Shows the chosen set and opens the picker. */
export function SetSelectorRow({ set, letter, onSelect }: Props): ReactElement {
  const [isPicking, setIsPicking] = useState(false)
  const noun = letter ? `set ${letter}` : 'set'
  return (
    <>
      <SetNameRow
        aria-label={set ? `Change ${noun}: ${set.name}` : `Choose ${noun}`}
        title={set?.name ?? 'Choose a set'}
        subtitle={set && formatCount(set.tags.length, 'tag')}
        leading={letter && <IconBadge letter={letter} />}
        trailing={<Icon name="chevron-down" />}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <SetPicker
          selectedSetId={set?.id}
          onSelect={onSelect}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  )
}

type MultiProps = { sets: TagSet[]; maxCount?: number; onSelect: (setIds: string[]) => void }

/** Shows the chosen sets in order and opens the picker. */
export function MultiSetSelectorRow({ sets, maxCount, onSelect }: MultiProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false)
  const names = sets.map(set => set.name).join(' + ')
  return (
    <>
      <SetNameRow
        aria-label={names ? `Change sets: ${names}` : 'Choose sets'}
        title={names || 'Choose sets'}
        subtitle={names && formatCount(sets.length, 'set')}
        trailing={<Icon name="chevron-down" />}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <MultiSetPicker
          initialSetIds={sets.map(set => set.id)}
          maxCount={maxCount}
          onSelect={onSelect}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  )
}
