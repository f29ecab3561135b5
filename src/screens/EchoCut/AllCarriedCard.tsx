import { CardGroup } from '@app/components/Card'
import { Icon } from '@app/components/Icon'
import { ListRow } from '@app/components/ListRow'
import { SetPicker } from '@app/components/SetPicker'
import { ICONS } from '@app/constants/icons'
import { formatCount } from '@app/lib/text'
import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'

type Props = {
  setId: string
  smallerWindowSize: number | null
  onWindowChange: (windowSize: number) => void
  onSetChange: (setId: string) => void
}

/** The ways forward when no tag is left. "Keep all" is beside the carried list below. */
export function AllCarriedCard({
  setId,
  smallerWindowSize,
  onWindowChange,
  onSetChange,
}: Props): ReactElement {
  const navigation = useNavigation()
  const [isPicking, setIsPicking] = useState(false)
  return (
    <>
      <CardGroup>
        <ListRow
          title="All tags carried over."
          titleVariant="title"
          subtitle="Your recent posts used every tag in this set."
        />
        {smallerWindowSize !== null && (
          <ListRow
            leading={<Icon name="arrow-collapse-horizontal" color="primary" />}
            title="Use a smaller window"
            subtitle={`Only the last ${formatCount(smallerWindowSize, 'post')}`}
            onPress={() => onWindowChange(smallerWindowSize)}
          />
        )}
        <ListRow
          leading={<Icon name={ICONS.quickPick} color="primary" />}
          title="Quick Pick"
          subtitle="The tags you posted longest ago"
          onPress={() => navigation.navigate('QuickPick', { setIds: [setId] })}
        />
        <ListRow
          leading={<Icon name="swap-horizontal" color="primary" />}
          title="Try another set"
          onPress={() => setIsPicking(true)}
        />
      </CardGroup>
      {isPicking && (
        <SetPicker
          selectedSetId={setId}
          onSelect={onSetChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  )
}
