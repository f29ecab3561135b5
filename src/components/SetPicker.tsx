import { formatNumber } from '@app/lib/text'
import xor from 'lodash/xor'
import { useState, type ReactElement, type ReactNode } from 'react'
import { Modal } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { BottomBar } from './BottomBar'
import { Button } from './Button'
import { CardGroup } from './Card'
import { IconButton } from './IconButton'
import { RadioRow } from './RadioRow'
import { ScreenFrame } from './Screen'
import { SearchField } from './SearchField'
import { SetOptionList } from './SetOptionList'

type FrameProps = {
  title: string
  query: string
  onQueryChange: (query: string) => void
  onClose: () => void
  children: ReactNode
}

function PickerModal({ title, query, onQueryChange, onClose, children }: FrameProps): ReactElement {
  return (
    <Modal
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'slide'}
      supportedOrientations={['portrait', 'landscape']}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <ScreenFrame
        title={title}
        startAction={
          <IconButton
            icon="close"
            color="onHeader"
            label="Close the list of sets"
            onPress={onClose}
          />
        }
        searchField={<SearchField label="Search sets" value={query} onChange={onQueryChange} />}
      >
        {children}
      </ScreenFrame>
    </Modal>
  )
}

type SetPickerProps = {
  selectedSetId?: string | null
  /** Options above the sets, such as "No set". */
  otherOptions?: { label: string; isSelected: boolean; onSelect: () => void }[]
  onSelect: (setId: string) => void
  onClose: () => void
}

/** A modal screen that chooses one set. It is open while it is mounted. */
export function SetPicker({
  selectedSetId,
  otherOptions,
  onSelect,
  onClose,
}: SetPickerProps): ReactElement {
  const [query, setQuery] = useState('')
  const header = otherOptions && (
    <CardGroup>
      {otherOptions.map(option => (
        <RadioRow
          key={option.label}
          title={option.label}
          isSelected={option.isSelected}
          onPress={() => {
            onClose()
            option.onSelect()
          }}
        />
      ))}
    </CardGroup>
  )
  return (
    <PickerModal title="Choose a set" query={query} onQueryChange={setQuery} onClose={onClose}>
      <SetOptionList
        query={query}
        onClearQuery={() => setQuery('')}
        selectedSetIds={[selectedSetId]}
        allowsSeveral={false}
        header={header}
        onPress={setId => {
          onClose()
          onSelect(setId)
        }}
      />
    </PickerModal>
  )
}

type MultiSetPickerProps = {
  initialSetIds: string[]
  maxCount?: number
  onSelect: (setIds: string[]) => void
  onClose: () => void
}

/** A modal screen that chooses several sets, in the order in which they are tapped. */
export function MultiSetPicker({
  initialSetIds,
  maxCount,
  onSelect,
  onClose,
}: MultiSetPickerProps): ReactElement {
  const [query, setQuery] = useState('')
  const [setIds, setSetIds] = useState(initialSetIds)
  const confirmSelection = (): void => {
    onClose()
    onSelect(setIds)
  }
  return (
    <PickerModal
      title={maxCount ? `Choose up to ${maxCount}` : 'Choose sets'}
      query={query}
      onQueryChange={setQuery}
      onClose={onClose}
    >
      <SetOptionList
        query={query}
        onClearQuery={() => setQuery('')}
        selectedSetIds={setIds}
        allowsSeveral
        isFull={setIds.length === maxCount}
        onPress={setId => setSetIds(xor(setIds, [setId]))}
      />
      <BottomBar>
        <Button
          label={setIds.length > 0 ? `Done (${formatNumber(setIds.length)})` : 'Done'}
          onPress={confirmSelection}
        />
      </BottomBar>
    </PickerModal>
  )
}
