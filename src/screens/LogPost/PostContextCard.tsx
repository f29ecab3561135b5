import { CardGroup } from '@app/components/Card'
import { Icon } from '@app/components/Icon'
import { ListRow } from '@app/components/ListRow'
import { SetPicker } from '@app/components/SetPicker'
import { NO_SET_LABEL } from '@app/constants/messages'
import { useSet } from '@app/hooks/useSets'
import type { PostFormValues } from '@app/lib/postForm'
import { useState, type ReactElement } from 'react'
import { useController, useWatch, type Control } from 'react-hook-form'
import { DateRow, TimeRow } from './PostedAtRows'

type Props = { control: Control<PostFormValues>; onSetChange: (setId: string | null) => void }

/** When the post went out, and with which set. */
export function PostContextCard({ control, onSetChange }: Props): ReactElement {
  const { field: postedAt } = useController({ control, name: 'postedAt' })
  const set = useSet(useWatch({ control, name: 'setId' }))
  const [isPicking, setIsPicking] = useState(false)
  const setName = set?.name ?? NO_SET_LABEL
  return (
    <>
      <CardGroup>
        <ListRow
          aria-label={`Set: ${setName}`}
          leading={<Icon name="pound" />}
          title={setName}
          onPress={() => setIsPicking(true)}
        />
        <DateRow postedAt={postedAt.value} onChange={postedAt.onChange} />
        <TimeRow postedAt={postedAt.value} onChange={postedAt.onChange} />
      </CardGroup>
      {isPicking && (
        <SetPicker
          selectedSetId={set?.id}
          otherOptions={[
            { label: NO_SET_LABEL, isSelected: !set, onSelect: () => onSetChange(null) },
          ]}
          onSelect={onSetChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  )
}
